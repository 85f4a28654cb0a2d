import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type SpacingName } from '@/constants/theme';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  variant?: 'outline' | 'surface' | 'tinted';
  padding?: SpacingName;
  gap?: SpacingName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'outline',
  padding = 'lg',
  gap = 'none',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    styles[variant],
    { padding: spacing[padding], gap: spacing[gap] },
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  outline: {
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  surface: { backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.primaryTint },
});
