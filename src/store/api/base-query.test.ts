import { apiMock } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { createTestStore } from '@test/store';
import axios, { AxiosError } from 'axios';

import { selectIsOnline } from '@/store/connection-slice';
import { selectIsSignInRequired, signedIn } from '@/store/session-slice';

import { api } from '.';

const { getMe, searchProperties, updateMe } = api.endpoints;
const unauthenticatedBody = { code: 'unauthenticated', message: 'Sign in.' };

test('sends the token, the language and a 15-second timeout', async () => {
  const { store } = createTestStore({ user: buildUser(), locale: 'ar' });

  await store.dispatch(getMe.initiate());

  expect(apiMock.history.get[0]).toMatchObject({
    headers: { Authorization: 'Bearer token-1', 'Accept-Language': 'ar' },
    timeout: 15_000,
  });
});

test('repeats an array parameter and escapes text', async () => {
  const { store } = createTestStore();

  await store.dispatch(searchProperties.initiate({ q: 'a&b=%', type: ['farm', 'camp'] }));

  expect(axios.getUri(apiMock.history.get[0])).toBe(
    'https://areesh.test/v1/properties?q=a%26b%3D%25&type=farm&type=camp',
  );
});

test("returns the server's error with its status and Retry-After", async () => {
  const body = { code: 'rate_limited', message: 'Slow down.' };
  apiMock.onGet('/me').reply(429, body, { 'retry-after': '42' });
  const { store } = createTestStore();

  const { error } = await store.dispatch(getMe.initiate());

  expect(error).toEqual({ ...body, status: 429, retryAfterSeconds: 42 });
});

test.each([
  ['a network error', () => apiMock.onGet().networkError(), 'offline', false],
  ["a proxy's 502 page", () => apiMock.onGet().reply(502, '<html>'), 'offline', false],
  ['a timeout', () => apiMock.onGet().timeout(), 'timeout', true],
  ['a 500 without a body', () => apiMock.onGet().reply(500), 'unexpected', true],
])('classifies %s', async (_description, mockResponse, expectedCode, expectedIsOnline) => {
  mockResponse();
  const { store } = createTestStore();

  const { error } = await store.dispatch(getMe.initiate());

  expect(error?.code).toBe(expectedCode);
  expect(selectIsOnline(store.getState())).toBe(expectedIsOnline);
});

test('classifies a network error after 15 seconds as a timeout', async () => {
  const clock = jest.spyOn(Date, 'now');
  apiMock.onGet('/me').reply(() => {
    clock.mockReturnValue(Date.now() + 15_000);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
  const { store } = createTestStore();

  const { error } = await store.dispatch(getMe.initiate());
  clock.mockRestore();

  expect(error?.code).toBe('timeout');
});

describe('a 401', () => {
  test('requires sign-in of a signed-in user', async () => {
    apiMock.onGet('/me').reply(401, unauthenticatedBody);
    const { store } = createTestStore({ user: buildUser() });

    await store.dispatch(getMe.initiate());

    expect(selectIsSignInRequired(store.getState())).toBe(true);
  });

  test('requires sign-in for a signed-out mutation', async () => {
    apiMock.onPatch('/me').reply(401, unauthenticatedBody);
    const { store } = createTestStore();

    await store.dispatch(updateMe.initiate({ userUpdate: {} }));

    expect(selectIsSignInRequired(store.getState())).toBe(true);
  });

  test('is ignored for a signed-out query', async () => {
    apiMock.onGet('/me').reply(401, unauthenticatedBody);
    const { store } = createTestStore();

    await store.dispatch(getMe.initiate());

    expect(selectIsSignInRequired(store.getState())).toBe(false);
  });

  test('is ignored for a token that was replaced during the request', async () => {
    const { store } = createTestStore({ user: buildUser() });
    apiMock.onGet('/me').reply(() => {
      store.dispatch(signedIn({ token: 'newer-token', user: buildUser() }));
      return [401, unauthenticatedBody];
    });

    await store.dispatch(getMe.initiate());

    expect(selectIsSignInRequired(store.getState())).toBe(false);
  });
});
