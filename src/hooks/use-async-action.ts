import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { toApiError } from '@/store/api';

/**
 * Returns a function that runs `action` and shows its error in a toast, and whether it is running.
 * `failureMessage` describes an error that has no specific message, such as a native exception.
 */
export function useAsyncAction(
  action: () => Promise<unknown>,
  failureMessage?: string,
): [runAction: () => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      const { code, message } = toApiError(error);
      showToast(code === 'unexpected' ? (failureMessage ?? message) : message, 'error');
    }
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
