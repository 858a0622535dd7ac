import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

import { displayService } from './display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('the System theme returns control to the phone', () => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  displayService.setColorScheme('system');

  expect(Appearance.setColorScheme).toHaveBeenCalledWith('auto');
});

test('releasing a wake lock uses the tag that acquired it', () => {
  const releaseWakeLock = displayService.acquireWakeLock('readings');

  releaseWakeLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('readings');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('readings');
});
