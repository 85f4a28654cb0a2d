import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Seal } from '@/components/ui/seal';
import { springs, type Tone } from '@/constants/theme';

const BADGE_SIZE = 88;
const CONFETTI_WIDTH = 270;

const CONFETTI: { tone: Tone; size: number; start: number; top: number }[] = [
  { tone: 'orange', size: 9, start: 0, top: 60 },
  { tone: 'pink', size: 16, start: 34, top: 6 },
  { tone: 'primary', size: 11, start: 64, top: 56 },
  { tone: 'primary', size: 11, start: 200, top: 0 },
  { tone: 'orange', size: 17, start: 214, top: 46 },
  { tone: 'green', size: 9, start: 260, top: 72 },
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
      {CONFETTI.map(({ tone, size, start, top }) => (
        <View key={start} style={[styles.confetti, { start, top }]}>
          <Seal tone={tone} size={size} />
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
