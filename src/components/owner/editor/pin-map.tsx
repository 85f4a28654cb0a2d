import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { LocationPin } from '@/components/ui/location-pin';
import { Notice } from '@/components/ui/notice';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/services/context';
import { type MapHandle, type MapMarker, type MapPosition, MUSCAT_CAMERA } from '@/services/map';

const PIN_ZOOM = 12;
const ZOOM_STEP = 1.5;

export interface PinMapHandle {
  showPosition: (position: MapPosition) => void;
}

interface PinMapProps {
  ref: Ref<PinMapHandle>;
  pin: MapPosition | null;
  onPress: (position: MapPosition) => void;
}

export function PinMap({ ref, pin, onPress }: PinMapProps): ReactElement {
  const { t } = useTranslation('editor');
  const { MapView } = useServices();
  const [initialCamera] = useState(pin ? { center: pin, zoom: PIN_ZOOM } : MUSCAT_CAMERA);
  const [hasFailed, setHasFailed] = useState(false);
  const mapRef = useRef<MapHandle>(null);
  const cameraRef = useRef(initialCamera);
  const markers: MapMarker[] = pin
    ? [{ id: 'pin', position: pin, anchor: 'bottom', element: <LocationPin /> }]
    : [];

  useImperativeHandle(ref, () => ({
    showPosition: (center) => mapRef.current?.moveCamera({ center, zoom: PIN_ZOOM }),
  }));

  function changeZoom(delta: number): void {
    const { center, zoom } = cameraRef.current;
    mapRef.current?.moveCamera({ center, zoom: zoom + delta });
  }

  return (
    <>
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          initialCamera={initialCamera}
          markers={markers}
          onPress={onPress}
          onViewportChange={(viewport) => (cameraRef.current = viewport)}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.zoomButtons}>
          <IconButton
            icon="plus"
            size="small"
            label={t('location.zoomIn')}
            onPress={() => changeZoom(ZOOM_STEP)}
          />
          <IconButton
            icon="minus"
            size="small"
            label={t('location.zoomOut')}
            onPress={() => changeZoom(-ZOOM_STEP)}
          />
        </View>
      </View>
      {hasFailed && <Notice tone="warning" icon="map" message={t('location.mapFailed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  zoomButtons: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});
