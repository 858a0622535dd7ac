import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

/** Decorative streets that fill their parent. They depict no real place. */
export function MapPattern() {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 96 72"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={96} height={72} fill={colors.surfaceMuted} />
      <Path d="M62 0H96V24L66 28Z" fill={colors.successContainer} />
      <Path d="M-4 54Q24 42 44 76" fill="none" stroke={colors.infoContainer} strokeWidth={7} />
      <Path
        d="M0 30L96 22M28 0L36 72M62 0L56 72M58 46L96 56"
        fill="none"
        stroke={colors.surface}
        strokeWidth={3}
      />
    </Svg>
  );
}

export function MapMarker({ height, isSelected }: { height: number; isSelected?: boolean }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={height * 0.75} height={height} viewBox="0 0 30 40">
        <Path
          d="M15 39C9 30 2 23 2 14A13 13 0 0 1 28 14C28 23 21 30 15 39Z"
          fill={isSelected ? colors.accent : colors.brandSurface}
          stroke={colors.onBrand}
          strokeWidth={1.5}
        />
        <Path
          d="M15 7V23M10 12.5H20"
          stroke={isSelected ? colors.onAccent : colors.accent}
          strokeWidth={2.4}
        />
      </Svg>
    </View>
  );
}
