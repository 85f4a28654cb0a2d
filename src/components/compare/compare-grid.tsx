import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

export const COMPARE_PHOTO_HEIGHT = 100;

interface CompareGridRowProps {
  label?: ReactNode;
  cells: ReactNode[];
  align?: ViewStyle['alignItems'];
  style?: StyleProp<ViewStyle>;
}

/** One row of the comparison's columns, which the header, the table and the footer share. */
export function CompareGridRow({ label, cells, align, style }: CompareGridRowProps): ReactElement {
  return (
    <Row gap="xs" align={align} style={[styles.row, style]}>
      <View style={styles.label}>{label}</View>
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
  cell: { flex: 1 },
});
