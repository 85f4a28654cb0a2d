import type { MapCamera, MapPosition, MapViewport } from '@/services/map';
import {
  getWorldSize,
  type Point,
  projectPosition,
  type Size,
  unprojectPoint,
} from '@/utils/mercator';

export interface Projection extends MapCamera, Size {}

export function getScreenPoint(
  position: MapPosition,
  { center, zoom, width, height }: Projection,
): Point {
  const point = projectPosition(position);
  const origin = projectPosition(center);
  const worldSize = getWorldSize(zoom);
  return {
    x: (point.x - origin.x) * worldSize + width / 2,
    y: (point.y - origin.y) * worldSize + height / 2,
  };
}

export function getMapPosition(
  { x, y }: Point,
  { center, zoom, width, height }: Projection,
): MapPosition {
  const origin = projectPosition(center);
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({
    x: origin.x + (x - width / 2) / worldSize,
    y: origin.y + (y - height / 2) / worldSize,
  });
}

export function getViewport(projection: Projection): MapViewport {
  const { center, zoom, width, height } = projection;
  const { lat: north, lng: west } = getMapPosition({ x: 0, y: 0 }, projection);
  const { lat: south, lng: east } = getMapPosition({ x: width, y: height }, projection);
  return { center, zoom, bounds: { north, south, east, west } };
}
