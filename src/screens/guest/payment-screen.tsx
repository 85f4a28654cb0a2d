import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingLoader } from '@/components/booking/booking-loader';
import { PaymentSkeleton } from '@/components/booking/booking-skeleton';
import { PaymentForm } from '@/components/booking/payment-form';
import { isUnresolved } from '@/hooks/use-booking';
import type { RootScreenProps } from '@/navigation/types';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

export function PaymentScreen({ navigation, route }: RootScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation('booking');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { bookingId } = route.params;
  // On Android the payment return link also reaches the navigator, and replaces the params.
  const [payerCount] = useState(route.params.payerCount);
  const status = api.endpoints.getBooking.useQueryState({ id: bookingId }).currentData?.status;

  useEffect(() => {
    if (!isFocused || !status || isUnresolved(status)) {
      return;
    }
    // Polling found the outcome, so no mutation has invalidated the lists and calendars.
    dispatch(api.util.invalidateTags(['Booking', 'Availability']));
    // Going back must not lead to the form of a resolved booking.
    navigation.popToTop();
    if (status === 'confirmed') {
      navigation.navigate('BookingConfirmed', { bookingId, payerCount });
    } else {
      navigation.navigate('BookingDetail', { bookingId });
    }
  }, [bookingId, dispatch, isFocused, navigation, payerCount, status]);

  return (
    <BookingLoader bookingId={bookingId} title={t('payment.title')} skeleton={<PaymentSkeleton />}>
      {(booking) => <PaymentForm booking={booking} />}
    </BookingLoader>
  );
}
