import { recordUsage, UsageScreen } from '@/services/api/generated';

const BATCH_SIZE = 20;

function isAllowedScreen(routeName: string): routeName is UsageScreen {
  return Object.hasOwn(UsageScreen, routeName);
}

/** Collects screen views in memory. A batch that fails to send is dropped. */
export function createUsageBatcher() {
  const screens: UsageScreen[] = [];

  function flushBatch(): void {
    if (screens.length === 0) return;
    // Sorting hides the order in which the user moved through the app.
    recordUsage({ screens: screens.splice(0).sort() }).catch(() => undefined);
  }

  function countView(routeName: string): void {
    if (isAllowedScreen(routeName)) screens.push(routeName);
    if (screens.length >= BATCH_SIZE) flushBatch();
  }

  return { countView, flushBatch };
}
