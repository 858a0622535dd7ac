import { useQuery, useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

const QUERY_KEY = ['notification-permission'];

// Not persisted: a phone restored from a backup must be able to show the prompt.
const usePromptStore = create(() => ({ hasRequested: false }));

export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const { hasRequested } = usePromptStore();
  // Always stale, so that it is read again on return from the system settings.
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  /** Shows the system prompt when necessary, and returns whether permission is granted. */
  async function requestPermission(): Promise<boolean> {
    const result = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    usePromptStore.setState({ hasRequested: true });
    return result === 'granted';
  }

  const isDenied = permission === 'blocked' || (permission === 'requestable' && hasRequested);
  return { isDenied, isRequestable: permission === 'requestable', requestPermission };
}
