import { apiMock } from '@test/api-mock';
import { buildConversation, buildMessage } from '@test/builders/chat';
import { createDeferredReply } from '@test/deferred-reply';
import { createTestStore } from '@test/store';

import { api, type Message, type Page } from './api';
import { cacheMessage, markConversationRead, selectListedConversation } from './chat-cache';

const id = 'conversation-1';
const first = buildMessage({ text: 'First', createdAt: '2027-04-15T05:00:00Z' });
const second = buildMessage({ text: 'Second', createdAt: '2027-04-15T05:00:00.001Z' });
const third = buildMessage({ text: 'Third', createdAt: '2027-04-15T05:00:00.01Z' });

function startLoadingHistory() {
  const { store } = createTestStore();
  const reply = createDeferredReply();
  apiMock.onGet(`/conversations/${id}/messages`).reply(reply.handler);
  const request = store.dispatch(api.endpoints.messagePages.initiate({ id }));
  return {
    addMessage: (message: Message) => store.dispatch(cacheMessage(message)),
    finishLoading: async (page: Page<Message>) => {
      await reply.sendReply(200, page);
      await request;
    },
    listCachedMessages: () =>
      api.endpoints.messagePages.select({ id })(store.getState()).data?.pages[0]?.items,
  };
}

async function loadHistory(page: Page<Message>) {
  const history = startLoadingHistory();
  await history.finishLoading(page);
  return history;
}

test('orders messages by creation instant, not by arrival', async () => {
  const { addMessage, listCachedMessages } = await loadHistory({ items: [first] });

  await addMessage(third);
  await addMessage(second);

  expect(listCachedMessages()).toEqual([third, second, first]);
});

test('ignores a message that is already cached', async () => {
  const { addMessage, listCachedMessages } = await loadHistory({ items: [second, first] });

  await addMessage(first);

  expect(listCachedMessages()).toEqual([second, first]);
});

test('leaves an old message to the page that is not loaded yet', async () => {
  const { addMessage, listCachedMessages } = await loadHistory({ items: [third], nextCursor: 'a' });

  await addMessage(first);

  expect(listCachedMessages()).toEqual([third]);
});

test('keeps a message that arrives while the history is loading', async () => {
  const { addMessage, finishLoading, listCachedMessages } = startLoadingHistory();

  await Promise.all([addMessage(second), finishLoading({ items: [first] })]);

  expect(listCachedMessages()).toEqual([second, first]);
});

test('reading a conversation lowers the unread counts without the server', async () => {
  apiMock.onGet('/conversations').reply(200, { items: [buildConversation({ unreadCount: 2 })] });
  apiMock.onGet('/messages/unread-count').reply(200, { count: 5 });
  const { dispatch, getState } = createTestStore().store;
  await dispatch(api.endpoints.conversationPages.initiate());
  await dispatch(api.endpoints.countUnreadMessages.initiate());

  dispatch(markConversationRead({ conversationId: id, messageId: first.id }));

  expect(selectListedConversation(getState(), id)?.unreadCount).toBe(0);
  expect(api.endpoints.countUnreadMessages.select()(getState()).data).toEqual({ count: 3 });
});
