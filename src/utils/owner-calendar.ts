import type { BookingStatus, OwnerCalendar } from '@/store/api';

import {
  addDaysToDate,
  countNights,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthEnd,
  getWeekday,
  listDates,
} from './dates';

/** A range of occupied dates. Unlike a stay's check-out date, `toDate` is included. */
export interface InclusiveRange {
  fromDate: string;
  toDate: string;
}

export type OccupancyKind = 'confirmed' | 'hold' | 'external' | 'completed';

/** A booking or an external booking, as the calendar draws it. */
export interface Occupancy extends InclusiveRange {
  id: string;
  kind: OccupancyKind;
  guestName: string;
}

export interface DateDetails {
  occupancy?: Occupancy;
  isBlocked: boolean;
  price?: number;
  seasonalLabel?: string;
}

export interface RangeSummary {
  freeCount: number;
  blockedCount: number;
  hasBooking: boolean;
}

const KINDS_BY_STATUS: Partial<Record<BookingStatus, OccupancyKind>> = {
  awaiting_payment: 'hold',
  completed: 'completed',
};

export function includesDate({ fromDate, toDate }: InclusiveRange, date: string): boolean {
  return date >= fromDate && date <= toDate;
}

export function countDates({ fromDate, toDate }: InclusiveRange): number {
  return countNights(fromDate, toDate) + 1;
}

export function createRange(fromDate: string, dateCount: number): InclusiveRange {
  return { fromDate, toDate: addDaysToDate(fromDate, dateCount - 1) };
}

function findOccupancy(calendar: OwnerCalendar, date: string): Occupancy | undefined {
  const booking = calendar.bookings.find((candidate) => includesDate(candidate, date));
  if (booking) {
    return { ...booking, kind: KINDS_BY_STATUS[booking.status] ?? 'confirmed' };
  }
  const external = calendar.externalBookings.find((candidate) => includesDate(candidate, date));
  return external && { ...external, kind: 'external' };
}

export function getDateDetails(calendar: OwnerCalendar, date: string): DateDetails {
  return {
    occupancy: findOccupancy(calendar, date),
    isBlocked: calendar.blockedDates.includes(date),
    price: calendar.prices.find((datePrice) => datePrice.date === date)?.price,
    seasonalLabel: calendar.seasonalRates.find((rate) => includesDate(rate, date))?.label,
  };
}

/** Counts the sold dates of `range`. A hold is not sold yet. */
export function countBookedDates(calendar: OwnerCalendar, range: InclusiveRange): number {
  return listDates(range.fromDate, range.toDate)
    .map((date) => findOccupancy(calendar, date))
    .filter((occupancy) => occupancy && occupancy.kind !== 'hold').length;
}

export function summarizeRange(calendar: OwnerCalendar, range: InclusiveRange): RangeSummary {
  const dates = listDates(range.fromDate, range.toDate);
  const occupiedCount = dates.filter((date) => findOccupancy(calendar, date)).length;
  const blockedCount = calendar.blockedDates.filter((date) => includesDate(range, date)).length;
  return {
    freeCount: dates.length - occupiedCount - blockedCount,
    blockedCount,
    hasBooking: occupiedCount > 0,
  };
}

/**
 * Returns the width in cells of the bar of `range` that starts at `date`, or 0 if none starts there.
 * A bar ends with its week or month, and a new one continues the range.
 */
export function getBarCellCount(range: InclusiveRange, date: string): number {
  const weekday = getWeekday(date);
  if (date !== range.fromDate && weekday !== 0 && getDayOfMonth(date) !== 1) {
    return 0;
  }
  return Math.min(
    countDates({ fromDate: date, toDate: range.toDate }),
    countDates({ fromDate: date, toDate: getMonthEnd(date) }),
    DAYS_PER_WEEK - weekday,
  );
}

/** A first tap selects `date`. A second tap extends the selection, or clears it on the same date. */
export function extendSelection(
  selection: InclusiveRange | undefined,
  date: string,
): InclusiveRange | undefined {
  if (!selection || selection.fromDate !== selection.toDate) {
    return { fromDate: date, toDate: date };
  }
  if (date === selection.fromDate) {
    return undefined;
  }
  return date < selection.fromDate
    ? { ...selection, fromDate: date }
    : { ...selection, toDate: date };
}
