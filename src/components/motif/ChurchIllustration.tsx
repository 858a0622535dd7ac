import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { motif } from '@/theme';

import { CHURCH_VARIANTS, ChurchBuilding, type ChurchStyle } from './ChurchBuilding';

const FAR_HILLS = 'M-400 1V-20Q-290-52-190-26T0-22T190-34T400-14V1Z';
const NEAR_HILLS = 'M-400 1V-6Q-230-28-110-8T130-10T400-6V1Z';
const TREES_AND_GROUND = [
  'M-109 1Q-117-17-104-44Q-91-17-99 1Z',
  'M-125 1Q-133-12-120-30Q-107-12-115 1Z',
  'M-191 1Q-199-9-186-24Q-173-9-181 1Z',
  'M99 1Q91-14 104-36Q117-14 109 1Z',
  'M114 1Q106-19 119-48Q132-19 124 1Z',
  'M130 1Q122-10 135-26Q148-10 140 1Z',
  'M-400-0.5H400V200H-400Z',
].join('');

/** Consecutive values of `seed` cycle through all twelve pairs of building and palette. */
export function getChurchStyle(seed: number): ChurchStyle {
  const palettes = motif.placeholderPaletteOrder;
  // Without this offset, seeds at a regular interval could all share one palette.
  const cycleIndex = Math.floor((seed - 1) / (CHURCH_VARIANTS.length * palettes.length));
  return {
    variant: CHURCH_VARIANTS[(seed - 1) % CHURCH_VARIANTS.length] ?? 'spires',
    palette: palettes[(seed - 1 + cycleIndex) % palettes.length] ?? 'navy',
  };
}

interface ChurchSceneProps {
  /** A parish id. The default gives golden spires on navy. */
  seed?: number;
  /** In the drawing's units, in which the church is 157 high. */
  skyHeight?: number;
}

/** The church and its landscape as an SVG group, 800 wide, that stands on the origin. */
export function ChurchScene({ seed = 1, skyHeight = 175 }: ChurchSceneProps) {
  const gradientId = useId();
  const churchStyle = getChurchStyle(seed);
  const colors = motif.palette[churchStyle.palette];

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.base} />
          <Stop offset={0.333} stopColor={colors.deep} />
          <Stop offset={0.666} stopColor={colors.middle} />
          <Stop offset={1} stopColor={colors.horizon} />
        </LinearGradient>
      </Defs>
      <Rect x={-400} y={-skyHeight} width={800} height={skyHeight} fill={`url(#${gradientId})`} />
      <Circle cy={-44} r={150} fill={motif.highlight} fillOpacity={0.06} />
      <Circle cy={-44} r={118} fill={motif.highlight} fillOpacity={0.1} />
      <Circle cy={-44} r={88} fill={motif.highlight} fillOpacity={0.22} />
      <Path d={FAR_HILLS} fill={colors.deep} fillOpacity={0.6} />
      <Path d={NEAR_HILLS} fill={colors.base} fillOpacity={0.7} />
      <ChurchBuilding {...churchStyle} />
      <Path d={TREES_AND_GROUND} fill={colors.base} />
    </G>
  );
}

/** Fills its parent. `groundHeight` adds dark ground under the church, on which text can stand. */
export const ChurchIllustration = memo(function ChurchIllustration({
  seed,
  skyHeight = 175,
  groundHeight = 10,
}: ChurchSceneProps & { groundHeight?: number }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`-400 ${-skyHeight} 800 ${skyHeight + groundHeight}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <ChurchScene seed={seed} skyHeight={skyHeight} />
    </Svg>
  );
});
