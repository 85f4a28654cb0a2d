import NetInfo from '@react-native-community/netinfo';
import { useEffect, useRef } from 'react';

import { connectionLost } from '@/store/actions';
import { api } from '@/store/api';
import { refetchSubscribedQueries } from '@/store/api/refetch';
import { useAppDispatch } from '@/store/hooks';

import { useIsOnline } from './use-is-online';
import { useOnForeground } from './use-on-foreground';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** Keeps the online state and the server clock current, and refreshes data after an absence. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { refetch: probeServer } = api.endpoints.getServerTime.useQuerySubscription(undefined, {
    pollingInterval: isOnline ? 0 : OFFLINE_PROBE_INTERVAL_MS,
  });

  useEffect(() => {
    // The default reachability test calls a third-party host. The probe of our server replaces it.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) {
        dispatch(connectionLost());
      } else {
        void probeServer();
      }
    });
  }, [dispatch, probeServer]);

  const wasOnline = useRef(isOnline);
  useEffect(() => {
    if (isOnline && !wasOnline.current) {
      dispatch(refetchSubscribedQueries());
    }
    wasOnline.current = isOnline;
  }, [dispatch, isOnline]);

  useOnForeground(() => dispatch(refetchSubscribedQueries()));
}
