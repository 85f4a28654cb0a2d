import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { type ColorName, fontScaleLimits, spacing, typography } from '@/constants/theme';
import { getFirstName } from '@/utils/first-name';
import { getInitials } from '@/utils/initials';

/** Between the heights of one line at the largest font scale and two lines at the smallest. */
const MAX_SINGLE_LINE_HEIGHT = typography.footnote.lineHeight * 1.5;

interface BarLabelProps {
  guestName: string;
  color: ColorName;
}

function BarText({ style, ...textProps }: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="footnote"
      weight="semibold"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.fixed}
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

export function BarLabel({ guestName, color }: BarLabelProps): ReactElement {
  return <BarText color={color}>{getFirstName(guestName)}</BarText>;
}

/** Shows the first name, or the initials if an invisible copy of the first name wraps. */
export function NarrowBarLabel({ guestName, color }: BarLabelProps): ReactElement {
  const [isNameTooWide, setIsNameTooWide] = useState(false);
  const firstName = getFirstName(guestName);
  return (
    <>
      <BarText color={color}>{isNameTooWide ? getInitials(guestName) : firstName}</BarText>
      <BarText
        numberOfLines={2}
        onLayout={(event) =>
          setIsNameTooWide(event.nativeEvent.layout.height > MAX_SINGLE_LINE_HEIGHT)
        }
        style={styles.invisibleCopy}
      >
        {firstName}
      </BarText>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  invisibleCopy: { position: 'absolute', start: spacing.xxs, end: spacing.xxs, opacity: 0 },
});
