import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, fontScaleLimits, radii, sizes } from '@/constants/theme';
import { useIsRtl } from '@/hooks/use-is-rtl';
import { normalizeDigits } from '@/utils/digits';

export const CODE_LENGTH = 6;

/** Digits that do not fit after `currentCode` replace it, so that a second code can be pasted. */
function parseCode(text: string, currentCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isOverflowing = digits.length > CODE_LENGTH && digits.startsWith(currentCode);
  return (isOverflowing ? digits.slice(currentCode.length) : digits).slice(0, CODE_LENGTH);
}

interface CodeFieldProps {
  code: string;
  /** Receives at most `CODE_LENGTH` Latin digits. */
  onChange: (code: string) => void;
  error?: string;
}

/** One transparent input over six cells, so that paste and SMS autofill work as in any field. */
export function CodeField({ code, onChange, error }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const isRtl = useIsRtl();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    const newCode = parseCode(text, code);
    if (newCode !== code) {
      onChange(newCode);
    }
  }

  return (
    <Column gap="sm">
      <Column>
        <Row aria-hidden gap="sm" style={isRtl && styles.leftToRight}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Column
              key={index}
              isFlexible
              justify="center"
              style={[
                styles.cell,
                isFocused && index === code.length && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}
            >
              <Text variant="title" isCentered maxFontSizeMultiplier={fontScaleLimits.fixed}>
                {code[index]}
              </Text>
            </Column>
          ))}
        </Row>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </Column>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  leftToRight: { flexDirection: 'row-reverse' },
  cell: {
    height: sizes.header,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.handle,
    backgroundColor: colors.surface,
  },
  activeCell: {
    borderWidth: sizes.outline,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  invalidCell: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
