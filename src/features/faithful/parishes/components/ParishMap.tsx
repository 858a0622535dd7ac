import { useTranslation } from 'react-i18next';

import { ScreenScroll, StateView } from '@/components';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { MapViewProps } from '@/services/device/MapView';

export function ParishMap(mapProps: Omit<MapViewProps, 'renderFailure'>) {
  const { t } = useTranslation();
  const { MapView } = useDeviceServices();

  return (
    <MapView
      {...mapProps}
      renderFailure={(failure) => (
        <ScreenScroll>
          <StateView
            icon="map-trifold"
            title={t('parishes.map.unavailable')}
            message={t(`parishes.map.${failure}`)}
          />
        </ScreenScroll>
      )}
    />
  );
}
