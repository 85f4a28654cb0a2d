import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fontScaleLimits, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { PayoutMonth } from '@/store/api';
import { playSelectionHaptic } from '@/utils/haptics';

import { MonthBars, PLOT_HEIGHT } from './month-bars';
import { getMonthTotal } from './month-segments';

export interface MonthChoiceProps {
  months: PayoutMonth[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

/** The library's bars have no role or label, so the columns behind them take the taps. */
export function MonthlyChart({ months, selectedMonth, onSelect }: MonthChoiceProps): ReactElement {
  const { t } = useTranslation('payout');
  const { formatDatePattern, formatMoney, formatMonth } = useFormat();
  const [width, setWidth] = useState(0);

  function selectMonth(month: string): void {
    playSelectionHaptic();
    onSelect(month);
  }

  return (
    <Row
      role="radiogroup"
      aria-label={t('chart.month')}
      align="stretch"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {months.map((totals) => {
        const { month } = totals;
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-label={`${formatMonth(month)}: ${formatMoney(getMonthTotal(totals))}`}
            aria-checked={isSelected}
            onPress={() => selectMonth(month)}
            style={styles.column}
          >
            <Divider />
            <Text
              variant="footnote"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'primary' : 'secondary'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={fontScaleLimits.repeated}
            >
              {formatDatePattern(month, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
      {width > 0 && <MonthBars months={months} selectedMonth={selectedMonth} width={width} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.xs, paddingTop: PLOT_HEIGHT },
});
