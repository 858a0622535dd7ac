import 'react-native-gesture-handler/jestSetup';
import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { act } from 'react';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { apiMock } from './apiMock';
import { setNow } from './clock';
import { resetStores } from './mocks/zustand';
import { setWindow } from './window';

jest.mock('zustand', () => jest.requireActual('./mocks/zustand'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Testing Library would count a hidden icon's glyph as part of its control's name.
jest.mock('@expo/vector-icons/createIconSet', () => () => () => null);
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

// The test renderer has no native views, and a sheet looks up the tag of its scroll view.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
// The sheet library triggers a Reanimated warning about dependency arrays on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) =>
  globalThis.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify(),
);
// Cache expiry timers must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  setWindow();
  // On real timers, lists and sheets would update between a test's steps, outside `act`.
  setNow(Date.now());
  resetStores();
  await AsyncStorage.clear();
  apiMock.reset();
  onlineManager.setOnline(true);
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());
