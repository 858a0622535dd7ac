import { View } from 'react-native';

import { ListSkeleton, RoseOutline, SkeletonBlock, SurfaceCard } from '@/components';
import { createStyles, spacing, useTheme } from '@/theme';

export function NewsSkeleton() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.list}>
      <SurfaceCard style={styles.card}>
        <View style={styles.picture}>
          <RoseOutline size={140} color={colors.borderStrong} opacity={0.45} />
        </View>
        <View style={styles.lines}>
          <SkeletonBlock width="36%" height={12} />
          <SkeletonBlock width="92%" />
          <SkeletonBlock width="60%" />
        </View>
      </SurfaceCard>
      <ListSkeleton rowCount={2} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.cardGap },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  picture: { alignItems: 'center', padding: spacing.lg, backgroundColor: colors.skeleton },
  lines: { gap: spacing.sm, padding: 14 },
}));
