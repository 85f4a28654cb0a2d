import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { addMonthsToDate, FRIDAY, getMonthStart, getMonthWeeks } from '@/utils/dates';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

type CalendarTone = 'green' | 'primary';

function WeekdayHeader({ tone }: { tone: CalendarTone }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden style={[styles.weekdays, tone === 'green' && styles.greenWeekdays]}>
      {WEEKDAYS.map((name, weekday) => (
        <Text
          key={name}
          variant="footnote"
          weight={weekday >= FRIDAY ? 'bold' : 'medium'}
          color={weekday >= FRIDAY ? tone : 'secondary'}
          isCentered
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={styles.flexible}
        >
          {t(`calendar.weekday.${name}`)}
        </Text>
      ))}
    </Row>
  );
}

interface MonthGridProps {
  /** Any date in the displayed month. */
  month: string;
  /** Receives the first date of the requested month. */
  onMonthChange: (month: string) => void;
  renderDay: (date: string) => ReactNode;
  minDate?: string;
  maxDate?: string;
  tone?: CalendarTone;
  hasRowDividers?: boolean;
}

export function MonthGrid({
  month,
  onMonthChange,
  renderDay,
  minDate,
  maxDate,
  tone = 'green',
  hasRowDividers = false,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const monthStart = getMonthStart(month);
  const nextMonthStart = addMonthsToDate(monthStart, 1);

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Text role="heading" aria-live="polite" variant="heading" style={styles.flexible}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="back"
          label={t('calendar.previousMonth')}
          disabled={minDate !== undefined && monthStart <= minDate}
          onPress={() => onMonthChange(addMonthsToDate(monthStart, -1))}
        />
        <IconButton
          icon="forward"
          label={t('calendar.nextMonth')}
          disabled={maxDate !== undefined && nextMonthStart > maxDate}
          onPress={() => onMonthChange(nextMonthStart)}
        />
      </Row>
      <View>
        <WeekdayHeader tone={tone} />
        {getMonthWeeks(month).map((week, weekIndex) => (
          <Row
            key={weekIndex}
            align="stretch"
            style={hasRowDividers && weekIndex > 0 && styles.dividedWeek}
          >
            {week.map((date, weekday) => (
              <View key={date ?? weekday} style={styles.flexible}>
                {date !== null && renderDay(date)}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  weekdays: {
    minHeight: spacing.xxl,
    marginBottom: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  greenWeekdays: { backgroundColor: colors.successTint },
  dividedWeek: { borderTopWidth: sizes.hairline, borderTopColor: colors.muted },
});
