import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useDayLabel } from '@/hooks/use-day-label';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-server-time';
import { getMuscatDate } from '@/utils/dates';

interface TimestampProps {
  instant: string;
  color?: ColorName;
}

/** Shows the time of an `instant` of today, and otherwise its day. */
export function Timestamp({ instant, color = 'secondary' }: TimestampProps): ReactElement {
  const { formatInstantTime } = useFormat();
  const today = useToday();
  const date = getMuscatDate(instant);
  const dayLabel = useDayLabel(date);
  return (
    <Text variant="footnote" color={color}>
      {date === today ? formatInstantTime(instant) : dayLabel}
    </Text>
  );
}
