import { StyleSheet, View } from 'react-native';

import { RoseOutline, SkeletonBlock, SkeletonGroup } from '@/components';
import { spacing, useTheme } from '@/theme';

export function TodaySkeleton() {
  const { colors } = useTheme();

  return (
    <SkeletonGroup>
      <View style={styles.row}>
        <View style={styles.lines}>
          <SkeletonBlock width="60%" height={12} />
          <SkeletonBlock height={28} />
          <SkeletonBlock width="80%" height={28} />
        </View>
        <RoseOutline size={170} color={colors.borderStrong} opacity={0.5} />
      </View>
      <SkeletonBlock height={108} />
      <View style={styles.row}>
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBlock key={index} width="21%" height={92} />
        ))}
      </View>
      <SkeletonBlock height={96} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.md, paddingRight: spacing.lg },
});
