import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type Tone } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconName } from './icon';
import { Seal } from './seal';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionTileProps {
  role: 'radio' | 'checkbox';
  label: string;
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of a three-column grid of choices. Its parent is a wrapping row. */
export function OptionTile({
  role,
  label,
  icon,
  tone,
  isSelected,
  onPress,
}: OptionTileProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Seal
        icon={icon}
        tone={tone}
        size={sizes.touchTarget}
        variant={isSelected ? 'solid' : 'tinted'}
      />
      <Text variant="footnote" weight="medium" color={isSelected ? 'primary' : 'text'} isCentered>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.mark}>
          <Icon name="checkCircleFilled" color="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  mark: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});
