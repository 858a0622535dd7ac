import * as Location from 'expo-location';

import { locationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 50, longitude: 23 } });
});

test('reads the current position', async () => {
  expect(await locationService.getPosition()).toEqual({ position: { lat: 50, lng: 23 } });
});

test('prefers a recent known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 51, longitude: 22 } });

  expect(await locationService.getPosition()).toEqual({ position: { lat: 51, lng: 22 } });
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refusal with canAskAgain=%s is %s, without a dialog', async (canAskAgain, failure) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await locationService.getPosition()).toEqual({ failure });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('an interrupted permission dialog resolves', async () => {
  Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('No activity.'));

  await expect(locationService.requestPermission()).resolves.toBeUndefined();
});

test('disabled location services are unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await locationService.getPosition()).toEqual({ failure: 'unavailable' });
});

test('times out after 10 s', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = locationService.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ failure: 'unavailable' });
});
