import { useStoredDaySync } from '@/features/faithful/day-bundles';
import { useSavedFilePurge } from '@/features/faithful/news';
import { useLiveUpdates } from '@/features/shared/live-updates';
import { useNotificationTaps, usePushTokenSync } from '@/features/shared/notifications';
import { useUsageReporting } from '@/features/shared/usage';

/** Runs the hooks that outlive any one screen. */
export function BackgroundTasks() {
  useStoredDaySync();
  useSavedFilePurge();
  useLiveUpdates();
  usePushTokenSync();
  useNotificationTaps();
  useUsageReporting();
  return null;
}
