import { shallowEqual } from 'react-redux';

import { api, type Conversation, useConversationPagesInfiniteQuery } from '@/store/api';
import { selectListedConversation } from '@/store/chat-cache';
import { selectQueuedMessages } from '@/store/chat-slice';
import type { RootState } from '@/store/create-store';
import { useAppSelector } from '@/store/hooks';

import { type PagedList, usePagedList } from './use-paged-list';

/** The server omits a conversation whose only messages are still queued on this phone. */
function selectUnlistedConversations(state: RootState): Conversation[] {
  const queuedIds = selectQueuedMessages(state).map(({ conversationId }) => conversationId);
  return [...new Set(queuedIds)]
    .filter((id) => !selectListedConversation(state, id))
    .flatMap((id) => api.endpoints.getConversation.select({ id })(state).data ?? []);
}

export function useConversationList(): PagedList<Conversation> {
  const list = usePagedList(useConversationPagesInfiniteQuery());
  const unlistedConversations = useAppSelector(selectUnlistedConversations, shallowEqual);
  return {
    ...list,
    currentData: list.currentData && [...unlistedConversations, ...list.currentData],
  };
}
