import { addDaysToDate } from '@/utils/dates';

import { findCalendarDay, getAmountRow, selectDates, test } from './support/booking-fixtures';
import { expect } from './support/fixtures';

test("acceptance 4: a paid booking occupies its nights in the owner's calendar", async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await api.createConfirmedBooking(guest, propertyId, stay);

  await app.launch({ session: owner, route: ['OwnerCalendar', { propertyId }] });

  for (const night of [stay.startDate, addDaysToDate(stay.startDate, 1)]) {
    await expect(await findCalendarDay(app, night)).toHaveAccessibleName(/Confirmed · Maryam/);
  }
  await expect(await findCalendarDay(app, stay.endDate)).toHaveAccessibleName(/OMR\s60$/);
});

test('a date cannot be booked until the owner unblocks it', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ session: owner, route: ['OwnerCalendar', { propertyId }] });
  const day = await findCalendarDay(app, stay.startDate);

  await day.click();
  await app.getButton('Block this day').click();
  await expect(day).toHaveAccessibleName(/Blocked$/);
  await expect(api.createBooking(guest, propertyId, stay)).rejects.toThrow('dates_unavailable');

  await day.click();
  await app.getButton('Unblock this day').click();
  await expect(day).toHaveAccessibleName(/OMR\s40$/);
  expect(await api.createBooking(guest, propertyId, stay)).toMatchObject({
    status: 'awaiting_payment',
  });
});

test('a guest is quoted the seasonal price that the owner sets', async ({
  api,
  app,
  guest,
  owner,
  stay,
}) => {
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ session: owner, route: ['OwnerCalendar', { propertyId }] });

  await selectDates(app, stay.startDate, stay.endDate);
  await app.getButton('Set price').click();
  await app.getButton('Eid').click();
  await app.getTextField('Price per night').fill('90');
  await app.getButton('Save price').click();
  await expect(await findCalendarDay(app, stay.endDate)).toHaveAccessibleName(/OMR\s90 · Eid$/);

  await app.launch({ session: guest, route: ['Booking', { propertyId, ...stay }] });
  await expect(getAmountRow(app, 'Subtotal', 180_000)).toBeVisible();
});

test("a phone booking takes its date and appears in today's arrivals", async ({ api, app }) => {
  const stay = { startDate: '2027-04-15', endDate: '2027-04-16' };
  await api.setClock(`${stay.startDate}T09:00:00+04:00`);
  const [owner, guest] = [await api.createUser(), await api.createUser()];
  const { id: propertyId } = await api.publishProperty(owner);
  await app.launch({ session: owner, route: ['OwnerDashboard'] });

  await app.getButton(/^Calendar of/).click();
  await selectDates(app, stay.startDate);
  await app.getButton('Phone booking').click();
  await app.getTextField('Guest name').fill('Abu Khalid');
  await app.getTextField('Phone number').fill('٩٢١٢٣٤٥٦');
  await app.getButton('Save booking').click();
  await expect(await findCalendarDay(app, stay.startDate)).toHaveAccessibleName(
    /Phone booking · Abu Khalid$/,
  );
  await expect(api.createBooking(guest, propertyId, stay)).rejects.toThrow('dates_unavailable');

  await app.getButton('Back').click();
  await app.getButton(/^Abu Khalid/).click();
  await expect(app.getText(/\+968\s9212\s3456/)).toBeVisible();
});
