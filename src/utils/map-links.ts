import { Platform } from 'react-native';

import type { MapPosition } from '@/services/map';

/** Returns a link that shows the position on any recipient's phone. */
export function getMapUrl({ lat, lng }: MapPosition): string {
  return `https://maps.google.com/?q=${lat},${lng}`;
}

/** Returns a link that opens this phone's own maps app. */
export function getDirectionsUrl({ lat, lng }: MapPosition): string {
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: getMapUrl({ lat, lng }),
  });
}
