import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { reportSuccess } from '@/components/state/outcome';
import { type BookingInput, toApiError, useCreateBookingMutation } from '@/store/api';
import { playErrorHaptic } from '@/utils/haptics';

import { useEnablePush } from './use-enable-push';

interface BookingCreator {
  /** Opens the payment of a hold, or the detail of a request. Rejects with an `ApiError`. */
  createBooking: (bookingInput: BookingInput, payerCount?: number) => Promise<void>;
  isCreating: boolean;
  /** The code of the last attempt's error. */
  errorCode?: string;
}

export function useCreateBooking(): BookingCreator {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const enablePush = useEnablePush();
  const [sendBooking, { error, isLoading }] = useCreateBookingMutation();

  async function createBooking(bookingInput: BookingInput, payerCount?: number): Promise<void> {
    const result = await sendBooking({ bookingInput });
    if (result.error) {
      playErrorHaptic();
      throw result.error;
    }
    const { id: bookingId, status } = result.data;
    if (status !== 'requested') {
      navigation.navigate('Payment', { bookingId, payerCount });
      return;
    }
    reportSuccess(t('form.requestSent'));
    enablePush();
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('BookingDetail', { bookingId, payerCount });
  }

  return {
    createBooking,
    isCreating: isLoading,
    errorCode: error && toApiError(error).code,
  };
}
