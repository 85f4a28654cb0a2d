import * as Location from 'expo-location';

import type { LocationService } from '@/services/services';

export const location: LocationService = {
  async getPermissionStatus() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },
  async getCurrentPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
      return null;
    }
    try {
      const { coords } = await Location.getCurrentPositionAsync();
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Location services are switched off, or the phone has no fix.
      return null;
    }
  },
};
