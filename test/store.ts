import './api-mock';

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnknownAction } from '@reduxjs/toolkit';
import { configure, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { connectionLost } from '@/store/actions';
import { api, type Locale, type User } from '@/store/api';
import { createStore } from '@/store/create-store';
import { signedIn } from '@/store/session-slice';
import { restoreSession } from '@/store/session-thunks';

import { createMockServices, type MockServices } from './services';

export interface TestStoreOptions {
  /** The signed-in user. By default nobody is signed in. */
  user?: User;
  locale?: Locale;
  isOnline?: boolean;
  services?: MockServices;
  /** Dispatched before the first render. */
  actions?: UnknownAction[];
}

// The default of one second is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

const createdStores: ReturnType<typeof createStore>[] = [];

export function createTestStore({
  user,
  locale = 'en',
  isOnline = true,
  services = createMockServices(),
  actions = [],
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
  actions.forEach((action) => store.dispatch(action));
  return { store, persistor, services };
}

// The reset stops the cache's eviction timers, which the unmount in setup-tests.ts has started.
afterEach(async () => {
  for (const { store, persistor } of createdStores.splice(0)) {
    persistor.pause();
    store.dispatch(api.util.resetApiState());
    await persistor.flush();
  }
  await AsyncStorage.clear();
});

/** Creates a store from what is in storage, as a launch of the app does. */
export async function launchTestStore(services = createMockServices()) {
  const { store, persistor } = createTestStore({ services });
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  await store.dispatch(restoreSession());
  return { store, persistor, services };
}

/** Returns every value in AsyncStorage as one string. */
export async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.join();
}
