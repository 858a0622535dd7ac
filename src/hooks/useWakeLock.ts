import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  const { display } = useDeviceServices();
  const tag = useId();
  useFocusEffect(useCallback(() => display.acquireWakeLock(tag), [display, tag]));
}
