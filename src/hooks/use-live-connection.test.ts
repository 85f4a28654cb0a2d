import { setAppState } from '@test/app-state';
import { buildUser } from '@test/builders/user';
import { renderHookWithProviders } from '@test/render';
import { act } from '@testing-library/react-native';

import { accountCleared, connectionLost } from '@/store/actions';
import { messageQueued } from '@/store/chat-slice';
import { signedIn } from '@/store/session-slice';

import { useLiveConnection } from './use-live-connection';

const mockConnectedTokens = new Set<string>();

jest.mock('@/store/live-connection', () => ({
  openLiveConnection: (_store: unknown, { token }: { token: string }) => {
    mockConnectedTokens.add(token);
    return () => mockConnectedTokens.delete(token);
  },
}));

async function renderConnection() {
  const { store } = renderHookWithProviders(useLiveConnection);
  await act(async () => store.dispatch(signedIn({ token: 'token-1', user: buildUser() })));
  return store;
}

test("connects with the session's token after sign-in", async () => {
  await renderConnection();

  expect([...mockConnectedTokens]).toEqual(['token-1']);
});

test('replaces the connection when the token changes', async () => {
  const store = await renderConnection();

  await act(async () => store.dispatch(signedIn({ token: 'token-2', user: buildUser() })));

  expect([...mockConnectedTokens]).toEqual(['token-2']);
});

test.each([accountCleared(), connectionLost()])('disconnects on $type', async (action) => {
  const store = await renderConnection();

  await act(async () => store.dispatch(action));

  expect([...mockConnectedTokens]).toEqual([]);
});

test('disconnects in the background', async () => {
  await renderConnection();

  await setAppState('background');

  expect([...mockConnectedTokens]).toEqual([]);
});

test('reconnects in the foreground', async () => {
  await renderConnection();
  await setAppState('background');

  await setAppState('active');

  expect([...mockConnectedTokens]).toEqual(['token-1']);
});

test('stays connected in the background while a message is queued', async () => {
  const store = await renderConnection();
  await act(async () => store.dispatch(messageQueued({ conversationId: 'a', text: 'Hello' })));

  await setAppState('background');

  expect([...mockConnectedTokens]).toEqual(['token-1']);
});
