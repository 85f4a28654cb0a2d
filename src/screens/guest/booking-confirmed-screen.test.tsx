import { mockBooking } from '@test/booking-api-mock';
import { buildUser } from '@test/builders/user';
import { renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { BookingConfirmedScreen } from './booking-confirmed-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.useFakeTimers();

function renderConfirmation() {
  mockBooking();
  return renderScreen(BookingConfirmedScreen, {
    user: buildUser(),
    params: { bookingId: 'booking-1' },
  });
}

test('the reference is copied without direction marks', async () => {
  renderConfirmation();

  fireEvent.press(await screen.findByRole('button', { name: 'Copy reference 7KQ4M2XD' }));

  await screen.findByText('Reference copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('7KQ4M2XD');
});

test('one tap shares the property, dates, map link and share per person', async () => {
  const { services } = renderConfirmation();

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  const [sharedText = ''] = jest.mocked(services.shareSheet.shareText).mock.lastCall ?? [];
  expect(sharedText.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Al Hajar Rest House',
    'Al Hamra, Al Dakhiliyah',
    'Thu 15 – Sat 17 Apr, from 3:00 PM',
    'Map: https://maps.google.com/?q=23.115,57.285',
    '',
    'Total: OMR 105.000',
    '6 people: OMR 17.500 each',
  ]);
});
