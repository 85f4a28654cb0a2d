import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiMock } from '@test/api-mock';
import { launchTestStore, readStoredText } from '@test/store';

import type { AppStore } from '@/store/create-store';

import { api } from '.';
import { MAX_CACHE_CHARACTERS } from './offline-cache';
import { refetchSubscribedQueries } from './refetch';

const { exportMyData, getProperty, searchPages } = api.endpoints;

function viewProperty(store: AppStore, id: string) {
  return store.dispatch(getProperty.initiate({ id }, { subscribe: false, forceRefetch: true }));
}

function selectProperty(store: AppStore, id: string) {
  return getProperty.select({ id })(store.getState()).data;
}

async function launchWithViewedProperty() {
  apiMock.onGet('/properties/a').reply(200, { nameEn: 'Al Hajar' });
  const { store, persistor } = await launchTestStore();
  await viewProperty(store, 'a');

  async function restartApp() {
    await persistor.flush();
    return (await launchTestStore()).store;
  }
  return { store, persistor, restartApp };
}

test('restores a viewed property after a restart', async () => {
  const { restartApp } = await launchWithViewedProperty();

  expect(selectProperty(await restartApp(), 'a')).toEqual({ nameEn: 'Al Hajar' });
});

test('restores the loaded pages of a search', async () => {
  const { store, restartApp } = await launchWithViewedProperty();
  apiMock.onGet('/properties').reply(200, { items: [{ id: 'a' }] });
  await store.dispatch(searchPages.initiate({ q: 'barka' }));

  const restoredState = (await restartApp()).getState();

  const { data } = searchPages.select({ q: 'barka' })(restoredState);
  expect(data?.pages).toEqual([{ items: [{ id: 'a' }] }]);
});

test('keeps a property whose refetch failed offline', async () => {
  const { store, restartApp } = await launchWithViewedProperty();
  apiMock.onGet('/properties/a').networkError();

  await viewProperty(store, 'a');

  expect(selectProperty(await restartApp(), 'a')).toBeDefined();
});

test('drops a property that the server no longer lists', async () => {
  const { store, restartApp } = await launchWithViewedProperty();
  apiMock.onGet('/properties/a').reply(404, { code: 'listing_unavailable', message: 'Gone.' });

  await viewProperty(store, 'a');

  expect(selectProperty(await restartApp(), 'a')).toBeUndefined();
});

test('keeps a property that is not on screen when the connection returns', async () => {
  const { store } = await launchWithViewedProperty();

  store.dispatch(refetchSubscribedQueries());

  expect(selectProperty(store, 'a')).toBeDefined();
});

test('applies tag invalidation to a restored query', async () => {
  const { restartApp } = await launchWithViewedProperty();
  const restoredStore = await restartApp();

  restoredStore.dispatch(api.util.invalidateTags(['Property']));

  expect(selectProperty(restoredStore, 'a')).toBeUndefined();
});

test('keeps the newest responses when the size limit is exceeded', async () => {
  const { store, restartApp } = await launchWithViewedProperty();
  apiMock.onGet(/older|newer/).reply(200, { description: 'x'.repeat(MAX_CACHE_CHARACTERS * 0.6) });
  await viewProperty(store, 'older');
  const laterClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await viewProperty(store, 'newer');
  laterClock.mockRestore();

  const restoredStore = await restartApp();

  expect(selectProperty(restoredStore, 'newer')).toBeDefined();
  expect(selectProperty(restoredStore, 'older')).toBeUndefined();
});

test('does not store the data export', async () => {
  const { store, persistor } = await launchTestStore();
  apiMock.onGet('/me/export').reply(200, { holderName: 'Salim Al Abri' });

  await store.dispatch(exportMyData.initiate());
  await persistor.flush();

  expect(await readStoredText()).not.toContain('Salim Al Abri');
});

test.each([
  ['another version', (json: string) => json.replace(/version\\":\d+/, 'version\\":0')],
  ['truncated JSON', (json: string) => json.slice(0, -10)],
])('starts with an empty cache after finding %s', async (_description, changeJson) => {
  const { persistor } = await launchWithViewedProperty();
  persistor.pause();
  await persistor.flush();
  const storedJson = await AsyncStorage.getItem('persist:api');
  await AsyncStorage.setItem('persist:api', changeJson(String(storedJson)));

  const { store } = await launchTestStore();

  expect(selectProperty(store, 'a')).toBeUndefined();
});
