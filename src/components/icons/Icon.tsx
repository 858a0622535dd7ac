import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';
import { fonts } from '@/theme/fonts';

import { drawnIcons } from './drawnIcons';
import { glyphMap } from './glyphMap';

const RegularGlyph = createIconSet(glyphMap, 'PhosphorRegular', fonts.PhosphorRegular);
const FilledGlyph = createIconSet(glyphMap, 'PhosphorFill', fonts.PhosphorFill);

export type IconName = keyof typeof glyphMap | keyof typeof drawnIcons;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A literal colour for an icon on artwork; it replaces `color`. */
  tint?: string;
  isFilled?: boolean;
}

function isDrawnIcon(name: IconName): name is keyof typeof drawnIcons {
  return name in drawnIcons;
}

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = 24, color = 'textPrimary', tint, isFilled }: IconProps) {
  const { colors } = useTheme();
  const fill = tint ?? colors[color];
  const Glyph = isFilled ? FilledGlyph : RegularGlyph;

  return (
    <View aria-hidden style={name === 'navigation-arrow' && styles.mirrored}>
      {isDrawnIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          {drawnIcons[name](fill)}
        </Svg>
      ) : (
        <Glyph name={name} size={size} color={fill} />
      )}
    </View>
  );
}

// Phosphor's navigation arrow points left, like a mouse cursor.
const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
