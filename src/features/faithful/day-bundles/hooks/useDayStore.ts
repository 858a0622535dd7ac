import { useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import type { DayStore } from '../daySync';

export function useDayStore(): DayStore {
  return { files: useDeviceServices().files, queryClient: useQueryClient() };
}
