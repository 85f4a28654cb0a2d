import type { ReadReceiptInput } from '@/services/socket-client';

import { api, type Conversation, type Message, type Page } from './api';
import { receiptQueued } from './chat-slice';
import type { AppThunk, RootState } from './create-store';

const selectConversationPages = api.endpoints.conversationPages.select(undefined);

export function selectListedConversations(state: RootState): Conversation[] {
  return selectConversationPages(state).data?.pages.flatMap((page) => page.items) ?? [];
}

export function selectListedConversation(state: RootState, id: string): Conversation | undefined {
  return selectListedConversations(state).find((conversation) => conversation.id === id);
}

/** Keeps `page` newest first. Skips a duplicate, and a message that belongs to an older page. */
function insertMessage({ items, nextCursor }: Page<Message>, message: Message): void {
  const createdAt = Date.parse(message.createdAt);
  const index = items.findIndex((item) => Date.parse(item.createdAt) <= createdAt);
  if (index === -1 && !nextCursor) {
    items.push(message);
  } else if (index !== -1 && items[index]?.id !== message.id) {
    items.splice(index, 0, message);
  }
}

/** Adds `message` to the history of its conversation, if that history is cached or loading. */
export function cacheMessage(message: Message): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const queryArg = { id: message.conversationId };
    const update = api.util.updateQueryData('messagePages', queryArg, ({ pages: [newestPage] }) => {
      if (newestPage) {
        insertMessage(newestPage, message);
      }
    });
    dispatch(update);
    // The response to a running request replaces the cached pages, and may predate the message.
    await dispatch(api.util.getRunningQueryThunk('messagePages', queryArg));
    dispatch(update);
  };
}

/** Queues `receipt`, and clears the conversation's unread count without waiting for the server. */
export function markConversationRead(receipt: ReadReceiptInput): AppThunk {
  return (dispatch, getState) => {
    const { conversationId } = receipt;
    const unreadCount = selectListedConversation(getState(), conversationId)?.unreadCount ?? 0;
    dispatch(receiptQueued(receipt));
    dispatch(
      api.util.updateQueryData('countUnreadMessages', undefined, (total) => {
        total.count = Math.max(total.count - unreadCount, 0);
      }),
    );
    dispatch(
      api.util.updateQueryData('conversationPages', undefined, ({ pages }) => {
        const listed = pages.flatMap((page) => page.items).find(({ id }) => id === conversationId);
        if (listed) {
          listed.unreadCount = 0;
        }
      }),
    );
  };
}
