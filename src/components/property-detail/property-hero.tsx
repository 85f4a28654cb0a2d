import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CAROUSEL_PRESS_DELAY_MS, PhotoCarousel } from '@/components/property/photo-carousel';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { Property } from '@/store/api';

interface PropertyHeroProps {
  property: Property;
  width: number;
  height: number;
}

export const PropertyHero = memo(function PropertyHero({
  property: { id: propertyId, photos },
  width,
  height,
}: PropertyHeroProps): ReactElement {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [photoIndex, setPhotoIndex] = useState(0);
  const counter = { position: photoIndex + 1, total: photos.length };

  return (
    <View>
      <Touchable
        aria-label={t('gallery.photo', counter)}
        unstable_pressDelay={CAROUSEL_PRESS_DELAY_MS}
        onPress={() => navigation.navigate('Gallery', { propertyId, photoIndex })}
      >
        <PhotoCarousel
          photos={photos}
          width={width}
          onIndexChange={setPhotoIndex}
          renderPhoto={({ url, blurhash }) => (
            <Photo uri={url} blurhash={blurhash} style={{ height }} />
          )}
          style={{ height }}
        />
      </Touchable>
      {/* Keeps the white status bar legible over a bright photo. */}
      <LinearGradient
        colors={[colors.scrim, colors.transparent]}
        style={[styles.statusBarScrim, { height: 2 * top }]}
      />
      <View aria-hidden style={styles.position}>
        <Text variant="footnote" weight="semibold" color="inverse">
          {t('gallery.position', counter)}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  position: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: radii.sheet + spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
