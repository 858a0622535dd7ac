import { useStoredDaySync } from '@/features/faithful/day-bundles';
import { useSavedFileSync } from '@/features/faithful/news';
import { useLiveUpdates } from '@/features/shared/live-updates';
import {
  useNotificationTaps,
  useParishTopicSync,
  usePushTokenSync,
} from '@/features/shared/notifications';
import { useUsageReporting } from '@/features/shared/usage';
import { useSessionLifecycle } from '@/services/session/useSessionLifecycle';

/** Runs the hooks that outlive any one screen. */
export function BackgroundTasks() {
  useStoredDaySync();
  useSavedFileSync();
  useLiveUpdates();
  usePushTokenSync();
  useParishTopicSync();
  useNotificationTaps();
  useUsageReporting();
  useSessionLifecycle();
  return null;
}
