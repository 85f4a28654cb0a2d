import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompareTray } from '@/components/compare/compare-tray';
import { ResultCount } from '@/components/search/result-count';
import { ResultList } from '@/components/search/result-list';
import { SearchHeader } from '@/components/search/search-header';
import { OfflineBanner } from '@/components/state/offline-banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import { useSearchResults } from '@/hooks/use-search-results';
import { useSearchSheet } from '@/hooks/use-search-sheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { criteriaChanged, selectOrder } from '@/store/search-slice';
import type { SearchCriteria } from '@/utils/search-criteria';

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const criteria = useSearchCriteria();
  const order = useAppSelector(selectOrder);
  const { list, total } = useSearchResults(criteria, order);

  function changeCriteria(nextCriteria: SearchCriteria): void {
    dispatch(criteriaChanged(nextCriteria));
  }

  const { searchSheet, openSearchSheet } = useSearchSheet(criteria, changeCriteria);

  return (
    <Screen
      isScrollable={false}
      header={
        <SearchHeader
          criteria={criteria}
          onSubmit={changeCriteria}
          onOpenSearch={() => openSearchSheet('where')}
        />
      }
    >
      {list.currentData && <OfflineBanner message={t('results.offline')} hasGutter />}
      <ResultList
        // The key resets the scroll position when a cached search replaces the current one.
        key={JSON.stringify([criteria, order])}
        list={list}
        criteria={criteria}
        header={<ResultCount total={total} />}
        emptyState={
          <EmptyState
            title={t('results.emptyTitle')}
            hint={t('results.emptyHint')}
            actionLabel={t('results.reset')}
            actionIcon="refresh"
            onAction={() => changeCriteria({})}
          >
            <Button
              label={t('results.changeSearch')}
              variant="text"
              size="small"
              onPress={() => openSearchSheet('where')}
            />
          </EmptyState>
        }
      />
      <CompareTray />
      {searchSheet}
    </Screen>
  );
}
