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
  isUnderlined?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isUnderlined = false,
  disabled,
  accessibilityLabel = label,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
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
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  underlined: { textDecorationLine: 'underline' },
});
