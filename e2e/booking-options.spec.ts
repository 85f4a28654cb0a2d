import type { NotificationList } from '@/store/api';

import { AUTHORISED_CARD } from './support/api-client';
import { getAmountRow, payByCard, selectDates, test } from './support/booking-fixtures';
import { expect } from './support/fixtures';

test('a guest books a day without the night', async ({ api, app, guest, owner, stay }) => {
  const dayUse = { dayUsePriceWeekday: 20_000, dayUseEndTime: '22:00' };
  const { id: propertyId } = await api.publishProperty(owner, dayUse);
  await app.launch({ session: guest, route: ['PropertyDetail', { propertyId }] });

  await app.page.getByRole('tab', { name: 'Day use' }).click();
  await selectDates(app, stay.startDate);
  await app.getButton('Book').click();
  await app.getButton('Continue to payment').click();
  await payByCard(app, app.getButton('Pay OMR 21.000'), AUTHORISED_CARD);

  await expect(app.getHeading('Booking confirmed')).toBeVisible();
  await expect(app.getText('By 10:00 PM')).toBeVisible();
});

test('a booking keeps the house rules that the guest saw before paying', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const rules = { familiesOnly: true, houseRules: 'No music after 11 PM', securityDeposit: 30_000 };
  const ruleTexts = ['Families only', rules.houseRules, 'Security deposit of OMR 30.000'];
  const { id: propertyId } = await api.publishProperty(owner, rules);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay }] });
  await Promise.all(ruleTexts.map((text) => expect(app.getText(text)).toBeVisible()));
  await app.getButton('Continue to payment').click();
  await expect(app.getHeading('Payment')).toBeVisible();

  const body = { familiesOnly: false, houseRules: 'No children', securityDeposit: 90_000 };
  await api.sendRequest('PATCH', `/v1/owner/properties/${propertyId}`, { session: owner, body });
  await payByCard(app, app.getButton('Pay OMR 105.000'), AUTHORISED_CARD);
  await app.getButton('View my booking').click();

  await Promise.all(ruleTexts.map((text) => expect(app.getText(text)).toBeVisible()));
});

test('a waiting guest is notified when taken dates become free', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  const otherGuest = await api.createUser();
  const otherBooking = await api.createConfirmedBooking(otherGuest, propertyId, stay);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay }] });

  await app.getButton('Tell me if these dates free up').click();
  await expect(app.getText("We'll tell you if these dates free up.")).toBeVisible();
  await api.cancelBooking(otherGuest, otherBooking.id);

  await expect
    .poll(() => api.sendRequest<NotificationList>('GET', '/v1/notifications', { session: guest }))
    .toMatchObject({ items: [{ kind: 'dates_available', target: { propertyId, ...stay } }] });
});

test('taken dates offer the nearest free dates of the same length', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await api.createConfirmedBooking(guest, propertyId, stay);
  await app.launch({ route: ['Booking', { propertyId, ...stay }] });

  await app.getButton(/^Tue .* Thu /).click();

  await expect(getAmountRow(app, 'Subtotal', 80_000)).toBeVisible();
});

test('the shared plan splits the total between the payers chosen before paying', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay, guests: 8 }] });

  await app.getButton(/^Per person, split 8 ways/).click();
  await app.getButton('Increase People paying').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.getButton('Continue to payment').click();
  await payByCard(app, app.getButton('Pay OMR 105.000'), AUTHORISED_CARD);
  await app.getButton('Share').click();

  const sharedPlan = app.page.getByRole('alert');
  await expect(sharedPlan).toContainText('https://maps.google.com/?q=23.115,57.285');
  await expect(sharedPlan).toContainText('6 people: OMR 11.667 each 3 people: OMR 11.666 each');
});
