import type { PushService } from '@/services/services';

import { getPermissionStatus, requestPermission } from './permissions';

/** A `CustomEvent` of this type on `window` simulates a tap. Its `detail` is the push data. */
const TAP_EVENT = 'areesh:notification-tap';

export const fakePush: PushService = {
  getPermissionStatus: () => getPermissionStatus('push'),
  requestPermission: () => requestPermission('push'),
  getDeviceToken: async () => ({ platform: 'android', token: 'browser-preview' }),
  addTapListener(listener) {
    const handleTap = (event: Event): void => listener((event as CustomEvent).detail);
    window.addEventListener(TAP_EVENT, handleTap);
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },
};
