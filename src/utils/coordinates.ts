import type { MapPosition } from '@/services/map';

import { normalizeDigits } from './digits';

const DECIMAL_DEGREES = /^-?\d{1,3}(\.\d+)?$/;

/** Parses "latitude, longitude" as maps apps copy it, such as `(23.115° N, 57.285° E)`. */
export function parseCoordinates(text: string): MapPosition | null {
  const parts = text
    .split(/[\s,،()°NE]+/i)
    .map((part) => normalizeDigits(part).replace('٫', '.'))
    .filter(Boolean);
  if (parts.length !== 2 || !parts.every((part) => DECIMAL_DEGREES.test(part))) {
    return null;
  }
  const position = { lat: Number(parts[0]), lng: Number(parts[1]) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}
