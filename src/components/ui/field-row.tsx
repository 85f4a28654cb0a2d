import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './stack';

/** Two such fields fit a 360-point screen at the default font size. */
const MIN_FIELD_WIDTH = 140;

/** Lays out short fields side by side with equal widths, or stacks them if large text needs more. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {Children.map(
        children,
        (field) => field && <View style={[styles.field, { flexBasis }]}>{field}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});
