import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, spacing } from '@/theme';

import { Screen } from './Screen';
import { FormScrollView } from './ScreenScroll';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

export const HERO_OVERLAP = 32;

interface HeroScreenProps {
  /** Draws under the status bar, so it applies the top inset itself. */
  hero: ReactNode;
  /** How far the first child covers the hero. */
  overlap?: number;
  statusBarStyle?: 'light' | 'dark';
  /** Covers the status bar once content scrolls under it. */
  statusBarColor?: string;
  onRefresh?: () => Promise<unknown>;
  /** Keeps the focused text field above the keyboard. */
  isForm?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function HeroScreen({
  hero,
  overlap = HERO_OVERLAP,
  statusBarStyle = 'light',
  statusBarColor = gradients.brand[0],
  onRefresh,
  isForm,
  footer,
  children,
}: HeroScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, top);
  const [isScrolled, setIsScrolled] = useState(false);
  const ScrollContainer = isForm ? FormScrollView : ScrollView;

  return (
    <Screen statusBarStyle={statusBarStyle}>
      <ScrollContainer
        refreshControl={refreshControl}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
        scrollEventThrottle={32}
      >
        {hero}
        <View
          style={[
            styles.content,
            { marginTop: -overlap, paddingBottom: (footer ? 0 : bottomInset) + spacing.lg },
          ]}
        >
          {children}
        </View>
      </ScrollContainer>
      {isScrolled && (
        <View style={[styles.statusBar, { height: top, backgroundColor: statusBarColor }]} />
      )}
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.screenPadding },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
