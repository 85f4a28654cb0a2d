import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** The position of the label in a touch target that is wider than it. */
  justify?: 'center' | 'flex-end';
  isUnderlined?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  color = 'primary',
  justify = 'flex-end',
  isUnderlined = false,
  disabled,
  accessibilityLabel = label,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.link, { justifyContent: justify }]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text
        variant="label"
        weight="semibold"
        color={color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  underlined: { textDecorationLine: 'underline' },
});
