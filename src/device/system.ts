import { reloadAppAsync } from 'expo';
import * as Linking from 'expo-linking';
import { I18nManager } from 'react-native';

import type { LayoutDirection, SystemService } from '@/services/services';

export const layoutDirection: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  setRtl(isRtl) {
    // `forceRTL(false)` alone would leave an Arabic phone right to left.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
};

export const system: SystemService = {
  openSettings: () => Linking.openSettings(),
  reloadApp: () => reloadAppAsync(),
};
