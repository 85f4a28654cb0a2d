import type { DateRange } from '@/store/api';
import { addDaysToDate, DAYS_PER_WEEK, getWeekday } from '@/utils/dates';

const THURSDAY = 4;

/**
 * Returns Thursday to Saturday, which is one weekday night and one weekend night. The stay starts
 * 12 to 18 days after `today`, before any refund threshold.
 */
export function getWeekendStay(today: string): DateRange {
  const startDate = addDaysToDate(today, 2 * DAYS_PER_WEEK + THURSDAY - getWeekday(today));
  return { startDate, endDate: addDaysToDate(startDate, 2) };
}
