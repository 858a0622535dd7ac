import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { useSubscriptionStore } from '../subscription';

const QUERY_KEY = ['notification-permission'];

export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const hasRequested = useSubscriptionStore((state) => state.hasRequestedPermission);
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
    useSubscriptionStore.setState({ hasRequestedPermission: true });
    return result === 'granted';
  }

  const isDenied = permission === 'blocked' || (permission === 'requestable' && hasRequested);
  return { isDenied, requestPermission };
}
