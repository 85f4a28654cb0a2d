import type { NotificationList } from '@/store/api';

import { AUTHORISED_CARD, REFUSED_CARD } from './support/api-client';
import { getAmountRow, payByCard, test } from './support/booking-fixtures';
import { expect } from './support/fixtures';

test('acceptance 4: an authorised card confirms the booking and notifies the owner', async ({
  api,
  app,
  guest,
  owner,
}) => {
  const booking = await api.createBooking(guest, (await api.publishProperty(owner)).id);
  await app.launch({ session: guest, route: ['Payment', { bookingId: booking.id }] });

  await payByCard(app, app.getButton('Pay OMR 105.000'), AUTHORISED_CARD);

  await expect(app.getHeading('Booking confirmed')).toBeVisible();
  await expect(app.getButton(`Copy reference ${booking.ref}`)).toBeVisible();
  const inbox = await api.sendRequest<NotificationList>('GET', '/v1/notifications', {
    session: owner,
  });
  expect(inbox.items).toMatchObject([{ kind: 'booking_confirmed' }]);
});

test('acceptance 5: an unpaid hold expires after 15 minutes and frees its dates', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  const booking = await api.createBooking(guest, propertyId, stay);
  await app.launch({ session: guest, route: ['Payment', { bookingId: booking.id }] });
  await expect(app.page.getByRole('timer')).toContainText('Your dates are held for');

  await api.advanceClock({ minutes: 15 });

  await expect(app.getText('Expired')).toBeVisible();
  await app.launch({ route: ['Booking', { propertyId, ...stay }] });
  await expect(getAmountRow(app, 'Total', 105_000)).toBeVisible();
});

test('a refused card shows the reason, and a retry is charged once', async ({
  api,
  app,
  guest,
  owner,
}) => {
  const booking = await api.createBooking(guest, (await api.publishProperty(owner)).id);
  await app.launch({ session: guest, route: ['Payment', { bookingId: booking.id }] });

  await payByCard(app, app.getButton('Pay OMR 105.000'), REFUSED_CARD);
  await expect(app.getText(/^Your bank declined the card/)).toBeVisible();
  await payByCard(app, app.getButton('Retry payment'), AUTHORISED_CARD);

  await expect(app.getHeading('Booking confirmed')).toBeVisible();
  expect(await api.listCharges()).toMatchObject([{ bookingRef: booking.ref }]);
});

test('booking again after leaving the payment resumes the same booking', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay }] });
  await app.getButton('Continue to payment').click();
  await expect(app.getHeading('Payment')).toBeVisible();

  await app.getButton('Back').click();
  await app.getButton('Continue to payment').click();

  await expect(app.getHeading('Payment')).toBeVisible();
  expect(await api.sendRequest('GET', '/v1/bookings', { session: guest })).toMatchObject({
    items: [{ status: 'awaiting_payment' }],
  });
});
