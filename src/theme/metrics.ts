export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  screenPadding: 16,
  cardPadding: 16,
  cardGap: 12,
};

export const radius = { sm: 8, md: 12, button: 16, card: 20, sheet: 28, full: 999 };

export const sizes = {
  minTouchTarget: 48,
  button: 56,
  chip: 48,
  input: 56,
  listRow: 56,
  navigationBar: 56,
  tabBar: 60,
  quickAction: 52,
  thumbnail: 96,
  badge: 28,
  checkbox: 28,
  weekRow: 7 * 48,
};

/** A centred crop of a tall picture would cut off faces and steeples. */
export const PHOTO_POSITION = { top: '20%', left: '50%' } as const;

export const shadows = {
  light: {
    card: '0 2px 8px rgba(26,40,69,0.06)',
    raised: '0 8px 20px rgba(26,40,69,0.12)',
    sheet: '0 -8px 28px rgba(12,19,34,0.18)',
  },
  dark: {
    card: '0 0 0 1px #2A3655',
    raised: '0 0 0 1px #2A3655, 0 8px 20px rgba(0,0,0,0.4)',
    sheet: '0 -8px 28px rgba(0,0,0,0.5)',
  },
};

export const durations = {
  fade: 200,
  livePulse: 1000,
  shimmer: 1500,
  toast: 5000,
};
