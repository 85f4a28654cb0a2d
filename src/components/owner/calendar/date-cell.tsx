import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scribble } from '@/components/ui/scribble';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, colors, fontScaleLimits, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getDayOfMonth } from '@/utils/dates';
import { formatShortAmount } from '@/utils/money';
import type { DateDetails } from '@/utils/owner-calendar';
import { joinDetails } from '@/utils/text';

import { OccupancyBar } from './occupancy-bar';
import { SeasonalMark } from './seasonal-mark';

export const CELL_HEIGHT = 61;
const DAY_NUMBER_SIZE = 28;
const SCRIBBLE_OPACITY = 0.6;
/** At 130% text, a longer amount fills the whole cell width of a 360-point screen. */
const MAX_SCALABLE_AMOUNT_LENGTH = 4;

interface DateCellProps {
  date: string;
  details: DateDetails;
  isToday: boolean;
  isEditable: boolean;
  isSelected: boolean;
  onPress: (date: string) => void;
}

export function DateCell({
  date,
  details,
  isToday,
  isEditable,
  isSelected,
  onPress,
}: DateCellProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatDatePattern, formatPrice } = useFormat();
  const { isBlocked, occupancy, price, seasonalLabel } = details;
  const hasPrice = price !== undefined && isEditable && !isBlocked && !occupancy;
  const shortAmount = hasPrice ? formatShortAmount(price) : '';

  function getTextColor(defaultColor: ColorName): ColorName {
    if (!isEditable) {
      return occupancy ? 'secondary' : 'disabled';
    }
    return isSelected ? 'primary' : defaultColor;
  }

  const label = joinDetails(
    formatDatePattern(date, 'EEEE d MMMM yyyy'),
    occupancy && joinDetails(t(`legend.${occupancy.kind}`), occupancy.guestName),
    isBlocked && t('legend.blocked'),
    hasPrice && joinDetails(formatPrice(price), seasonalLabel),
    isSelected && t('common:calendar.selected'),
  );

  return (
    <>
      <Touchable
        aria-label={label}
        disabled={!isEditable && !occupancy}
        onPress={() => onPress(date)}
        style={styles.cell}
      >
        {isSelected && !occupancy && <View style={styles.selection} />}
        <View style={[styles.dayNumber, isToday && !isSelected && styles.today]}>
          <Text
            weight={isSelected ? 'bold' : 'medium'}
            color={getTextColor('text')}
            maxFontSizeMultiplier={fontScaleLimits.fixed}
          >
            {getDayOfMonth(date)}
          </Text>
          {isBlocked && isEditable && (
            <View style={styles.scribble}>
              <Scribble color="orange" />
            </View>
          )}
        </View>
        {hasPrice && (
          <View style={styles.price}>
            <Text
              variant="footnote"
              weight={seasonalLabel ? 'semibold' : 'regular'}
              color={getTextColor(seasonalLabel ? 'orange' : 'secondary')}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={shortAmount.length <= MAX_SCALABLE_AMOUNT_LENGTH}
              maxFontSizeMultiplier={fontScaleLimits.fixed}
            >
              {shortAmount}
            </Text>
            {seasonalLabel ? <SeasonalMark /> : null}
          </View>
        )}
      </Touchable>
      {occupancy && <OccupancyBar occupancy={occupancy} date={date} />}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', height: CELL_HEIGHT, paddingTop: spacing.xs, opacity: 1 },
  selection: {
    position: 'absolute',
    inset: spacing.xxs,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  dayNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    borderRadius: radii.full,
  },
  today: { borderWidth: sizes.hairline, borderColor: colors.text },
  scribble: { position: 'absolute', opacity: SCRIBBLE_OPACITY },
  price: { alignItems: 'center', maxWidth: '100%', marginTop: spacing.xxs },
});
