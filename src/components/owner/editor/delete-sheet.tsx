import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { reportOutcome } from '@/components/owner/outcome';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDeletePropertyMutation } from '@/store/api';

interface DeleteSheetProps {
  propertyId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteSheet({ propertyId, isOpen, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const [deleteProperty, { isLoading, isSuccess }] = useDeletePropertyMutation();

  // Deletion drops the unsaved edits. Leaving after that render avoids the prompt to save them.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      isDestructive
      isBusy={isLoading}
      onConfirm={() => reportOutcome(deleteProperty({ id: propertyId }), t('delete.done'))}
      onClose={onClose}
    />
  );
}
