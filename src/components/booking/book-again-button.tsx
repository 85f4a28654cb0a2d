import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useCreateBooking } from '@/hooks/use-create-booking';
import { useIsOnline } from '@/hooks/use-is-online';
import { type Booking, toApiError } from '@/store/api';

/** Repeats an expired booking in one tap. If its price or dates have changed, it opens the form. */
export function BookAgainButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { createBooking, isCreating } = useCreateBooking();

  async function repeatBooking(): Promise<void> {
    const { propertyId, stayType, startDate, endDate, guests, note } = booking;
    const formParams = { propertyId, stayType, startDate, endDate, guests, note };
    try {
      await createBooking({ ...formParams, expectedTotal: booking.total });
    } catch (error) {
      const { message, status } = toApiError(error);
      showToast(message, 'error');
      if (status === 409 || status === 422) {
        navigation.navigate('Booking', formParams);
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
