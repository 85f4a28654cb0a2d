import { randomUUID } from 'node:crypto';

import { addDaysToDate } from '@/utils/dates';

import type { Route } from '../support/app-driver';
import { test } from '../support/booking-fixtures';
import { expect } from '../support/fixtures';
import { setAirplaneMode } from '../support/network';
import { getLatestPayoutId, INVALID_IBAN, saveBankAccount, settlePayout } from '../support/payouts';
import { OVERSIZED_HALL } from './booking-samples';
import { captureScreen } from './capture';
import { captureSheet } from './capture-sheet';
import { captureOffline, captureQueryStates } from './capture-states';

const MONTHLY_STAYS = [
  { nightCount: 2, status: 'failed' },
  { nightCount: 3, status: 'paid' },
  { nightCount: 4, status: 'paid' },
  { nightCount: 7, status: 'paid' },
  { nightCount: 2, status: 'paid' },
  { nightCount: 6, status: 'paid' },
  { nightCount: 5, status: 'scheduled' },
] as const;

test('payouts', async ({ api, app, owner, t }) => {
  const property = await api.publishProperty(owner);
  await saveBankAccount(api, owner);
  let session = owner;
  for (const { nightCount, status } of MONTHLY_STAYS) {
    const endDate = addDaysToDate((await api.getWeekendStay()).startDate, nightCount);
    await api.createConfirmedBooking(await api.createUser(), property.id, { endDate });
    await api.advanceClock({ months: 1 });
    // A session expires after 90 days.
    session = await api.signIn(owner.user.phone);
    if (status !== 'scheduled') {
      await settlePayout(api, await getLatestPayoutId(api, session), status);
    }
  }

  await app.launch({ session, route: ['Payouts'] });
  await expect(app.getText(t('payout:chart.total'))).toBeVisible();
  await captureScreen(app, 'payouts');

  await app.page.getByRole('button', { name: t('payout:chart.month') }).click();
  await captureSheet(app, 'payouts-months');

  await app.getText(t('payout:status.failed')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'payouts-list');

  for (const status of ['failed', 'paid', 'scheduled'] as const) {
    const rows = app.page.getByRole('button', { name: t(`payout:status.${status}`) });
    await rows.last().click();
    await expect(app.getHeading(t('payout:detail.bookings'))).toBeVisible();
    await captureScreen(app, `payout-${status}`);
    await app.getButton(t('actions.back')).click();
  }

  await setAirplaneMode(app, true);
  await expect(app.getText(t('offline.title'))).toBeVisible();
  await captureScreen(app, 'payouts-cached');
});

test('a large payout and a change of IBAN', async ({ api, app, guest, owner, stay, t }) => {
  const hall = await api.publishProperty(owner, { ...OVERSIZED_HALL, bookingMode: 'instant' });
  await saveBankAccount(api, owner);
  await api.createConfirmedBooking(guest, hall.id, { endDate: stay.startDate });
  await api.advanceClock({ months: 1 });
  await app.launch({ session: owner, route: ['Payouts'] });
  await expect(app.getText(t('payout:chart.total'))).toBeVisible();
  await captureScreen(app, 'payouts-oversized');

  await app.page.getByRole('button', { name: t('payout:status.scheduled') }).click();
  await expect(app.getHeading(t('payout:detail.bookings'))).toBeVisible();
  await captureScreen(app, 'payout-oversized');
  await captureOffline(app, 'payout-offline-cached');

  await app.navigate('BankAccount');
  await app.getTextField(t('payout:bank.iban')).fill('OM81');
  await captureScreen(app, 'bank-account-change');
  await app.getButton(t('actions.back')).click();
  await captureSheet(app, 'bank-account-discard');
});

test('bank account', async ({ app, owner, t }) => {
  await app.launch({ session: owner, route: ['Payouts'] });
  await expect(app.getButton(t('payout:bank.add'))).toBeVisible();
  await captureScreen(app, 'payouts-empty');

  await app.getButton(t('payout:bank.add')).click();
  await captureScreen(app, 'bank-account');

  await app.getTextField(t('payout:bank.iban')).fill(INVALID_IBAN.toUpperCase());
  await app.getTextField(t('payout:bank.holderName')).fill(owner.user.displayName);
  await app.getButton(t('payout:bank.save')).click();
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'bank-account-invalid');

  await setAirplaneMode(app, true);
  await app.getText(t('payout:bank.offline')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'bank-account-offline');
});

test('payouts states', async ({ app, owner }) => {
  await captureQueryStates(app, 'payouts', {
    pathPattern: /^\/owner\/payout/,
    openScreen: () => app.launch({ session: owner, route: ['Payouts'] }),
  });
});

test('payout states', async ({ app, owner, t }) => {
  const route: Route = ['PayoutDetail', { payoutId: randomUUID() }];
  const openScreen = (): Promise<void> => app.launch({ session: owner, route });
  await openScreen();
  await expect(app.getHeading(t('payout:notFound.title'))).toBeVisible();
  await captureScreen(app, 'payout-not-found');

  await captureQueryStates(app, 'payout', { pathPattern: /^\/owner\/payouts/, openScreen });
});
