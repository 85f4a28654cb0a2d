import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCenterOnUser } from '@/hooks/use-center-on-user';
import { useServices } from '@/services/context';
import {
  type MapCamera,
  type MapHandle,
  type MapPosition,
  type MapViewport,
  OMAN_CAMERA,
} from '@/services/map';
import { useListMapPinsQuery } from '@/store/api';
import { playSelectionHaptic } from '@/utils/haptics';
import { centerCamera, isBelowArea } from '@/utils/mercator';
import { clusterPins, type PinCluster } from '@/utils/pin-clusters';
import type { SearchCriteria } from '@/utils/search-criteria';

import { MapControls } from './map-controls';
import { MapNotice } from './map-notice';
import { PinMarker } from './pin-marker';
import { PinSheet } from './pin-sheet';
import { useUncoveredArea } from './use-uncovered-area';

const NEARBY_ZOOM = 9;

/** A selection lasts only as long as `criteria`, because other criteria may exclude its pin. */
function useSelectedId(criteria: SearchCriteria): [string | undefined, (id?: string) => void] {
  const [selection, setSelection] = useState<{ id?: string; criteria: SearchCriteria }>();
  const selectedId = selection?.criteria === criteria ? selection.id : undefined;
  return [selectedId, (id) => setSelection({ id, criteria })];
}

interface ResultMapProps {
  criteria: SearchCriteria;
  initialCamera: MapCamera;
}

export function ResultMap({ criteria, initialCamera }: ResultMapProps): ReactElement {
  const { MapView } = useServices();
  const { bottom } = useSafeAreaInsets();
  const uncoveredArea = useUncoveredArea();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const [selectedId, setSelectedId] = useSelectedId(criteria);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [hasMapError, setHasMapError] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);
  const bottomInset = selectedId ? sheetHeight : bottom;

  // Unlike `currentData`, `data` keeps the previous pins on the map while a new viewport loads.
  const pinsQuery = useListMapPinsQuery(viewport ? { ...criteria, ...viewport.bounds } : skipToken);
  const pins = pinsQuery.data?.items;
  const zoom = viewport?.zoom;
  const clusters = useMemo(() => (pins && zoom ? clusterPins(pins, zoom) : []), [pins, zoom]);

  function showUserPosition(center: MapPosition): void {
    mapRef.current?.moveCamera({ center, zoom: NEARBY_ZOOM });
  }

  useCenterOnUser(viewport, showUserPosition);

  function reloadMap(): void {
    setHasMapError(false);
    setReloadCount(reloadCount + 1);
  }

  function openCluster(cluster: PinCluster): void {
    playSelectionHaptic();
    if (cluster.expansionZoom !== undefined) {
      mapRef.current?.moveCamera({ center: cluster.position, zoom: cluster.expansionZoom });
      return;
    }
    // No zoom level separates pins at one position, so each tap selects the next of them.
    const selectedIndex = cluster.pins.findIndex((pin) => pin.id === selectedId);
    setSelectedId(cluster.pins[(selectedIndex + 1) % cluster.pins.length]?.id);
    if (viewport && isBelowArea(cluster.position, viewport, uncoveredArea)) {
      mapRef.current?.moveCamera(centerCamera(cluster.position, viewport.zoom, uncoveredArea));
    }
  }

  const markers = clusters.map((cluster) => {
    const isSelected = cluster.pins.some((pin) => pin.id === selectedId);
    const element = (
      <PinMarker pins={cluster.pins} isSelected={isSelected} onPress={() => openCluster(cluster)} />
    );
    return { id: cluster.id, position: cluster.position, isSelected, element };
  });

  return (
    <>
      <MapView
        key={reloadCount}
        ref={mapRef}
        initialCamera={initialCamera}
        markers={markers}
        bottomInset={bottomInset}
        onViewportChange={setViewport}
        onPress={() => setSelectedId(undefined)}
        onError={() => setHasMapError(true)}
        style={StyleSheet.absoluteFill}
      />
      <MapControls
        bottomInset={bottomInset}
        notice={
          // Above the pin sheet, a notice would cover the selected pin.
          !selectedId && (
            <MapNotice
              pinsQuery={pinsQuery}
              hasMapError={hasMapError}
              onReloadMap={reloadMap}
              onShowOman={() => mapRef.current?.moveCamera(OMAN_CAMERA)}
            />
          )
        }
        onLocate={showUserPosition}
      />
      {selectedId && (
        <PinSheet
          propertyId={selectedId}
          criteria={criteria}
          onClose={() => setSelectedId(undefined)}
          onHeightChange={setSheetHeight}
        />
      )}
    </>
  );
}
