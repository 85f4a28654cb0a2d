import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { useFormat } from '@/hooks/use-format';
import { usePropertyFormContext } from '@/hooks/use-property-form';
import { useServices } from '@/services/context';

/** The time at which the picker opens while a field is empty. */
const initialTimes = { checkInTime: '14:00', checkOutTime: '11:00', dayUseEndTime: '22:00' };

interface TimeFieldProps {
  name: keyof typeof initialTimes;
  label: string;
}

export function TimeField({ name, label }: TimeFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { formatTime } = useFormat();
  const { TimePicker } = useServices();
  const { control } = usePropertyFormContext();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={field.value ? formatTime(field.value) : ''}
        placeholder={t('choose')}
        icon="clock"
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <TimePicker
        isOpen={isPickerOpen}
        title={label}
        value={field.value ?? initialTimes[name]}
        onConfirm={field.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
