import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

import { AppText } from '../text/AppText';
import { DateBadge } from './DateBadge';

interface DatedHeadingProps {
  date: string;
  title: string;
  /** Lines under the title. They must state the date, because large text hides the badge. */
  children: ReactNode;
}

export function DatedHeading({ date, title, children }: DatedHeadingProps) {
  const { isLargeText } = useLayout();

  return (
    <View style={styles.heading}>
      {!isLargeText && <DateBadge date={date} />}
      <View style={styles.lines}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  lines: { flex: 1, gap: spacing.xs },
});
