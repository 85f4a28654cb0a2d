import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={iconSizes.xs} color="inverse" strokeWidth={3.5} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  icon?: IconName;
}

export function Checkbox({ label, isChecked, onChange, icon }: CheckboxProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isChecked} onPress={handlePress}>
      <ListRow
        title={label}
        start={icon && <Icon name={icon} color="secondary" />}
        end={<CheckboxMark isChecked={isChecked} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mark,
    height: sizes.mark,
    borderRadius: radii.mark,
    borderWidth: sizes.hairline,
    borderColor: colors.secondary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
