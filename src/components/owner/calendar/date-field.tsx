import { type ReactElement, useState } from 'react';

import { DateRangeCalendar } from '@/components/ui/date-range-calendar';
import { SelectField } from '@/components/ui/select-field';
import { Column } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-server-time';
import type { DateSelection } from '@/utils/date-selection';

interface DateFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (date: string) => void;
}

/** Expands a calendar below itself, because it is used inside a sheet. */
export function DateField({ label, value, error, onChange }: DateFieldProps): ReactElement {
  const { formatDate } = useFormat();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);

  function handleChange({ startDate = value }: DateSelection): void {
    onChange(startDate);
    setIsExpanded(false);
  }

  return (
    <Column gap="sm">
      <SelectField
        label={label}
        value={formatDate(value)}
        icon="calendar"
        error={error}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <DateRangeCalendar
          mode="single"
          today={today}
          selection={{ startDate: value, endDate: value }}
          onChange={handleChange}
        />
      )}
    </Column>
  );
}
