import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, GradientSurface, IconButton, useBottomInset } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatNumber } from '@/i18n/format';
import type { Formulary } from '@/services/api/generated';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { usePlayback } from '../hooks/usePlayback';
import { SeekBar } from './SeekBar';

interface AudioDockProps {
  formulary: Formulary;
  audioUrl: string;
  shouldAutoplay: boolean;
}

/** Owns the playback state, so a tick re-renders only the dock. */
export function AudioDock({ formulary, audioUrl, shouldAutoplay }: AudioDockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const track = {
    uri: audioUrl,
    title: formulary.celebrationName,
    subtitle: t('liturgy.readings.title'),
  };
  const { status, rate, togglePlayback, selectNextRate, seekTo } = usePlayback(
    track,
    shouldAutoplay,
  );
  const speedLabel = t('liturgy.audio.speed', { rate: formatNumber(rate) });
  const action = status.isPlaying && !status.hasFailed ? 'pause' : 'play';

  return (
    <GradientSurface style={[styles.dock, { paddingBottom }]}>
      <View style={styles.row}>
        <IconButton
          variant="gold"
          size={sizes.button}
          icon={action}
          isFilled
          label={t(`liturgy.audio.${action}`)}
          onPress={togglePlayback}
        />
        <View style={styles.text}>
          <AppText variant="cardTitle" color="onBrand" maxScale={1.2}>
            {t(
              status.isLoading && !status.hasFailed
                ? 'liturgy.audio.loading'
                : 'liturgy.audio.title',
            )}
          </AppText>
          {!isCompact && (
            <AppText variant="bodySmall" color="onBrandSecondary">
              {formulary.title}
            </AppText>
          )}
        </View>
        <AppPressable aria-label={speedLabel} onPress={selectNextRate} style={styles.speed}>
          <AppText variant="label" color="onBrand" maxScale={1.3}>
            {isCompact ? `${formatNumber(rate)}×` : speedLabel}
          </AppText>
        </AppPressable>
      </View>
      {status.hasFailed && (
        <AppText
          role="alert"
          variant="bodySmall"
          color="onBrandAccent"
          maxScale={1.4}
          style={styles.error}
        >
          {t('liturgy.audio.failed')}
        </AppText>
      )}
      {!status.hasFailed && status.durationSeconds > 0 && (
        <SeekBar
          positionSeconds={status.positionSeconds}
          durationSeconds={status.durationSeconds}
          onSeek={seekTo}
        />
      )}
    </GradientSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dock: {
    marginTop: -radius.sheet,
    paddingHorizontal: 20,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  error: { marginTop: spacing.sm },
  speed: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: colors.brandSurfaceRaised,
  },
}));
