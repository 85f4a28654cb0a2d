import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing, type SpacingName } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  endIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  endIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={iconSizes.sm} color={color} />}
      <Text variant="label" weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={iconSizes.sm} color={color} />}
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  gap?: SpacingName;
}

/** A short, horizontally scrolling row that spans the window and starts at the page gutter. */
export function ChipRow({ children, gap = 'sm' }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primarySoft, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
