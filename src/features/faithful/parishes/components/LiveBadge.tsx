import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components';
import { createStyles, durations, radius, sizes } from '@/theme';

export function LiveBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  // Reanimated skips the animation when the phone asks for reduced motion.
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: durations.livePulse }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View style={styles.badge}>
      <Animated.View style={[styles.dot, pulseStyle]} />
      <AppText variant="badge" color="onLive">
        {t('parishes.streams.live')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minHeight: sizes.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.full,
    backgroundColor: colors.live,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.onLive },
}));
