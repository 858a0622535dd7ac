import type { TextStyle } from 'react-native';

export const typography = {
  timer: {
    fontFamily: 'Literata_500Medium',
    fontSize: 56,
    lineHeight: 64,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontFamily: 'Literata_600SemiBold',
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.4,
  },
  heroTitle: {
    fontFamily: 'Literata_600SemiBold',
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: 'Literata_600SemiBold',
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.3,
  },
  title: { fontFamily: 'Literata_600SemiBold', fontSize: 21, lineHeight: 28 },
  cardTitle: { fontFamily: 'Literata_600SemiBold', fontSize: 18, lineHeight: 24 },
  scripture: { fontFamily: 'Literata_400Regular', fontSize: 19, lineHeight: 30 },
  quote: { fontFamily: 'Literata_400Regular_Italic', fontSize: 18, lineHeight: 26 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 26 },
  bodySmall: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  listLabel: { fontFamily: 'Inter_500Medium', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 18 },
  overline: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 16, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const HEADING_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  timer: 1.3,
  display: 1.25,
  heroTitle: 1.3,
  headline: 1.4,
  title: 1.7,
  cardTitle: 1.7,
};

/** As in both platforms' type ramps, a heading stops growing until body text reaches its size. */
export function getVariantScale(variant: TextVariant, scale: number): number {
  const bodySizeScale = (scale * typography.body.fontSize) / typography[variant].fontSize;
  return Math.min(scale, Math.max(HEADING_SCALE_LIMITS[variant] ?? scale, bodySizeScale));
}

const LARGE_TEXT_SCALE = 1.3;
const MIN_REGULAR_TEXT_WIDTH = 300;
const LARGE_TEXT_LINE_HEIGHT_EM = 1.36;

/** On a narrow screen, text is large at a lower scale. */
export function isLargeTextScale(scale: number, screenWidth: number): boolean {
  return scale > LARGE_TEXT_SCALE || screenWidth / scale < MIN_REGULAR_TEXT_WIDTH;
}

/** Returns the unscaled line height. The short lines of large text need less leading. */
export function getLineHeight(variant: TextVariant, scale: number): number {
  const { fontSize, lineHeight } = typography[variant];
  return scale > LARGE_TEXT_SCALE
    ? Math.min(lineHeight, fontSize * LARGE_TEXT_LINE_HEIGHT_EM)
    : lineHeight;
}
