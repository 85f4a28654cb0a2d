import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { joinDetails } from '@/utils/text';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  error?: string;
}

/** Looks like a `TextField`, and opens a picker instead of the keyboard. */
export function SelectField({
  label,
  value,
  onPress,
  placeholder,
  icon = 'chevronDown',
  error,
}: SelectFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Text aria-hidden variant="caption" weight="semibold">
        {label}
      </Text>
      <Touchable
        aria-label={joinDetails(label, value)}
        accessibilityHint={error}
        onPress={() => onPress()}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <Text
          variant="subheading"
          weight="regular"
          color={value ? 'text' : 'secondary'}
          style={styles.value}
        >
          {value || placeholder}
        </Text>
        <Icon name={icon} color="secondary" />
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button + 2 * sizes.hairline,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.handle,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
});
