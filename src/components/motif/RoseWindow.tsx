import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { motif, type PaletteName } from '@/theme';

import { listAngles, repeatCircle, repeatPath } from './geometry';

const SEGMENT_ANGLES = listAngles(12);
const VIEW_BOX = '-100 -100 200 200';
const PENDING_OPACITY = 0.22;
const PETALS = repeatPath('M0,-10C-13,-17 -9,-27 0,-32C9,-27 13,-17 0,-10Z', listAngles(6));
const PETAL_DOTS = repeatCircle(27, 3, listAngles(6, 30));
const CROSS = 'M0-8V8M-5.5-2.5H5.5';

function buildSegmentPaths(angles: number[]) {
  return {
    lancets: repeatPath(
      'M-7.6,-37L-14.6,-63C-16.5,-73 -8,-82 0,-87C8,-82 16.5,-73 14.6,-63L7.6,-37Q0,-39 -7.6,-37Z',
      angles,
    ),
    rightPanes: repeatPath('M1.2,-40.5L1.2,-60Q2,-65 6.5,-68Q11.5,-64 11.2,-60L5.8,-40Z', angles),
    leftPanes: repeatPath(
      'M-1.2,-40.5L-1.2,-60Q-2,-65 -6.5,-68Q-11.5,-64 -11.2,-60L-5.8,-40Z',
      angles,
    ),
    diamonds: repeatPath('M0,-81L5,-74L0,-67L-5,-74Z', angles),
    roundels: repeatCircle(
      81.5,
      5.2,
      angles.map((angle) => angle + 15),
    ),
    rimDots: repeatCircle(
      94.5,
      1.4,
      angles.flatMap((angle) => [angle, angle + 10, angle + 20]),
    ),
  };
}

const ALL_SEGMENTS = buildSegmentPaths(SEGMENT_ANGLES);
const OUTLINE = [
  ...Object.values(ALL_SEGMENTS),
  PETALS,
  PETAL_DOTS,
  CROSS,
  ...[99, 90, 34, 13].map((radius) => repeatCircle(0, radius, [0])),
].join('');

function Segments({ angles, palette }: { angles: number[]; palette: PaletteName }) {
  const colors = motif.palette[palette];
  const paths = angles.length === SEGMENT_ANGLES.length ? ALL_SEGMENTS : buildSegmentPaths(angles);
  if (angles.length === 0) return null;

  return (
    <>
      <Path d={paths.lancets} fill={colors.deep} />
      <Path d={paths.rightPanes} fill={colors.bright} stroke="none" />
      <Path d={paths.leftPanes} fill={colors.middle} stroke="none" />
      <Path d={paths.diamonds} fill={motif.highlight} stroke="none" />
      <Path d={paths.roundels} fill={colors.contrast} />
      <Path d={paths.rimDots} fill={motif.stroke} stroke="none" />
    </>
  );
}

interface RoseShapeProps {
  palette?: PaletteName;
  /** From 0 to 1. Segments beyond it are dimmed. */
  progress?: number;
}

/** The rose as an SVG group of radius 100 around the origin, for use in a larger drawing. */
export function RoseShape({ palette = 'navy', progress = 1 }: RoseShapeProps) {
  const colors = motif.palette[palette];
  const completedCount = Math.floor(progress * SEGMENT_ANGLES.length);

  return (
    <G stroke={motif.stroke} strokeWidth={0.9} strokeLinejoin="round">
      <Circle r={99} fill={colors.base} strokeWidth={1.4} />
      <Circle r={90} fill={colors.deep} fillOpacity={0.35} />
      <Segments angles={SEGMENT_ANGLES.slice(0, completedCount)} palette={palette} />
      <G opacity={PENDING_OPACITY}>
        <Segments angles={SEGMENT_ANGLES.slice(completedCount)} palette={palette} />
      </G>
      <Circle r={34} fill={colors.base} />
      <Path d={PETALS} fill={colors.middle} />
      <Path d={PETAL_DOTS} fill={motif.accent} stroke="none" />
      <Circle r={13} fill={motif.highlight} />
      <Path d={CROSS} stroke={colors.base} strokeWidth={2.4} fill="none" />
    </G>
  );
}

export const RoseWindow = memo(function RoseWindow({
  size,
  ...shapeProps
}: RoseShapeProps & { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <RoseShape {...shapeProps} />
    </Svg>
  );
});

export function RoseOutline({
  size,
  color,
  opacity = 1,
}: {
  size: number;
  color: string;
  opacity?: number;
}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={OUTLINE} fill="none" stroke={color} strokeWidth={0.8} opacity={opacity} />
    </Svg>
  );
}
