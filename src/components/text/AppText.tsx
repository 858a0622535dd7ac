import { Children, createContext, use, type ReactNode } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';

import { useSettingsStore } from '@/services/settings/settingsStore';
import {
  getLineHeight,
  getVariantScale,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '@/theme';

import { SOFT_HYPHEN, typesetText } from './typesetting';

/** Multiplies the size of the `isReading` text inside it. */
export const ReadingScaleContext = createContext(1);

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Scripture and prayers: also applies the user's reading size. */
  isReading?: boolean;
  /** Caps scaling, for text in a bar or a shape of fixed size. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isReading = false,
  maxScale = Infinity,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { width: screenWidth, fontScale: systemScale } = useWindowDimensions();
  const contextScale = use(ReadingScaleContext);
  const appScale = useSettingsStore(
    ({ textScale, readingScale }) => textScale * (isReading ? readingScale * contextScale : 1),
  );
  const font = typography[variant];
  const totalScale = Math.min(getVariantScale(variant, appScale * systemScale), maxScale);

  const typesetChild = (child: ReactNode): ReactNode =>
    typeof child === 'string'
      ? typesetText(child, { variant, scale: totalScale, screenWidth })
      : child;
  const content = Array.isArray(children)
    ? Children.map(children, typesetChild)
    : typesetChild(children);
  // A screen reader may pause at each soft hyphen.
  const spokenText =
    typeof content === 'string' && content.includes(SOFT_HYPHEN) ? String(children) : undefined;

  return (
    <Text
      aria-label={spokenText}
      // `totalScale` includes the phone's scale. It is applied here, because on Android
      // `maxFontSizeMultiplier` caps the font size but not the line height.
      allowFontScaling={false}
      // By default Android ignores soft hyphens.
      android_hyphenationFrequency={totalScale > 1 || spokenText ? 'normal' : 'none'}
      style={[
        font,
        {
          fontSize: font.fontSize * totalScale,
          lineHeight: getLineHeight(variant, totalScale) * totalScale,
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
