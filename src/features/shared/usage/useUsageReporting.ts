import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { useSettingsStore } from '@/services/settings/settingsStore';

import { createUsageBatcher } from './usageBatcher';

/** Turning the setting off also discards the views that are not yet sent. */
export function useUsageReporting(): void {
  const navigation = use(NavigationContainerRefContext);
  const isEnabled = useSettingsStore((settings) => settings.isUsageEnabled);

  useEffect(() => {
    if (!isEnabled || !navigation) return;

    const batcher = createUsageBatcher();
    let countedRouteKey: string | undefined;
    const countCurrentRoute = () => {
      const route = navigation.getCurrentRoute();
      if (route && route.key !== countedRouteKey) batcher.countView(route.name);
      countedRouteKey = route?.key;
    };

    countCurrentRoute();
    const removeStateListener = navigation.addListener('state', countCurrentRoute);
    const removeFocusListener = focusManager.subscribe((isFocused) => {
      if (!isFocused) batcher.flushBatch();
    });
    return () => {
      removeStateListener();
      removeFocusListener();
    };
  }, [navigation, isEnabled]);
}
