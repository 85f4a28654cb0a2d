import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes } from '@/constants/theme';

import { Icon } from './icon';

export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={iconSizes.xs} color="inverse" strokeWidth={3.5} />}
    </View>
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
