import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, spacing, springs } from '@/constants/theme';

// These replace the library's defaults, which have untranslated accessibility labels.

const HANDLE_WIDTH = 40;

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[style, styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => sheet.close()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[styles.background, style]} />;
}

export function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

export const commonSheetProps = {
  animationConfigs: springs.snappy,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  // By default a sheet is one accessibility element, which hides its controls from VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.handle,
  },
});
