import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export function useNotificationTaps(): void {
  const { notifications } = useDeviceServices();
  const linkTo = useLinkTo();

  useEffect(() => {
    return notifications.addTapListener((linkPath) => {
      try {
        linkTo(linkPath);
      } catch (error) {
        // A newer server can link to a screen that this version lacks.
        console.warn(`Cannot open linkPath "${linkPath}".`, error);
      }
    });
  }, [notifications, linkTo]);
}
