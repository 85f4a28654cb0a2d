import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/services';

const TOKEN_KEY = 'sessionToken';

/** Readable when iOS launches the app on a locked phone, and never restored to another phone. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  // Android can invalidate the keystore's key. The user then signs in again.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
