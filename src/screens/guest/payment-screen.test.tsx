import { apiMock } from '@test/api-mock';
import { BOOKING_PATH, BOOKING_TIME, HOLD_FIELDS, mockBooking } from '@test/booking-api-mock';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigators';
import { api, type Payment } from '@/store/api';

import { PaymentScreen } from './payment-screen';

const PAYMENTS_PATH = `${BOOKING_PATH}/payments`;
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
  apiMock.onPost(PAYMENTS_PATH).reply(200, { url: PAYMENT_URL });
});

async function renderPayment(isOnline = true) {
  const context = renderScreen(PaymentScreen, {
    user: buildUser(),
    params: { bookingId: 'booking-1', payerCount: 3 },
    isOnline,
  });
  await screen.findByRole('timer');
  return context;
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

test('a cold start from the return link of a paid booking opens the confirmation', async () => {
  mockBooking({ status: 'confirmed' });

  renderScreen(PaymentScreen, { user: buildUser(), params: { bookingId: 'booking-1' } });

  await waitFor(() => expect(getCurrentRoute().name).toBe('BookingConfirmed'));
});

test('the payer count reaches the confirmation after the return link replaced the params', async () => {
  await renderPayment();
  act(() => navigationRef.setParams({ payerCount: undefined }));
  mockBooking({ status: 'confirmed' });

  await pressButton('Pay OMR 105.000');

  const expectedRoute = { name: 'BookingConfirmed', params: { payerCount: 3 } };
  await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
});

test('the card form does not open after the guest has gone back', async () => {
  const reply = createDeferredReply();
  apiMock.onPost(PAYMENTS_PATH).reply(reply.handler);
  const { services } = await renderPayment();
  fireEvent.press(screen.getByRole('button', { name: 'Pay OMR 105.000' }));
  await pressButton('Back');

  await reply.sendReply(200, { url: PAYMENT_URL });

  expect(services.browser.openPaymentPage).not.toHaveBeenCalled();
});

test('a connection failure leaves no error once the connection is back', async () => {
  apiMock.onPost(PAYMENTS_PATH).networkError();
  apiMock.onGet('/time').reply(200, { now: HOLD_FIELDS.holdStartedAt });
  const { store } = await renderPayment();
  await pressButton('Pay OMR 105.000');
  await screen.findByText('You can pay when you reconnect.');

  await act(() => store.dispatch(api.endpoints.getServerTime.initiate()));

  await screen.findByRole('button', { name: 'Pay OMR 105.000', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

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
  apiMock.onPost(PAYMENTS_PATH).reply(503, error);
  await renderPayment();

  await pressButton('Pay OMR 105.000');

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

test('paying is disabled offline', async () => {
  await renderPayment(false);

  expect(screen.getByRole('button', { name: 'Pay OMR 105.000' })).toBeDisabled();
});
