import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapPosition {
  lat: number;
  lng: number;
}

export interface MapCamera {
  center: MapPosition;
  /** Web Mercator zoom level with 512-point tiles. */
  zoom: number;
}

export interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

export interface MapMarker {
  id: string;
  position: MapPosition;
  /** The point of `element` that lies on `position`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  /** Draws the marker above the others. */
  isSelected?: boolean;
  element: ReactElement;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  markers?: MapMarker[];
  /** When false, the camera ignores gestures. Defaults to true. */
  isInteractive?: boolean;
  /** The height of the controls that cover the bottom edge; the attribution is drawn above them. */
  bottomInset?: number;
  /** Called after the first layout and whenever the camera stops moving. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (position: MapPosition) => void;
  /** Called when no access token is set or the tiles fail to load. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export type MapViewComponent = ComponentType<MapViewProps>;

export const MUSCAT_CAMERA: MapCamera = { center: { lat: 23.55, lng: 58.3 }, zoom: 7.8 };

export const OMAN_CAMERA: MapCamera = { center: { lat: 21.3, lng: 56.6 }, zoom: 4.8 };

/** The bounding box of Oman with its territorial waters. */
export const OMAN_BOUNDS: MapBounds = { north: 27, south: 16, east: 60.5, west: 51.5 };

export function isInsideBounds({ lat, lng }: MapPosition, bounds: MapBounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
