import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { registerRotatedToken, SUBSCRIPTION_SCOPE, useSubscriptionStore } from '../subscription';

/** Checks the token on launch, resume and reconnect, which also retries a failed registration. */
export function usePushTokenSync(): void {
  const { notifications } = useDeviceServices();
  const isSubscribed = useSubscriptionStore(({ token }) => token !== null);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: registerToken } = useMutation({
    mutationFn: registerRotatedToken,
    scope: SUBSCRIPTION_SCOPE,
  });

  useEffect(() => {
    if (!isSubscribed || !isForeground || !isOnline) return;
    notifications.getToken().then(registerToken, () => undefined);
    return notifications.addTokenListener(registerToken);
  }, [notifications, registerToken, isSubscribed, isForeground, isOnline]);
}
