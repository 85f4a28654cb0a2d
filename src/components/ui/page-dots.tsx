import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Row } from './stack';

const DOT_SIZE = 6;

interface PageDotsProps {
  count: number;
  activeIndex: number;
}

/** Index 0 is at the start edge, which is the right in Arabic. */
export function PageDots({ count, activeIndex }: PageDotsProps): ReactElement {
  return (
    <Row aria-hidden gap="xs" justify="center">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === activeIndex && styles.active]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.inverseMuted,
  },
  active: { width: spacing.lg, backgroundColor: colors.inverse },
});
