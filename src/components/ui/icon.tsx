import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphIcon } from '@/constants/property-icons';
import { type ColorName, colors, iconSizes } from '@/constants/theme';
import { useIsRtl } from '@/hooks/use-is-rtl';

import { directionalIcons, icons } from './icons';

export type IconName = keyof typeof icons | GlyphIcon;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon: the enclosing control carries the accessibility label. */
export function Icon({
  name,
  size = iconSizes.md,
  color = 'text',
  strokeWidth = 1.7,
}: IconProps): ReactElement {
  const isRtl = useIsRtl();

  if (typeof name !== 'string') {
    return (
      <MaterialCommunityIcons aria-hidden name={name.glyph} size={size} color={colors[color]} />
    );
  }
  const SolarIcon = icons[name];
  return (
    <View aria-hidden style={isRtl && directionalIcons.has(name) && styles.mirrored}>
      <SolarIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
