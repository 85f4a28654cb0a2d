import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  type ColorName,
  colors,
  fontScaleLimits,
  iconSizes,
  radii,
  sizes,
  spacing,
} from '@/constants/theme';
import { getFirstName } from '@/utils/first-name';
import { getInitials } from '@/utils/initials';
import { getBarCellCount, type Occupancy, type OccupancyKind } from '@/utils/owner-calendar';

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
  return (
    <View aria-hidden style={[styles.track, { width: `${cellCount * 100}%` }]}>
      <Row
        gap="xs"
        style={[styles.bar, occupancyStyles[occupancy.kind], isNarrow && styles.narrow]}
      >
        {icon && <Icon name={icon} size={iconSizes.xs} color={color} strokeWidth={2} />}
        {!(isNarrow && icon) && (
          <Text
            variant="footnote"
            weight="semibold"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit={isNarrow}
            maxFontSizeMultiplier={fontScaleLimits.fixed}
            style={styles.name}
          >
            {isNarrow ? getInitials(occupancy.guestName) : getFirstName(occupancy.guestName)}
          </Text>
        )}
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
  bar: { minHeight: MIN_BAR_HEIGHT, paddingHorizontal: spacing.sm },
  narrow: { justifyContent: 'center', paddingHorizontal: spacing.none },
  name: { flexShrink: 1 },
});
