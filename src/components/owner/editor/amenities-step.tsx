import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionTile } from '@/components/ui/option-tile';
import { Row } from '@/components/ui/stack';
import { amenityIcons } from '@/constants/property-icons';
import { getAccentTone } from '@/constants/theme';
import { amenities } from '@/constants/vocabulary';
import { usePropertyFormContext } from '@/hooks/use-property-form';
import type { Amenity } from '@/store/api';

import { StepHeading } from './step-heading';

export function AmenitiesStep(): ReactElement {
  const { t } = useTranslation(['editor', 'vocabulary']);
  const { control } = usePropertyFormContext();
  const { value: selectedAmenities, onChange } = useController({
    control,
    name: 'amenities',
  }).field;
  const selectedCount = selectedAmenities.length;

  function toggleAmenity(amenity: Amenity): void {
    onChange(
      selectedAmenities.includes(amenity)
        ? selectedAmenities.filter((selected) => selected !== amenity)
        : [...selectedAmenities, amenity],
    );
  }

  return (
    <>
      <StepHeading
        title={t('amenities.title')}
        hint={t('amenities.hint')}
        detail={selectedCount > 0 ? t('amenities.selected', { count: selectedCount }) : undefined}
      />
      <Row gap="sm" align="stretch" isWrapping>
        {amenities.map((amenity, index) => (
          <OptionTile
            key={amenity}
            role="checkbox"
            label={t(`vocabulary:amenity.${amenity}`)}
            icon={amenityIcons[amenity]}
            tone={getAccentTone(index)}
            isSelected={selectedAmenities.includes(amenity)}
            onPress={() => toggleAmenity(amenity)}
          />
        ))}
      </Row>
    </>
  );
}
