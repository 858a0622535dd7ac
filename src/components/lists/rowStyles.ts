import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
  },
  text: { flex: 1, gap: 2, paddingVertical: 3 },
});
