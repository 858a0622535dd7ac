export { colors, gradients, type ColorName } from './colors';
export { liturgicalColors, type LiturgicalColorName } from './liturgicalColors';
export { durations, radius, sizes, spacing } from './metrics';
export { motif, type PaletteName } from './motif';
export { createStyles, ThemeContext, themes, useTheme, type Theme } from './themes';
export {
  getLineHeight,
  getVariantScale,
  LARGE_TEXT_SCALE,
  typography,
  type TextVariant,
} from './typography';
