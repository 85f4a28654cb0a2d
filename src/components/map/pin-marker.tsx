import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Seal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, fontScaleLimits, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { MapPin } from '@/store/api';

interface PinMarkerProps {
  pins: MapPin[];
  isSelected: boolean;
  onPress: () => void;
}

/** Shows the price of one pin, or the number of pins in a cluster. */
export function PinMarker({ pins, isSelected, onPress }: PinMarkerProps): ReactElement {
  const { t } = useTranslation('vocabulary');
  const { formatPrice } = useFormat();
  const onlyPin = pins.length === 1 ? pins[0] : undefined;

  if (!onlyPin) {
    return (
      <Touchable
        aria-label={t('count.places', { count: pins.length })}
        onPress={onPress}
        style={styles.target}
      >
        <Seal tone={isSelected ? 'primary' : 'green'} size={sizes.touchTarget} />
        <Text
          variant="label"
          weight="bold"
          color="inverse"
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={styles.count}
        >
          {pins.length}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable aria-expanded={isSelected} onPress={onPress} style={styles.target}>
      {isSelected && <View style={styles.pointer} />}
      <View style={[styles.price, isSelected && styles.selected]}>
        <Text
          variant="caption"
          weight="bold"
          color={isSelected ? 'inverse' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
        >
          {formatPrice(onlyPin.price)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  count: { position: 'absolute' },
  price: {
    ...shadows.card,
    justifyContent: 'center',
    minHeight: sizes.smallControl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary },
  pointer: {
    position: 'absolute',
    bottom: spacing.xxs,
    width: spacing.md,
    height: spacing.md,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
});
