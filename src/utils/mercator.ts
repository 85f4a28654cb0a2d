import type { MapCamera, MapPosition } from '@/services/map';

export const MAP_ZOOM_RANGE = { min: 4, max: 18 };

const TILE_SIZE = 512;
const MAX_FITTED_ZOOM = 11;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A horizontally centred part of the map. Its centre is `offsetY` points below the map's. */
export interface MapArea extends Size {
  offsetY: number;
}

/** Returns the width of the world in points at `zoom`. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Projects `position` to Web Mercator coordinates from 0 to 1. */
export function projectPosition({ lat, lng }: MapPosition): Point {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: lng / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): MapPosition {
  const mercatorY = (0.5 - y) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** Returns the camera that shows `position` at the centre of `area`. */
export function centerCamera(position: MapPosition, zoom: number, area: MapArea): MapCamera {
  const { x, y } = projectPosition(position);
  return { center: unprojectPoint({ x, y: y - area.offsetY / getWorldSize(zoom) }), zoom };
}

export function isBelowArea(position: MapPosition, camera: MapCamera, area: MapArea): boolean {
  const distance = projectPosition(position).y - projectPosition(camera.center).y;
  const overflow = distance * getWorldSize(camera.zoom) - (area.offsetY + area.height / 2);
  // Rounding keeps a position that `fitCamera` put on the edge inside.
  return Math.round(overflow) > 0;
}

/** Returns the camera that shows the non-empty `positions` within `area`. */
export function fitCamera(positions: MapPosition[], area: MapArea): MapCamera {
  const points = positions.map(projectPosition);
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const min = { x: Math.min(...xValues), y: Math.min(...yValues) };
  const max = { x: Math.max(...xValues), y: Math.max(...yValues) };
  const worldSize = Math.min(area.width / (max.x - min.x), area.height / (max.y - min.y));
  const zoom = Math.max(Math.log2(worldSize / TILE_SIZE), MAP_ZOOM_RANGE.min);
  const center = unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return centerCamera(center, Math.min(zoom, MAX_FITTED_ZOOM), area);
}
