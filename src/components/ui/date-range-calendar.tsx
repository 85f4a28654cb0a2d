import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useStableHandler } from '@/hooks/use-stable-handler';
import {
  type DateSelection,
  isDateSelectable,
  selectDate,
  type SelectionRules,
} from '@/utils/date-selection';
import { addDaysToDate, MAX_DAYS_AHEAD } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';

import { CalendarDay } from './calendar-day';
import { MonthGrid } from './month-grid';
import { Scribble } from './scribble';
import { Column, Row } from './stack';
import { Text } from './text';

function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="sm" justify="flex-end">
      <Scribble />
      <Text variant="footnote" color="secondary">
        {t('calendar.taken')}
      </Text>
      <View style={styles.swatch} />
      <Text variant="footnote" color="secondary">
        {t('calendar.yourDates')}
      </Text>
    </Row>
  );
}

interface DateRangeCalendarProps {
  selection: DateSelection;
  onChange: (selection: DateSelection) => void;
  mode?: SelectionRules['mode'];
  today: string;
  unavailableDates?: readonly string[];
  /** Baisa by date. */
  prices?: Record<string, number>;
}

export function DateRangeCalendar({
  selection,
  onChange,
  mode = 'range',
  today,
  unavailableDates,
  prices,
}: DateRangeCalendarProps): ReactElement {
  // A month chosen with the arrows applies until startDate changes; then the calendar follows it.
  const [paging, setPaging] = useState<{ month: string; startDate?: string }>();
  const month =
    paging && paging.startDate === selection.startDate
      ? paging.month
      : (selection.startDate ?? today);
  const { startDate = '', endDate = startDate } = selection;
  const rules: SelectionRules = {
    mode,
    minDate: today,
    maxDate: addDaysToDate(today, MAX_DAYS_AHEAD),
    unavailableDates: unavailableDates ?? [],
  };

  function handleMonthChange(nextMonth: string): void {
    setPaging({ month: nextMonth, startDate: selection.startDate });
  }

  const handleDayPress = useStableHandler((date: string) => {
    playSelectionHaptic();
    onChange(selectDate(date, selection, rules));
  });

  return (
    <Column gap="xs">
      <MonthGrid
        month={month}
        onMonthChange={handleMonthChange}
        minDate={rules.minDate}
        maxDate={rules.maxDate}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            isSelected={date >= startDate && date <= endDate}
            isStart={date === startDate}
            isEnd={date === endDate}
            isToday={date === today}
            isSelectable={isDateSelectable(date, selection, rules)}
            isUnavailable={date >= today && rules.unavailableDates.includes(date)}
            price={prices?.[date]}
            onPress={handleDayPress}
          />
        )}
      />
      {unavailableDates && <CalendarLegend />}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: spacing.md,
    height: spacing.md,
    marginStart: spacing.sm,
    borderRadius: spacing.xs,
    backgroundColor: colors.green,
  },
});
