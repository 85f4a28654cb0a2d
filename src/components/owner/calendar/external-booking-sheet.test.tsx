import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildExternalBooking } from '@test/builders/owner';
import { fillField, pressButton } from '@test/interactions';
import { openCalendar, pressDates } from '@test/owner-calendar';
import { screen } from '@testing-library/react-native';

const BOOKINGS_PATH = '/owner/properties/property-1/external-bookings';
const BOOKING_PATH = '/owner/external-bookings/external-1';

async function openNewBooking() {
  await openCalendar();
  await pressDates('19 April', '20 April');
  await pressButton('Phone booking');
  await fillField('Guest name', 'Abu Khalid');
}

async function openExistingBooking() {
  await openCalendar({ externalBookings: [buildExternalBooking({ amount: 80_000 })] });
  await pressDates('22 April');
}

it('saves a phone booking for the selected dates', async () => {
  apiMock.onPost(BOOKINGS_PATH).reply(200, buildExternalBooking());
  await openNewBooking();

  await fillField('Agreed amount', '٨٠');
  await pressButton('Save booking');
  await screen.findByText('Phone booking saved');

  expect(getRequestBodies('post', BOOKINGS_PATH)).toMatchObject([
    { guestName: 'Abu Khalid', amount: 80_000, fromDate: '2027-04-19', toDate: '2027-04-20' },
  ]);
});

it('keeps the input when the dates were booked meanwhile', async () => {
  apiMock.onPost(BOOKINGS_PATH).reply(409, { code: 'dates_booked', message: 'Just booked' });
  await openNewBooking();

  await pressButton('Save booking');

  expect(await screen.findByText('Just booked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Abu Khalid');
});

it('keeps the input when the sheet is reopened with other dates', async () => {
  apiMock.onPost(BOOKINGS_PATH).reply(200, buildExternalBooking());
  await openNewBooking();

  await pressButton('Close');
  await pressDates('26 April');
  await pressButton('Phone booking');
  await pressButton('Save booking');
  await screen.findByText('Phone booking saved');

  expect(getRequestBodies('post', BOOKINGS_PATH)).toMatchObject([
    { guestName: 'Abu Khalid', fromDate: '2027-04-26', toDate: '2027-04-26' },
  ]);
});

it('starts the next booking with an empty form', async () => {
  apiMock.onPost(BOOKINGS_PATH).reply(200, buildExternalBooking());
  await openNewBooking();
  await pressButton('Save booking');
  await screen.findByText('Phone booking saved');

  await pressDates('26 April');
  await pressButton('Phone booking');

  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('');
});

it('extends a booking by a day and keeps its details', async () => {
  apiMock.onPut(BOOKING_PATH).reply(200, buildExternalBooking());
  await openExistingBooking();

  await pressButton('Edit');
  await pressButton('Increase Days booked');
  await pressButton('Save booking');
  await screen.findByText('Phone booking saved');

  expect(getRequestBodies('put', BOOKING_PATH)).toMatchObject([
    { amount: 80_000, fromDate: '2027-04-22', toDate: '2027-04-24' },
  ]);
});

it('deletes a booking after confirmation', async () => {
  apiMock.onDelete(BOOKING_PATH).reply(204);
  await openExistingBooking();

  await pressButton('Delete');
  await pressButton('Delete booking');

  expect(await screen.findByText('Phone booking deleted')).toBeOnTheScreen();
});
