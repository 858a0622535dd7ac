import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { listAngles, repeatPath } from './geometry';

const RADIUS = 400;
const RAYS = repeatPath(`M0,0L-26,-${RADIUS}L26,-${RADIUS}Z`, listAngles(24));

/** A glow with rays around the centre of its parent. An ancestor clips it. */
export function LightRays({ color, glowRadius }: { color: string; glowRadius: number }) {
  const id = useId();

  return (
    <View aria-hidden style={styles.rays}>
      <Svg
        width={2 * RADIUS}
        height={2 * RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      >
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0.45} stopColor={color} stopOpacity={0.4} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS} fill={`url(#${id})`} opacity={0.14} />
        <Circle r={glowRadius} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rays: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -RADIUS,
    marginTop: -RADIUS,
    pointerEvents: 'none',
  },
});
