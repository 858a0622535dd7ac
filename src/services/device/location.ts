import * as Location from 'expo-location';

import type { Coordinates } from '@/utils/geography';

/** `blocked` means that only the phone's settings can grant the permission. */
type LocationFailure = 'denied' | 'blocked' | 'unavailable';

type LocationResult =
  | { position: Coordinates; failure?: undefined }
  | { position?: undefined; failure: LocationFailure };

export interface LocationService {
  /** Shows the system dialog when it can. `getPosition` reports the answer. */
  requestPermission(): Promise<void>;
  /** Never shows a dialog, and never rejects. */
  getPosition(): Promise<LocationResult>;
}

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

async function readPosition(): Promise<LocationResult> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return { failure: permission.canAskAgain ? 'denied' : 'blocked' };

  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { position: { lat: coords.latitude, lng: coords.longitude } };
}

export const locationService: LocationService = {
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync().catch(() => undefined);
  },
  getPosition() {
    return new Promise((resolve) => {
      const reportUnavailable = () => resolve({ failure: 'unavailable' });
      // getCurrentPositionAsync has no timeout, and it rejects when location services are off.
      const timer = setTimeout(reportUnavailable, POSITION_TIMEOUT_MS);
      void readPosition()
        .then(resolve, reportUnavailable)
        .finally(() => clearTimeout(timer));
    });
  },
};
