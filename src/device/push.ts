import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import type { PermissionStatus, PushService } from '@/services/services';

/** The server names this channel in every FCM message. */
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    // In the foreground, a new message already appears in its conversation and on the Chats tab.
    const isShown = request.content.data?.kind !== 'message_received';
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

/** Ignores `status`, because Android reports `denied` before the first prompt. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a notification without a channel. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channelName', { ns: 'account' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const push: PushService = {
  async getPermissionStatus() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    await createAndroidChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },
  async getDeviceToken() {
    await createAndroidChannel();
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'ios' : 'android', token: data };
    } catch {
      // The phone is offline or has no Google Play services.
      return null;
    }
  },
  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        // The stored response would otherwise be delivered again after a reload.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
