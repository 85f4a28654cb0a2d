import type { BookingSummaryList } from '@/store/api';
import { addDaysToDate } from '@/utils/dates';

import { AUTHORISED_CARD } from './support/api-client';
import {
  findCalendarDay,
  getAmountRow,
  payByCard,
  selectDates,
  test,
} from './support/booking-fixtures';
import { expect } from './support/fixtures';
import { setAirplaneMode } from './support/network';

for (const timezoneId of ['Asia/Muscat', 'America/Los_Angeles']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('acceptance 3: Thursday to Saturday costs a weekday and a weekend night', async ({
      api,
      app,
      owner,
      stay,
    }) => {
      const property = await api.publishProperty(owner, {
        priceWeekday: 40_000,
        priceWeekend: 60_000,
      });
      await app.launch({ route: ['Booking', { propertyId: property.id }] });

      await selectDates(app, stay.startDate, stay.endDate);
      await app.getButton('Done').click();

      await expect(getAmountRow(app, 'Subtotal', 100_000)).toBeVisible();
      await expect(getAmountRow(app, 'Service fee (5%)', 5_000)).toBeVisible();
      await expect(getAmountRow(app, 'Total', 105_000)).toBeVisible();
    });
  });
}

test('acceptance 6: of two guests who book the same dates at once, only one is charged', async ({
  api,
  app,
  guest,
  owner,
  secondApp,
  stay,
}) => {
  const params = { propertyId: (await api.publishProperty(owner)).id, ...stay };
  await app.launch({ session: guest, route: ['Booking', params] });
  await secondApp.launch({ session: await api.createUser(), route: ['Booking', params] });
  const buttons = [app, secondApp].map((phone) => phone.getButton('Continue to payment'));
  await Promise.all(buttons.map((button) => expect(button).toBeEnabled()));

  await Promise.all(buttons.map((button) => button.click()));

  const refusal = 'These dates were just taken';
  await expect(app.getHeading('Payment').or(app.getText(refusal))).toBeVisible();
  const hasFirstGuestWon = await app.getHeading('Payment').isVisible();
  const [winner, loser] = hasFirstGuestWon ? [app, secondApp] : [secondApp, app];
  await payByCard(winner, winner.getButton('Pay OMR 105.000'), AUTHORISED_CARD);
  await expect(winner.getHeading('Booking confirmed')).toBeVisible();
  await expect(loser.getText(refusal)).toBeVisible();
  expect(await api.listCharges()).toMatchObject([{ amount: 105_000 }]);
});

test('acceptance 7: a request expires after 24 hours without an answer', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const property = await api.publishProperty(owner, { bookingMode: 'request' });
  await app.launch({ session: guest, route: ['Booking', { propertyId: property.id, ...stay }] });
  await app.getButton('Send request').click();
  await expect(app.getText(/^The owner replies by/)).toBeVisible();

  await api.advanceClock({ hours: 24 });

  await expect(app.getText('Expired')).toBeVisible();
});

test('acceptance 11: in airplane mode the booking screen disables its Book button', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const params = { propertyId: (await api.publishProperty(owner)).id, ...stay };
  await app.launch({ session: guest, route: ['PropertyDetail', params] });
  await expect(app.getText('OMR 105.000')).toBeVisible();

  await setAirplaneMode(app, true);
  await app.getButton('Book').click();

  await expect(app.getHeading('Your booking')).toBeVisible();
  await expect(app.getButton('Book')).toBeDisabled();
  await expect(app.getText("You're offline")).toBeVisible();
});

test('a guest can pay once the owner accepts the request', async ({
  api,
  app,
  guest,
  owner,
  secondApp,
}) => {
  const property = await api.publishProperty(owner, { bookingMode: 'request' });
  const params = { bookingId: (await api.createBooking(guest, property.id)).id };
  await app.launch({ session: guest, route: ['BookingDetail', params] });
  await secondApp.launch({ session: owner, route: ['BookingDetail', params] });

  await secondApp.getButton('Accept request').click();

  await expect(secondApp.getText('Time left for the guest to pay')).toBeVisible();
  await expect(app.getButton('Pay OMR 105.000')).toBeEnabled();
});

test('a price change shows the new total and books nothing', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay }] });
  await expect(getAmountRow(app, 'Total', 105_000)).toBeVisible();
  await api.sendRequest('PATCH', `/v1/owner/properties/${propertyId}`, {
    session: owner,
    body: { priceWeekday: 60_000 },
  });

  await app.getButton('Continue to payment').click();

  await expect(app.getText(/^The price has changed/)).toBeVisible();
  await expect(getAmountRow(app, 'Total', 126_000)).toBeVisible();
  const bookings = await api.sendRequest<BookingSummaryList>('GET', '/v1/bookings', {
    session: guest,
  });
  expect(bookings.items).toEqual([]);
});

test("a stay can end on another guest's check-in date, and no later", async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await api.createConfirmedBooking(guest, propertyId, stay);
  await app.launch({ route: ['PropertyDetail', { propertyId }] });

  await selectDates(app, addDaysToDate(stay.startDate, -1));

  await expect(await findCalendarDay(app, stay.startDate)).toBeEnabled();
  await expect(await findCalendarDay(app, addDaysToDate(stay.startDate, 1))).toBeDisabled();
});
