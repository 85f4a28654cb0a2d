import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportOutcome } from '@/components/state/outcome';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDeletePropertyMutation } from '@/store/api';

interface DeleteSheetProps {
  propertyId: string;
  isOpen: boolean;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSheet({
  propertyId,
  isOpen,
  onDeleted,
  onClose,
}: DeleteSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const [deleteProperty, { isLoading }] = useDeletePropertyMutation();

  async function confirmDeletion(): Promise<void> {
    if (await reportOutcome(deleteProperty({ id: propertyId }), t('delete.done'))) {
      onDeleted();
      // If the user went back during the request, `goBack` would close the screen below.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      isDestructive
      isBusy={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
