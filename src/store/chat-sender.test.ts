import { apiMock } from '@test/api-mock';
import { buildConversation, buildMessage } from '@test/builders/chat';
import { buildUser } from '@test/builders/user';
import { createTestStore } from '@test/store';

import type { MessageAcknowledgement } from '@/services/socket-client';

import { api } from './api';
import { startChatSender } from './chat-sender';
import { messageQueued, messageRetried, selectQueuedMessages } from './chat-slice';
import { selectIsOnline } from './connection-slice';
import { selectIsSignInRequired } from './session-slice';

function startSending(...texts: string[]) {
  const actions = texts.map((text) => messageQueued({ conversationId: 'conversation-1', text }));
  const { store } = createTestStore({ user: buildUser(), actions });
  const socket = { sendMessage: jest.fn(), sendReadReceipt: jest.fn(), close: jest.fn() };
  return {
    store,
    stopSender: startChatSender(store, socket),
    acknowledge: (result: MessageAcknowledgement) => socket.sendMessage.mock.lastCall[1](result),
    listSends: () => socket.sendMessage.mock.calls.map(([input]) => input),
    listQueue: () => selectQueuedMessages(store.getState()),
  };
}

describe('startChatSender', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('keeps one message in flight', () => {
    const { listSends } = startSending('First', 'Second');

    expect(listSends()).toMatchObject([{ text: 'First' }]);
  });

  it('dequeues a message when it is acknowledged', () => {
    const { acknowledge, listQueue } = startSending('First', 'Second');

    acknowledge({ message: buildMessage() });

    expect(listQueue()).toMatchObject([{ text: 'Second' }]);
  });

  it.each(['invalid_input', 'not_found', 'rate_limited', 'recipient_deleted'])(
    'continues with the next message after %s',
    (code) => {
      const { acknowledge, listSends } = startSending('First', 'Second');

      acknowledge({ error: { code, message: 'Refused.' } });

      expect(listSends()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
    },
  );

  it("keeps a refused message with its field's error as the reason", () => {
    const { acknowledge, listQueue } = startSending('First');
    const fields = [{ field: 'text', code: 'too_long', message: 'Use fewer characters.' }];

    acknowledge({ error: { code: 'invalid_input', message: 'Check the form.', fields } });

    expect(listQueue()).toMatchObject([
      { text: 'First', refusal: { reason: 'Use fewer characters.' } },
    ]);
  });

  it.each([
    ['invalid_input', true],
    ['not_found', true],
    ['recipient_deleted', true],
    ['rate_limited', false],
  ])('records a refusal for %s with isPermanent %s', (code, isPermanent) => {
    const { acknowledge, listQueue } = startSending('First');

    acknowledge({ error: { code, message: 'Refused.' } });

    expect(listQueue()).toMatchObject([{ refusal: { isPermanent } }]);
  });

  it('refetches the open conversation after recipient_deleted', async () => {
    apiMock.onGet('/conversations/conversation-1').reply(200, buildConversation());
    const { acknowledge, store } = startSending('First');
    store.dispatch(api.endpoints.getConversation.initiate({ id: 'conversation-1' }));
    await jest.advanceTimersByTimeAsync(1000);

    acknowledge({ error: { code: 'recipient_deleted', message: 'Refused.' } });
    await jest.advanceTimersByTimeAsync(1000);

    expect(apiMock.history.get).toHaveLength(2);
  });

  it('sends a refused message again when the user retries it', () => {
    const { acknowledge, listSends, store } = startSending('First');
    acknowledge({ error: { code: 'rate_limited', message: 'Slow down.' } });

    store.dispatch(messageRetried(listSends()[0]));

    expect(listSends()).toMatchObject([{ text: 'First' }, { text: 'First' }]);
  });

  it('repeats a message with the same clientId after an internal error', () => {
    const { acknowledge, listSends } = startSending('First', 'Second');
    const [expectedInput] = listSends();

    acknowledge({ error: { code: 'internal_error', message: 'Try again.' } });
    jest.runOnlyPendingTimers();

    expect(listSends()).toEqual([expectedInput, expectedInput]);
  });

  it('reports a lost connection when an acknowledgement times out', () => {
    const { store } = startSending('First');

    jest.runOnlyPendingTimers();

    expect(selectIsOnline(store.getState())).toBe(false);
  });

  it('cancels the timeout when it is stopped', () => {
    const { stopSender, store } = startSending('First');

    stopSender();
    jest.runOnlyPendingTimers();

    expect(selectIsOnline(store.getState())).toBe(true);
  });

  it('keeps a message for after sign-in when the session is revoked', () => {
    const { acknowledge, listQueue, listSends, store } = startSending('First');

    acknowledge({ error: { code: 'unauthenticated', message: 'Sign in again.' } });

    expect(selectIsSignInRequired(store.getState())).toBe(true);
    expect(listQueue()).toEqual(listSends());
  });
});
