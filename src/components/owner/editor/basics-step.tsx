import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CounterField } from '@/components/owner/counter-field';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-row';
import { OptionTile } from '@/components/ui/option-tile';
import { Row } from '@/components/ui/stack';
import { MAX_ROOM_COUNT } from '@/constants/limits';
import { propertyTypeIcons } from '@/constants/property-icons';
import { getAccentTone } from '@/constants/theme';
import { propertyTypes } from '@/constants/vocabulary';
import { usePropertyFormContext } from '@/hooks/use-property-form';

import { FormSection } from './form-section';
import { StepHeading } from './step-heading';

function TypeField(): ReactElement {
  const { t } = useTranslation(['editor', 'vocabulary']);
  const { control } = usePropertyFormContext();
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <Row role="radiogroup" aria-label={t('basics.title')} gap="sm" align="stretch" isWrapping>
        {propertyTypes.map((type, index) => (
          <OptionTile
            key={type}
            role="radio"
            label={t(`vocabulary:propertyType.${type}`)}
            icon={propertyTypeIcons[type]}
            tone={getAccentTone(index)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </Row>
    </>
  );
}

export function BasicsStep({ isDraft }: { isDraft: boolean }): ReactElement {
  const { t } = useTranslation('editor');
  const { clearErrors, control } = usePropertyFormContext();
  return (
    <>
      <StepHeading
        title={t('basics.title')}
        hint={t(isDraft ? 'basics.draftHint' : 'basics.listingHint')}
      />
      <TypeField />
      <FormSection title={t('basics.name')}>
        <FormTextField
          control={control}
          name="nameAr"
          label={t('basics.nameAr')}
          style={styles.arabic}
        />
        <FormTextField
          control={control}
          name="nameEn"
          label={t('basics.nameEn')}
          hint={t('basics.nameHint')}
          // The server reports a missing name at `nameAr`, although either name is enough.
          onChange={() => clearErrors('nameAr')}
          autoCapitalize="words"
          isLtr
        />
      </FormSection>
      <FormSection title={t('basics.size')}>
        <FormTextField
          control={control}
          name="capacity"
          label={t('basics.capacity')}
          icon="users"
          inputMode="numeric"
        />
        <ListGroup>
          <CounterField
            control={control}
            name="bedroomCount"
            label={t('basics.bedrooms')}
            max={MAX_ROOM_COUNT}
          />
          <CounterField
            control={control}
            name="bathroomCount"
            label={t('basics.bathrooms')}
            max={MAX_ROOM_COUNT}
          />
        </ListGroup>
      </FormSection>
      <FormSection title={t('basics.about')}>
        <FormTextField
          control={control}
          name="description"
          label={t('basics.description')}
          hint={t('basics.descriptionHint')}
          multiline
          style={styles.arabic}
        />
        <FormTextField
          control={control}
          name="descriptionEn"
          label={t('basics.descriptionEn')}
          multiline
          isLtr
        />
      </FormSection>
    </>
  );
}

const styles = StyleSheet.create({
  // These fields take Arabic text in the English interface too.
  arabic: { textAlign: 'right', writingDirection: 'rtl' },
});
