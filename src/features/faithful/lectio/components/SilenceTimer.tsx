import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, ControlRow, LabeledButton, Stepper } from '@/components';
import { formatDuration } from '@/i18n/format';
import { spacing } from '@/theme';

import { useCountdown } from '../hooks/useCountdown';
import { TimerRose } from './TimerRose';

const DEFAULT_MINUTES = 5;
const MIN_MINUTES = 1;
const MAX_MINUTES = 10;
// The height of everything else on the screen, so that the controls fit without scrolling.
const RESERVED_HEIGHT = 550;

export function SilenceTimer() {
  const { t } = useTranslation();
  const roseSize = Math.min(300, Math.max(140, useWindowDimensions().height - RESERVED_HEIGHT));

  // No sound: people pray in church, and the audio session ignores the silent switch.
  const signalEnd = () => {
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    AccessibilityInfo.announceForAccessibility(t('prayer.lectio.timer.finished'));
  };
  const {
    totalSeconds,
    remainingSeconds,
    isRunning,
    startCountdown,
    pauseCountdown,
    resetCountdown,
  } = useCountdown(DEFAULT_MINUTES * 60, signalEnd);

  return (
    <>
      <View style={styles.clock}>
        <TimerRose size={roseSize} progress={1 - remainingSeconds / totalSeconds} />
        <AppText role="timer" variant="timer">
          {formatDuration(remainingSeconds)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t(
            remainingSeconds > 0 ? 'prayer.lectio.timer.remaining' : 'prayer.lectio.timer.finished',
          )}
        </AppText>
      </View>
      <ControlRow>
        <Stepper
          label={t('prayer.lectio.timer.duration')}
          value={totalSeconds / 60}
          min={MIN_MINUTES}
          max={MAX_MINUTES}
          formatValue={(minutes) => t('prayer.lectio.timer.minutes', { minutes })}
          onChange={(minutes) => resetCountdown(minutes * 60)}
        />
        <LabeledButton
          variant="navy"
          icon={isRunning ? 'pause' : 'play'}
          isIconFilled
          label={t(isRunning ? 'prayer.lectio.timer.pause' : 'prayer.lectio.timer.start')}
          onPress={isRunning ? pauseCountdown : startCountdown}
        />
      </ControlRow>
    </>
  );
}

const styles = StyleSheet.create({
  clock: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xs },
});
