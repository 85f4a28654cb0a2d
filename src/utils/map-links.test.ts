import { Platform } from 'react-native';

import { getDirectionsUrl } from './map-links';

test("directions use the platform's own maps app", () => {
  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=23.115,57.285',
    android: 'geo:23.115,57.285?q=23.115,57.285',
  });

  expect(getDirectionsUrl({ lat: 23.115, lng: 57.285 })).toBe(expectedUrl);
});
