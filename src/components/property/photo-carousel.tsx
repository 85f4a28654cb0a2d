import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

/** The press delay of a control around the carousel, so that a swipe does not flash its pressed look. */
export const CAROUSEL_PRESS_DELAY_MS = 100;

const SWIPE_THRESHOLD = 10;
/** In points per second. */
const MIN_FLING_VELOCITY = 100;
const RENDER_WINDOW_SIZE = 3;

interface PhotoCarouselProps<Item> {
  ref?: Ref<CarouselRef>;
  photos: Item[];
  width: number;
  initialIndex?: number;
  /** Receives the index of the most visible photo on every frame of a swipe. */
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: Item, index: number) => ReactElement;
  style: StyleProp<ViewStyle>;
}

/** The carousel follows `I18nManager.isRTL`, so in Arabic the first photo is the rightmost. */
export function PhotoCarousel<Item>({
  ref,
  photos,
  width,
  initialIndex = 0,
  onIndexChange,
  renderPhoto,
  style,
}: PhotoCarouselProps<Item>): ReactElement {
  const scrollOffset = useSharedValue(-initialIndex * width);
  const draggedOffset = useSharedValue(0);

  function recordDraggedOffset(): void {
    'worklet';
    draggedOffset.set(scrollOffset.get());
  }

  function configurePanGesture(gesture: CarouselPanGesture): void {
    // Vertical drags are left to the enclosing list, and two-finger gestures to the zoom.
    gesture.config.touchAction = 'pan-y';
    gesture
      .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
      .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
      .maxPointers(1);

    // The library reverts a drag that ends at rest, however long it is.
    gesture
      .onStart(recordDraggedOffset)
      .onUpdate(recordDraggedOffset)
      .onEnd(({ velocityX }) => {
        'worklet';
        if (Math.abs(velocityX) < MIN_FLING_VELOCITY) {
          scrollOffset.set(withTiming(Math.round(draggedOffset.get() / width) * width));
        }
      });
  }

  return (
    <Carousel
      ref={ref}
      data={photos}
      renderItem={({ item, index }) => renderPhoto(item, index)}
      defaultIndex={initialIndex}
      itemSize={width}
      overscrollEnabled={false}
      renderWindowSize={RENDER_WINDOW_SIZE}
      scrollOffsetValue={scrollOffset}
      // `onSnapToItem` waits for the animation, and skips a swipe that the next one interrupts.
      onProgressChange={(progress) => onIndexChange(Math.round(progress))}
      onConfigurePanGesture={configurePanGesture}
      style={[{ width }, style]}
    />
  );
}
