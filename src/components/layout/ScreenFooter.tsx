import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { useBottomInset } from './useBottomInset';

export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
