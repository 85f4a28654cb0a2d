import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Counter } from '@/components/ui/counter';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Row } from '@/components/ui/stack';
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
