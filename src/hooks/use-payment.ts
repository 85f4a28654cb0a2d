import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '@/services/context';
import { api, type ApiError, toApiError, useCreatePaymentMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

interface PaymentFlow {
  openPaymentPage: () => Promise<void>;
  isPageOpen: boolean;
  error?: ApiError;
}

export function usePayment(bookingId: string): PaymentFlow {
  const { browser } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [createPayment] = useCreatePaymentMutation();
  const [isPageOpen, setIsPageOpen] = useState(false);
  const [error, setError] = useState<ApiError>();

  async function openPaymentPage(): Promise<void> {
    setIsPageOpen(true);
    setError(undefined);
    try {
      const { url } = await createPayment({ id: bookingId }).unwrap();
      // After the guest has gone back, no screen would show the outcome of a payment.
      if (navigation.isFocused()) {
        await browser.openPaymentPage(url);
      }
      // The page also closes when the guest switches apps, so only the server knows the outcome.
      dispatch(api.util.invalidateTags(['Booking']));
    } catch (cause) {
      setError(toApiError(cause));
    }
    setIsPageOpen(false);
  }

  // The offline banner reports a lost connection, and only for as long as it lasts.
  return { openPaymentPage, isPageOpen, error: error?.code === 'offline' ? undefined : error };
}
