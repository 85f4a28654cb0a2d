import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { usePinAddress } from '@/hooks/use-pin-address';
import { usePropertyFormContext } from '@/hooks/use-property-form';
import { toApiError } from '@/store/api';

import { FormSection } from './form-section';
import { PinPicker } from './pin-picker';
import { StepHeading } from './step-heading';
import { WilayatField } from './wilayat-field';

export function LocationStep(): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = usePropertyFormContext();
  const { errors } = useFormState({ control });
  const { location, movePin, pin, selectLocation, suggestionQuery } = usePinAddress();
  // Any other failure only withholds the suggestion, and the owner can choose the wilayat.
  const suggestionError = toApiError(suggestionQuery.error);
  const isOutsideOman = suggestionError.code === 'outside_oman';

  return (
    <>
      <StepHeading title={t('location.title')} hint={t('location.hint')} />
      <PinPicker
        pin={pin}
        error={isOutsideOman ? suggestionError.message : errors.lat?.message}
        onChange={movePin}
      />
      {pin && !isOutsideOman && (
        <FormSection title={t('location.confirm')}>
          <WilayatField
            location={location}
            nearestLocations={suggestionQuery.currentData?.nearestWilayats ?? []}
            error={errors.wilayat?.message}
            onChange={selectLocation}
          />
          <FormTextField
            control={control}
            name="address"
            label={t('location.address')}
            hint={t('location.addressHint')}
          />
        </FormSection>
      )}
    </>
  );
}
