import type { ColorName } from '@/theme';

export const TONES = {
  accent: { foreground: 'onAccentContainer', background: 'accentContainer' },
  gold: { foreground: 'onAccent', background: 'accent' },
  neutral: { foreground: 'textPrimary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  live: { foreground: 'onLive', background: 'live' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
