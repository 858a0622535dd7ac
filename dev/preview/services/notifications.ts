import type { NotificationPermission, NotificationService } from '@/services/device/notifications';

const PERMISSION_KEY = 'preview.notificationPermission';
const TOKEN_KEY = 'preview.pushToken';

// Opening `/?notification=/articles/1` simulates a launch by a tap on a notification.
let launchPath = new URLSearchParams(location.search).get('notification');

async function getPermission(): Promise<NotificationPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'requestable') as NotificationPermission;
}

function promptForPermission(): void {
  localStorage.setItem(PERMISSION_KEY, confirm('Allow notifications?') ? 'granted' : 'blocked');
}

/** A confirmation dialog stands in for the permission prompt and for the system settings. */
export const browserNotificationService: NotificationService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'requestable') promptForPermission();
    return getPermission();
  },
  async openSettings() {
    promptForPermission();
    document.dispatchEvent(new Event('visibilitychange'));
  },
  getToken: async () => (localStorage[TOKEN_KEY] ??= `preview-${Date.now()}`),
  addTokenListener: () => () => undefined,
  addTapListener(listener) {
    if (launchPath) listener(launchPath);
    launchPath = null;
    return () => undefined;
  },
};
