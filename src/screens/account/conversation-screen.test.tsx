import { apiMock } from '@test/api-mock';
import { setAppState } from '@test/app-state';
import { buildPropertySummary } from '@test/builders/booking';
import { buildConversation, buildMessage } from '@test/builders/chat';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import type { TestStoreOptions } from '@test/store';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { Bubble } from '@/components/chat/bubble';
import { sessionExpired } from '@/store/actions';
import { api, type Conversation, type Message } from '@/store/api';
import { cacheMessage } from '@/store/chat-cache';
import {
  draftChanged,
  messageQueued,
  messageRefused,
  selectQueuedMessages,
  selectQueuedReceipts,
} from '@/store/chat-slice';
import { expiredSessionClosed } from '@/store/session-slice';

import { ConversationScreen } from './conversation-screen';

jest.mock('@/components/chat/bubble', () => ({
  Bubble: jest.fn(jest.requireActual('@/components/chat/bubble').Bubble),
}));

const conversationId = 'conversation-1';
const historyUrl = `/conversations/${conversationId}/messages`;
const renderOptions = { params: { conversationId }, user: buildUser() };

interface ConversationOptions extends TestStoreOptions {
  conversation?: Partial<Conversation>;
  history?: Message[];
  nextCursor?: string;
}

function mockConversation(options: ConversationOptions) {
  const { conversation, history = [buildMessage()], nextCursor } = options;
  apiMock.onGet(`/conversations/${conversationId}`).reply(200, buildConversation(conversation));
  apiMock.onGet(historyUrl).replyOnce(200, { items: history, nextCursor });
  apiMock.onGet(historyUrl).replyOnce(200, { items: [buildMessage({ text: 'Second response' })] });
}

async function renderConversation(options: ConversationOptions = {}) {
  mockConversation(options);
  const context = renderScreen(ConversationScreen, { ...renderOptions, ...options });
  await screen.findByText(options.history?.length === 0 ? 'Say salam' : 'Welcome');
  return context;
}

function getInput() {
  return screen.getByLabelText('Write a message');
}

async function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function renderRefusedMessage(refusal = { reason: 'Slow down.', isPermanent: false }) {
  const queued = messageQueued({ conversationId, text: 'Hello' });
  const refused = messageRefused({ clientId: queued.payload.clientId, refusal });
  return renderConversation({ actions: [queued, refused] });
}

describe('composer', () => {
  it('moves trimmed text from the input to the queue', async () => {
    const { store } = await renderConversation();

    await sendText('  Is the pool private?\n');

    expect(selectQueuedMessages(store.getState())).toMatchObject([
      { text: 'Is the pool private?' },
    ]);
    expect(getInput()).toHaveDisplayValue('');
  });

  it.each([
    ['blank text', '  ', 'Write something first.'],
    ['2,001 characters', 'م'.repeat(2001), 'This is too long to send: 2001 of 2000 characters.'],
  ])('refuses %s and keeps the input', async (_description, text, expectedError) => {
    await renderConversation();

    await sendText(text);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(getInput()).toHaveProp('value', text);
  });

  it('counts an emoji as one character', async () => {
    const { store } = await renderConversation();

    await sendText('🌴'.repeat(2000));

    expect(selectQueuedMessages(store.getState())).toHaveLength(1);
  });

  it('restores the draft of the conversation', async () => {
    await renderConversation({ actions: [draftChanged({ conversationId, text: 'Unfinished' })] });

    expect(getInput()).toHaveDisplayValue('Unfinished');
  });

  it('takes a suggested question from an empty conversation', async () => {
    await renderConversation({ history: [] });

    await userEvent.press(screen.getByRole('button', { name: 'Can we arrive early?' }));

    expect(getInput()).toHaveDisplayValue('Can we arrive early?');
  });

  it('asks for the notification permission with the first message', async () => {
    const { services } = await renderConversation();

    await sendText('Hello');

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is inside the view that avoids the keyboard', async () => {
    await renderConversation();

    const avoidingView = within(screen.UNSAFE_getByProps({ behavior: 'padding' }));

    expect(avoidingView.getByLabelText('Write a message')).toBeVisible();
    expect(avoidingView.getByRole('button', { name: 'Send' })).toBeVisible();
  });

  it('re-renders no message while the user types', async () => {
    await renderConversation();
    jest.mocked(Bubble).mockClear();

    await userEvent.type(getInput(), 'Salam');

    expect(getInput()).toHaveDisplayValue('Salam');
    expect(Bubble).not.toHaveBeenCalled();
  });
});

