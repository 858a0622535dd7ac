import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

/** Icons that the icon font lacks, on a 24×24 grid. */
export const drawnIcons = {
  saint: (color) => (
    <G fill={color}>
      <Ellipse cx={12} cy={3} rx={6} ry={2} fill="none" stroke={color} strokeWidth={1.3} />
      <Circle cx={12} cy={10.4} r={3.9} />
      <Path d="M4 22.5C4 18 7.4 15.6 12 15.6S20 18 20 22.5Z" />
    </G>
  ),
  monstrance: (color) => (
    <G fill="none" stroke={color} strokeWidth={1.5} strokeLinecap="round">
      <Circle cx={12} cy={9} r={3} fill={color} />
      {RAY_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={`M12 3.8V${angle % 60 ? 2.4 : 1}`}
          transform={`rotate(${angle} 12 9)`}
        />
      ))}
      <Path d="M12 15V21M8 23Q12 19 16 23Z" />
    </G>
  ),
  candle: (color) => (
    <G fill={color}>
      <Path d="M12 1C14.2 3.6 15 5.2 15 6.4A3 3 0 0 1 9 6.4C9 5.2 9.8 3.6 12 1Z" />
      <Path d="M9.5 11H14.5Q15.5 11 15.5 12V20H19Q20 20 20 21.2T19 22.5H5Q4 22.5 4 21.2T5 20H8.5V12Q8.5 11 9.5 11Z" />
    </G>
  ),
} satisfies Record<string, (color: string) => ReactElement>;
