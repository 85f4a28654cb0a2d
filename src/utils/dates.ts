// A date is an ISO calendar date ("2027-04-16"), which sorts and compares as a string.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { HOUR_MS } from '@/constants/time';

export type Instant = string | number | Date;

export const DAYS_PER_WEEK = 7;
export const FRIDAY = 5;
/** The last bookable date, in days from today. */
export const MAX_DAYS_AHEAD = 365;

// Asia/Muscat is UTC+4 all year, so no time zone database is needed.
const MUSCAT_OFFSET_MS = 4 * HOUR_MS;

function formatIsoDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

function formatMuscatTimestamp(instant: Instant): string {
  return new Date(new Date(instant).getTime() + MUSCAT_OFFSET_MS).toISOString();
}

export function getMuscatDate(instant: Instant): string {
  return formatMuscatTimestamp(instant).slice(0, 10);
}

/** Returns the wall-clock time in Muscat as "HH:mm". */
export function getMuscatTime(instant: Instant): string {
  return formatMuscatTimestamp(instant).slice(11, 16);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return formatIsoDate(addMonths(parseISO(date), monthCount));
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: string): string {
  return formatIsoDate(endOfMonth(parseISO(date)));
}

export function getDayOfMonth(date: string): number {
  return parseISO(date).getDate();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return parseISO(date).getDay();
}

export function countNights(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Lists `fromDate` to `toDate` inclusive; the list is empty when `toDate` is earlier. */
export function listDates(fromDate: string, toDate: string): string[] {
  const length = Math.max(countNights(fromDate, toDate) + 1, 0);
  return Array.from({ length }, (_, index) => addDaysToDate(fromDate, index));
}

/** Returns the Sunday-first weeks of the month of `date`, with null for days of other months. */
export function getMonthWeeks(date: string): (string | null)[][] {
  const monthStart = getMonthStart(date);
  const dates = listDates(monthStart, getMonthEnd(date));
  const offset = getWeekday(monthStart);
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, weekday) => dates[weekIndex * DAYS_PER_WEEK + weekday - offset] ?? null,
    ),
  );
}
