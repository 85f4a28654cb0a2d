import type { DateSelection } from './date-selection';
import { addDaysToDate, DAYS_PER_WEEK, FRIDAY, getWeekday } from './dates';

export const dateShortcuts = ['tonight', 'thisWeekend', 'nextWeekend'] as const;

/** An overnight weekend runs from Thursday to Saturday, and a day-use weekend is its Friday. */
export function getShortcutDates(
  shortcut: (typeof dateShortcuts)[number],
  today: string,
  isDayUse = false,
): Required<DateSelection> {
  if (shortcut === 'tonight') {
    return { startDate: today, endDate: isDayUse ? today : addDaysToDate(today, 1) };
  }
  const daysUntilFriday = (FRIDAY - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const friday = addDaysToDate(
    today,
    daysUntilFriday + (shortcut === 'nextWeekend' ? DAYS_PER_WEEK : 0),
  );
  if (isDayUse) {
    return { startDate: friday, endDate: friday };
  }
  return {
    startDate: friday === today ? today : addDaysToDate(friday, -1),
    endDate: addDaysToDate(friday, 1),
  };
}
