import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompareSkeleton } from '@/components/compare/compare-skeleton';
import { CompareTable } from '@/components/compare/compare-table';
import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { LinkButton } from '@/components/ui/link-button';
import { Screen } from '@/components/ui/screen';
import { useComparedProperties } from '@/hooks/use-compared-properties';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import type { RootScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { comparedItemRemoved, comparisonCleared, MIN_COMPARED_COUNT } from '@/store/search-slice';

export function CompareScreen({ navigation }: RootScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const dispatch = useAppDispatch();
  const criteria = useSearchCriteria();
  const query = useComparedProperties(criteria);
  const hasSelection = query.currentData?.length !== 0;

  function clearComparison(): void {
    navigation.goBack();
    dispatch(comparisonCleared());
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('compare.title')}
          end={
            hasSelection && (
              <LinkButton label={t('common:actions.clear')} onPress={clearComparison} />
            )
          }
        />
      }
    >
      {query.currentData && <OfflineBanner hasGutter />}
      <QueryState query={query} skeleton={<CompareSkeleton />}>
        {(properties) =>
          properties.length < MIN_COMPARED_COUNT ? (
            <EmptyState
              title={t('compare.emptyTitle')}
              hint={t('compare.emptyHint')}
              actionLabel={t('compare.emptyAction')}
              onAction={navigation.goBack}
            />
          ) : (
            <CompareTable
              properties={properties}
              criteria={criteria}
              onRemove={(propertyId) => dispatch(comparedItemRemoved(propertyId))}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
