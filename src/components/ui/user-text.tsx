import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';

/** A paragraph that a user wrote. Its direction follows its own script, not the app's language. */
export function UserText({ style, ...textProps }: ComponentProps<typeof Text>): ReactElement {
  return <Text {...textProps} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto' },
});
