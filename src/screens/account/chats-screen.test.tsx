import { apiMock } from '@test/api-mock';
import { buildConversation, buildMessage } from '@test/builders/chat';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import type { TestStoreOptions } from '@test/store';
import { act, screen, userEvent } from '@testing-library/react-native';

import { api } from '@/store/api';
import { messageQueued } from '@/store/chat-slice';

import { ChatsScreen } from './chats-screen';

const conversation = buildConversation({ lastMessage: buildMessage(), unreadCount: 2 });

function renderChats(items = [conversation], options: TestStoreOptions = {}) {
  apiMock.onGet('/conversations').reply(200, { items });
  return renderScreen(ChatsScreen, { user: buildUser(), ...options });
}

test('shows the last message and unread count of a conversation', async () => {
  renderChats();

  expect(await screen.findByText('Welcome')).toBeVisible();
  expect(screen.getByLabelText('2 unread messages')).toBeVisible();
});

test('shows a queued message instead of the last stored one', async () => {
  const actions = [messageQueued({ conversationId: conversation.id, text: 'Thank you' })];

  renderChats([conversation], { actions });

  expect(await screen.findByText('Thank you')).toBeVisible();
  expect(screen.getByText('Waiting:')).toBeVisible();
});

test('lists a conversation whose first message is still queued', async () => {
  const { id } = conversation;
  const actions = [messageQueued({ conversationId: id, text: 'Is it free?' })];
  apiMock.onGet(`/conversations/${id}`).reply(200, buildConversation());
  const { store } = renderChats([], { actions });

  await act(() => store.dispatch(api.endpoints.getConversation.initiate({ id })));

  expect(await screen.findByText('Is it free?')).toBeVisible();
});

test('opens a conversation', async () => {
  renderChats();

  await userEvent.press(await screen.findByText('Salim Al Abri'));

  const params = { conversationId: conversation.id };
  expect(getCurrentRoute()).toEqual({ name: 'Conversation', params });
});

test('points to Search when there are no conversations', async () => {
  renderChats([]);

  await userEvent.press(await screen.findByRole('button', { name: 'Find a place' }));

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Search' } });
});

test('offers sign-in to a signed-out user without a request', async () => {
  renderChats([], { user: undefined });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(apiMock.history.get).toHaveLength(0);
});
