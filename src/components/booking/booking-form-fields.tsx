import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Counter } from '@/components/ui/counter';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { Icon } from '@/components/ui/icon';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import type { BookingFormMethods } from '@/hooks/use-booking-form';

/** Above this capacity, typing the guest count is faster than tapping. */
const MAX_COUNTER_CAPACITY = 40;

interface GuestCountFieldProps {
  control: BookingFormMethods['control'];
  capacity: number;
}

function GuestCounter({ control, capacity }: GuestCountFieldProps): ReactElement {
  const { t } = useTranslation(['booking', 'vocabulary']);
  const { field, fieldState } = useController({ control, name: 'guests' });
  const count = Number(field.value);
  return (
    <>
      <Row gap="md">
        <LabelledValue
          label={t('form.guestLimit', { capacity })}
          value={t('vocabulary:count.guests', { count })}
        />
        <Counter
          label={t('form.guests')}
          value={count}
          min={1}
          max={capacity}
          onChange={(nextCount) => field.onChange(String(nextCount))}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function GuestCountField({ control, capacity }: GuestCountFieldProps): ReactElement {
  const { t } = useTranslation('booking');
  if (capacity <= MAX_COUNTER_CAPACITY) {
    return <GuestCounter control={control} capacity={capacity} />;
  }
  return (
    <FormTextField
      control={control}
      name="guests"
      label={t('form.guestLimit', { capacity })}
      icon="users"
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}

export function NoteField({ control }: Pick<BookingFormMethods, 'control'>): ReactElement {
  const { t } = useTranslation('booking');
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded) {
    return (
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
        autoFocus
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
