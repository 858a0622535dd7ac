import { Dimensions } from 'react-native';

const REGULAR_PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function setWindow(overrides = {}) {
  const window = { ...REGULAR_PHONE, ...overrides };
  Dimensions.set({ window, screen: window });
}
