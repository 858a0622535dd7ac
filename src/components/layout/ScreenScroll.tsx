import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for a field's error or counter between the caret and the keyboard.
const KEYBOARD_CLEARANCE = 96;

export function FormScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

interface ScreenScrollProps {
  onRefresh?: () => Promise<unknown>;
  /** Keeps the focused text field above the keyboard. */
  isForm?: boolean;
  children: ReactNode;
}

/** A screen's scrolling body, with the standard padding and gap. */
export function ScreenScroll({ onRefresh, isForm, children }: ScreenScrollProps) {
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: useRefreshControl(onRefresh),
    contentContainerStyle: [styles.content, { paddingBottom: useBottomInset() + spacing.lg }],
  } as const;

  if (isForm) return <FormScrollView {...scrollProps}>{children}</FormScrollView>;
  return <ScrollView {...scrollProps}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.xs,
  },
});
