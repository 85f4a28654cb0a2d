import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/text';
import { colors, fontScaleLimits, radii, spacing } from '@/constants/theme';
import { useIsRtl } from '@/hooks/use-is-rtl';
import type { PayoutMonth } from '@/store/api';
import { BAISA_PER_RIAL } from '@/utils/money';

import { getMonthTotal, listMonthSegments } from './month-segments';

export const PLOT_HEIGHT = 148;
const TOP_LABEL_HEIGHT = spacing.xl;
const BAR_GAP = spacing.md;

// The library positions bars with physical edges, so the data is mirrored instead of the layout.
// Its gap follows each bar, and half a gap of padding centres the bars in their columns.
const CHART_FRAME_STYLE: ViewStyle = {
  direction: 'ltr',
  paddingHorizontal: BAR_GAP / 2,
  pointerEvents: 'none',
};

interface MonthBarsProps {
  months: PayoutMonth[];
  selectedMonth: string;
  width: number;
}

/** Draws one stacked bar for each month, with its total in whole rials above it. */
export function MonthBars({ months, selectedMonth, width }: MonthBarsProps): ReactElement {
  const isRtl = useIsRtl();
  const columnWidth = width / months.length;

  const bars = months.map((month): stackDataItem => ({
    stacks: listMonthSegments(month).map(({ amount, color }) => ({
      value: amount,
      color: colors[color],
    })),
    topLabelContainerStyle: styles.topLabel,
    topLabelComponent: () => (
      <Text
        variant="footnote"
        weight="semibold"
        color={month.month === selectedMonth ? 'primary' : 'secondary'}
        isCentered
        maxFontSizeMultiplier={fontScaleLimits.repeated}
        style={{ width: columnWidth }}
      >
        {Math.floor(getMonthTotal(month) / BAISA_PER_RIAL)}
      </Text>
    ),
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, CHART_FRAME_STYLE]}>
      <BarChart
        stackData={isRtl ? bars.reverse() : bars}
        maxValue={Math.max(...months.map(getMonthTotal), BAISA_PER_RIAL)}
        width={width}
        height={PLOT_HEIGHT - TOP_LABEL_HEIGHT}
        yAxisExtraHeight={TOP_LABEL_HEIGHT}
        barWidth={columnWidth - BAR_GAP}
        spacing={BAR_GAP}
        initialSpacing={0}
        endSpacing={0}
        stackBorderTopLeftRadius={radii.input}
        stackBorderTopRightRadius={radii.input}
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  topLabel: { justifyContent: 'flex-end', paddingBottom: spacing.xs },
});
