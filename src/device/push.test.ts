import { Platform } from 'react-native';

import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
const Notifications = jest.requireMock('expo-notifications');
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

function buildNotification(data: object) {
  return { request: { content: { data } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await push.getPermissionStatus()).toBe(expectedStatus);
});

test('creates the Android channel before it requests the permission', async () => {
  await push.requestPermission();

  const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(requestCallIndex);
});

test('returns the native token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await push.getDeviceToken()).toEqual({ platform: Platform.OS, token: 'abc' });
});

test('returns no token when the push service is unavailable', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await push.getDeviceToken()).toBeNull();
});

test('delivers and clears the tap that launched the app', () => {
  const notification = buildNotification({ bookingId: 'booking-1' });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();

  push.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ bookingId: 'booking-1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('delivers a tap while the app runs', () => {
  const listener = jest.fn();
  push.addTapListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: buildNotification({ ticketId: 'ticket-1' }) });

  expect(listener.mock.calls).toEqual([[{ ticketId: 'ticket-1' }]]);
});

test.each([
  ['booking_confirmed', true],
  ['message_received', false],
])('in the foreground, %s has shouldShowBanner %s', async (kind, expectedIsShown) => {
  const { shouldShowBanner } = await handleNotification(buildNotification({ kind }));

  expect(shouldShowBanner).toBe(expectedIsShown);
});
