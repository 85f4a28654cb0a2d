import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPropertyButton } from '@/components/owner/add-property-button';
import { DashboardLinks } from '@/components/owner/dashboard/dashboard-links';
import { DashboardSkeleton } from '@/components/owner/dashboard/dashboard-skeleton';
import { PayoutSection } from '@/components/owner/dashboard/payout-section';
import { PendingRequests } from '@/components/owner/dashboard/pending-requests';
import { PropertySection } from '@/components/owner/dashboard/property-section';
import { TodaysArrivals } from '@/components/owner/dashboard/todays-arrivals';
import { NoPropertiesState } from '@/components/owner/no-properties-state';
import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useOwnerProperties } from '@/hooks/use-owner-properties';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useGetOwnerDashboardQuery, useGetPayoutSummaryQuery } from '@/store/api';

export function OwnerDashboardScreen(): ReactElement {
  const { t } = useTranslation('owner');
  const dashboardQuery = useGetOwnerDashboardQuery();
  const payoutQuery = useGetPayoutSummaryQuery();
  const propertyList = useOwnerProperties();
  const { refreshing, onRefresh } = usePullToRefresh(() =>
    Promise.all([dashboardQuery.refetch(), payoutQuery.refetch(), propertyList.refetch()]),
  );
  const skeleton = <DashboardSkeleton />;

  return (
    <Screen
      header={<Header title={t('dashboard.title')} end={<AddPropertyButton />} />}
      gap="section"
      isRefreshing={refreshing}
      onRefresh={onRefresh}
    >
      <QueryState query={propertyList} skeleton={skeleton}>
        {(properties) =>
          properties.length === 0 ? (
            <NoPropertiesState />
          ) : (
            <QueryState query={dashboardQuery} skeleton={skeleton}>
              {(dashboard) => (
                <>
                  <OfflineBanner />
                  <PayoutSection query={payoutQuery} />
                  <PendingRequests requests={dashboard.pendingRequests} />
                  <TodaysArrivals dashboard={dashboard} />
                  <PropertySection properties={properties} />
                  <DashboardLinks />
                </>
              )}
            </QueryState>
          )
        }
      </QueryState>
    </Screen>
  );
}
