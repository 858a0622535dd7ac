import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { REQUEST_TIMEOUT_MS } from '@/services/api/client';

// The server names this channel in every FCM message.
const CHANNEL_ID = 'diocese';

/** Android reports `requestable` both before the first prompt and after one refusal. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Returns the raw APNs or FCM token, or rejects after 10 s. */
  getToken(): Promise<string>;
  /** `getToken` triggers `listener` too. Returns a function that removes it. */
  addTokenListener(listener: (token: string) => void): () => void;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener(listener: (linkPath: string) => void): () => void;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // The user may be praying, or listening to a reading.
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows the permission prompt and issues a token only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('settings.notifications.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

export const notificationService: NotificationService = {
  openSettings,
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createChannel();
    // Without a connection, iOS neither resolves nor rejects.
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No push token within ${REQUEST_TIMEOUT_MS} ms.`)),
        REQUEST_TIMEOUT_MS,
      );
      Notifications.getDevicePushTokenAsync()
        .then(({ data }) => resolve(data), reject)
        .finally(() => clearTimeout(timer));
    });
  },

  addTokenListener(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const linkPath = response?.notification.request.content.data?.linkPath;
      if (typeof linkPath !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(linkPath);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
