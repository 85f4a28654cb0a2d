import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { toApiError, useDeletePasskeyMutation } from '@/store/api';

interface RemovePasskeySheetProps {
  /** The sheet is open while this is set. */
  passkeyId: string | null;
  onClose: () => void;
}

export function RemovePasskeySheet({ passkeyId, onClose }: RemovePasskeySheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [deletePasskey, { error, isLoading, reset }] = useDeletePasskeyMutation();

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function removePasskey(id: string): Promise<void> {
    const result = await deletePasskey({ id });
    if (!result.error) {
      closeSheet();
    }
  }

  return (
    <ConfirmSheet
      isOpen={passkeyId !== null}
      title={t('passkeys.removeTitle')}
      message={t('passkeys.removeMessage')}
      confirmLabel={t('common:actions.remove')}
      isDestructive
      isBusy={isLoading}
      error={error && toApiError(error).message}
      onConfirm={() => passkeyId && removePasskey(passkeyId)}
      onClose={closeSheet}
    />
  );
}
