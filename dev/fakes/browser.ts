import type { Browser } from '@/services/services';

const CLOSE_POLL_INTERVAL_MS = 200;

export const fakeBrowser: Browser = {
  // A desktop browser cannot follow the `areesh://` return link, so the user closes the popup.
  openPaymentPage(url) {
    const popup = window.open(url, 'payment', 'popup,width=420,height=760');
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        if (!popup || popup.closed) {
          clearInterval(timer);
          resolve();
        }
      }, CLOSE_POLL_INTERVAL_MS);
    });
  },
  async openPage(url) {
    window.open(url, '_blank', 'noopener');
  },
};
