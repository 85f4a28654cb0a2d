import { type Conversation, useGetConversationQuery } from '@/store/api';
import { selectListedConversation } from '@/store/chat-cache';
import { useAppSelector } from '@/store/hooks';

import type { QueryResult } from './use-paged-list';

/** Falls back to the conversation's entry in the cached list, so that it opens at once and offline. */
export function useConversation(id: string): QueryResult<Conversation> {
  const query = useGetConversationQuery({ id }, { refetchOnMountOrArgChange: true });
  const listedConversation = useAppSelector((state) => selectListedConversation(state, id));
  return { ...query, currentData: query.currentData ?? listedConversation };
}
