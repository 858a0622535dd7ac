import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, spacing } from '@/theme';

const COLORS = [gradients.imageScrim[1], gradients.imageScrim[0]] as const;

/** Keeps a light status bar legible over a photo. */
export function StatusBarScrim() {
  const height = useSafeAreaInsets().top + spacing.xxl;
  return <LinearGradient colors={COLORS} style={[styles.scrim, { height }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
