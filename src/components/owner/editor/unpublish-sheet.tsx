import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportFailure, reportSuccess } from '@/components/state/outcome';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { type OwnerProperty, useUnpublishPropertyMutation } from '@/store/api';

interface UnpublishSheetProps {
  propertyId: string;
  isOpen: boolean;
  onUnpublished: (property: OwnerProperty) => void;
  onClose: () => void;
}

export function UnpublishSheet({
  propertyId,
  isOpen,
  onUnpublished,
  onClose,
}: UnpublishSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const [unpublishProperty, { isLoading }] = useUnpublishPropertyMutation();

  async function confirmUnpublishing(): Promise<void> {
    const { data: draft, error } = await unpublishProperty({ id: propertyId });
    if (draft) {
      onUnpublished(draft);
      reportSuccess(t('unpublish.done'));
      onClose();
    } else {
      reportFailure(error);
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('unpublish.title')}
      message={t('unpublish.message')}
      confirmLabel={t('unpublish.confirm')}
      cancelLabel={t('unpublish.cancel')}
      isDestructive
      isBusy={isLoading}
      onConfirm={confirmUnpublishing}
      onClose={onClose}
    />
  );
}
