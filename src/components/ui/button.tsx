import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const variants = {
  primary: { fill: 'primary', border: 'primary', content: 'inverse' },
  secondary: { fill: 'background', border: 'border', content: 'text' },
  tinted: { fill: 'primaryTint', border: 'primaryTint', content: 'primary' },
  success: { fill: 'green', border: 'green', content: 'inverse' },
  accent: { fill: 'orange', border: 'orange', content: 'inverse' },
  danger: { fill: 'danger', border: 'danger', content: 'inverse' },
  dangerOutline: { fill: 'background', border: 'border', content: 'danger' },
  dark: { fill: 'text', border: 'text', content: 'inverse' },
  text: { fill: 'transparent', border: 'transparent', content: 'primary' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, content } = variants[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isBusy && styles.busy,
        style,
      ]}
    >
      {/* The hidden label keeps a busy button's size. */}
      <Row gap="sm" justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} color={content} />}
        <Text
          variant={size === 'small' ? 'label' : 'subheading'}
          weight="semibold"
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
  },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  busy: { opacity: 1 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
