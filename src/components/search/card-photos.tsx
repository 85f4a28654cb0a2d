import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { PageDots } from '@/components/ui/page-dots';
import { Photo } from '@/components/ui/photo';
import { radii, spacing } from '@/constants/theme';
import type { CardPhoto } from '@/store/api';

export const CARD_PHOTO_ASPECT_RATIO = 3 / 2;
const SWIPE_THRESHOLD = 10;

/** Leaves vertical drags to the enclosing list. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}

function renderPhoto({ item }: { item: CardPhoto }): ReactElement {
  return <Photo uri={item.url} blurhash={item.blurhash} style={StyleSheet.absoluteFill} />;
}

export function CardPhotos({ photos }: { photos: CardPhoto[] }): ReactElement {
  const [activeIndex, setActiveIndex] = useState(0);
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  return (
    <View style={styles.frame}>
      <Carousel
        data={photos}
        renderItem={renderPhoto}
        loop={false}
        overscrollEnabled={false}
        onSnapToItem={setActiveIndex}
        onConfigurePanGesture={configurePanGesture}
        style={{ width, height: width / CARD_PHOTO_ASPECT_RATIO }}
      />
      <View style={styles.dots}>
        <PageDots count={photos.length} activeIndex={activeIndex} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  dots: { position: 'absolute', start: 0, end: 0, bottom: spacing.md, pointerEvents: 'none' },
});
