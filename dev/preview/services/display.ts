import type { DisplayService } from '@/services/device/display';

export const browserDisplayService: DisplayService = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
  acquireWakeLock() {
    // A hidden tab and headless Chromium refuse the lock.
    const request = navigator.wakeLock.request().catch(() => null);
    return () => void request.then((lock) => lock?.release());
  },
};
