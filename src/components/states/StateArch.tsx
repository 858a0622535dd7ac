import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { motif, radius, useTheme } from '@/theme';

import { Icon, type IconName } from '../icons/Icon';
import { RoseOutline } from '../motif/RoseWindow';

const ARCH = 'M0 280V150C0 80 46 30 110 0C174 30 220 80 220 150V280Z';
const FRAME = 'M-9 280V150C-9 75 40 22 110-10C180 22 229 75 229 150V280';
const HEIGHT_RATIO = 292 / 240;

interface StateArchProps {
  width: number;
  icon: IconName;
  artwork?: ReactNode;
}

export function StateArch({ width, icon, artwork }: StateArchProps) {
  const clipId = useId();
  const { colors } = useTheme();
  const centreStyle = [StyleSheet.absoluteFill, styles.centre, { top: width * 0.28 }];
  const badgeSize = width * 0.29;

  return (
    <View aria-hidden style={styles.arch}>
      <Svg width={width} height={width * HEIGHT_RATIO} viewBox="-10 -12 240 292">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={ARCH} />
          </ClipPath>
        </Defs>
        <Path d={FRAME} fill="none" stroke={motif.stroke} strokeWidth={1.5} />
        <Path d={ARCH} fill={colors.skeleton} />
        <G clipPath={`url(#${clipId})`}>{artwork}</G>
      </Svg>
      {!artwork && (
        <>
          <View style={centreStyle}>
            <RoseOutline size={width * 0.77} color={colors.borderStrong} opacity={0.7} />
          </View>
          <View style={centreStyle}>
            <View
              style={[
                styles.centre,
                styles.badge,
                { width: badgeSize, height: badgeSize, backgroundColor: colors.primary },
              ]}
            >
              <Icon name={icon} size={badgeSize * 0.55} color="onPrimary" />
            </View>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arch: { alignSelf: 'center' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: radius.full },
});
