import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { api } from '@/store/api';
import { selectListedConversations } from '@/store/chat-cache';
import type { RootState } from '@/store/create-store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const PREFETCHED_CONVERSATION_COUNT = 5;

function selectUnreadConversationIds(state: RootState): string[] {
  return selectListedConversations(state)
    .filter(({ unreadCount }) => unreadCount > 0)
    .slice(0, PREFETCHED_CONVERSATION_COUNT)
    .map(({ id }) => id);
}

/** Loads unread messages before they are opened, so that they are readable without a network. */
export function useUnreadPrefetch(): void {
  const dispatch = useAppDispatch();
  const conversationIds = useAppSelector(selectUnreadConversationIds, shallowEqual);

  useEffect(() => {
    const subscriptions = conversationIds.map((id) =>
      dispatch(api.endpoints.messagePages.initiate({ id })),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [conversationIds, dispatch]);
}
