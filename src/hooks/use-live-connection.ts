import { useEffect } from 'react';

import { useServices } from '@/services/context';
import { selectNextMessage } from '@/store/chat-slice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { openLiveConnection } from '@/store/live-connection';
import { selectToken } from '@/store/session-slice';

import { useIsForeground } from './use-is-foreground';
import { useIsOnline } from './use-is-online';

/** Keeps the session's socket open while the app is online, and in use or still sending. */
export function useLiveConnection(): void {
  const store = useAppStore();
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  const isSending = useAppSelector((state) => selectNextMessage(state) !== undefined);
  const isForeground = useIsForeground();
  const shouldConnect = useIsOnline() && (isForeground || isSending);

  useEffect(
    () => (token && shouldConnect ? openLiveConnection(store, { apiUrl, token }) : undefined),
    [apiUrl, shouldConnect, store, token],
  );
}
