import { createContext, use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useSettingsStore } from '@/services/settings/settingsStore';
import { typography, useTheme, type ColorName, type TextVariant } from '@/theme';
import { insertNonBreakingSpaces } from '@/utils/text';

// Like both platforms' own type ramps, large styles grow less than body text does.
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.3,
  display: 1.25,
  heroTitle: 1.3,
  headline: 1.4,
  title: 1.6,
  cardTitle: 1.7,
};

const LONG_WORD = /[^ \n-]{13}/;
// At this size "Przenajświętszej" still fits one line of a list row on the narrowest phone.
const MAX_LONG_WORD_FONT_SIZE = 26;

/** iOS does not hyphenate, so a heading with a long word stops growing before the word breaks. */
function getMaxScale(variant: TextVariant, content: ReactNode): number | undefined {
  const maxScale = MAX_SCALES[variant];
  if (maxScale && typeof content === 'string' && LONG_WORD.test(content))
    return Math.max(1, MAX_LONG_WORD_FONT_SIZE / typography[variant].fontSize);
  return maxScale;
}

/** Multiplies the size of the `isReading` text inside it. */
export const ReadingScaleContext = createContext(1);

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Scripture and prayers: also applies the user's reading size. */
  isReading?: boolean;
  /** Caps scaling, for text inside a shape of fixed size. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isReading = false,
  maxScale: customMaxScale,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const contextScale = use(ReadingScaleContext);
  const requestedScale = useSettingsStore(
    ({ textScale, readingScale }) => textScale * (isReading ? readingScale * contextScale : 1),
  );
  const content = typeof children === 'string' ? insertNonBreakingSpaces(children) : children;
  const maxScale = customMaxScale ?? getMaxScale(variant, content);
  const scale = Math.min(requestedScale, maxScale ?? Infinity);
  const font = typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={maxScale === undefined ? undefined : maxScale / scale}
      style={[
        font,
        {
          fontSize: font.fontSize * scale,
          lineHeight: font.lineHeight * scale,
          color: colors[color],
          textAlign: align,
        },
        style,
      ]}
      {...textProps}
    >
      {content}
    </Text>
  );
}
