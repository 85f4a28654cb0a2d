import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/form-text-field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import type { BookingFormMethods } from '@/hooks/use-booking-form';

export function NoteField({ control }: Pick<BookingFormMethods, 'control'>): ReactElement {
  const { t } = useTranslation('booking');
  const [isExpanded, setIsExpanded] = useState(false);
  const { defaultValues } = useFormState({ control });

  if (isExpanded || defaultValues?.note) {
    return (
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
        autoFocus={isExpanded}
      />
    );
  }
  return (
    <Touchable onPress={() => setIsExpanded(true)} style={styles.noteButton}>
      <Icon name="edit" color="secondary" />
      <Text variant="label" color="secondary">
        {t('form.addNote')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's gap and padding.
  noteButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
