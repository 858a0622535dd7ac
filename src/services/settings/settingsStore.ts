import { createPersistedStore } from './createPersistedStore';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'pl' | 'en';
  /** Multiplies the phone's font scale for all text. */
  textScale: number;
  /** Multiplies the size of Scripture and prayers further. */
  readingScale: number;
  isUsageEnabled: boolean;
}

export const useSettingsStore = createPersistedStore<Settings>(
  { name: 'settings', version: 1 },
  () => ({
    theme: 'system',
    language: 'system',
    textScale: 1,
    readingScale: 1,
    isUsageEnabled: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
