import { apiMock, getRequestBodies } from '@test/api-mock';
import { BOOKING_PATH } from '@test/booking-api-mock';
import { buildBooking } from '@test/builders/booking';
import { renderWithProviders } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { CancellationSheet } from './cancellation-sheet';

const QUOTE_PATH = `${BOOKING_PATH}/refund-quote`;
const CANCEL_PATH = `${BOOKING_PATH}/cancel`;
const REFUND_QUOTE = { status: 'confirmed', paidAmount: 105_000, refundAmount: 100_000 };

jest.useFakeTimers();

function renderSheet() {
  renderWithProviders(
    <CancellationSheet bookingId="booking-1" role="guest" isOpen onClose={jest.fn()} />,
  );
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Yes, cancel booking' });
}

test('the cancellation carries the displayed status and refund', async () => {
  apiMock.onGet(QUOTE_PATH).reply(200, REFUND_QUOTE);
  apiMock.onPost(CANCEL_PATH).reply(200, buildBooking({ status: 'cancelled_guest' }));
  renderSheet();
  await screen.findByLabelText('Your refund: OMR 100.000');

  fireEvent.press(getConfirmButton());

  await screen.findByText('Booking cancelled');
  expect(getRequestBodies('post', CANCEL_PATH)).toEqual([
    { expectedStatus: 'confirmed', expectedRefundAmount: 100_000 },
  ]);
});

test('a refund that changed meanwhile is shown for a new confirmation', async () => {
  apiMock.onGet(QUOTE_PATH).reply(200, REFUND_QUOTE);
  renderSheet();
  await screen.findByLabelText('Your refund: OMR 100.000');
  apiMock.onPost(CANCEL_PATH).reply(409, { code: 'booking_changed', message: 'It has changed' });
  apiMock.onGet(QUOTE_PATH).reply(200, { ...REFUND_QUOTE, refundAmount: 50_000 });

  fireEvent.press(getConfirmButton());

  expect(await screen.findByLabelText('Your refund: OMR 50.000')).toBeOnTheScreen();
  expect(screen.getByText('It has changed')).toBeOnTheScreen();
});

test('cancelling is disabled while the refund is unknown', async () => {
  apiMock.onGet(QUOTE_PATH).reply(500);

  renderSheet();

  await screen.findByRole('button', { name: 'Retry' });
  expect(getConfirmButton()).toBeDisabled();
});

test('an unpaid booking shows no refund', async () => {
  apiMock.onGet(QUOTE_PATH).reply(200, { status: 'requested', paidAmount: 0, refundAmount: 0 });

  renderSheet();

  expect(await screen.findByText(/cancelling costs nothing/)).toBeOnTheScreen();
});
