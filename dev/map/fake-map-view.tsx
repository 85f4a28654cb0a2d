import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors, fonts, radii, spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { MapViewProps } from '@/services/map';
import { MAP_ZOOM_RANGE } from '@/utils/mercator';

import { OmanDrawing } from './oman-drawing';
import { getMapPosition, getScreenPoint, getViewport } from './projection';

const IDLE_DELAY_MS = 100;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/** Like the real map, it has no tiles when it mounts without a network. */
function useHasTiles(onError?: () => void): boolean {
  const [hasTiles] = useState(navigator.onLine);
  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (!hasTiles) {
      reportError();
    }
  }, [hasTiles]);
  return hasTiles;
}

/** An illustrative SVG map of Oman. Drag to pan; pinch or use the wheel to zoom. */
export function FakeMapView({
  ref,
  initialCamera,
  markers = [],
  isInteractive = true,
  bottomInset = 0,
  onViewportChange,
  onPress,
  onError,
  style,
}: MapViewProps): ReactElement {
  const [projection, setProjection] = useState({ ...initialCamera, width: 0, height: 0 });
  const idleProjection = useDebouncedValue(projection, IDLE_DELAY_MS);
  const reportViewport = useEffectEvent(() => onViewportChange?.(getViewport(idleProjection)));
  const hasTiles = useHasTiles(onError);

  useEffect(() => {
    if (idleProjection.width > 0) {
      reportViewport();
    }
  }, [idleProjection]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => setProjection((current) => ({ ...current, ...camera })),
  }));

  function changeZoom(delta: number): void {
    setProjection((current) => ({
      ...current,
      zoom: Math.min(Math.max(current.zoom + delta, MAP_ZOOM_RANGE.min), MAP_ZOOM_RANGE.max),
    }));
  }

  function panCamera({ changeX, changeY }: { changeX: number; changeY: number }): void {
    setProjection((current) => ({
      ...current,
      center: getMapPosition(
        { x: current.width / 2 - changeX, y: current.height / 2 - changeY },
        current,
      ),
    }));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).enabled(isInteractive).maxPointers(1).onChange(panCamera),
    Gesture.Pinch()
      .runOnJS(true)
      .enabled(isInteractive)
      .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange))),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((point) => onPress?.(getMapPosition(point, projection))),
  );
  // react-native-web forwards this DOM event, which the React Native types lack.
  const wheelProps = isInteractive && {
    onWheel: (event: WheelEvent) => changeZoom(-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
  };

  return (
    <View
      {...wheelProps}
      testID="map"
      onLayout={({ nativeEvent: { layout } }) =>
        setProjection((current) => ({ ...current, width: layout.width, height: layout.height }))
      }
      style={[styles.frame, style]}
    >
      <GestureDetector gesture={gesture} touchAction={isInteractive ? 'none' : 'auto'}>
        <View style={StyleSheet.absoluteFill}>
          {hasTiles && <OmanDrawing projection={projection} />}
        </View>
      </GestureDetector>
      {markers.map(({ id, position, anchor = 'center', isSelected, element }) => {
        const { x, y } = getScreenPoint(position, projection);
        return (
          <View key={id} style={[styles[anchor], { left: x, top: y, zIndex: isSelected ? 1 : 0 }]}>
            {element}
          </View>
        );
      })}
      <Text style={[styles.attribution, { bottom: bottomInset + spacing.xs }]}>
        © OpenStreetMap, GeoNames, SimpleMaps
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
  center: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  bottom: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
  attribution: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.mark,
    backgroundColor: colors.background,
    fontFamily: fonts.regular,
    fontSize: 10,
    color: colors.secondary,
  },
});
