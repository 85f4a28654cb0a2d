import * as WebBrowser from 'expo-web-browser';

import { APP_LINK_PREFIX } from '@/constants/links';
import type { Browser } from '@/services/services';

export const browser: Browser = {
  async openPaymentPage(url) {
    // Without an ephemeral session, iOS first asks whether the app may use the site "to sign in".
    await WebBrowser.openAuthSessionAsync(url, APP_LINK_PREFIX, { preferEphemeralSession: true });
  },
  async openPage(url) {
    await WebBrowser.openBrowserAsync(url);
  },
};
