import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { PayoutMonth } from '@/store/api';

import { MonthPicker } from './month-picker';
import { getMonthTotal, listMonthSegments } from './month-segments';
import { MonthlyChart } from './monthly-chart';

/** The chart of recent months with the figures of one of them, at first the current one. */
export function MonthlyCard({ months }: { months: PayoutMonth[] }): ReactElement | null {
  const { t } = useTranslation('payout');
  const { formatMoney } = useFormat();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const totals = months.find(({ month }) => month === selectedMonth) ?? months.at(-1);

  if (!totals) {
    return null;
  }
  const choiceProps = { months, selectedMonth: totals.month, onSelect: setSelectedMonth };
  return (
    <Card gap="md">
      <Row gap="sm" justify="space-between" isWrapping>
        <Column accessible aria-live="polite">
          <Text variant="caption" color="secondary">
            {t('chart.total')}
          </Text>
          <Text variant="display">{formatMoney(getMonthTotal(totals))}</Text>
        </Column>
        <MonthPicker {...choiceProps} />
      </Row>
      <MonthlyChart {...choiceProps} />
      <Row gap="xs" justify="space-between" isWrapping>
        {listMonthSegments(totals).map(({ status, amount, color }) => (
          <Row key={status} accessible gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="footnote" color="secondary">
              {t(`status.${status}`)}
            </Text>
            <Text variant="footnote" weight="semibold">
              {formatMoney(amount)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: spacing.xxs },
});
