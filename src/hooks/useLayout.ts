import { useWindowDimensions } from 'react-native';

import { useSettingsStore } from '@/services/settings/settingsStore';
import { isLargeTextScale, sizes, spacing } from '@/theme';

interface Layout {
  width: number;
  /** The phone's font scale times the app's own text scale. */
  fontScale: number;
  /** Decoration beside text gives way, and rows stack. */
  isLargeText: boolean;
  /** Large text or a narrow phone: grids lose columns, and paired controls stack. */
  isCompact: boolean;
  /** Seven days do not fit one row: weeks take two rows, and month grids give way. */
  isWeekWrapped: boolean;
  /** Few lines fit the screen, so a drawing above the text gives way. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const dimensions = useWindowDimensions();
  const fontScale = dimensions.fontScale * useSettingsStore((settings) => settings.textScale);
  const isLargeText = isLargeTextScale(fontScale, dimensions.width);
  return {
    width: dimensions.width,
    fontScale,
    isLargeText,
    isCompact: isLargeText || dimensions.width / fontScale < 375,
    isWeekWrapped: isLargeText || dimensions.width < sizes.weekRow + 2 * spacing.sm,
    isShort: dimensions.height / fontScale < 420,
  };
}
