import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { colors, fontScaleLimits, sizes, spacing, typography } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useIsRtl } from '@/hooks/use-is-rtl';
import { playErrorHaptic } from '@/utils/haptics';
import { countCharacters } from '@/utils/text';

const MAX_TEXT_LENGTH = 2000;

/** A multiline input does not always shrink by itself when its text is cleared. */
function useSingleLineHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.fixed);
  return sizes.touchTarget + (fontScale - 1) * typography.body.lineHeight;
}

interface ComposerProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  /** Receives trimmed text of 1 to `MAX_TEXT_LENGTH` characters. */
  onSend: (text: string) => void;
  error?: string;
  isBusy?: boolean;
  isSendDisabled?: boolean;
}

/** The text field and Send button at the bottom of a conversation or ticket. */
export function Composer({
  label,
  value,
  onChangeText,
  onSend,
  error,
  isBusy = false,
  isSendDisabled = false,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const isRtl = useIsRtl();
  const emptyHeight = useSingleLineHeight();
  const [isEmptyErrorShown, setIsEmptyErrorShown] = useState(false);

  // The open keyboard covers the home indicator, so the padding for that collapses.
  const paddingRange = [useBarOffset(), spacing.md];
  const { progress } = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: interpolate(progress.get(), [0, 1], paddingRange),
  }));

  // `maxLength` is unsuitable, because it silently truncates pasted text.
  const text = value.trim();
  const length = countCharacters(text);
  const lengthError =
    length > MAX_TEXT_LENGTH ? t('composer.tooLong', { length, max: MAX_TEXT_LENGTH }) : undefined;
  const emptyError = isEmptyErrorShown && length === 0 ? t('composer.empty') : undefined;

  function handleSend(): void {
    setIsEmptyErrorShown(length === 0);
    if (length === 0 || lengthError) {
      playErrorHaptic();
    } else {
      onSend(text);
    }
  }

  return (
    <Animated.View style={[styles.bar, insetStyle]}>
      <FieldError message={lengthError ?? emptyError ?? error} />
      <Row gap="sm" align="flex-end">
        <TextInput
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          multiline
          readOnly={isBusy}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={[
            styles.input,
            isRtl ? styles.rtl : styles.ltr,
            value === '' && { height: emptyHeight },
          ]}
        />
        {isBusy ? (
          <ActivityIndicator
            aria-label={t('status.sending')}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="sendFilled"
            variant="primary"
            label={t('composer.send')}
            disabled={isSendDisabled}
            onPress={handleSend}
          />
        )}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    outlineColor: colors.primary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    color: colors.text,
  },
  // On a TextInput, textAlign is physical and does not follow the layout direction.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
