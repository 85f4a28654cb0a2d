import type { PermissionStatus } from '@/services/services';

import { type PermissionName, storageKeys } from '../storage-keys';

export async function getPermissionStatus(name: PermissionName): Promise<PermissionStatus> {
  const status = localStorage.getItem(storageKeys.permission[name]);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

export async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if ((await getPermissionStatus(name)) === 'undetermined') {
    localStorage.setItem(storageKeys.permission[name], 'granted');
  }
  return getPermissionStatus(name);
}
