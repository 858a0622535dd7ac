import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, color = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.full } });
