import type { MixedStyleDeclaration } from '@native-html/render';

import {
  getLineHeight,
  getVariantScale,
  spacing,
  typography,
  type TextVariant,
  type Theme,
} from '@/theme';

export const FONT_FAMILIES = Object.values(typography).map((font) => font.fontFamily);

export function createHtmlStyles({ colors }: Theme, textScale: number) {
  // The bundled fonts select weight and slant by family, so both stay `normal`.
  function getFace(variant: TextVariant): MixedStyleDeclaration {
    return {
      fontFamily: typography[variant].fontFamily,
      fontWeight: 'normal',
      fontStyle: 'normal',
    };
  }
  function getFont(variant: TextVariant, scale = textScale): MixedStyleDeclaration {
    return {
      ...getFace(variant),
      fontSize: typography[variant].fontSize * scale,
      lineHeight: getLineHeight(variant, scale) * scale,
    };
  }

  const block = { marginTop: 0, marginBottom: spacing.md, marginLeft: 0, marginRight: 0 };
  const headingMargins = { marginTop: spacing.sm, marginBottom: spacing.sm };
  const heading = { ...getFont('title', getVariantScale('title', textScale)), ...headingMargins };
  const subheading = { ...getFont('cardTitle'), ...headingMargins };
  const caption = { ...getFont('caption'), color: colors.textSecondary };

  const tagsStyles: Record<string, MixedStyleDeclaration> = {
    p: block,
    div: block,
    figure: block,
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    strong: getFace('label'),
    b: getFace('label'),
    em: getFace('quote'),
    i: getFace('quote'),
    a: { color: colors.info, textDecorationColor: colors.info },
    blockquote: {
      ...block,
      ...getFont('quote'),
      paddingLeft: spacing.lg,
      borderLeftWidth: 3,
      borderLeftColor: colors.accent,
    },
    hr: { ...block, backgroundColor: colors.border },
    figcaption: caption,
    caption,
    td: getFont('bodySmall'),
    th: getFont('label'),
  };
  return { baseStyle: { ...getFont('body'), color: colors.textPrimary }, tagsStyles };
}
