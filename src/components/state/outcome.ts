import { showToast } from '@/components/ui/toast';
import { toApiError } from '@/store/api';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

export function reportSuccess(message: string): void {
  playSuccessHaptic();
  showToast(message, 'success');
}

export function reportFailure(error: unknown): void {
  playErrorHaptic();
  showToast(toApiError(error).message, 'error');
}

/** Tells the user the result of `mutation`, and resolves to whether it succeeded. */
export async function reportOutcome(
  mutation: PromiseLike<{ error?: unknown }>,
  successMessage: string,
): Promise<boolean> {
  const { error } = await mutation;
  if (error) {
    reportFailure(error);
  } else {
    reportSuccess(successMessage);
  }
  return !error;
}
