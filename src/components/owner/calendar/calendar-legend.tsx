import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scribble } from '@/components/ui/scribble';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { OccupancyKind } from '@/utils/owner-calendar';

import { occupancyStyles } from './occupancy-bar';
import { SeasonalMark } from './seasonal-mark';

const OCCUPANCY_KINDS: OccupancyKind[] = ['confirmed', 'hold', 'external', 'completed'];

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="xs" style={[styles.item, isLargeText && styles.wideItem]}>
      <Column align="center" style={styles.symbol}>
        {children}
      </Column>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

/** Hidden from screen readers, because each date's label already names its state. */
export function CalendarLegend(): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <Row aria-hidden gap="xs" isWrapping>
      {OCCUPANCY_KINDS.map((kind) => (
        <LegendItem key={kind} label={t(`legend.${kind}`)}>
          <View style={[styles.swatch, occupancyStyles[kind]]} />
        </LegendItem>
      ))}
      <LegendItem label={t('legend.blocked')}>
        <Scribble color="orange" width={sizes.mark} />
      </LegendItem>
      <LegendItem label={t('legend.seasonal')}>
        <SeasonalMark />
      </LegendItem>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { minWidth: '30%', paddingEnd: spacing.sm },
  wideItem: { minWidth: '48%' },
  symbol: { width: sizes.mark },
  swatch: { width: spacing.lg, height: spacing.md },
});
