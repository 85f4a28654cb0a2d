import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { PagedListFooter } from '@/components/state/paged-list-footer';
import { QueryState } from '@/components/state/query-state';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useMessageRows } from '@/hooks/use-message-rows';
import type { Conversation } from '@/store/api';
import type { MessageRow } from '@/utils/message-rows';

import { MessageItem } from './message-item';
import { BubbleSkeletons } from './thread-skeleton';

/** Keeps the newest message in view, also as the keyboard opens, unless the user has scrolled up. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

/** The server keeps a `clientId` unique for one sender only. */
function getRowKey({ clientId, status }: MessageRow): string {
  return status === 'received' ? `peer:${clientId}` : clientId;
}

interface MessageListProps {
  conversation: Conversation;
  emptyState: ReactElement;
  ref: Ref<FlashListRef<MessageRow>>;
}

export function MessageList({ conversation, emptyState, ref }: MessageListProps): ReactElement {
  const list = useMessageRows(conversation);
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <BubbleSkeletons />
    </SkeletonGroup>
  );
  return (
    <QueryState query={list} skeleton={skeleton}>
      {(rows) => (
        <FlashList
          ref={ref}
          data={rows}
          keyExtractor={getRowKey}
          renderItem={({ item }) => <MessageItem {...item} peerName={conversation.peerName} />}
          ListHeaderComponent={<PagedListFooter list={list} />}
          ListEmptyComponent={emptyState}
          // The query pages from newest to oldest, so its next page belongs at the top.
          onStartReached={list.listProps.onEndReached}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  skeleton: { padding: spacing.gutter },
});
