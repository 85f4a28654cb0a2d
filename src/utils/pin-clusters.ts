import Supercluster from 'supercluster';

import type { MapPosition } from '@/services/map';
import type { MapPin } from '@/store/api';
import { MAP_ZOOM_RANGE } from '@/utils/mercator';

/** About the width of a price marker, in points. */
const CLUSTER_RADIUS = 60;

export interface PinCluster {
  id: string;
  position: MapPosition;
  pins: MapPin[];
  /** The zoom level that separates `pins`. Undefined for one pin, or for pins at one position. */
  expansionZoom?: number;
}

/** Groups the `pins` whose markers would overlap at `zoom`. */
export function clusterPins(pins: MapPin[], zoom: number): PinCluster[] {
  const index = new Supercluster<MapPin, object>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAP_ZOOM_RANGE.max,
  });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!('cluster_id' in properties)) {
      return { id: properties.id, position: { lat, lng }, pins: [properties] };
    }
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      id: `cluster-${properties.cluster_id}`,
      position: { lat, lng },
      pins: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
      expansionZoom: expansionZoom <= MAP_ZOOM_RANGE.max ? expansionZoom : undefined,
    };
  });
}
