import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingGroupSwitch } from '@/components/booking/booking-group-switch';
import { BookingList } from '@/components/booking/booking-list';
import { PropertyFilter } from '@/components/owner/property-filter';
import { OfflineBanner } from '@/components/state/offline-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { usePagedList } from '@/hooks/use-paged-list';
import type { RootScreenProps } from '@/navigation/types';
import { type BookingGroup, useOwnerBookingPagesInfiniteQuery } from '@/store/api';

export function OwnerBookingsScreen({
  navigation,
}: RootScreenProps<'OwnerBookings'>): ReactElement {
  const { t } = useTranslation('owner');
  const [group, setGroup] = useState<BookingGroup>('upcoming');
  const [propertyId, setPropertyId] = useState<string>();
  const list = usePagedList(useOwnerBookingPagesInfiniteQuery({ group, propertyId }));

  return (
    <Screen header={<Header title={t('bookings.title')} />} isScrollable={false}>
      <BookingGroupSwitch value={group} onChange={setGroup} />
      <PropertyFilter propertyId={propertyId} onChange={setPropertyId} />
      {list.currentData && <OfflineBanner hasGutter />}
      <BookingList
        key={`${group}:${propertyId}`}
        list={list}
        role="owner"
        emptyState={
          <EmptyState
            icon="calendar"
            title={t(`bookings.empty.${group}.title`)}
            hint={t(`bookings.empty.${group}.hint`)}
            actionLabel={t('bookings.openCalendar')}
            actionIcon="calendar"
            onAction={() => navigation.navigate('OwnerCalendar', { propertyId })}
          />
        }
      />
    </Screen>
  );
}
