import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { sealPaths } from '@/constants/brand-paths';
import { colors, illustrationColors } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { LogoMark } from './logo';

const ICON_SIZE_RATIO = 0.21;

interface EmptyIllustrationProps {
  size: number;
  /** Replaces the magnifier. */
  icon?: IconName;
}

export function EmptyIllustration({ size, icon }: EmptyIllustrationProps): ReactElement {
  const clipId = useId();
  const skyId = useId();
  const iconSize = size * ICON_SIZE_RATIO;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={sealPaths.fourteenLobes} />
          </ClipPath>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={illustrationColors.skyTop} />
            <Stop offset="0.65" stopColor={illustrationColors.skyBottom} />
          </LinearGradient>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={48} height={48} fill={`url(#${skyId})`} />
          <Circle cx={36} cy={14} r={3.6} fill={colors.background} />
          <Path d="M0 31Q8 24 15 27T32 27 48 28V48H0Z" fill={illustrationColors.farDune} />
          <Path d="M0 36Q16 30 28 33T48 32V48H0Z" fill={illustrationColors.middleDune} />
          <Path d="M0 41Q14 36 26 40T48 38V48H0Z" fill={illustrationColors.nearDune} />
        </G>
        <Ellipse
          cx={icon ? 24 : 27}
          cy={37.6}
          rx={9}
          ry={0.9}
          fill={illustrationColors.shadow}
          opacity={0.4}
        />
        {!icon && (
          <Path
            d="M30.4 30.6L35 35.8"
            stroke={colors.primary}
            strokeWidth={2.8}
            strokeLinecap="round"
          />
        )}
        <Circle
          cx={24}
          cy={24}
          r={8.6}
          fill={colors.background}
          stroke={icon ? colors.background : colors.primary}
          strokeWidth={1.8}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        {icon ? (
          <Icon name={icon} size={iconSize} color="primary" />
        ) : (
          <LogoMark size={iconSize} color="primarySoft" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
