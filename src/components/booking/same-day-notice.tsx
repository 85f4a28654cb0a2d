import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { HOUR_MS } from '@/constants/time';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-time';
import type { Quote } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

/** Spells out a check-in that is today, because just after midnight "tonight" is ambiguous. */
export function SameDayNotice({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('booking');
  const { formatInstant, formatInstantTime } = useFormat();
  const now = useServerNow();
  if (getMuscatDate(quote.checkInAt) !== getMuscatDate(now)) {
    return null;
  }
  const time = formatInstantTime(quote.checkInAt);
  const remainingHours = Math.floor((Date.parse(quote.checkInAt) - now) / HOUR_MS);
  const message =
    remainingHours > 0
      ? t('form.sameDay', { time, count: remainingHours })
      : t('form.sameDayImminent', { time, checkOut: formatInstant(quote.checkOutAt) });
  return <Notice tone="warning" icon="clock" message={message} />;
}
