import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gradients, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';

import { Row } from './stack';

/** Positions a bar above the home indicator and fades out the content that scrolls behind it. */
export function FloatingBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" style={[styles.bar, { paddingBottom: useBarOffset() }]}>
      <LinearGradient colors={gradients.pageFade} style={[StyleSheet.absoluteFill, styles.fade]} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
});
