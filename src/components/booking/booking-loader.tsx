import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/state/query-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useBooking } from '@/hooks/use-booking';
import type { Booking } from '@/store/api';

interface BookingLoaderProps {
  bookingId: string;
  /** The header's title until the booking has loaded. */
  title: string;
  skeleton: ReactNode;
  children: (booking: Booking) => ReactNode;
}

export function BookingLoader({
  bookingId,
  title,
  skeleton,
  children,
}: BookingLoaderProps): ReactNode {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const notFound = (
    <EmptyState
      icon="calendar"
      title={t('detail.notFound.title')}
      hint={t('detail.notFound.hint')}
      actionLabel={t('detail.notFound.action')}
      onAction={() => navigation.navigate('Tabs', { screen: 'Bookings' }, { pop: true })}
    />
  );
  return (
    <QueryScreen
      query={useBooking(bookingId)}
      title={title}
      skeleton={skeleton}
      notFound={notFound}
    >
      {children}
    </QueryScreen>
  );
}
