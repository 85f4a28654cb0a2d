import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingGroupSwitch } from '@/components/booking/booking-group-switch';
import { BookingList } from '@/components/booking/booking-list';
import { OfflineBanner } from '@/components/state/offline-banner';
import { SignedOutState } from '@/components/state/signed-out-state';
import { EmptyState } from '@/components/ui/empty-state';
import { LargeHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { usePagedList } from '@/hooks/use-paged-list';
import { type BookingGroup, useBookingPagesInfiniteQuery } from '@/store/api';

function GuestBookingList({ group }: { group: BookingGroup }): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const list = usePagedList(useBookingPagesInfiniteQuery({ group }));
  return (
    <>
      {list.currentData && <OfflineBanner hasGutter />}
      <BookingList
        list={list}
        role="guest"
        emptyState={
          <EmptyState
            icon="calendar"
            title={t(`list.empty.${group}.title`)}
            hint={t(`list.empty.${group}.hint`)}
            actionLabel={t('list.findPlace')}
            actionIcon="search"
            onAction={() => navigation.navigate('Tabs', { screen: 'Search' })}
          />
        }
      />
    </>
  );
}

export function MyBookingsScreen(): ReactElement {
  const { t } = useTranslation('booking');
  const isSignedIn = useIsSignedIn();
  const [group, setGroup] = useState<BookingGroup>('upcoming');
  const header = <LargeHeader title={t('list.title')} />;

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignedOutState
          icon="calendar"
          title={t('list.signedOut.title')}
          hint={t('list.signedOut.hint')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <BookingGroupSwitch value={group} onChange={setGroup} />
      <GuestBookingList key={group} group={group} />
    </Screen>
  );
}
