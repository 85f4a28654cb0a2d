import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  colors,
  fontScaleLimits,
  iconSizes,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
} from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isOnPhoto?: boolean;
}

export function Badge({
  label,
  tone = 'primary',
  icon,
  isOnPhoto = false,
}: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    // The outer row keeps the badge at its content width inside a column.
    <Row>
      <Row
        gap="xs"
        style={[styles.badge, { backgroundColor: colors[isOnPhoto ? 'background' : background] }]}
      >
        {icon && <Icon name={icon} size={iconSizes.xs} color={foreground} />}
        <Text variant="footnote" weight="semibold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

interface CountBadgeProps {
  count: number;
  color?: ColorName;
}

export function CountBadge({ count, color = 'primary' }: CountBadgeProps): ReactElement {
  return (
    <View style={[styles.count, { backgroundColor: colors[color] }]}>
      <Text
        variant="footnote"
        weight="semibold"
        color="inverse"
        isCentered
        maxFontSizeMultiplier={fontScaleLimits.repeated}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: sizes.mark,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.background,
  },
});
