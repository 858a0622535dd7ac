import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notificationService.getPermission()).toBe(expected);
});

test.each([
  [true, 'requestable'],
  [false, 'blocked'],
])('a refused prompt with canAskAgain=%s is %s', async (canAskAgain, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await notificationService.requestPermission()).toBe(expected);
});

test('Android gets its channel before the permission prompt', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) => calls.push(id));
  Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('prompt'));

  await notificationService.requestPermission();
  platform.restore();

  expect(calls).toEqual(['diocese', 'prompt']);
});

test('getToken returns the raw device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'ab12' });

  expect(await notificationService.getToken()).toBe('ab12');
});

test('getToken times out after 10 s', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const errorMessage = notificationService.getToken().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await errorMessage).toBe('No push token within 10000 ms.');
});

test('the tap that launched the app is reported and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ linkPath: '/articles/7' }),
  );
  const listener = jest.fn();

  notificationService.addTapListener(listener);

  expect(listener.mock.calls).toEqual([['/articles/7']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  [{ linkPath: '/events/4' }, [['/events/4']]],
  [null, []],
])('a later tap with the data %j reports %j', (data, expectedCalls) => {
  const listener = jest.fn();
  notificationService.addTapListener(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
