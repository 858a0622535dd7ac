import { useStoredDaySync } from '@/features/faithful/day-bundles';

/** Runs the hooks that outlive any one screen. */
export function BackgroundTasks() {
  useStoredDaySync();
  return null;
}
