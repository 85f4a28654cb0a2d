import { showToast } from '@/components/ui/toast';
import type { LayoutDirection, SystemService, TokenStorage } from '@/services/services';

import { storageKeys } from '../storage-keys';

// As on a phone, the direction is fixed until the next load.
const isRtlAtLoad = localStorage.getItem(storageKeys.direction) === 'rtl';

export const fakeLayoutDirection: LayoutDirection = {
  isRtl: () => isRtlAtLoad,
  setRtl: (isRtl) => localStorage.setItem(storageKeys.direction, isRtl ? 'rtl' : 'ltr'),
};

export const fakeSystem: SystemService = {
  async openSettings() {
    for (const key of Object.values(storageKeys.permission)) {
      localStorage.setItem(key, 'granted');
    }
    showToast('Preview: all permissions are now granted');
  },
  async reloadApp() {
    window.location.replace('/');
  },
};

export const fakeTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(storageKeys.token),
  writeToken: async (token) => localStorage.setItem(storageKeys.token, token),
  deleteToken: async () => localStorage.removeItem(storageKeys.token),
};
