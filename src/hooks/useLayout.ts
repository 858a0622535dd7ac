import { useWindowDimensions } from 'react-native';

import { useSettingsStore } from '@/services/settings/settingsStore';

interface Layout {
  width: number;
  /** The phone's font scale times the app's own text scale. */
  fontScale: number;
  /** Decoration beside text gives way, and rows stack. */
  isLargeText: boolean;
  /** Large text or a narrow phone: grids lose columns, and paired controls stack. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const dimensions = useWindowDimensions();
  const fontScale = dimensions.fontScale * useSettingsStore((settings) => settings.textScale);
  const isLargeText = fontScale > 1.3;
  return {
    width: dimensions.width,
    fontScale,
    isLargeText,
    isCompact: isLargeText || dimensions.width / fontScale < 375,
  };
}
