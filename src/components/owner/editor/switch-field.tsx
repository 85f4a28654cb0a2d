import type { ReactElement } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/switch-row';
import { usePropertyFormContext } from '@/hooks/use-property-form';
import type { PropertyValues } from '@/utils/property-form';

interface SwitchFieldProps {
  name: FieldPathByValue<PropertyValues, boolean>;
  label: string;
  hint?: string;
}

export function SwitchField({ name, label, hint }: SwitchFieldProps): ReactElement {
  const { control } = usePropertyFormContext();
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
