import { getAmountRow, test } from './support/booking-fixtures';
import { expect } from './support/fixtures';
import { getLatestPayoutId, INVALID_IBAN, settlePayout, VALID_IBAN } from './support/payouts';

test('an owner adds an IBAN and follows an earning until it is paid', async ({
  api,
  app,
  format,
  guest,
  owner,
  t,
}) => {
  const property = await api.publishProperty(owner);
  const booking = await api.createConfirmedBooking(guest, property.id);
  await app.launch({ session: owner, route: ['Payouts'] });
  await expect(getAmountRow(app, t('payout:balance.upcoming'), 100_000)).toBeVisible();

  await app.getButton(t('payout:bank.add')).click();
  await app.getTextField(t('payout:bank.iban')).fill(INVALID_IBAN);
  await app.getTextField(t('payout:bank.holderName')).fill(owner.user.displayName);
  await app.getButton(t('payout:bank.save')).click();
  await expect(app.getText(/^Check the IBAN/)).toBeVisible();
  await app.getTextField(t('payout:bank.iban')).fill(VALID_IBAN);
  await app.getButton(t('payout:bank.save')).click();
  await expect(app.getButton(t('payout:bank.change'))).toBeVisible();

  await api.advanceClock({ days: 30 });
  await expect(getAmountRow(app, t('payout:balance.scheduled'), 100_000)).toBeVisible();
  await app.getText(t('vocabulary:count.bookings', { count: 1 })).click();
  await expect(app.getHeading(format.formatMoney(100_000))).toBeVisible();
  await expect(app.getText(new RegExp(booking.ref))).toBeVisible();

  await settlePayout(api, await getLatestPayoutId(api, owner), 'paid');
  await expect(app.getText(t('payout:detail.paidOn'))).toBeVisible();
});
