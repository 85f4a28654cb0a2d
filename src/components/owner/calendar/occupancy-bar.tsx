import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { type ColorName, colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { getBarCellCount, type Occupancy, type OccupancyKind } from '@/utils/owner-calendar';

import { BarLabel, NarrowBarLabel } from './bar-label';

const MIN_BAR_HEIGHT = 23;

const barContents: Record<OccupancyKind, { color: ColorName; icon?: IconName }> = {
  confirmed: { color: 'inverse' },
  hold: { color: 'warning', icon: 'clock' },
  external: { color: 'inverse', icon: 'phone' },
  completed: { color: 'secondary' },
};

interface OccupancyBarProps {
  occupancy: Occupancy;
  date: string;
}

/** Draws the bar that starts in the cell of `date`, across the following cells of its booking. */
export function OccupancyBar({ occupancy, date }: OccupancyBarProps): ReactElement | null {
  const cellCount = getBarCellCount(occupancy, date);
  if (cellCount === 0) {
    return null;
  }
  const { color, icon } = barContents[occupancy.kind];
  const isNarrow = cellCount === 1;
  const Label = isNarrow ? NarrowBarLabel : BarLabel;
  return (
    <View aria-hidden style={[styles.track, { width: `${cellCount * 100}%` }]}>
      <Row
        gap="xs"
        style={[
          styles.bar,
          occupancyStyles[occupancy.kind],
          isNarrow ? styles.narrow : styles.wide,
        ]}
      >
        {icon && <Icon name={icon} size={iconSizes.xs} color={color} strokeWidth={2} />}
        {!(isNarrow && icon) && <Label guestName={occupancy.guestName} color={color} />}
      </Row>
    </View>
  );
}

/** Each kind has its own shape as well as its own colour. */
export const occupancyStyles = StyleSheet.create({
  confirmed: { borderRadius: radii.full, backgroundColor: colors.green },
  hold: {
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
  external: { borderRadius: spacing.xs, backgroundColor: colors.pink },
  completed: { borderRadius: radii.full, backgroundColor: colors.skeleton },
});

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    start: 0,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
    pointerEvents: 'none',
  },
  bar: { minHeight: MIN_BAR_HEIGHT },
  wide: { paddingStart: spacing.sm, paddingEnd: spacing.xs },
  narrow: { justifyContent: 'center' },
});
