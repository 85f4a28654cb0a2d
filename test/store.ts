import './api-mock';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { connectionLost } from '@/store/actions';
import { api, type Locale, type User } from '@/store/api';
import { createStore } from '@/store/create-store';
import { signedIn } from '@/store/session-slice';

import { createMockServices, type MockServices } from './services';

export interface TestStoreOptions {
  /** The signed-in user. By default nobody is signed in. */
  user?: User;
  locale?: Locale;
  isOnline?: boolean;
  services?: MockServices;
}

const createdStores: ReturnType<typeof createStore>[] = [];

export function createTestStore({
  user,
  locale = 'en',
  isOnline = true,
  services = createMockServices(),
}: TestStoreOptions = {}) {
  void i18n.changeLanguage(locale);
  const { store, persistor } = createStore(services);
  createdStores.push({ store, persistor });
  if (user) {
    store.dispatch(signedIn({ token: 'token-1', user }));
  }
  if (!isOnline) {
    store.dispatch(connectionLost());
  }
  return { store, persistor, services };
}

// Unmounting starts the cache's eviction timers, so it precedes the reset that stops them.
afterEach(async () => {
  cleanup();
  for (const { store, persistor } of createdStores.splice(0)) {
    persistor.pause();
    store.dispatch(api.util.resetApiState());
    await persistor.flush();
  }
  await AsyncStorage.clear();
});
