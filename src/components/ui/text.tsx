import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  arabicTypography,
  type ColorName,
  colors,
  fonts,
  fontScaleLimits,
  typography,
} from '@/constants/theme';
import { useIsRtl } from '@/hooks/use-is-rtl';
import { containsArabic } from '@/utils/text';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorName;
  isCentered?: boolean;
}

function hasArabicChild(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && containsArabic(child),
  );
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const isRtl = useIsRtl();
  // Names, reviews and messages can be Arabic in the English interface too.
  const isArabic = isRtl || hasArabicChild(textProps.children);
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits.flowing}
      {...textProps}
      style={[
        typography[variant],
        isArabic && arabicTypography[variant],
        weight && { fontFamily: fonts[weight] },
        { color: colors[color] },
        isRtl ? styles.rtl : styles.ltr,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

// iOS derives natural alignment from the writing direction, which otherwise follows the system language.
const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
