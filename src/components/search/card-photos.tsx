import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoCarousel } from '@/components/property/photo-carousel';
import { PageDots } from '@/components/ui/page-dots';
import { Photo } from '@/components/ui/photo';
import { colors, radii, spacing } from '@/constants/theme';
import type { CardPhoto } from '@/store/api';

export const CARD_PHOTO_ASPECT_RATIO = 3 / 2;

export function CardPhotos({ photos }: { photos: CardPhoto[] }): ReactElement {
  const [activeIndex, setActiveIndex] = useState(0);
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const height = width / CARD_PHOTO_ASPECT_RATIO;
  return (
    <View style={styles.frame}>
      <PhotoCarousel
        photos={photos}
        width={width}
        onIndexChange={setActiveIndex}
        renderPhoto={({ url, blurhash }) => (
          <Photo uri={url} blurhash={blurhash} style={{ height }} />
        )}
        style={{ height }}
      />
      <View style={styles.dots}>
        <PageDots count={photos.length} activeIndex={activeIndex} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  // The background keeps the white dots visible on a bright photo.
  dots: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
