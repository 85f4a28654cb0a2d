import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Seal } from '@/components/ui/seal';
import { sealPaths } from '@/constants/brand-paths';
import { type ColorName, colors, springs } from '@/constants/theme';

export const BADGE_SIZE = 88;
const CONFETTI_WIDTH = 270;

const CONFETTI: { color: ColorName; size: number; start: number; top: number }[] = [
  { color: 'star', size: 9, start: 0, top: 60 },
  { color: 'pink', size: 16, start: 34, top: 6 },
  { color: 'primary', size: 11, start: 64, top: 56 },
  { color: 'star', size: 11, start: 200, top: 0 },
  { color: 'orange', size: 17, start: 214, top: 46 },
  { color: 'green', size: 9, start: 260, top: 72 },
];

/** Scales in once. Reanimated skips the spring when reduced motion is on. */
export function ConfirmationBadge(): ReactElement {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, springs.snappy));
  }, [scale]);

  return (
    <Animated.View aria-hidden style={[styles.badge, scaleStyle]}>
      {CONFETTI.map(({ color, size, start, top }) => (
        <View key={start} style={[styles.confetti, { start, top }]}>
          <Svg width={size} height={size} viewBox="0 0 48 48">
            <Path d={sealPaths.eightLobes} fill={colors[color]} />
          </Svg>
        </View>
      ))}
      <Seal icon="check" tone="success" size={BADGE_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: { width: CONFETTI_WIDTH, alignSelf: 'center', alignItems: 'center' },
  confetti: { position: 'absolute' },
});
