import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

/** Puts controls side by side, and stacks them when they do not fit or the text is large. */
export function ControlRow({ children }: { children: ReactNode }) {
  const { isLargeText } = useLayout();
  if (isLargeText) return <View style={styles.column}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
