import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

interface ScreenProps {
  /** Set it when the content draws under the status bar and applies the top inset itself. */
  statusBarStyle?: 'light' | 'dark';
  children: ReactNode;
}

export function Screen({ statusBarStyle, children }: ScreenProps) {
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: statusBarStyle ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {isFocused && <StatusBar style={statusBarStyle ?? (scheme === 'dark' ? 'light' : 'dark')} />}
      {children}
    </View>
  );
}
