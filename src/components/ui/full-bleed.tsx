import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Cancels the page gutters, so that a horizontal row scrolls to the window's edges. */
export function FullBleed({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.fullBleed}>{children}</View>;
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.gutter },
});
