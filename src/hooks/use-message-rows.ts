import { useEffect, useMemo } from 'react';

import { type Conversation, useMessagePagesInfiniteQuery } from '@/store/api';
import { markConversationRead } from '@/store/chat-cache';
import { selectQueuedMessages } from '@/store/chat-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { buildMessageRows, type MessageRow } from '@/utils/message-rows';

import { useCurrentUser } from './use-current-user';
import { useIsOnline } from './use-is-online';
import { useIsScreenVisible } from './use-is-screen-visible';
import { type PagedList, usePagedList } from './use-paged-list';
import { useToday } from './use-server-time';

function useReadReceipt(conversationId: string, messageId: string | undefined): void {
  const dispatch = useAppDispatch();
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (isScreenVisible && messageId) {
      dispatch(markConversationRead({ conversationId, messageId }));
    }
  }, [conversationId, dispatch, isScreenVisible, messageId]);
}

/** Returns the history of `conversation` followed by its queued messages, and marks it as read. */
export function useMessageRows(conversation: Conversation): PagedList<MessageRow> {
  const { id, lastMessage, peerReadAt } = conversation;
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const today = useToday();
  const queue = useAppSelector(selectQueuedMessages);
  const list = usePagedList(
    useMessagePagesInfiniteQuery({ id }, { refetchOnMountOrArgChange: true }),
  );
  const { currentData: history, refetch } = list;

  // The history lacks the conversation's last message if its `message:new` event was lost.
  const isHistoryCurrent = history?.some((message) => message.id === lastMessage?.id) ?? true;
  const missingMessageId = isHistoryCurrent ? undefined : lastMessage?.id;
  useEffect(() => {
    if (missingMessageId) {
      refetch();
    }
  }, [missingMessageId, refetch]);

  useReadReceipt(id, history?.find(({ senderId }) => senderId !== userId)?.id);

  const rows = useMemo(
    () =>
      buildMessageRows({
        history: history ?? (lastMessage ? [lastMessage] : []),
        queue: queue.filter(({ conversationId }) => conversationId === id),
        userId,
        peerReadAt,
        today,
      }),
    [history, id, lastMessage, peerReadAt, queue, today, userId],
  );

  // Offline, queued messages stay visible even if the history was never loaded.
  return { ...list, currentData: history || !isOnline ? rows : undefined };
}
