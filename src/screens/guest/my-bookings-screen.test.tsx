import { apiMock } from '@test/api-mock';
import { BOOKING_TIME, HOLD_FIELDS } from '@test/booking-api-mock';
import { buildBookingSummary } from '@test/builders/booking';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { MyBookingsScreen } from './my-bookings-screen';

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TIME });
  apiMock
    .onGet('/bookings')
    .reply(({ params }) => [
      200,
      { items: params.group === 'upcoming' ? [buildBookingSummary(HOLD_FIELDS)] : [] },
    ]);
});

test('a signed-out user is asked to sign in', async () => {
  renderScreen(MyBookingsScreen);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an unpaid booking can be paid from the list', async () => {
  renderScreen(MyBookingsScreen, { user: buildUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Pay OMR 105.000' }));

  expect(getCurrentRoute()).toEqual({ name: 'Payment', params: { bookingId: 'booking-1' } });
});

test('each tab lists its own group', async () => {
  renderScreen(MyBookingsScreen, { user: buildUser() });
  await screen.findByText('Awaiting payment');

  fireEvent.press(screen.getByRole('tab', { name: 'Cancelled' }));

  expect(await screen.findByRole('heading', { name: 'Nothing cancelled' })).toBeOnTheScreen();
});
