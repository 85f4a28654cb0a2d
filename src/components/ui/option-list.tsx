import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Column } from './stack';
import { Touchable } from './touchable';

const SELECTED_RING_WIDTH = 6;

interface OptionListProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              start={
                option.icon && (
                  <Icon
                    name={option.icon}
                    size={iconSizes.lg}
                    color={isSelected ? 'primary' : 'secondary'}
                  />
                )
              }
              end={<View style={[styles.radio, isSelected && styles.selectedRadio]} />}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  radio: {
    width: sizes.mark,
    height: sizes.mark,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.secondary,
    backgroundColor: colors.background,
  },
  selectedRadio: { borderWidth: SELECTED_RING_WIDTH, borderColor: colors.primary },
});
