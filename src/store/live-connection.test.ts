import '@test/websocket';

import { FakeSocketServer, type SendOutcome } from '@dev/fakes/socket-server';
import { apiMock } from '@test/api-mock';
import { buildMessage } from '@test/builders/chat';
import { buildNotification } from '@test/builders/notification';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { createTestStore, launchTestStore } from '@test/store';
import { waitFor } from '@testing-library/react-native';

import { api } from './api';
import { markConversationRead } from './chat-cache';
import { messageQueued, selectQueuedMessages } from './chat-slice';
import type { AppStore } from './create-store';
import { openLiveConnection } from './live-connection';
import { selectIsSignInRequired } from './session-slice';

const conversationId = 'conversation-1';
const { endpoints } = api;

let server: FakeSocketServer;
let apiUrl: string;
const closeFunctions: (() => void)[] = [];

beforeEach(async () => {
  server = new FakeSocketServer({ 'guest-token': 'user-1', 'owner-token': 'owner-1' });
  apiUrl = await server.start();
});

afterEach(async () => {
  closeFunctions.splice(0).forEach((closeConnection) => closeConnection());
  await server.stop();
});

function connectStore(store: AppStore, token = 'guest-token') {
  closeFunctions.push(openLiveConnection(store, { apiUrl, token }));
}

function mockHistory(...texts: string[]) {
  const items = texts.map((text) => buildMessage({ text }));
  apiMock.onGet(`/conversations/${conversationId}/messages`).reply(200, { items });
}

/** Oldest first. */
function listCachedTexts(store: AppStore) {
  const { data } = endpoints.messagePages.select({ id: conversationId })(store.getState());
  return data?.pages[0]?.items.map(({ text }) => text).reverse();
}

/** Connects a store that has subscribed queries, and waits for their refetch on connection. */
async function connectSubscriber(subscribe: (store: AppStore) => unknown, token?: string) {
  const { store } = createTestStore({ user: buildUser() });
  await subscribe(store);
  const queryCount = apiMock.history.get.length;
  connectStore(store, token);
  await waitFor(() => expect(apiMock.history.get).toHaveLength(2 * queryCount));
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  apiMock.resetHistory();
  return store;
}

function subscribeToHistory({ dispatch }: AppStore) {
  return dispatch(endpoints.messagePages.initiate({ id: conversationId }));
}

function subscribeToBooking({ dispatch }: AppStore) {
  return dispatch(endpoints.getBooking.initiate({ id: 'open' }));
}

function getCachedBookingStatus(store: AppStore, id: string) {
  return endpoints.getBooking.select({ id })(store.getState()).data?.status;
}

test('100 messages sent across repeated disconnections arrive once each and in order', async () => {
  const expectedTexts = Array.from({ length: 100 }, (_, index) => `Message ${index + 1}`);
  mockHistory();
  const ownerStore = await connectSubscriber(subscribeToHistory, 'owner-token');
  const { store: guestStore } = await launchTestStore();
  const faults: Record<number, SendOutcome> = {
    7: 'disconnect-before-storing',
    19: 'disconnect-after-storing',
  };
  server.getSendOutcome = (sendCount) => faults[sendCount % 25] ?? 'acknowledge';

  connectStore(guestStore);
  expectedTexts.forEach((text) => guestStore.dispatch(messageQueued({ conversationId, text })));

  await waitFor(() => expect(selectQueuedMessages(guestStore.getState())).toHaveLength(0), {
    timeout: 90_000,
  });
  expect(server.connectionCount).toBeGreaterThanOrEqual(10);
  expect(server.messages.map(({ text }) => text)).toEqual(expectedTexts);
  await waitFor(() => expect(listCachedTexts(ownerStore)).toEqual(expectedTexts));
});

test('sends a message that was queued before a restart', async () => {
  const firstLaunch = await launchTestStore();
  firstLaunch.store.dispatch(messageQueued({ conversationId, text: 'We are on our way' }));
  await firstLaunch.persistor.flush();

  connectStore((await launchTestStore()).store);

  await waitFor(() => expect(server.messages).toMatchObject([{ text: 'We are on our way' }]));
});

