import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  variant?: 'title' | 'overline';
  trailing?: ReactNode;
}

export function SectionHeader({ title, variant = 'title', trailing }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'textAccent' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  title: { flexShrink: 1 },
});
