import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useServices } from '@/services/context';
import type { MapPosition } from '@/services/map';
import type { PermissionStatus } from '@/services/services';

import { useOnForeground } from './use-on-foreground';

interface UserLocation {
  /** False while the permission is unknown, and when it is denied. */
  isAvailable: boolean;
  /** Asks for the permission if needed. Without a position it shows a toast and resolves to null. */
  requestPosition: () => Promise<MapPosition | null>;
}

export function useUserLocation(): UserLocation {
  const { t } = useTranslation('search');
  const { location } = useServices();
  const [permissionStatus, setPermissionStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback(
    () => void location.getPermissionStatus().then(setPermissionStatus),
    [location],
  );
  useEffect(refreshStatus, [refreshStatus]);
  useOnForeground(refreshStatus);

  async function requestPosition(): Promise<MapPosition | null> {
    const position = await location.getCurrentPosition();
    refreshStatus();
    if (!position) {
      showToast(t('location.unavailable'), 'error');
    }
    return position;
  }

  return {
    isAvailable: permissionStatus !== undefined && permissionStatus !== 'denied',
    requestPosition,
  };
}
