import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { motif, type PaletteName } from '@/theme';

import { Icon, type IconName } from '../icons/Icon';
import { ARCH_HEIGHT_RATIO, ARCH_PATH, ARCH_VIEW_BOX, listAngles, repeatPath } from './geometry';

const INNER_ARCH = 'M3 53V30C3 18 11.5 9 24 3.3C36.5 9 45 18 45 30V53Q45 55 43 55H5Q3 55 3 53Z';
const RAY = 'M0,0L-13.4,-50L13.4,-50Z';
const BRIGHT_RAYS = repeatPath(RAY, listAngles(6));
const DARK_RAYS = repeatPath(RAY, listAngles(6, 30));

/** The stained-glass arch as an SVG group on a 48×58 grid, with its medallion at (24, 33). */
export function ArchShape({ palette }: { palette: PaletteName }) {
  const id = useId();
  const colors = motif.palette[palette];

  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}glass`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.middle} />
          <Stop offset={0.5} stopColor={colors.deep} />
          <Stop offset={1} stopColor={colors.base} />
        </LinearGradient>
        <ClipPath id={`${id}clip`}>
          <Path d={INNER_ARCH} />
        </ClipPath>
      </Defs>
      <Path d={ARCH_PATH} fill={colors.base} />
      <G clipPath={`url(#${id}clip)`}>
        <Path d={ARCH_PATH} fill={`url(#${id}glass)`} />
        <G transform="translate(24 33)" stroke={colors.base} strokeWidth={0.7}>
          <Path d={BRIGHT_RAYS} fill={colors.bright} fillOpacity={0.42} />
          <Path d={DARK_RAYS} fill={colors.middle} fillOpacity={0.3} />
        </G>
      </G>
      <Path d={INNER_ARCH} fill="none" stroke={motif.stroke} strokeWidth={0.7} />
      <Circle cx={24} cy={33} r={14} fill={colors.base} stroke={motif.stroke} strokeWidth={0.7} />
    </G>
  );
}

interface ArchTileProps {
  palette: PaletteName;
  width?: number;
  icon?: IconName;
  /** Medallion content in place of an icon. */
  children?: ReactNode;
}

export function ArchTile({ palette, width = 76, icon, children }: ArchTileProps) {
  const height = width * ARCH_HEIGHT_RATIO;

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={ARCH_VIEW_BOX}>
        <ArchShape palette={palette} />
      </Svg>
      <View style={[styles.medallion, { top: width / 6 }]}>
        {icon ? <Icon name={icon} size={width * 0.36} tint={motif.highlight} isFilled /> : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
