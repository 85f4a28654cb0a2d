import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/context';
import {
  isInsideBounds,
  type MapCamera,
  type MapPosition,
  MUSCAT_CAMERA,
  OMAN_BOUNDS,
} from '@/services/map';
import type { LocationService } from '@/services/services';

/** Absorbs the rounding of a camera that the native map reports, in degrees and zoom levels. */
const CAMERA_TOLERANCE = 0.001;

function isDefaultCamera({ center, zoom }: MapCamera): boolean {
  const differences = [
    center.lat - MUSCAT_CAMERA.center.lat,
    center.lng - MUSCAT_CAMERA.center.lng,
    zoom - MUSCAT_CAMERA.zoom,
  ];
  return differences.every((difference) => Math.abs(difference) < CAMERA_TOLERANCE);
}

async function getPositionWithoutPrompt(location: LocationService): Promise<MapPosition | null> {
  const isGranted = (await location.getPermissionStatus()) === 'granted';
  return isGranted ? location.getCurrentPosition() : null;
}

/**
 * Calls `onCenter` with the user's position in Oman while `reportedCamera` is the default. The native
 * map ignores a move before its first report, and a slow position fix must not undo the user's pan.
 */
export function useCenterOnUser(
  reportedCamera: MapCamera | undefined,
  onCenter: (position: MapPosition) => void,
): void {
  const { location } = useServices();
  const isEnabled = reportedCamera !== undefined && isDefaultCamera(reportedCamera);
  const centerMap = useEffectEvent(onCenter);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCancelled = false;
    void getPositionWithoutPrompt(location).then((position) => {
      if (!isCancelled && position && isInsideBounds(position, OMAN_BOUNDS)) {
        centerMap(position);
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [isEnabled, location]);
}
