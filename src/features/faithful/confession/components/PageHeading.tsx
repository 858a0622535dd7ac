import { StyleSheet, View } from 'react-native';

import { AppText, ArchTile, type IconName } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { motif, spacing } from '@/theme';

interface PageHeadingProps {
  overline: string;
  title: string;
  icon: IconName;
  /** Replaces `icon` in the arch. */
  numeral?: string;
}

export function PageHeading({ overline, title, icon, numeral }: PageHeadingProps) {
  const { isCompact, isLargeText } = useLayout();

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <ArchTile palette="violet" width={72} icon={numeral ? undefined : icon}>
          <AppText variant="cardTitle" maxScale={1} style={styles.numeral}>
            {numeral}
          </AppText>
        </ArchTile>
      )}
      <View style={styles.text}>
        <AppText variant="overline" color="textAccent">
          {overline}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'title' : 'headline'}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
  numeral: { color: motif.highlight, letterSpacing: -0.8 },
});
