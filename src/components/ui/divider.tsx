import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  return <View style={[styles.line, isVertical ? styles.vertical : styles.horizontal]} />;
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: sizes.hairline },
  vertical: { width: sizes.hairline },
});
