import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutStatement } from '@/components/payout/payout-statement';
import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import type { RootScreenProps } from '@/navigation/types';
import { useGetPayoutQuery } from '@/store/api';

const SKELETON_CARD_HEIGHT = 248;

export function PayoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PayoutDetail'>): ReactElement {
  const { t } = useTranslation('payout');
  const query = useGetPayoutQuery({ id: route.params.payoutId });
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      {query.currentData && <OfflineBanner />}
      <QueryState
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={SKELETON_CARD_HEIGHT} />
            <RowSkeletons rowCount={2} />
          </SkeletonGroup>
        }
        notFound={
          <EmptyState
            icon="wallet"
            title={t('notFound.title')}
            hint={t('notFound.hint')}
            actionLabel={t('notFound.action')}
            onAction={() => navigation.popTo('Payouts')}
          />
        }
      >
        {(detail) => <PayoutStatement {...detail} />}
      </QueryState>
    </Screen>
  );
}
