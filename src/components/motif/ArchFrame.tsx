import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

import { ARCH_HEIGHT_RATIO, ARCH_PATH, ARCH_VIEW_BOX } from './geometry';

interface ArchFrameProps {
  width: number;
  /** Without it the arch is not drawn, and its content keeps the same position. */
  fill?: ColorName;
  children: ReactNode;
}

/** A flat arch with centred content. */
export function ArchFrame({ width, fill, children }: ArchFrameProps) {
  const { colors } = useTheme();
  const height = width * ARCH_HEIGHT_RATIO;

  return (
    <View style={{ width, height }}>
      {fill && (
        <Svg aria-hidden width={width} height={height} viewBox={ARCH_VIEW_BOX}>
          <Path d={ARCH_PATH} fill={colors[fill]} />
        </Svg>
      )}
      <View style={[StyleSheet.absoluteFill, styles.content, { paddingTop: width / 6 }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
