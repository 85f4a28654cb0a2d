import {
  Camera,
  type MapState,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, durations, spacing } from '@/constants/theme';
import type { MapPosition, MapViewComponent, MapViewport, MapViewProps } from '@/services/map';
import { MAP_ZOOM_RANGE } from '@/utils/mercator';

const STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
const STYLE_TIMEOUT_MS = 15_000;
const anchors = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

function convertToCoordinate({ lat, lng }: MapPosition): [number, number] {
  return [lng, lat];
}

function convertToPosition([lng = 0, lat = 0]: number[]): MapPosition {
  return { lat, lng };
}

function convertToViewport({ properties: { center, zoom, bounds } }: MapState): MapViewport {
  const { lat: north, lng: east } = convertToPosition(bounds.ne);
  const { lat: south, lng: west } = convertToPosition(bounds.sw);
  return { center: convertToPosition(center), zoom, bounds: { north, south, east, west } };
}

/** Calls `onTimeout` unless the returned function is called within `STYLE_TIMEOUT_MS`. */
function useStyleTimeout(onTimeout?: () => void): () => void {
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const reportTimeout = useEffectEvent(() => onTimeout?.());

  useEffect(() => {
    if (isStyleLoaded) {
      return;
    }
    const timer = setTimeout(() => reportTimeout(), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStyleLoaded]);

  return () => setIsStyleLoaded(true);
}

function MapboxMapView({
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
  const { i18n } = useTranslation();
  const cameraRef = useRef<Camera>(null);
  const isMotionReduced = useReducedMotion();
  const ornamentOffset = bottomInset + spacing.sm;
  // On Android, @rnmapbox/maps 10.3 never calls `onMapLoadingError`.
  const cancelStyleTimeout = useStyleTimeout(onError);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) =>
      cameraRef.current?.setCamera({
        centerCoordinate: convertToCoordinate(center),
        zoomLevel: zoom,
        animationDuration: isMotionReduced ? 0 : durations.camera,
      }),
  }));

  return (
    <View style={[styles.frame, style]}>
      <MapView
        styleURL={STYLE_URL}
        // The fitted cameras and the clusters assume Mercator. iOS would use the style's projection.
        projection="mercator"
        localizeLabels={{ locale: i18n.language }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Android does not clip a SurfaceView to rounded corners.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={isInteractive}
        logoPosition={{ left: spacing.sm, bottom: ornamentOffset }}
        attributionPosition={{ right: spacing.sm, bottom: ornamentOffset }}
        onMapIdle={(state) => onViewportChange?.(convertToViewport(state))}
        onPress={(feature) => onPress?.(convertToPosition(feature.geometry.coordinates))}
        onDidFinishLoadingStyle={cancelStyleTimeout}
        onMapLoadingError={onError}
        style={styles.map}
      >
        <Camera
          ref={cameraRef}
          minZoomLevel={MAP_ZOOM_RANGE.min}
          maxZoomLevel={MAP_ZOOM_RANGE.max}
          defaultSettings={{
            centerCoordinate: convertToCoordinate(initialCamera.center),
            zoomLevel: initialCamera.zoom,
          }}
        />
        {markers.map(({ id, position, anchor = 'center', isSelected, element }) => (
          <MarkerView
            key={id}
            coordinate={convertToCoordinate(position)}
            anchor={anchors[anchor]}
            isSelected={isSelected}
            allowOverlap
          >
            {element}
          </MarkerView>
        ))}
      </MapView>
    </View>
  );
}

function UnavailableMapView({ onError, style }: MapViewProps): ReactElement {
  useEffect(() => {
    onError?.();
  }, [onError]);
  return <View style={[styles.frame, style]} />;
}

/** The native view throws without an `accessToken`, so it is then replaced by one that reports an error. */
export function createMapView(accessToken: string | undefined): MapViewComponent {
  if (!accessToken) {
    return UnavailableMapView;
  }
  // Mapbox collects location telemetry by default. On Android, disabling it requires the token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return MapboxMapView;
}

const styles = StyleSheet.create({
  // Android offsets marker views in a right-to-left parent.
  frame: { direction: 'ltr', overflow: 'hidden', backgroundColor: colors.surface },
  map: { flex: 1 },
});
