import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { formatDuration } from '@/i18n/format';
import { sizes, spacing, useTheme } from '@/theme';

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // While the user drags, playback ticks must not move the thumb.
  const [dragStartSeconds, setDragStartSeconds] = useState<number>();

  const handleSlidingComplete = (seconds: number) => {
    setDragStartSeconds(undefined);
    onSeek(seconds);
  };

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="onBrandSecondary" maxScale={1.4}>
        {formatDuration(positionSeconds)}
      </AppText>
      <Slider
        aria-label={t('liturgy.audio.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSeconds)}
        aria-valuenow={Math.floor(positionSeconds)}
        value={dragStartSeconds ?? positionSeconds}
        maximumValue={durationSeconds}
        tapToSeek
        onSlidingStart={() => setDragStartSeconds(positionSeconds)}
        onSlidingComplete={handleSlidingComplete}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.onBrandSecondary}
        thumbTintColor={colors.onBrand}
        thumbSize={24}
        style={styles.slider}
      />
      <AppText variant="caption" color="onBrandSecondary" maxScale={1.4}>
        {formatDuration(durationSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.minTouchTarget },
});
