import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from '@/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import { purgeOldQueryFiles } from '@/services/api/queryCacheFiles';
import { createQueryClient } from '@/services/api/queryClient';
import type { DeviceServices } from '@/services/device/DeviceServicesContext';
import { waitForStoreHydration } from '@/services/settings/createPersistedStore';
import { fonts } from '@/theme/fonts';

export function App({ services }: { services: DeviceServices }) {
  const [queryClient] = useState(() => createQueryClient(services.files));
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [isHydrated, setIsHydrated] = useState(false);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void waitForStoreHydration().then(() => setIsHydrated(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    void hideAsync();
    purgeOldQueryFiles(services.files).catch(console.warn);
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <RootNavigator />
    </AppProviders>
  );
}
