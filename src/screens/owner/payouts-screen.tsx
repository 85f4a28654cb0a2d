import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/owner/empty-section';
import { PayoutItem, PayoutSeparator } from '@/components/payout/payout-item';
import { PayoutOverview } from '@/components/payout/payout-overview';
import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListView } from '@/components/state/paged-list-view';
import { Header } from '@/components/ui/header';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { usePayouts } from '@/hooks/use-payouts';

const SKELETON_HEIGHTS = { chart: 300, bankAccount: 68 };

export function PayoutsScreen(): ReactElement {
  const { t } = useTranslation('payout');
  const { list, summary } = usePayouts();

  return (
    <Screen header={<Header title={t('title')} />} isScrollable={false}>
      <OfflineBanner hasGutter />
      <PagedListView
        list={list}
        skeleton={
          <>
            <Skeleton height={SKELETON_HEIGHTS.chart} />
            <Skeleton height={SKELETON_HEIGHTS.bankAccount} />
            <RowSkeletons rowCount={2} />
          </>
        }
        renderItem={({ item }) => <PayoutItem payout={item} />}
        ItemSeparatorComponent={PayoutSeparator}
        ListHeaderComponent={summary && <PayoutOverview summary={summary} />}
        ListEmptyComponent={
          <EmptySection icon="walletFilled" tone="green" message={t('history.empty')} />
        }
      />
    </Screen>
  );
}