describe('messages', () => {
  it.each([
    ['Sent', undefined],
    ['Read', buildMessage().createdAt],
  ])('marks an own message as %s when peerReadAt is %s', async (expectedLabel, peerReadAt) => {
    const history = [buildMessage({ senderId: 'user-1' })];

    await renderConversation({ conversation: { peerReadAt }, history });

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('warns below a message that contains an IBAN', async () => {
    await renderConversation({ history: [buildMessage({ containsIban: true })] });

    expect(screen.getByText('Pay only in Areesh')).toBeVisible();
  });

  it('loads the next page when the oldest message is in view', async () => {
    await renderConversation({ nextCursor: 'cursor-1' });

    expect(await screen.findByText('Second response')).toBeVisible();
  });

  it("reloads a history that lacks the conversation's last message", async () => {
    const lastMessage = buildMessage({ text: 'Second response' });
    mockConversation({ conversation: { lastMessage } });

    renderScreen(ConversationScreen, renderOptions);

    expect(await screen.findByText('Second response')).toBeVisible();
  });

  it('shows why a message was refused', async () => {
    await renderRefusedMessage();

    expect(screen.getByText('Not sent. Slow down.')).toBeVisible();
  });

  it('queues a refused message again', async () => {
    await renderRefusedMessage();

    await userEvent.press(screen.getByRole('button', { name: 'Send again' }));

    expect(screen.getByText('Sending')).toBeVisible();
  });

  it('offers no retry after a permanent refusal', async () => {
    await renderRefusedMessage({ reason: 'The account is deleted.', isPermanent: true });

    expect(screen.getByRole('button', { name: 'Delete' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  });

  it('deletes a refused message', async () => {
    await renderRefusedMessage();

    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('queues a message offline, with only the conversation list cached', async () => {
    const items = [buildConversation({ lastMessage: buildMessage() })];
    apiMock.onGet('/conversations').reply(200, { items }).onGet().networkError();
    const { store } = renderScreen(ConversationScreen, renderOptions);
    await act(() => store.dispatch(api.endpoints.conversationPages.initiate()));
    await screen.findByText('Welcome');

    await sendText('We are on our way');

    expect(screen.getByText('We are on our way')).toBeVisible();
    expect(screen.getByText('Waiting for a connection')).toBeVisible();
  });
});

describe('read receipt', () => {
  const newMessage = buildMessage({ text: 'New', createdAt: '2024-04-15T06:00:00Z' });

  it('names a message that arrives while the screen is open', async () => {
    const { store } = await renderConversation();

    await act(() => store.dispatch(cacheMessage(newMessage)));

    expect(selectQueuedReceipts(store.getState())).toMatchObject([{ messageId: 'id-New' }]);
  });

  it('omits a message that arrives in the background', async () => {
    const { store } = await renderConversation();
    await setAppState('background');

    await act(() => store.dispatch(cacheMessage(newMessage)));

    expect(selectQueuedReceipts(store.getState())).toMatchObject([{ messageId: 'id-Welcome' }]);
  });
});

describe('property header', () => {
  it('lets a guest book the property', async () => {
    await renderConversation();

    await userEvent.press(screen.getByRole('button', { name: 'Book' }));

    const params = { propertyId: buildPropertySummary().id };
    expect(getCurrentRoute()).toEqual({ name: 'Booking', params });
  });

  it.each([
    ['its owner', { guestId: 'guest-2', ownerId: 'user-1' }],
    ['an unpublished property', { property: buildPropertySummary({ isPublished: false }) }],
  ])('has no Book button for %s', async (_description, conversation) => {
    await renderConversation({ conversation });

    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });
});

test("says that another user's conversation was not found", async () => {
  apiMock.onGet().reply(404, { code: 'not_found', message: 'Not found.' });

  renderScreen(ConversationScreen, renderOptions);

  expect(await screen.findByText('Chat not found')).toBeVisible();
});

test('offers sign-in instead of the cached history after the session has expired', async () => {
  const { store } = await renderConversation();

  await act(async () => {
    store.dispatch(sessionExpired());
    store.dispatch(expiredSessionClosed());
  });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
