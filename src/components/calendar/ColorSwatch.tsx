import { View } from 'react-native';

import { liturgicalColors, radius, useTheme, type LiturgicalColorName } from '@/theme';

interface ColorSwatchProps {
  color: LiturgicalColorName;
  size?: number;
  borderColor?: string;
}

export function ColorSwatch({ color, size = 12, borderColor }: ColorSwatchProps) {
  const { swatch, swatchBorder } = liturgicalColors[color][useTheme().scheme];

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        borderWidth: 1.5,
        borderColor: borderColor ?? swatchBorder,
        backgroundColor: swatch,
      }}
    />
  );
}
