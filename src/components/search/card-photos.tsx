import { createContext, memo, type ReactElement, use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoCarousel } from '@/components/property/photo-carousel';
import { PageDots } from '@/components/ui/page-dots';
import { Photo } from '@/components/ui/photo';
import { colors, radii, spacing } from '@/constants/theme';
import type { CardPhoto } from '@/store/api';

export const CARD_PHOTO_ASPECT_RATIO = 3 / 2;

/** Passes the photos of a recycled card to its slides without rendering the carousel again. */
const PhotosContext = createContext<CardPhoto[]>([]);

function Slide({ index, height }: { index: number; height: number }): ReactElement {
  const photo = use(PhotosContext)[index];
  return <Photo uri={photo?.url} blurhash={photo?.blurhash} style={{ height }} />;
}

interface CardCarouselProps {
  photoCount: number;
  onIndexChange: (index: number) => void;
}

const CardCarousel = memo(function CardCarousel({
  photoCount,
  onIndexChange,
}: CardCarouselProps): ReactElement {
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const height = width / CARD_PHOTO_ASPECT_RATIO;
  return (
    <PhotoCarousel
      photos={Array.from({ length: photoCount }, (_, index) => index)}
      width={width}
      onIndexChange={onIndexChange}
      renderPhoto={(index) => <Slide index={index} height={height} />}
      style={{ height }}
    />
  );
});

interface CardPhotosProps {
  propertyId: string;
  photos: CardPhoto[];
}

export function CardPhotos({ propertyId, photos }: CardPhotosProps): ReactElement {
  const [activeIndex, setActiveIndex] = useState(0);
  const [carousel, setCarousel] = useState({ propertyId, key: 0 });
  // FlashList recycles the card for another property. Mounting a carousel is too slow for a scroll
  // frame, so only one that has left its first photo is replaced.
  if (carousel.propertyId !== propertyId) {
    setCarousel({ propertyId, key: activeIndex === 0 ? carousel.key : carousel.key + 1 });
    setActiveIndex(0);
  }
  return (
    <View style={styles.frame}>
      <PhotosContext value={photos}>
        <CardCarousel
          key={carousel.key}
          photoCount={photos.length}
          onIndexChange={setActiveIndex}
        />
      </PhotosContext>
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
