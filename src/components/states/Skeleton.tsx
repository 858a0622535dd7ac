import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radius, sizes, spacing, useTheme } from '@/theme';

import { SurfaceCard } from '../layout/SurfaceCard';
import { RoseOutline } from '../motif/RoseWindow';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 16 }: SkeletonBlockProps) {
  const { colors } = useTheme();
  const offsetPercent = useSharedValue(-100);
  // Reanimated skips the animation when the phone asks for reduced motion.
  useEffect(
    () => offsetPercent.set(withRepeat(withTiming(100, { duration: durations.shimmer }), -1)),
    [offsetPercent],
  );
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  return (
    <View style={[styles.block, { width, height, backgroundColor: colors.skeleton }]}>
      <Animated.View style={[styles.fill, shimmerStyle]}>
        <LinearGradient
          colors={[colors.skeleton, colors.skeletonHighlight, colors.skeleton]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fill}
        />
      </Animated.View>
    </View>
  );
}

/** Announces its blocks to a screen reader as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {children}
    </View>
  );
}

export function ListSkeleton({
  rowCount = 5,
  thumbnailSize = sizes.thumbnail,
}: {
  rowCount?: number;
  thumbnailSize?: number;
}) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} style={styles.row}>
          <SkeletonBlock width={thumbnailSize} height={thumbnailSize} />
          <View style={styles.lines}>
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="92%" />
            <SkeletonBlock width="62%" />
          </View>
        </SurfaceCard>
      ))}
    </SkeletonGroup>
  );
}

function PictureSkeleton() {
  const { colors } = useTheme();

  return (
    <SurfaceCard style={styles.pictureCard}>
      <View style={[styles.picture, { backgroundColor: colors.skeleton }]}>
        <RoseOutline size={140} color={colors.borderStrong} opacity={0.45} />
      </View>
      <View style={styles.title}>
        <SkeletonBlock width="36%" height={12} />
        <SkeletonBlock width="92%" />
        <SkeletonBlock width="60%" />
      </View>
    </SurfaceCard>
  );
}

/** For a page that starts with a picture and a title. */
export function HeroSkeleton({
  children = <TextSkeleton lineCount={7} />,
}: {
  children?: ReactNode;
}) {
  return (
    <View style={styles.group}>
      <PictureSkeleton />
      {children}
    </View>
  );
}

export function TextSkeleton({ lineCount = 12 }: { lineCount?: number }) {
  return (
    <SurfaceCard>
      <SkeletonGroup>
        <SkeletonBlock width="45%" height={12} />
        {Array.from({ length: lineCount }, (_, index) => (
          <SkeletonBlock key={index} width={`${100 - ((index * 17) % 30)}%`} />
        ))}
      </SkeletonGroup>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', borderRadius: radius.md },
  fill: { flex: 1 },
  group: { gap: spacing.cardGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  pictureCard: { gap: 0, padding: 0, overflow: 'hidden' },
  picture: { alignItems: 'center', padding: spacing.lg },
  title: { gap: spacing.sm, padding: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
