export { colors, gradients, type ColorName } from './colors';
export { liturgicalColors, type LiturgicalColorName } from './liturgicalColors';
export { durations, PHOTO_POSITION, radius, sizes, spacing } from './metrics';
export { motif, type PaletteName } from './motif';
export { createStyles, ThemeContext, themes, useTheme, type Theme } from './themes';
export {
  getLineHeight,
  getVariantScale,
  isLargeTextScale,
  typography,
  type TextVariant,
} from './typography';
