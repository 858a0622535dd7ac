import type { LocationService } from '@/services/device/location';

export const browserLocationService: LocationService = {
  // A browser asks for the permission when the position is first read.
  requestPermission: () => Promise.resolve(),
  getPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ position: { lat: coords.latitude, lng: coords.longitude } }),
        (error) =>
          resolve({ failure: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: 10_000, maximumAge: 120_000 },
      ),
    ),
};
