import { randomUUID } from 'node:crypto';

import type { PaymentSession } from '@/store/api';

import { AUTHORISED_CARD } from '../support/api-client';
import { test } from '../support/booking-fixtures';
import { expect } from '../support/fixtures';
import { captureScreen } from './capture';

test('legal pages', async ({ app, language }) => {
  for (const name of ['terms', 'privacy', 'account-deletion']) {
    await app.page.goto(`${app.serverUrl}/${name}?lang=${language}`);
    await captureScreen(app, `web-${name}`);
  }

  await app.page.getByRole('navigation').scrollIntoViewIfNeeded();
  await captureScreen(app, 'web-account-deletion-scrolled');
});

test('share page', async ({ api, app, owner }) => {
  const property = await api.publishProperty(owner);
  await app.page.goto(`${app.serverUrl}/p/${property.id}`);
  await captureScreen(app, 'web-share');

  await app.page.goto(`${app.serverUrl}/p/${randomUUID()}`);
  await captureScreen(app, 'web-share-unavailable');
});

test('card form and payment return', async ({ api, app, guest, owner }) => {
  const booking = await api.createBooking(guest, (await api.publishProperty(owner)).id);
  const paymentsPath = `/v1/bookings/${booking.id}/payments`;
  const { url } = await api.sendRequest<PaymentSession>('POST', paymentsPath, { session: guest });
  const cardNumberField = app.page.locator('input[name=cardNumber]');
  await app.page.goto(url);
  await captureScreen(app, 'web-card-form');

  await cardNumberField.fill('1234 5678 9012 3456');
  await cardNumberField.press('Enter');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'web-card-form-unknown-card');

  const body = new URLSearchParams({ cardNumber: AUTHORISED_CARD });
  const { url: returnUrl } = await fetch(url, { method: 'POST', body });
  await app.page.goto(url);
  await captureScreen(app, 'web-card-form-paid');

  await app.page.goto(returnUrl);
  await captureScreen(app, 'web-payment-return');
});
