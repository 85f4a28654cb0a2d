import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { Photo } from '@/store/api';

const SWIPE_THRESHOLD = 10;
const MOUNTED_PAGE_COUNT = 5;

/** Leaves vertical drags to the page, and two-finger gestures to the zoom. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
}

interface PhotoPagerProps {
  ref?: Ref<CarouselRef>;
  photos: Photo[];
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: Photo, label: string) => ReactElement;
  style: StyleProp<ViewStyle>;
}

/** Pages across the window. The carousel mirrors itself, so in Arabic the first photo is rightmost. */
export function PhotoPager({
  ref,
  photos,
  initialIndex,
  onIndexChange,
  renderPhoto,
  style,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('property');
  const { width } = useWindowDimensions();
  return (
    <Carousel
      ref={ref}
      data={photos}
      keyExtractor={(photo) => photo.mediaId}
      defaultIndex={initialIndex}
      loop={false}
      renderWindowSize={MOUNTED_PAGE_COUNT}
      onSnapToItem={onIndexChange}
      onConfigurePanGesture={configureSwipe}
      renderItem={({ item, index }) =>
        renderPhoto(item, t('gallery.photo', { position: index + 1, total: photos.length }))
      }
      style={[{ width }, style]}
    />
  );
}
