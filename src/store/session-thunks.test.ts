import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiMock } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { launchTestStore, readStoredText } from '@test/store';

import { sessionExpired } from './actions';
import { api } from './api';
import { selectIsSignedIn, selectIsSignInRequired, selectToken } from './session-slice';
import { signOut, startSession } from './session-thunks';

const user = buildUser();
const BOOKING_REF = 'K7M2Q9XA';

async function launchWithCachedBooking() {
  apiMock.onGet('/bookings/booking-1').reply(200, { ref: BOOKING_REF });
  const { store, persistor, services } = await launchTestStore();
  await store.dispatch(startSession({ token: 'secret-token', user }));
  await store.dispatch(api.util.prefetch('getBooking', { id: 'booking-1' }));
  await persistor.flush();
  return { store, services };
}

test('restores the session after a restart', async () => {
  const { services } = await launchWithCachedBooking();

  const { store } = await launchTestStore(services);

  expect(selectToken(store.getState())).toBe('secret-token');
});

test('keeps the token out of AsyncStorage', async () => {
  await launchWithCachedBooking();

  expect(await readStoredText()).not.toContain('secret-token');
});

test('ignores a token that survived a reinstall', async () => {
  const { services } = await launchWithCachedBooking();
  await AsyncStorage.clear();

  const { store } = await launchTestStore(services);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('keeps the cache when the same user signs in again', async () => {
  const { store } = await launchWithCachedBooking();
  store.dispatch(sessionExpired());

  await store.dispatch(startSession({ token: 'new-token', user }));

  expect(await readStoredText()).toContain(BOOKING_REF);
});

test('erases the cache when a different user signs in', async () => {
  const { store } = await launchWithCachedBooking();
  store.dispatch(sessionExpired());

  await store.dispatch(startSession({ token: 'new-token', user: buildUser({ id: 'user-2' }) }));

  expect(await readStoredText()).not.toContain(BOOKING_REF);
});

describe('signOut', () => {
  test('revokes the token on the server', async () => {
    const { store } = await launchWithCachedBooking();

    await store.dispatch(signOut());

    expect(apiMock.history.post).toMatchObject([
      { url: '/auth/logout', headers: { Authorization: 'Bearer secret-token' } },
    ]);
  });

  test('clears the phone while the server is unreachable', async () => {
    const { store, services } = await launchWithCachedBooking();
    apiMock.onPost('/auth/logout').networkError();

    await store.dispatch(signOut());

    expect(await services.tokenStorage.readToken()).toBeNull();
    expect(await readStoredText()).not.toContain(BOOKING_REF);
    expect(await readStoredText()).not.toContain(user.phone);
    expect(services.shareSheet.deleteSharedFile).toHaveBeenCalledWith('areesh-data.json');
  });

  test('does not present sign-in when the token had already expired', async () => {
    const { store } = await launchWithCachedBooking();
    apiMock.onPost('/auth/logout').reply(401, { code: 'unauthenticated', message: 'Sign in.' });

    await store.dispatch(signOut());

    expect(selectIsSignInRequired(store.getState())).toBe(false);
  });
});
