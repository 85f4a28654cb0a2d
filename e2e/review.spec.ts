import { test } from './support/booking-fixtures';
import { expect } from './support/fixtures';

const REVIEW_TEXT = 'A quiet garden and a spotless pool.';

test("acceptance 9: a review updates the property's rating", async ({ api, app, guest, owner }) => {
  const { id: propertyId } = await api.publishProperty(owner);
  const booking = await api.createConfirmedBooking(guest, propertyId);
  await api.setClock(booking.checkOutAt);
  await app.launch({ session: guest, route: ['BookingDetail', { bookingId: booking.id }] });

  await app.getButton('Write review').click();
  await app.page.getByRole('radio', { name: '4 out of 5 stars' }).click();
  await app.getTextField('Your review').fill(REVIEW_TEXT);
  await app.getButton('Submit review').click();

  await app.getButton(/^Al Sidra Rest House/).click();
  await expect(app.page.getByRole('img', { name: 'Rated 4.0 out of 5, 1 review' })).toBeVisible();
  await expect(app.getText(REVIEW_TEXT)).toBeVisible();
});

test('acceptance 9: a second review of a booking is refused', async ({
  api,
  app,
  guest,
  owner,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  const booking = await api.createConfirmedBooking(guest, propertyId);
  await api.setClock(booking.checkOutAt);
  await app.launch({ session: guest, route: ['ReviewForm', { bookingId: booking.id }] });
  await app.page.getByRole('radio', { name: '1 out of 5 stars' }).click();
  await app.getTextField('Your review').fill('Written on a second phone.');
  const body = { stars: 4, text: REVIEW_TEXT };
  await api.sendRequest('POST', `/v1/bookings/${booking.id}/review`, { session: guest, body });

  await app.getButton('Submit review').click();

  await expect(app.getHeading("You've already reviewed this stay")).toBeVisible();
  const rating = await api.sendRequest('GET', `/v1/properties/${propertyId}/rating`);
  expect(rating).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});
