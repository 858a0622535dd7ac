import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from '@/components';
import { i18n } from '@/i18n';
import {
  DeviceServicesContext,
  type DeviceServices,
} from '@/services/device/DeviceServicesContext';
import { useSettingsStore } from '@/services/settings/settingsStore';
import { ThemeContext, themes, type Theme } from '@/theme';

interface AppProvidersProps {
  services: DeviceServices;
  queryClient: QueryClient;
  children: ReactNode;
}

function useSelectedTheme({ display }: DeviceServices): Theme {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];

  useEffect(() => display.setColorScheme(preference), [display, preference]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return theme;
}

function useSelectedLanguage(): void {
  const preference = useSettingsStore((settings) => settings.language);
  const systemLanguage = useLocales()[0].languageCode === 'en' ? 'en' : 'pl';
  const language = preference === 'system' ? systemLanguage : preference;

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  const theme = useSelectedTheme(services);
  useSelectedLanguage();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeContext value={theme}>
                <ErrorBoundary>{children}</ErrorBoundary>
                <ToastHost />
              </ThemeContext>
            </QueryClientProvider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