test('sends only the last read receipt that a conversation queued offline', async () => {
  const { store } = createTestStore({ user: buildUser() });
  store.dispatch(markConversationRead({ conversationId, messageId: 'older' }));
  store.dispatch(markConversationRead({ conversationId, messageId: 'newer' }));

  connectStore(store);

  await waitFor(() =>
    expect(server.readReceipts).toEqual([{ conversationId, messageId: 'newer' }]),
  );
});

test('loads the messages that were missed while disconnected', async () => {
  mockHistory();
  const store = await connectSubscriber(subscribeToHistory);

  mockHistory('Missed');
  server.dropConnections();

  await waitFor(() => expect(listCachedTexts(store)).toEqual(['Missed']));
});

test('requires sign-in when the handshake is refused for an expired token', async () => {
  apiMock.onGet('/me').reply(401, { code: 'unauthenticated', message: 'Sign in again.' });
  const { store } = createTestStore({ user: buildUser() });

  connectStore(store, 'expired-token');

  await waitFor(() => expect(selectIsSignInRequired(store.getState())).toBe(true));
});

test.each([
  ['booking:changed', ['/bookings/open', '/owner/payout-summary'], {}],
  ['message:new', ['/conversations'], buildMessage()],
  ['conversation:read', ['/conversations'], { readerId: 'owner-1' }],
  ['conversation:read', ['/conversations', '/notifications'], { readerId: 'user-1' }],
  ['notification:new', ['/notifications'], buildNotification()],
  ['notification:new', ['/notifications', '/conversations'], { target: { conversationId: 'a' } }],
  ['notification:new', ['/notifications', '/support/tickets'], { target: { ticketId: 'a' } }],
  ['notification:new', ['/notifications', '/owner/payout-summary'], { target: { payoutId: 'a' } }],
] as const)('%s refetches %j', async (eventName, expectedUrls, payload) => {
  apiMock.onGet().reply(200, { items: [] });
  await connectSubscriber((store) =>
    Promise.all([
      subscribeToBooking(store),
      store.dispatch(endpoints.conversationPages.initiate()),
      store.dispatch(endpoints.getPayoutSummary.initiate()),
      store.dispatch(endpoints.notificationPages.initiate()),
      store.dispatch(endpoints.ticketPages.initiate()),
    ]),
  );

  server.emitEvent(eventName, payload);

  await waitFor(() => expect(apiMock.history.get.map(({ url }) => url)).toEqual(expectedUrls));
});

test('an event leaves the data of a closed screen in the offline cache', async () => {
  apiMock.onGet().reply(200, { status: 'confirmed' });
  const store = await connectSubscriber(subscribeToBooking);
  await store.dispatch(endpoints.getBooking.initiate({ id: 'closed' }, { subscribe: false }));
  apiMock.onGet().reply(200, { status: 'completed' });

  server.emitEvent('booking:changed', {});

  await waitFor(() => expect(getCachedBookingStatus(store, 'open')).toBe('completed'));
  expect(getCachedBookingStatus(store, 'closed')).toBe('confirmed');
});

test('repeats a request that was already running when the socket connected', async () => {
  const staleReply = createDeferredReply();
  apiMock.onGet('/bookings/open').replyOnce(staleReply.handler);
  apiMock.onGet('/bookings/open').replyOnce(200, { status: 'confirmed' });
  const { store } = createTestStore({ user: buildUser() });
  void subscribeToBooking(store);
  store.dispatch(messageQueued({ conversationId, text: 'Proof of the connection' }));
  connectStore(store);
  await waitFor(() => expect(server.messages).toHaveLength(1));

  await staleReply.sendReply(200, { status: 'requested' });

  await waitFor(() => expect(getCachedBookingStatus(store, 'open')).toBe('confirmed'));
});
