import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/context';
import type { PermissionStatus } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';
import { enablePush } from '@/store/push-thunks';

import { useOnForeground } from './use-on-foreground';

interface PushPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the phone's settings if it can no longer be shown. */
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermission {
  const { push, system } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback(() => {
    void push.getPermissionStatus().then(setStatus);
  }, [push]);
  useFocusEffect(refreshStatus);
  useOnForeground(refreshStatus);

  async function requestPermission(): Promise<void> {
    await (status === 'denied' ? system.openSettings() : dispatch(enablePush()));
    refreshStatus();
  }

  return { status, requestPermission };
}
