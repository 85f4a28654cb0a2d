import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useCreateBooking } from '@/hooks/use-create-booking';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { type Booking, type BookingAction, toApiError } from '@/store/api';

import { RequestActionBar } from './request-action-bar';

const BAR_ACTIONS: BookingAction[] = ['decline', 'pay', 'review', 'book_again'];

export function hasBarAction(booking: Booking): boolean {
  return booking.allowedActions.some((action) => BAR_ACTIONS.includes(action));
}

/** Repeats an expired booking in one tap. If its price or dates have changed, it opens the form. */
function BookAgainButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { createBooking, isCreating } = useCreateBooking();

  async function repeatBooking(): Promise<void> {
    const { propertyId, stayType, startDate, endDate, guests } = booking;
    const stayParams = { propertyId, stayType, startDate, endDate, guests };
    try {
      await createBooking({ ...stayParams, note: booking.note, expectedTotal: booking.total });
    } catch (error) {
      const { message, status } = toApiError(error);
      showToast(message, 'error');
      if (status === 409 || status === 422) {
        navigation.navigate('Booking', stayParams);
      }
    }
  }

  return (
    <Button
      label={t('detail.bookAgain')}
      icon="refresh"
      isBusy={isCreating}
      disabled={!isOnline}
      onPress={repeatBooking}
    />
  );
}

/** The booking's next step, out of the actions that the server allows. */
export function BookingActionBar({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['booking', 'review']);
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: bookingId, allowedActions } = booking;

  if (allowedActions.includes('decline')) {
    return <RequestActionBar booking={booking} />;
  }
  return (
    <ActionBar>
      {allowedActions.includes('book_again') && <BookAgainButton booking={booking} />}
      {allowedActions.includes('review') && (
        <Button
          label={t('review:form.title')}
          icon="star"
          onPress={() => navigation.navigate('ReviewForm', { bookingId })}
        />
      )}
      {allowedActions.includes('pay') && (
        <Button
          label={t('payment.pay', { amount: formatMoney(booking.total) })}
          icon="lock"
          disabled={!isOnline}
          onPress={() => navigation.navigate('Payment', { bookingId })}
        />
      )}
    </ActionBar>
  );
}
