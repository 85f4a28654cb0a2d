import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  isFlexible = false,
  isWrapping = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactElement {
  return <Column {...stackProps} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
