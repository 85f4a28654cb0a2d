import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Location } from '@/store/api';

import { WilayatSheet } from './wilayat-sheet';

interface WilayatFieldProps {
  location: Location | null;
  nearestLocations: Location[];
  error?: string;
  onChange: (location: Location) => void;
}

/** The wilayat determines the governorate, so both fields open the same sheet. */
export function WilayatField({
  location,
  nearestLocations,
  error,
  onChange,
}: WilayatFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { formatLocation } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLocation(selectedLocation: Location): void {
    onChange(selectedLocation);
    setIsSheetOpen(false);
  }

  return (
    <Column gap="xs">
      <Column gap="md">
        <SelectField
          label={t('location.wilayat')}
          value={formatLocation({ wilayat: location?.wilayat })}
          placeholder={t('choose')}
          error={error}
          onPress={() => setIsSheetOpen(true)}
        />
        <SelectField
          label={t('location.governorate')}
          value={formatLocation({ governorate: location?.governorate })}
          placeholder={t('choose')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      <Text variant="caption" color="secondary">
        {t('location.wilayatHint')}
      </Text>
      <WilayatSheet
        isOpen={isSheetOpen}
        selectedWilayat={location?.wilayat}
        nearestLocations={nearestLocations}
        onSelect={selectLocation}
        onClose={() => setIsSheetOpen(false)}
      />
    </Column>
  );
}
