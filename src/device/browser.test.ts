import * as WebBrowser from 'expo-web-browser';

import { browser } from './browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('opens the payment page in an ephemeral session that an app link closes', async () => {
  await browser.openPaymentPage('https://pay.test/1');

  expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith('https://pay.test/1', 'areesh://', {
    preferEphemeralSession: true,
  });
});
