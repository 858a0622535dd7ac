import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { createPersistedStore } from '@/services/settings/createPersistedStore';

const useNearMeStore = createPersistedStore({ name: 'nearMe', version: 1 }, () => ({
  isEnabled: false,
}));

/** The "Near me" choice is stored. The position stays in memory, and is reread on resume. */
export function useNearMe() {
  const { location } = useDeviceServices();
  const isEnabled = useNearMeStore((state) => state.isEnabled);
  const query = useQuery({
    queryKey: ['position'],
    queryFn: () => location.getPosition(),
    enabled: isEnabled,
    staleTime: 0,
  });
  const result = isEnabled ? query.data : undefined;

  const setIsEnabled = async (shouldEnable: boolean) => {
    if (shouldEnable) await location.requestPermission();
    useNearMeStore.setState({ isEnabled: shouldEnable });
    if (shouldEnable) await query.refetch();
  };

  return {
    isEnabled,
    isLocating: isEnabled && result === undefined,
    position: result?.position,
    failure: result?.failure,
    setIsEnabled,
  };
}
