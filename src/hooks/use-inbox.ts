import { useEffect, useState } from 'react';

import {
  type Notification,
  useMarkNotificationsReadMutation,
  useNotificationPagesInfiniteQuery,
} from '@/store/api';

import { useIsOnline } from './use-is-online';
import { useIsScreenVisible } from './use-is-screen-visible';
import { type PagedList, usePagedList } from './use-paged-list';

interface Inbox {
  list: PagedList<Notification>;
  /** The notifications that were unread at any time since the screen opened. */
  newIds: string[];
}

/** Lists the user's notifications, and marks them as read while the screen is visible. */
export function useInbox(): Inbox {
  const list = usePagedList(
    useNotificationPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true }),
  );
  const unreadIds = (list.currentData ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id);

  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }

  const [markReadUpTo] = useMarkNotificationsReadMutation();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (newestUnreadId && isOnline && isScreenVisible) {
      void markReadUpTo({ id: newestUnreadId });
    }
  }, [isOnline, isScreenVisible, markReadUpTo, newestUnreadId]);

  return { list, newIds };
}
