export interface DateSelection {
  startDate?: string;
  endDate?: string;
}

export interface SelectionRules {
  mode: 'range' | 'single';
  minDate: string;
  maxDate: string;
  unavailableDates: readonly string[];
}

/** A stay does not occupy its check-out date, so that date may itself be unavailable. */
function isValidCheckOut(date: string, selection: DateSelection, rules: SelectionRules): boolean {
  const { startDate, endDate } = selection;
  if (rules.mode === 'single' || startDate === undefined || endDate !== undefined) {
    return false;
  }
  return (
    date > startDate &&
    date <= rules.maxDate &&
    !rules.unavailableDates.some((night) => night >= startDate && night < date)
  );
}

function isValidStart(date: string, rules: SelectionRules): boolean {
  const isWithinLimit = rules.mode === 'single' ? date <= rules.maxDate : date < rules.maxDate;
  return date >= rules.minDate && isWithinLimit && !rules.unavailableDates.includes(date);
}

export function isDateSelectable(
  date: string,
  selection: DateSelection,
  rules: SelectionRules,
): boolean {
  return isValidCheckOut(date, selection, rules) || isValidStart(date, rules);
}

/** Returns the selection after a tap on a selectable `date`: it completes the range or starts a new one. */
export function selectDate(
  date: string,
  selection: DateSelection,
  rules: SelectionRules,
): DateSelection {
  if (rules.mode === 'single') {
    return { startDate: date, endDate: date };
  }
  if (isValidCheckOut(date, selection, rules)) {
    return { startDate: selection.startDate, endDate: date };
  }
  return { startDate: date, endDate: undefined };
}
