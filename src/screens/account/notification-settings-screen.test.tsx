import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { renderScreen } from '@test/render';
import { createMockServices } from '@test/services';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { NotificationSettingsScreen } from './notification-settings-screen';

const SETTINGS_URL = '/me/notification-settings';
const settings = { bookings: true, messages: true, reminders: true, payouts: true };

beforeEach(() => {
  apiMock.onGet(SETTINGS_URL).reply(200, settings);
});

async function turnOffMessages() {
  await userEvent.press(await screen.findByRole('switch', { name: 'Messages' }));
}

test('saves a changed switch together with the unchanged ones', async () => {
  apiMock.onPut(SETTINGS_URL).reply(200, settings);
  renderScreen(NotificationSettingsScreen, { user: buildUser() });

  await turnOffMessages();

  await waitFor(() =>
    expect(getRequestBodies('put', SETTINGS_URL)).toEqual([{ ...settings, messages: false }]),
  );
});

test('does not refetch after saving, which could undo the next change', async () => {
  const { handler, sendReply } = createDeferredReply();
  apiMock.onPut(SETTINGS_URL).reply(handler);
  renderScreen(NotificationSettingsScreen, { user: buildUser() });
  await turnOffMessages();

  await sendReply(200, { ...settings, messages: false });

  expect(apiMock.history.get).toHaveLength(1);
});

test('restores the switch when saving fails', async () => {
  apiMock.onPut(SETTINGS_URL).reply(500);
  renderScreen(NotificationSettingsScreen, { user: buildUser() });

  await turnOffMessages();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked();
});

test('registers the push token once the permission is granted', async () => {
  renderScreen(NotificationSettingsScreen, { user: buildUser() });

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  expect(getRequestBodies('put', '/me/push-token')).toEqual([
    { platform: 'ios', token: 'push-token-1' },
  ]);
});

test("opens the phone's settings when the permission is denied", async () => {
  const services = createMockServices();
  services.push.getPermissionStatus.mockResolvedValue('denied');
  renderScreen(NotificationSettingsScreen, { user: buildUser(), services });

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.system.openSettings).toHaveBeenCalled();
});
