import { View, type StyleProp, type ViewStyle } from 'react-native';

import { motif, type PaletteName } from '@/theme';

import { LightRays } from './LightRays';
import { RoseWindow } from './RoseWindow';

interface RadiantRoseProps {
  size: number;
  palette?: PaletteName;
  style?: StyleProp<ViewStyle>;
}

/** The rose window with its glow and rays, for a `GradientSurface`. */
export function RadiantRose({ size, palette = 'navy', style }: RadiantRoseProps) {
  return (
    <View style={[{ width: size, height: size }, style]}>
      <LightRays color={motif.palette[palette].bright} glowRadius={size * 0.75} />
      <View>
        <RoseWindow size={size} palette={palette} />
      </View>
    </View>
  );
}
