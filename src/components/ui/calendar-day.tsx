import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, fontScaleLimits, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getDayOfMonth } from '@/utils/dates';
import { formatShortAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { Scribble } from './scribble';
import { Text } from './text';
import { Touchable } from './touchable';

interface CalendarDayProps {
  date: string;
  isSelected: boolean;
  isStart: boolean;
  isEnd: boolean;
  isToday: boolean;
  isSelectable: boolean;
  isUnavailable: boolean;
  price?: number;
  onPress: (date: string) => void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  isSelected,
  isStart,
  isEnd,
  isToday,
  isSelectable,
  isUnavailable,
  price,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern, formatPrice } = useFormat();
  const isEndpoint = isStart || isEnd;
  const isCrossedOut = isUnavailable && !isSelectable && !isEndpoint;
  const hasPrice = price !== undefined && isSelectable && !isUnavailable;

  function getTextColor(defaultColor: ColorName): ColorName {
    if (isSelected) {
      return isEndpoint ? 'inverse' : 'green';
    }
    if (isCrossedOut) {
      return 'secondary';
    }
    return isSelectable ? defaultColor : 'disabled';
  }

  const label = joinDetails(
    formatDatePattern(date, 'EEEE d MMMM yyyy'),
    hasPrice && formatPrice(price),
    isCrossedOut && t('calendar.taken'),
    isSelected && t('calendar.selected'),
  );

  return (
    <Touchable
      aria-label={label}
      disabled={!isSelectable}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {isSelected && (
        <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd]} />
      )}
      <View
        style={[
          styles.day,
          isToday && !isCrossedOut && styles.today,
          isEndpoint && styles.endpoint,
        ]}
      >
        <Text
          weight={isSelectable || isEndpoint ? 'semibold' : 'regular'}
          color={getTextColor('text')}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
        >
          {getDayOfMonth(date)}
        </Text>
        {hasPrice && (
          <Text
            variant="footnote"
            color={getTextColor('secondary')}
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={styles.price}
          >
            {formatShortAmount(price)}
          </Text>
        )}
        {isCrossedOut && (
          <View style={styles.scribble}>
            <Scribble />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.xxs, opacity: 1 },
  band: {
    position: 'absolute',
    top: spacing.xxs,
    bottom: spacing.xxs,
    start: 0,
    end: 0,
    backgroundColor: colors.range,
  },
  bandStart: { start: '50%' },
  bandEnd: { end: '50%' },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget - spacing.xxs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget - spacing.xxs,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.text },
  endpoint: { borderColor: colors.green, backgroundColor: colors.green },
  price: { marginTop: -spacing.xs },
  scribble: { position: 'absolute' },
});
