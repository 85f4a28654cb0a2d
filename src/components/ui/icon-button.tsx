import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';

import { CountBadge } from './badge';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const variants = {
  outline: { fill: 'background', border: 'border', content: 'text' },
  overlay: { fill: 'background', border: 'background', content: 'text' },
  surface: { fill: 'surface', border: 'surface', content: 'text' },
  tinted: { fill: 'primaryTint', border: 'primaryTint', content: 'primary' },
  primary: { fill: 'primary', border: 'primary', content: 'inverse' },
  plain: { fill: 'transparent', border: 'transparent', content: 'text' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** `small` and `tiny` draw a smaller circle inside the same touch target. */
  size?: 'regular' | 'small' | 'tiny';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  size = 'regular',
  color,
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const { fill, border, content } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.centered, styles.regular]}
    >
      <View
        style={[
          styles.centered,
          styles.circle,
          styles[size],
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        <Icon
          name={icon}
          size={size === 'tiny' ? iconSizes.xs : iconSizes.md}
          color={color ?? content}
        />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.full, borderWidth: sizes.hairline },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget },
  small: { width: sizes.smallControl, height: sizes.smallControl },
  tiny: { width: iconSizes.lg, height: iconSizes.lg },
  badge: { position: 'absolute', top: -spacing.xs, end: -spacing.xs },
});
