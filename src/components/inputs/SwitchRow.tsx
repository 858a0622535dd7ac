import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLayout } from '@/hooks/useLayout';
import { createStyles, durations, radius } from '@/theme';

import { AppPressable } from '../buttons/AppPressable';
import { RowContent, type RowContentProps } from '../lists/ListRow';
import { rowStyles } from '../lists/rowStyles';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it one large target and one screen-reader stop. */
export function SwitchRow({ value, onChange, disabled, ...contentProps }: SwitchRowProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fade }) }],
  }));

  return (
    <AppPressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[rowStyles.row, isLargeText && styles.stackedRow]}
    >
      <View style={[styles.content, isLargeText ? styles.stackedContent : styles.inlineContent]}>
        <RowContent {...contentProps} />
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: rowStyles.row.gap },
  inlineContent: { flex: 1 },
  stackedContent: { width: '100%' },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.full, backgroundColor: colors.onBrand },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
