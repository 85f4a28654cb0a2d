import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { type BookingInput, toApiError, useCreateBookingMutation } from '@/store/api';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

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
    playSuccessHaptic();
    showToast(t('form.requestSent'), 'success');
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
