import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import type { MapPosition } from '@/services/map';
import { parseCoordinates } from '@/utils/coordinates';

interface CoordinatesSheetProps {
  isOpen: boolean;
  onConfirm: (position: MapPosition) => void;
  onClose: () => void;
}

export function CoordinatesSheet({
  isOpen,
  onConfirm,
  onClose,
}: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const { control, handleSubmit, setError } = useForm({ defaultValues: { coordinates: '' } });

  function confirmCoordinates({ coordinates }: { coordinates: string }): void {
    const position = parseCoordinates(coordinates);
    if (!position) {
      setError('coordinates', { message: t('location.coordinatesError') });
      return;
    }
    onConfirm(position);
    onClose();
  }

  const footer = (
    <ActionBar>
      <Button label={t('location.placePin')} onPress={handleSubmit(confirmCoordinates)} />
    </ActionBar>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('location.coordinates')} footer={footer}>
      <FormTextField
        control={control}
        name="coordinates"
        label={t('location.coordinatesLabel')}
        placeholder={t('location.coordinatesExample')}
        hint={t('location.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        isLtr
      />
    </Sheet>
  );
}
