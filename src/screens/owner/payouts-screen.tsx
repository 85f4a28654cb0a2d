import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutItem, PayoutSeparator } from '@/components/payout/payout-item';
import { PayoutOverview } from '@/components/payout/payout-overview';
import { OfflineBanner } from '@/components/state/offline-banner';
import { PagedListView } from '@/components/state/paged-list-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { RowSkeletons } from '@/components/ui/row-skeletons';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { usePayouts } from '@/hooks/use-payouts';
import type { RootScreenProps } from '@/navigation/types';

const SKELETON_HEIGHTS = { chart: 300, bankAccount: 68 };

export function PayoutsScreen({ navigation }: RootScreenProps<'Payouts'>): ReactElement {
  const { t } = useTranslation('payout');
  const { list, summary } = usePayouts();
  const hasPayouts = Boolean(list.currentData?.length);

  return (
    <Screen header={<Header title={t('title')} />} isScrollable={false}>
      {list.currentData && <OfflineBanner hasGutter />}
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
        ListHeaderComponent={
          summary && <PayoutOverview summary={summary} hasPayouts={hasPayouts} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="wallet"
            title={t('empty.title')}
            hint={t('empty.hint')}
            actionLabel={t('empty.action')}
            onAction={() => navigation.navigate('OwnerBookings')}
          />
        }
      />
    </Screen>
  );
}
