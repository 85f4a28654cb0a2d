import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

export const COMPARE_PHOTO_HEIGHT = 100;

interface CompareGridRowProps {
  label?: ReactNode;
  cells: ReactNode[];
  align?: ViewStyle['alignItems'];
  style?: StyleProp<ViewStyle>;
}

/**
 * One row of the comparison's columns, which the header, the table and the footer share. With large
 * text, `label` is above `cells`, which then have the full width.
 */
export function CompareGridRow({ label, cells, align, style }: CompareGridRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="xs" align={align} isWrapping={isLargeText} style={[styles.row, style]}>
      <View style={isLargeText ? styles.stackedLabel : styles.label}>{label}</View>
      {cells.map((cell, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cell}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.sm, paddingStart: spacing.sm, paddingEnd: spacing.xs },
  label: { width: '27.5%' },
  stackedLabel: { width: '100%' },
  cell: { flex: 1 },
});
