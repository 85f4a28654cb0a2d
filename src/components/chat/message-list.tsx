import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';

import { PagedListFooter } from '@/components/state/paged-list-footer';
import { QueryState } from '@/components/state/query-state';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useMessageRows } from '@/hooks/use-message-rows';
import type { Conversation } from '@/store/api';
import type { MessageRow } from '@/utils/message-rows';

import { MessageItem } from './message-item';
import { BubbleSkeletons } from './thread-skeleton';

/** Within this fraction of its height from the end, the list follows the newest message. */
const END_THRESHOLD = 0.3;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd <= END_THRESHOLD * layoutMeasurement.height;
}

/** The server keeps a `clientId` unique for one sender only. */
function getRowKey({ clientId, status }: MessageRow): string {
  return status === 'received' ? `peer:${clientId}` : clientId;
}

/** A row that is recycled for the same `status` keeps its styles and its status icon. */
function getRowType({ status }: MessageRow): string {
  return status;
}

interface MessageListProps {
  conversation: Conversation;
  emptyState: ReactElement | null;
  listRef: RefObject<FlashListRef<MessageRow> | null>;
}

export function MessageList({ conversation, emptyState, listRef }: MessageListProps): ReactElement {
  const list = useMessageRows(conversation);
  const isNearEndRef = useRef(true);

  // FlashList follows new content, but not a resize by the keyboard or a growing input.
  function handleResize(): void {
    if (isNearEndRef.current) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <BubbleSkeletons />
    </SkeletonGroup>
  );
  return (
    <QueryState query={list} skeleton={skeleton}>
      {(rows) => (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={({ item }) => <MessageItem {...item} peerName={conversation.peerName} />}
          ListHeaderComponent={<PagedListFooter list={list} />}
          ListEmptyComponent={emptyState}
          // The query pages from newest to oldest, so its next page belongs at the top.
          onStartReached={list.listProps.onEndReached}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onScroll={({ nativeEvent }) => {
            isNearEndRef.current = isNearEnd(nativeEvent);
          }}
          onLayout={handleResize}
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
