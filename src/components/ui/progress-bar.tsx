import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: spacing.xs, borderRadius: radii.full },
});
