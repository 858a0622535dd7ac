import { useId } from 'react';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { RoseShape } from '@/components';
import { motif, useTheme } from '@/theme';

const RING_RADIUS = 116;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface TimerRoseProps {
  size: number;
  /** From 0 to 1. At 0 the whole rose is lit, since the timer is optional. */
  progress: number;
}

export function TimerRose({ size, progress }: TimerRoseProps) {
  const glowId = useId();
  const { colors } = useTheme();
  const glowColor = motif.palette.navy.bright;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-140 -140 280 280">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.6} stopColor={glowColor} stopOpacity={0.3} />
          <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={140} fill={`url(#${glowId})`} />
      <RoseShape progress={progress || 1} />
      <G transform="rotate(-90)" fill="none" strokeWidth={5}>
        <Circle r={RING_RADIUS} stroke={colors.brandSurfaceRaised} />
        <Circle
          r={RING_RADIUS}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
        />
      </G>
      <Circle
        cy={-RING_RADIUS}
        r={7}
        fill={motif.highlight}
        transform={`rotate(${360 * progress})`}
      />
    </Svg>
  );
}
