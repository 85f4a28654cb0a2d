import { apiMock } from '@test/api-mock';
import { BOOKING_PATH, BOOKING_TIME, HOLD_FIELDS, mockBooking } from '@test/booking-api-mock';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Payment } from '@/store/api';

import { PaymentScreen } from './payment-screen';

const PAYMENT_URL = 'https://processor.test/session-1';
const PENDING_PAYMENT: Payment = {
  id: 'payment-1',
  status: 'pending',
  amount: 105_000,
  currency: 'OMR',
  refundAmount: 0,
};

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TIME });
  mockBooking(HOLD_FIELDS);
  apiMock.onPost(`${BOOKING_PATH}/payments`).reply(200, { url: PAYMENT_URL });
});

async function renderPayment(isOnline = true) {
  const context = renderScreen(PaymentScreen, {
    user: buildUser(),
    params: { bookingId: 'booking-1' },
    isOnline,
  });
  await screen.findByRole('timer');
  return context;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('paying opens the hosted card form', async () => {
  const { services } = await renderPayment();

  await pressButton('Pay OMR 105.000');

  expect(services.browser.openPaymentPage).toHaveBeenCalledWith(PAYMENT_URL);
});

test('a dismissed card form keeps the hold and can be reopened', async () => {
  const { services } = await renderPayment();
  mockBooking({ ...HOLD_FIELDS, payment: PENDING_PAYMENT });
  await pressButton('Pay OMR 105.000');
  await screen.findByText('Waiting for your payment');

  await pressButton('Reopen payment page');

  expect(services.browser.openPaymentPage).toHaveBeenCalledTimes(2);
});

test.each([
  { status: 'confirmed', expectedRoute: 'BookingConfirmed' },
  { status: 'expired', expectedRoute: 'BookingDetail' },
] as const)(
  'polling that finds the booking $status opens $expectedRoute',
  async ({ status, expectedRoute }) => {
    mockBooking({ ...HOLD_FIELDS, payment: PENDING_PAYMENT });
    await renderPayment();
    mockBooking({ status });

    await act(() => jest.advanceTimersByTimeAsync(2_000));

    await waitFor(() => expect(getCurrentRoute().name).toBe(expectedRoute));
  },
);

test('a refusal shows its reason and a retry', async () => {
  const refusalReason = 'This card has expired.';
  mockBooking({
    ...HOLD_FIELDS,
    payment: { ...PENDING_PAYMENT, status: 'refused', refusalReason },
  });

  await renderPayment();

  expect(screen.getByText(refusalReason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry payment' })).toBeEnabled();
});

test("an unavailable processor shows the server's message", async () => {
  const error = { code: 'payment_unavailable', message: 'Payments are unavailable' };
  apiMock.onPost(`${BOOKING_PATH}/payments`).reply(503, error);
  await renderPayment();

  await pressButton('Pay OMR 105.000');

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

test('paying is disabled offline', async () => {
  await renderPayment(false);

  expect(screen.getByRole('button', { name: 'Pay OMR 105.000' })).toBeDisabled();
});
