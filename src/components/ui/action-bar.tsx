import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fontScaleLimits, sizes, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Column, Row } from './stack';
import { Text } from './text';

interface ActionBarProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  isVertical?: boolean;
}

/** The footer of a screen or sheet. In a row, the summary and the children share the width. */
export function ActionBar({
  children,
  title,
  subtitle,
  isVertical = false,
}: ActionBarProps): ReactElement {
  const barStyle = [styles.bar, { paddingBottom: useBarOffset() }];
  const isLargeText = useIsLargeText();

  if (isVertical) {
    return (
      <Column gap="sm" style={barStyle}>
        {children}
      </Column>
    );
  }
  return (
    <Row gap="md" style={barStyle}>
      {title ? (
        <Column isFlexible aria-live="polite" style={isLargeText && styles.wideSummary}>
          <Text
            variant="subheading"
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={fontScaleLimits.fixed}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      ) : null}
      {Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  // An amount cannot wrap, and with large text "OMR 10,499.999" needs more than half of the row.
  wideSummary: { flex: 1.3 },
});
