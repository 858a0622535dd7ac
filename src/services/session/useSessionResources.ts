import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import type { SessionResources } from './sessionStore';

export function useSessionResources(): SessionResources {
  const { files, secureStorage } = useDeviceServices();
  const queryClient = useQueryClient();
  return useMemo(
    () => ({ files, secureStorage, queryClient }),
    [files, secureStorage, queryClient],
  );
}
