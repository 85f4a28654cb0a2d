import { apiMock, getRequestBodies } from '@test/api-mock';
import { BOOKING_PATH, BOOKING_TIME, HOLD_FIELDS, mockBooking } from '@test/booking-api-mock';
import { buildBooking, STAY_DATES } from '@test/builders/booking';
import { buildUser } from '@test/builders/user';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';

import type { Booking } from '@/store/api';

import { BookingDetailScreen } from './booking-detail-screen';

const OWNER = buildUser({ id: 'owner-1' });
const REQUEST_FIELDS: Partial<Booking> = {
  status: 'requested',
  requestExpiresAt: '2027-04-01T11:12:00Z',
  allowedActions: ['approve', 'decline'],
};

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TIME });
});

async function renderDetail(overrides: Partial<Booking>, user = buildUser()) {
  mockBooking(overrides);
  renderScreen(BookingDetailScreen, { user, params: { bookingId: 'booking-1' } });
  await screen.findByText('Timeline');
}

test('an action that the server does not allow is not offered', async () => {
  await renderDetail({ allowedActions: [] });

  expect(screen.queryAllByText(/^(Cancel booking|Write review|Book again|Chat)$/)).toHaveLength(0);
});

test.each([
  { status: 'pending', expectedTitle: 'Refund of OMR 50.000 in progress' },
  { status: 'done', expectedTitle: 'OMR 50.000 refunded' },
] as const)('a refund is shown as $status', async ({ status, expectedTitle }) => {
  await renderDetail({ status: 'cancelled_guest', refund: { amount: 50_000, status } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("a confirmed booking shows the other side's phone number", async () => {
  await renderDetail({ owner: { id: 'owner-1', displayName: 'Salim', phone: '+96899887766' } });

  expect(screen.getByText(/\+968 9988 7766/)).toBeOnTheScreen();
});

test('getting help links the booking to a new ticket', async () => {
  await renderDetail({});

  await pressButton('Get help');

  expect(getCurrentRoute()).toEqual({ name: 'NewTicket', params: { bookingId: 'booking-1' } });
});

test('a signed-out user is asked to sign in', async () => {
  mockBooking();

  renderScreen(BookingDetailScreen, { params: { bookingId: 'booking-1' } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('an expired booking', () => {
  const expiredFields: Partial<Booking> = { status: 'expired', allowedActions: ['book_again'] };

  test('is booked again in one tap, at the same total', async () => {
    apiMock.onPost('/bookings').reply(200, buildBooking({ ...HOLD_FIELDS, id: 'booking-2' }));
    await renderDetail(expiredFields);

    await pressButton('Book again');

    expect(getRequestBodies('post', '/bookings')).toMatchObject([
      { ...STAY_DATES, guests: 6, expectedTotal: 105_000 },
    ]);
    expect(getCurrentRoute()).toEqual({ name: 'Payment', params: { bookingId: 'booking-2' } });
  });

  test('opens the booking form with its dates and note if its price has changed', async () => {
    apiMock.onPost('/bookings').reply(409, { code: 'price_changed', message: 'New price' });
    const note = 'We arrive at sunset';
    await renderDetail({ ...expiredFields, note });

    await pressButton('Book again');

    expect(getCurrentRoute()).toMatchObject({ name: 'Booking', params: { ...STAY_DATES, note } });
  });
});

describe("the owner's view of a request", () => {
  test('shows the earnings without the service fee', async () => {
    await renderDetail(REQUEST_FIELDS, OWNER);

    expect(screen.getByLabelText('You receive: OMR 100.000')).toBeOnTheScreen();
  });

  test('shows the deadline and the time left', async () => {
    await renderDetail(REQUEST_FIELDS, OWNER);

    expect(screen.getByText('Reply by 3:12 PM today')).toBeOnTheScreen();
    expect(screen.getByText('5 h 12 min left')).toBeOnTheScreen();
  });

  test('shows why an approval was refused', async () => {
    const refusal = { code: 'dates_unavailable', message: 'These dates were just taken' };
    apiMock.onPost(`${BOOKING_PATH}/approve`).reply(409, refusal);
    await renderDetail(REQUEST_FIELDS, OWNER);

    await pressButton('Accept request');

    expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  });

  test('reopens the decline sheet without its previous error', async () => {
    apiMock
      .onPost(`${BOOKING_PATH}/decline`)
      .reply(500, { code: 'internal_error', message: 'Try later' });
    await renderDetail(REQUEST_FIELDS, OWNER);
    await pressButton('Decline');
    await pressButton('Decline request');
    await screen.findByText('Try later');
    await pressButton('Keep request');

    await pressButton('Decline');

    expect(screen.queryByText('Try later')).toBeNull();
  });

  test('declines only after a confirmation', async () => {
    const declinePath = `${BOOKING_PATH}/decline`;
    apiMock.onPost(declinePath).reply(200, buildBooking({ status: 'declined' }));
    await renderDetail(REQUEST_FIELDS, OWNER);

    await pressButton('Decline');
    expect(getRequestBodies('post', declinePath)).toHaveLength(0);
    await pressButton('Decline request');

    expect(getRequestBodies('post', declinePath)).toHaveLength(1);
  });
});
