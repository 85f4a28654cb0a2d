import { apiMock } from '@test/api-mock';
import { BOOKING_TIME, HOLD_FIELDS } from '@test/booking-api-mock';
import { buildBookingSummary } from '@test/builders/booking';
import { renderWithProviders } from '@test/render';
import { act, screen } from '@testing-library/react-native';

import { Thumbnail } from '@/components/ui/photo';
import { api } from '@/store/api';

import { BookingCard } from './booking-card';

// The thumbnail renders whenever the card does, so its calls count the card's renders.
jest.mock('@/components/ui/photo', () => ({ Thumbnail: jest.fn(() => null) }));

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TIME });
});

function renderHold() {
  return renderWithProviders(
    <BookingCard booking={buildBookingSummary(HOLD_FIELDS)} role="guest" />,
  );
}

test('the hold countdown advances without re-rendering the card', async () => {
  renderHold();
  jest.mocked(Thumbnail).mockClear();

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByRole('timer')).toHaveTextContent(/14:55$/);
  expect(Thumbnail).not.toHaveBeenCalled();
});

test('the request countdown advances without re-rendering the card', async () => {
  const request = buildBookingSummary({
    status: 'requested',
    requestExpiresAt: '2027-04-01T11:12:00Z',
  });
  renderWithProviders(<BookingCard booking={request} role="owner" />);
  jest.mocked(Thumbnail).mockClear();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('You have 5 h 11 min left to reply')).toBeOnTheScreen();
  expect(Thumbnail).not.toHaveBeenCalled();
});

test('the request countdown never exceeds 24 hours', async () => {
  const request = buildBookingSummary({
    status: 'requested',
    requestExpiresAt: '2027-04-02T06:00:02Z',
  });

  renderWithProviders(<BookingCard booking={request} role="owner" />);

  expect(await screen.findByText('You have 24 h left to reply')).toBeOnTheScreen();
});

test.each([
  { now: '2027-04-01T05:59:00Z', expectedText: '15:00' },
  { now: '2027-04-01T06:10:00Z', expectedText: '5:00' },
  { now: '2027-04-01T06:20:00Z', expectedText: '0:00' },
])(
  "the countdown shows $expectedText when the server's clock is at $now",
  async ({ now, expectedText }) => {
    apiMock.onGet('/time').reply(200, { now, today: '2027-04-01' });
    const { store } = renderHold();

    await act(() => store.dispatch(api.endpoints.getServerTime.initiate()));
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('an owner sees the guest and the amount without the service fee', async () => {
  renderWithProviders(<BookingCard booking={buildBookingSummary()} role="owner" />);

  expect(await screen.findByRole('button')).toHaveTextContent(/Maryam Al Harthi.*OMR 100\.000/);
});
