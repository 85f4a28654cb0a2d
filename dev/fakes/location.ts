import type { LocationService } from '@/services/services';

import { getPermissionStatus, requestPermission } from './permissions';

const SEEB_POSITION = { lat: 23.67, lng: 58.189 };

export const fakeLocation: LocationService = {
  getPermissionStatus: () => getPermissionStatus('location'),
  async getCurrentPosition() {
    return (await requestPermission('location')) === 'granted' ? SEEB_POSITION : null;
  },
};
