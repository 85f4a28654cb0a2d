import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { enablePush } from '@/store/push-thunks';

/**
 * Returns a function to call when notifications first matter: after a booking, a message or a
 * published listing. It prompts if the system still allows that, and registers the push token.
 */
export function useEnablePush(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => void dispatch(enablePush()), [dispatch]);
}
