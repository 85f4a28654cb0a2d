import { useTranslation } from 'react-i18next';

import { addDaysToDate } from '@/utils/dates';

import { useFormat } from './use-format';
import { useToday } from './use-server-time';

/** Returns "Today", "Yesterday", "Thu 21 Jan" or, in another year, "21 January 2026". */
export function useDayLabel(date: string): string {
  const { t } = useTranslation('chat');
  const { formatDate, formatLongDate } = useFormat();
  const today = useToday();

  if (date === today) {
    return t('day.today');
  }
  if (date === addDaysToDate(today, -1)) {
    return t('day.yesterday');
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatDate(date) : formatLongDate(date);
}
