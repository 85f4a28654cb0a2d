import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sealPaths } from '@/constants/brand-paths';
import { colors, sizes, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './icon';

const ICON_SIZE_RATIO = 0.5;

const pathsByTone: Partial<Record<Tone, string>> = {
  green: sealPaths.tenLobes,
  pink: sealPaths.fourteenLobes,
  orange: sealPaths.eightLobes,
};

interface SealProps {
  icon?: IconName;
  tone?: Tone;
  size?: number;
  variant?: 'solid' | 'tinted';
}

/** The brand's scalloped badge. Each accent tone has its own outline. */
export function Seal({
  icon,
  tone = 'primary',
  size = sizes.thumbnail,
  variant = 'solid',
}: SealProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isSolid = variant === 'solid';
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={pathsByTone[tone] ?? sealPaths.twelveLobes}
          fill={colors[isSolid ? foreground : background]}
        />
      </Svg>
      {icon && (
        <View style={[StyleSheet.absoluteFill, styles.icon]}>
          <Icon
            name={icon}
            size={size * ICON_SIZE_RATIO}
            color={isSolid ? 'inverse' : foreground}
            strokeWidth={icon === 'check' ? 3 : 2}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
