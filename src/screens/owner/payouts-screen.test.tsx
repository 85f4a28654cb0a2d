import { apiMock } from '@test/api-mock';
import { buildPayout, buildPayoutSummary } from '@test/builders/payout';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { Locale } from '@/store/api';

import { PayoutsScreen } from './payouts-screen';

jest.mock('react-native-gifted-charts', () => ({ BarChart: jest.fn(() => null) }));

function renderPayouts(summary = buildPayoutSummary(), locale: Locale = 'en') {
  apiMock.onGet('/owner/payout-summary').replyOnce(200, summary);
  apiMock.onGet('/owner/payouts').reply(200, { items: [buildPayout()] });
  renderScreen(PayoutsScreen, { user: buildUser({ isOwner: true }), locale });
}

test('shows the upcoming, scheduled and paid balances', async () => {
  renderPayouts();

  expect(await screen.findByLabelText('Upcoming earnings: OMR 85.000')).toBeVisible();
  expect(screen.getByLabelText('On the way to your bank: OMR 220.000')).toBeVisible();
  expect(screen.getByLabelText('Paid so far: OMR 450.500')).toBeVisible();
});

test("starts with the current month's total", async () => {
  renderPayouts();

  expect(await screen.findByText('OMR 370.500')).toBeVisible();
});

test('selects a month in the chart', async () => {
  renderPayouts();

  await userEvent.press(await screen.findByLabelText('March 2027: OMR 300.000'));

  expect(screen.getByLabelText('Month · March 2027')).toBeVisible();
});

test.each([
  ['en', 'Month', [300_000, 150_500]],
  ['ar', 'الشهر', [150_500, 300_000]],
] as const)('orders the bars in the reading direction of %s', async (locale, label, expected) => {
  renderPayouts(buildPayoutSummary(), locale);

  fireEvent(await screen.findByLabelText(label), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  const bars = jest.mocked(BarChart).mock.lastCall?.[0].stackData;
  expect(bars?.map(({ stacks }) => stacks[0]?.value)).toEqual(expected);
});

test('omits the chart when no month has a payout', async () => {
  const months = [{ month: '2027-04-01', paidAmount: 0, scheduledAmount: 0 }];
  renderPayouts(buildPayoutSummary({ months }));

  await screen.findByText('Upcoming earnings');

  expect(screen.queryByText('Paid and scheduled')).toBeNull();
});

test('opens a payout', async () => {
  renderPayouts();

  await userEvent.press(await screen.findByText('2 bookings'));

  expect(getCurrentRoute()).toEqual({ name: 'PayoutDetail', params: { payoutId: 'payout-1' } });
});

test('asks for a bank account when there is none', async () => {
  renderPayouts(buildPayoutSummary({ bankAccount: undefined }));

  await userEvent.press(await screen.findByLabelText('Add IBAN'));

  expect(getCurrentRoute().name).toBe('BankAccount');
});

test('retries a summary that failed while the list loaded', async () => {
  apiMock.onGet('/owner/payout-summary').replyOnce(500);
  renderPayouts();

  await userEvent.press(await screen.findByLabelText('Retry'));

  expect(await screen.findByText('OMR 370.500')).toBeVisible();
});
