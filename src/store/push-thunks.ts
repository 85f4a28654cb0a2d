import { api } from './api';
import type { AppThunk } from './create-store';

/** Attaches the device's push token to the session if notifications are permitted. */
export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { push } }) => {
    const isPermitted = (await push.getPermissionStatus()) === 'granted';
    const pushToken = isPermitted ? await push.getDeviceToken() : null;
    if (pushToken) {
      await dispatch(api.endpoints.registerPushToken.initiate({ pushToken }, { track: false }));
    }
  };
}

/** Shows the system's permission prompt unless the user has already answered it. */
export function enablePush(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { push } }) => {
    if ((await push.getPermissionStatus()) === 'undetermined') {
      await push.requestPermission();
      await dispatch(registerPushToken());
    }
  };
}
