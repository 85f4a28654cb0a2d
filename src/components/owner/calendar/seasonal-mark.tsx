import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

/** The line under a seasonal price, which identifies it without relying on colour. */
export function SeasonalMark(): ReactElement {
  return <View style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: {
    width: spacing.lg,
    height: sizes.outline,
    borderRadius: radii.full,
    backgroundColor: colors.orange,
  },
});
