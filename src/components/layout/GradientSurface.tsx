import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradients } from '@/theme';

interface GradientSurfaceProps {
  colors?: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A diagonal gradient, navy by default, that clips its artwork. */
export function GradientSurface({
  colors = gradients.brand,
  style,
  children,
}: GradientSurfaceProps) {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ surface: { overflow: 'hidden' } });
