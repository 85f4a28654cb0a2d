import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { MINUTE_MS } from '@/constants/time';

import { getMonthStart, getMuscatDate, getMuscatTime, type Instant } from './dates';
import { formatAmount, formatCompactAmount, groupThousands } from './money';

const MINUTES_PER_HOUR = 60;

/** A no-break space joins each number to its currency, month, day period or unit. */
export interface Formatter {
  /** "OMR 105.000" */
  formatMoney: (baisa: number) => string;
  /** "OMR 40", for cards and pins. */
  formatPrice: (baisa: number) => string;
  /** Formats `date` with a date-fns `pattern` in the current language. */
  formatDatePattern: (date: string, pattern: string) => string;
  /** "Thu 21 Jan" */
  formatDate: (date: string) => string;
  /** "21 Jan" */
  formatShortDate: (date: string) => string;
  /** "21 January 2027" */
  formatLongDate: (date: string) => string;
  /** "January 2027" */
  formatMonth: (date: string) => string;
  /** "Thu 21 – Sat 23 Jan" */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** "21–23 Jan" */
  formatShortDateRange: (startDate: string, endDate: string) => string;
  /** "15:00" becomes "3:00 PM". */
  formatTime: (time: string) => string;
  /** "3:00 PM", in Muscat. */
  formatInstantTime: (instant: Instant) => string;
  /** "16 Jan, 3:00 PM", in Muscat. */
  formatInstant: (instant: Instant) => string;
  /** "5 h 12 min", rounded up to a minute. */
  formatDuration: (durationMs: number) => string;
  /** The name in the current language, or in the other one when that is empty. */
  formatName: (names: { nameAr?: string | null; nameEn?: string | null }) => string;
  formatWilayat: (wilayat: string) => string;
  /** "Al Hamra, Al Dakhiliyah" */
  formatLocation: (location: { wilayat?: string | null; governorate?: string | null }) => string;
}

export function createFormatter(
  t: TFunction<['common', 'vocabulary']>,
  language: string,
): Formatter {
  const isArabic = language === 'ar';
  const locale = isArabic ? ar : enUS;

  function formatDatePattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale });
  }

  function formatRange(startDate: string, endDate: string, length: 'short' | 'medium'): string {
    const end = formatDatePattern(endDate, t(`format.${length}.date`));
    if (startDate === endDate) {
      return end;
    }
    if (getMonthStart(startDate) === getMonthStart(endDate)) {
      const start = formatDatePattern(startDate, t(`format.${length}.day`));
      return t(`format.${length}.range`, { start, end });
    }
    const start = formatDatePattern(startDate, t(`format.${length}.date`));
    return t('format.medium.range', { start, end });
  }

  function formatTime(time: string): string {
    const hour = Number(time.slice(0, 2));
    const clockTime = `${hour % 12 || 12}:${time.slice(3, 5)}`;
    if (hour === 12) {
      return t('format.noonTime', { time: clockTime });
    }
    return t(hour < 12 ? 'format.morningTime' : 'format.eveningTime', { time: clockTime });
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(Math.ceil(durationMs / MINUTE_MS), 0);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('format.minutes', { minutes });
    }
    return minutes === 0
      ? t('format.hours', { hours })
      : t('format.hoursAndMinutes', { hours, minutes });
  }

  function formatRegion(level: 'wilayat' | 'governorate', code?: string | null): string {
    return code ? t(`vocabulary:${level}.${code}`, { defaultValue: code }) : '';
  }

  return {
    formatDatePattern,
    formatTime,
    formatDuration,
    formatMoney: (baisa) => t('format.money', { amount: groupThousands(formatAmount(baisa)) }),
    formatPrice: (baisa) =>
      t('format.money', { amount: groupThousands(formatCompactAmount(baisa)) }),
    formatDate: (date) => formatDatePattern(date, t('format.medium.date')),
    formatShortDate: (date) => formatDatePattern(date, t('format.short.date')),
    formatLongDate: (date) => formatDatePattern(date, 'd\u00a0MMMM yyyy'),
    formatMonth: (date) => formatDatePattern(date, 'MMMM yyyy'),
    formatDateRange: (startDate, endDate) => formatRange(startDate, endDate, 'medium'),
    formatShortDateRange: (startDate, endDate) => formatRange(startDate, endDate, 'short'),
    formatInstantTime: (instant) => formatTime(getMuscatTime(instant)),
    formatInstant: (instant) =>
      t('format.pair', {
        first: formatDatePattern(getMuscatDate(instant), t('format.short.date')),
        second: formatTime(getMuscatTime(instant)),
      }),
    formatName: ({ nameAr, nameEn }) =>
      (isArabic ? [nameAr, nameEn] : [nameEn, nameAr]).find(Boolean) ?? '',
    formatWilayat: (wilayat) => formatRegion('wilayat', wilayat),
    formatLocation: ({ wilayat, governorate }) => {
      const first = formatRegion('wilayat', wilayat);
      const second = formatRegion('governorate', governorate);
      return first && second && first !== second
        ? t('format.pair', { first, second })
        : first || second;
    },
  };
}
