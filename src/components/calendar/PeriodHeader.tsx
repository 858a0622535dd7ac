import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { MAX_DATE, MIN_DATE } from '@/utils/dates';

import { IconButton } from '../buttons/IconButton';

interface PeriodLink {
  label: string;
  date: string;
}

interface PeriodHeaderProps {
  previous: PeriodLink;
  next: PeriodLink;
  onChange: (date: string) => void;
  minDate?: string;
  buttonVariant?: 'plain' | 'muted';
  children: ReactNode;
}

/** The name of a day, week or month, between arrows to its neighbours. */
export function PeriodHeader({
  previous,
  next,
  onChange,
  minDate = MIN_DATE,
  buttonVariant = 'plain',
  children,
}: PeriodHeaderProps) {
  return (
    <View style={[styles.row, buttonVariant === 'plain' && styles.plainRow]}>
      <IconButton
        variant={buttonVariant}
        icon="caret-left"
        label={previous.label}
        disabled={previous.date < minDate}
        onPress={() => onChange(previous.date)}
      />
      <View aria-live="polite" style={styles.title}>
        {children}
      </View>
      <IconButton
        variant={buttonVariant}
        icon="caret-right"
        label={next.label}
        disabled={next.date > MAX_DATE}
        onPress={() => onChange(next.date)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // A plain arrow has no visible edge, so its target may extend into the padding.
  plainRow: { marginHorizontal: -spacing.sm },
  title: { flex: 1, paddingHorizontal: 2 },
});
