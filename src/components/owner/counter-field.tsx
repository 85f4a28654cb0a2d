import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Counter } from '@/components/ui/counter';
import { FieldError } from '@/components/ui/field-error';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';

interface CounterFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, number>;
  label: string;
  hint?: string;
  min?: number;
  max: number;
}

export function CounterField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...limits
}: CounterFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column>
      <ListRow
        title={label}
        subtitle={hint}
        end={<Counter label={label} value={field.value} onChange={field.onChange} {...limits} />}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
