import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

export interface DisplayService {
  /** Makes system dialogs and the keyboard follow the app's theme. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(tag: string): () => void;
}

export const displayService: DisplayService = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
  acquireWakeLock(tag) {
    // Both calls reject on Android when the activity is gone, and then no screen is left to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
