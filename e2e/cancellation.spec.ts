import { subDays } from 'date-fns';

import { getAmountRow, test } from './support/booking-fixtures';
import { expect } from './support/fixtures';

test('acceptance 8: 3 days before check-in, the moderate policy refunds half the subtotal', async ({
  api,
  app,
  guest,
  owner,
}) => {
  const property = await api.publishProperty(owner, { cancelPolicy: 'moderate' });
  const booking = await api.createConfirmedBooking(guest, property.id);
  await api.setClock(subDays(booking.checkInAt, 3));
  await app.launch({ session: guest, route: ['BookingDetail', { bookingId: booking.id }] });

  await app.getButton('Cancel booking').click();
  await expect(getAmountRow(app, 'Your refund', 50_000)).toBeVisible();
  await app.getButton('Yes, cancel booking').click();

  await expect(app.getText('OMR 50.000 refunded')).toBeVisible();
  expect(await api.listCharges()).toMatchObject([{ amount: 105_000, refundAmount: 50_000 }]);
});

test("an owner's cancellation refunds the total with the fee", async ({
  api,
  app,
  guest,
  owner,
}) => {
  const booking = await api.createConfirmedBooking(guest, (await api.publishProperty(owner)).id);
  await app.launch({ session: owner, route: ['BookingDetail', { bookingId: booking.id }] });

  await app.getButton('Cancel booking').click();
  await expect(getAmountRow(app, "The guest's refund", 105_000)).toBeVisible();
  await app.getButton('Yes, cancel booking').click();

  await expect(app.getText('OMR 105.000 refunded')).toBeVisible();
});
