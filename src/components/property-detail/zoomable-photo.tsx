import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Photo } from '@/components/ui/photo';
import { springs } from '@/constants/theme';
import type { Photo as PropertyPhoto } from '@/store/api';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  photo: PropertyPhoto;
  label: string;
}

/** Zooms and moves with two fingers, and springs back when they lift. */
export function ZoomablePhoto({ photo, label }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withSpring(1, springs.snappy)));
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate((event) => {
      translateX.set(event.translationX);
      translateY.set(event.translationY);
    })
    .onFinalize(() => {
      translateX.set(withSpring(0, springs.snappy));
      translateY.set(withSpring(0, springs.snappy));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View style={[styles.flexible, zoomStyle]}>
        <Photo uri={photo.url} label={label} contentFit="contain" style={styles.flexible} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
