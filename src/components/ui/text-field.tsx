import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  colors,
  fonts,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  typography,
} from '@/constants/theme';
import { useIsRtl } from '@/hooks/use-is-rtl';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { IsInSheetContext } from './sheet-context';
import { Column, Row } from './stack';
import { Text } from './text';

const MULTILINE_HEIGHT = { minHeight: 112, maxHeight: 200 };

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  end?: ReactNode;
  /** Keeps a phone number, code or IBAN left to right in Arabic. */
  isLtr?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  prefix,
  suffix,
  end,
  isLtr = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isRtl = useIsRtl();
  const directionStyle = isRtl && !isLtr ? styles.rtl : styles.ltr;
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
      )}
      <Row
        gap="md"
        style={[
          styles.frame,
          isRtl && isLtr && styles.reversed,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        {prefix ? (
          <>
            <Text variant="subheading" style={directionStyle}>
              {prefix}
            </Text>
            <View style={styles.prefixDivider} />
          </>
        ) : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={fontScaleLimits.flowing}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, directionStyle, inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <Text variant="label" color="secondary">
            {suffix}
          </Text>
        ) : null}
        {end}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.handle,
    backgroundColor: colors.background,
  },
  reversed: { flexDirection: 'row-reverse' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surface },
  prefixDivider: { width: sizes.hairline, height: spacing.xl, backgroundColor: colors.border },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.subheading.fontSize,
    color: colors.text,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { ...MULTILINE_HEIGHT, paddingVertical: spacing.md, textAlignVertical: 'top' },
  // On a TextInput, textAlign is physical and does not follow the layout direction.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
