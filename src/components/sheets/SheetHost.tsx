import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetStore = create(() => ({ count: 0 }));

export function useSheetRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetStore.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenSheetStore.setState(({ count }) => ({ count: count - 1 }));
  }, [isOpen]);
}

/** A sheet is no native modal, so `children` must be hidden from screen readers behind it. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetStore(({ count }) => count > 0);

  return (
    <BottomSheetModalProvider>
      <View
        // A view that starts out flattened would reattach its native children on each change.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
