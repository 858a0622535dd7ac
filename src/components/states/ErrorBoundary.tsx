import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { QUERY_CACHE_DIRECTORY } from '@/services/api/queryCacheFiles';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { useTheme } from '@/theme';

import { ScreenScroll } from '../layout/ScreenScroll';
import { StateView } from './StateView';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useDeviceServices();
  const queryClient = useQueryClient();

  // A cached response that breaks rendering would break it again, so Retry discards the cache.
  const restartApp = async () => {
    queryClient.clear();
    await files.deleteDirectory(QUERY_CACHE_DIRECTORY).catch(console.warn);
    resetErrorBoundary();
  };

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScreenScroll>
        <StateView
          icon="warning-circle"
          title={t('common.unexpectedError.title')}
          message={t('common.unexpectedError.message')}
          action={{ label: t('common.retry'), icon: 'arrow-clockwise', onPress: restartApp }}
        />
      </ScreenScroll>
    </SafeAreaView>
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <ReactErrorBoundary FallbackComponent={CrashScreen}>{children}</ReactErrorBoundary>;
}
