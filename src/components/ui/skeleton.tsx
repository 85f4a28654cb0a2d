import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durations, radii, spacing, type SpacingName } from '@/constants/theme';

const MIN_PULSE_OPACITY = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  aspectRatio?: number;
}

export function Skeleton({
  width = '100%',
  aspectRatio,
  height = aspectRatio ? undefined : spacing.lg,
  radius = radii.card,
}: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height, aspectRatio, borderRadius: radius }]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks with one animation, which Reanimated skips when reduced motion is on. */
export function SkeletonGroup({ children, gap = 'md', style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_PULSE_OPACITY, { duration: durations.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[{ gap: spacing[gap] }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
});
