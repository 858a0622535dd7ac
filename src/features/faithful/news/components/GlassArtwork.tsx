import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ArchShape, listAngles, repeatPath, RoseShape } from '@/components';
import { motif, type PaletteName } from '@/theme';
import { hashText } from '@/utils/text';

export type ArtworkLayout = 'thumbnail' | 'featured' | 'hero';

const GRID_SIZES = {
  thumbnail: { width: 96, height: 96 },
  featured: { width: 358, height: 260 },
  hero: { width: 390, height: 300 },
};
const RAYS = repeatPath('M0,0L-66,-500L66,-500Z', listAngles(12));
const QUATREFOIL = repeatPath('M0,0C-7,-4 -4,-9 0,-11.5C4,-9 7,-4 0,0Z', listAngles(4));

interface PlacementProps {
  palette: PaletteName;
  x: number;
  y: number;
  scale: number;
}

function PlacedRose({ palette, x, y, scale }: PlacementProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={RAYS} fill={motif.palette[palette].bright} opacity={0.06} />
      <Circle r={108} fill={motif.palette[palette].bright} opacity={0.12} />
      <RoseShape palette={palette} />
    </G>
  );
}

function PlacedArch({ palette, x, y, scale }: PlacementProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <G transform="translate(-24 -33)">
        <ArchShape palette={palette} />
      </G>
      <Path d={QUATREFOIL} fill={motif.highlight} />
      <Circle r={2.6} fill={motif.palette[palette].contrast} />
    </G>
  );
}

function renderWindows(layout: ArtworkLayout, palette: PaletteName, variant: number): ReactElement {
  if (layout === 'featured') return <PlacedRose palette={palette} x={262} y={72} scale={1.16} />;
  if (layout === 'hero') {
    return (
      <>
        <PlacedRose palette={palette} x={195} y={158} scale={0.94} />
        <PlacedArch palette={palette} x={53} y={218} scale={1.3} />
        <PlacedArch palette={palette} x={337} y={218} scale={1.3} />
      </>
    );
  }
  if (variant === 2) return <PlacedArch palette={palette} x={48} y={53} scale={1.2} />;
  if (variant === 1) return <PlacedRose palette={palette} x={78} y={82} scale={0.76} />;
  return <PlacedRose palette={palette} x={48} y={48} scale={0.41} />;
}

/** Stained glass that fills its parent. `seed` selects the palette and the variant. */
export const GlassArtwork = memo(function GlassArtwork({
  seed,
  layout,
}: {
  seed: number;
  layout: ArtworkLayout;
}) {
  const gradientId = useId();
  const { width, height } = GRID_SIZES[layout];
  const hash = hashText(String(seed));
  const palettes = motif.placeholderPaletteOrder;
  const palette = palettes[hash % palettes.length] ?? 'navy';

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={motif.palette[palette].deep} />
          <Stop offset={1} stopColor={motif.palette[palette].base} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {renderWindows(layout, palette, hash % 3)}
    </Svg>
  );
});
