import { apiMock } from '@test/api-mock';
import { buildBookingSummary } from '@test/builders/booking';
import { buildOwnerProperty } from '@test/builders/owner';
import { buildUser } from '@test/builders/user';
import { renderScreen } from '@test/render';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { OwnerBookingsScreen } from './owner-bookings-screen';

/** Noor's booking is in the response only when the request has the parameter `name` with `value`. */
function renderBookings(name: string, value: string) {
  const farm = buildOwnerProperty({ id: 'property-2', nameEn: 'Al Falaj Farm' });
  const booking = buildBookingSummary({ guestName: 'Noor' });
  apiMock.onGet('/owner/properties').reply(200, { items: [buildOwnerProperty(), farm] });
  apiMock
    .onGet('/owner/bookings')
    .reply(({ params }) => [200, { items: params[name] === value ? [booking] : [] }]);
  renderScreen(OwnerBookingsScreen, { user: buildUser() });
  return screen.findByText('No upcoming bookings');
}

it('lists the bookings of the selected group', async () => {
  await renderBookings('group', 'past');

  await fireEventAsync.press(screen.getByText('Past'));

  expect(await screen.findByText(/Noor/)).toBeOnTheScreen();
});

it('lists the bookings of the selected property', async () => {
  await renderBookings('propertyId', 'property-2');

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Al Falaj Farm' }));

  expect(await screen.findByText(/Noor/)).toBeOnTheScreen();
});
