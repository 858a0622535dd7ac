import { G, Path } from 'react-native-svg';

import { motif, type PaletteName } from '@/theme';

import { RoseShape } from './RoseWindow';

export const CHURCH_VARIANTS = ['spires', 'domes', 'singleTower'] as const;

const SPIRE = { path: 'M0 0H17L0-45Z', light: motif.accent, shade: motif.roofShade };
const DOME = {
  path: 'M0 0H14C21-15 6-15 5-23V-29Q9-35 0-44Z',
  light: motif.dome,
  shade: motif.domeShade,
};

function buildLancet(centreX: number, bottom: number, width: number, height: number): string {
  const half = width / 2;
  const top = bottom - height;
  const shoulder = top + width * 0.72;
  const curve = top + width * 0.2;
  return `M${centreX - half} ${bottom}V${shoulder}Q${centreX - half} ${curve} ${centreX} ${top}Q${centreX + half} ${curve} ${centreX + half} ${shoulder}V${bottom}Z`;
}

const TWIN_TOWERS = {
  nave: 'M-84 0V-26L-58-42H-30V-80L0-104L30-80V-42H58L84-26V0Z',
  eaves: 'M-87-24L-58-42M87-24L58-42M-30-80L0-104L30-80',
  crosses: 'M0-104v-13M-4-113h8M-44-140v-13M-48-149h8M44-140v-13M40-149h8',
  towerTransforms: ['translate(-44 0)', 'translate(44 0)'],
  windows: [-1, 1]
    .map((side) => buildLancet(side * 44, -22, 9, 28) + buildLancet(side * 71, -9, 7, 15))
    .join(''),
  roseTransform: 'translate(0 -63) scale(0.23)',
};
const SINGLE_TOWER = {
  nave: 'M-62 0V-34L-20-66H20L62-34V0Z',
  eaves: 'M-66-31L-20-66H20L66-31',
  crosses: 'M0-144v-13M-4-153h8',
  towerTransforms: ['scale(1.27 1.03)'],
  windows: [-48, -33, 33, 48].map((centreX) => buildLancet(centreX, -10, 8, 21)).join(''),
  roseTransform: 'translate(0 -50) scale(0.125)',
};
const BELFRY_WINDOWS = buildLancet(-5, -71, 6, 19) + buildLancet(5, -71, 6, 19);

export interface ChurchStyle {
  variant: (typeof CHURCH_VARIANTS)[number];
  palette: PaletteName;
}

/** An SVG group, 174 wide and 157 high, that stands on the origin. */
export function ChurchBuilding({ variant, palette }: ChurchStyle) {
  const { deep } = motif.palette[palette];
  const shape = variant === 'singleTower' ? SINGLE_TOWER : TWIN_TOWERS;
  const roof = variant === 'domes' ? DOME : SPIRE;

  return (
    <G>
      <Path d={shape.nave} fill={motif.wallShade} />
      <Path d={shape.crosses} stroke={motif.highlight} strokeWidth={1.6} />
      <Path d={shape.eaves} fill="none" stroke={motif.accent} strokeWidth={3} />
      {shape.towerTransforms.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d="M-15 0V-98H15V0Z" fill={motif.wall} />
          <Path d="M10 0V-98h5V0Z" fill={motif.wallShade} fillOpacity={0.55} />
          <Path d={roof.path} transform="translate(0 -98)" fill={roof.shade} />
          <Path d={roof.path} transform="translate(0 -98) scale(-1 1)" fill={roof.light} />
          <Path d={BELFRY_WINDOWS} fill={deep} />
          <Path d="M-16-64h32M-17-97h34" stroke={motif.wallShade} strokeWidth={2.4} />
        </G>
      ))}
      <G transform={shape.roseTransform}>
        <RoseShape palette={palette} />
      </G>
      <Path d={buildLancet(0, 0, 27, 35)} fill={motif.portal} />
      <Path d={shape.windows + buildLancet(0, 0, 19, 30)} fill={deep} />
      <Path d="M0-29V0" stroke={motif.stroke} strokeWidth={0.8} />
    </G>
  );
}
