import { apiMock } from '@test/api-mock';
import { buildNotification } from '@test/builders/notification';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/store/api';

import { NotificationsScreen } from './notifications-screen';

/** Each argument is the response to one request for the list. */
function renderInbox(...responses: Notification[][]) {
  responses.forEach((items) => apiMock.onGet('/notifications').replyOnce(200, { items }));
  apiMock.onPost().reply(204);
  renderScreen(NotificationsScreen, { user: buildUser() });
}

test('opens the target of a notification', async () => {
  renderInbox([buildNotification()]);

  await userEvent.press(await screen.findByText('Booking confirmed'));

  expect(getCurrentRoute()).toEqual({ name: 'BookingDetail', params: { bookingId: 'booking-1' } });
});

test('shows one heading for the notifications of a day', async () => {
  renderInbox([buildNotification({ id: 'newer' }), buildNotification({ id: 'older' })]);

  expect(await screen.findAllByText('1 April 2024')).toHaveLength(1);
});

test('marks notifications as read up to the newest one', async () => {
  renderInbox(['newer', 'older'].map((id) => buildNotification({ id, isRead: false })));

  await waitFor(() =>
    expect(apiMock.history.post.map(({ url }) => url)).toEqual(['/notifications/newer/read']),
  );
});

test('keeps a notification highlighted after marking it as read', async () => {
  renderInbox([buildNotification({ isRead: false })], [buildNotification({ title: 'Refetched' })]);

  await screen.findByText('Refetched');

  expect(screen.getByLabelText('New')).toBeVisible();
});
