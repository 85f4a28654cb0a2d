import { apiMock, getRequestBodies } from '@test/api-mock';
import { BOOKING_TIME, HOLD_FIELDS, mockProperty, PROPERTY_PATH } from '@test/booking-api-mock';
import { buildBooking, buildQuote, STAY_DATES } from '@test/builders/booking';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BookingScreen } from './booking-screen';

const QUOTE_PATH = `${PROPERTY_PATH}/quote`;

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TIME });
  mockProperty();
  apiMock.onPost('/bookings').reply(200, buildBooking(HOLD_FIELDS));
});

async function renderForm(options: Parameters<typeof renderScreen>[1] = {}) {
  const params = { propertyId: 'property-1', ...STAY_DATES, guests: 6, ...options.params };
  const context = renderScreen(BookingScreen, { user: buildUser(), ...options, params });
  await screen.findByText(/105\.000/);
  return context;
}

async function submitForm(label = 'Continue to payment') {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

async function typeNote(note: string) {
  fireEvent.press(screen.getByText('Add a note for the owner'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note for the owner'), note));
}

test('the booking is sent with the displayed total', async () => {
  await renderForm();
  fireEvent.press(screen.getByLabelText('Increase Guests'));
  await typeNote(' We arrive at sunset ');

  await submitForm();

  expect(getRequestBodies('post', '/bookings')).toEqual([
    {
      propertyId: 'property-1',
      stayType: 'overnight',
      ...STAY_DATES,
      guests: 7,
      note: 'We arrive at sunset',
      expectedTotal: 105_000,
    },
  ]);
});

test('a signed-out guest reaches payment after sign-in', async () => {
  const { completeSignIn } = await renderForm({ user: undefined });

  await submitForm();
  expect(getCurrentRoute().name).toBe('SignIn');
  await completeSignIn();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Payment'));
});

test('a request with a note opens its detail instead of payment', async () => {
  mockProperty({ bookingMode: 'request' });
  apiMock.onPost('/bookings').reply(200, buildBooking({ status: 'requested' }));
  await renderForm();
  await typeNote('We are two families');

  fireEvent.press(screen.getByLabelText('Send request'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('BookingDetail'));
});

test('the cancellation terms have real dates', async () => {
  await renderForm();

  expect(screen.getByText('OMR 100.000 back')).toBeOnTheScreen();
  expect(screen.getByText('Until 10 Apr, 3:00 PM')).toBeOnTheScreen();
});

test('a same-day booking spells out its check-in', async () => {
  jest.setSystemTime(Date.parse('2027-04-15T00:30:00+04:00'));

  await renderForm();

  expect(screen.getByText('Check-in is today at 3:00 PM, in 14 hours.')).toBeOnTheScreen();
});

test.each([
  ['2027-04-16', 'ليلة واحدة'],
  ['2027-04-17', 'ليلتان'],
  ['2027-04-18', '3 ليالٍ'],
  ['2027-04-26', '11 ليلة'],
])('a stay until %s reads %s in Arabic', async (endDate, expectedLength) => {
  await renderForm({ locale: 'ar', params: { endDate } });

  expect(screen.getByText(`التواريخ · ${expectedLength}`)).toBeOnTheScreen();
});

test('the guest count stops at the capacity', async () => {
  await renderForm({ params: { guests: 12 } });

  expect(screen.getByLabelText('Increase Guests')).toBeDisabled();
});

describe('a large property', () => {
  beforeEach(() => mockProperty({ capacity: 500 }));

  test('accepts a guest count in Arabic digits', async () => {
    await renderForm();
    fireEvent.changeText(screen.getByLabelText('Guests · up to 500'), '٣٥٠');

    await submitForm();

    expect(getRequestBodies('post', '/bookings')).toMatchObject([{ guests: 350 }]);
  });

  test.each(['501', '0', 'many'])('refuses the guest count "%s"', async (text) => {
    await renderForm();
    fireEvent.changeText(screen.getByLabelText('Guests · up to 500'), text);

    await submitForm();

    expect(screen.getByText('Enter a number from 1 to 500')).toBeOnTheScreen();
  });
});

test('a note over 500 characters is refused at its field', async () => {
  await renderForm();
  await typeNote('a'.repeat(501));

  await submitForm();

  expect(screen.getByText('Keep the note to 500 characters')).toBeOnTheScreen();
});

test('leaving with a typed note asks first', async () => {
  await renderForm();
  await typeNote('We arrive at sunset');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

async function submitAtChangedPrice() {
  await renderForm();
  apiMock.onPost('/bookings').reply(409, { code: 'price_changed', message: 'New price' });
  apiMock.onGet(QUOTE_PATH).reply(200, buildQuote({ total: 126_000 }));
  await submitForm();
}

test('a changed price shows the new breakdown', async () => {
  await submitAtChangedPrice();

  expect(await screen.findByLabelText('Total: OMR 126.000')).toBeOnTheScreen();
  expect(screen.getByText('New price')).toBeOnTheScreen();
});

test('a changed price puts the new total beside the button', async () => {
  await submitAtChangedPrice();

  expect(await screen.findByLabelText('New total: OMR 126.000')).toBeOnTheScreen();
});

test('dates that were just taken disable the button', async () => {
  const refusal = { code: 'dates_unavailable', message: 'These dates were just taken' };
  await renderForm();
  apiMock.onPost('/bookings').reply(409, refusal);
  apiMock.onGet(QUOTE_PATH).reply(409, refusal);

  await submitForm();

  await screen.findByLabelText('Tell me if these dates free up');
  expect(screen.getByText(refusal.message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Continue to payment')).toBeDisabled();
});

test('a timeout offers a retry', async () => {
  apiMock.onPost('/bookings').timeout();
  await renderForm();

  await submitForm();

  await waitFor(() => expect(screen.getByLabelText('Retry')).toBeEnabled());
});

test('the note of an expired booking is shown for editing', async () => {
  await renderForm({ params: { note: 'We arrive at sunset' } });

  expect(screen.getByLabelText('Note for the owner')).toHaveDisplayValue('We arrive at sunset');
});

describe('offline, the banner shows and the Book button is disabled', () => {
  test('for a cached property', async () => {
    await renderForm({ isOnline: false });

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Book')).toBeDisabled();
  });

  test('with nothing cached', async () => {
    apiMock.onGet(PROPERTY_PATH).networkError();

    renderScreen(BookingScreen, { params: { propertyId: 'property-1' } });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Book')).toBeDisabled();
  });
});
