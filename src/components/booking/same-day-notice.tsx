import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-time';
import type { Quote } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

/** Spells out a check-in that is today, because just after midnight "tonight" is ambiguous. */
export function SameDayNotice({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('booking');
  const { formatDuration, formatInstant, formatInstantTime } = useFormat();
  const now = useServerNow();
  if (getMuscatDate(quote.checkInAt) !== getMuscatDate(now)) {
    return null;
  }
  const time = formatInstantTime(quote.checkInAt);
  const remainingMs = Date.parse(quote.checkInAt) - now;
  const message =
    remainingMs > 0
      ? t('form.sameDay', { time, duration: formatDuration(remainingMs) })
      : t('form.sameDayStarted', { time, checkOut: formatInstant(quote.checkOutAt) });
  return <Notice tone="warning" icon="clock" message={message} />;
}
