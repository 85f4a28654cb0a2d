import { apiMock } from '@test/api-mock';
import { STAY_DATES } from '@test/builders/booking';
import { buildPayout } from '@test/builders/payout';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

import { PayoutDetailScreen } from './payout-detail-screen';

const booking = {
  ...STAY_DATES,
  id: 'booking-1',
  ref: '7KQ4M2XD',
  propertyNameAr: 'مزرعة الفلج',
  propertyNameEn: 'Al Falaj Farm',
  amount: 100_000,
};

function renderPayout(payout = buildPayout()) {
  apiMock.onGet('/owner/payouts/payout-1').reply(200, { payout, bookings: [booking] });
  renderScreen(PayoutDetailScreen, { params: { payoutId: payout.id }, user: buildUser() });
}

test('shows the date in Muscat on which a payout was paid', async () => {
  renderPayout(buildPayout({ status: 'paid', paidAt: '2027-04-20T21:00:00Z' }));

  expect(await screen.findByText('21 April 2027')).toBeVisible();
});

test('opens a booking of the payout', async () => {
  renderPayout();

  await userEvent.press(await screen.findByText('Al Falaj Farm'));

  expect(getCurrentRoute()).toEqual({ name: 'BookingDetail', params: { bookingId: 'booking-1' } });
});

test('leads from a failed payout to the bank account', async () => {
  renderPayout(buildPayout({ status: 'failed' }));

  await userEvent.press(await screen.findByLabelText('Check bank details'));

  expect(getCurrentRoute().name).toBe('BankAccount');
});
