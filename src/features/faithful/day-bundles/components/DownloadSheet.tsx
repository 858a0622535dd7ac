import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Divider,
  LabeledButton,
  MessageBanner,
  ModalSheet,
  ProgressBar,
  RoseWindow,
  SwitchRow,
  type SheetProps,
} from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatBytes, formatDate } from '@/i18n/format';
import { spacing } from '@/theme';
import { addDays } from '@/utils/dates';

import { DOWNLOAD_DAY_COUNT } from '../daySync';
import { cancelDownload, useDownloadStore } from '../downloadStore';

const OUTCOME_TONES = {
  completed: 'success',
  cancelled: 'info',
  failed: 'danger',
  storageFull: 'danger',
} as const;

function DownloadProgress({ completedDayCount }: { completedDayCount: number }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const today = useToday();
  const start = formatDate(today, 'dayMonth');
  const end = formatDate(addDays(today, DOWNLOAD_DAY_COUNT - 1), 'dayMonth');

  return (
    <View style={styles.progress}>
      {!isLargeText && <RoseWindow size={104} progress={completedDayCount / DOWNLOAD_DAY_COUNT} />}
      <View style={styles.progressText}>
        <AppText variant="display">{`${completedDayCount}/${DOWNLOAD_DAY_COUNT}`}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t('liturgy.download.range', { start, end })}
        </AppText>
        <ProgressBar
          label={t('liturgy.download.title')}
          value={completedDayCount}
          max={DOWNLOAD_DAY_COUNT}
        />
      </View>
    </View>
  );
}

export function DownloadSheet({
  onStart,
  ...sheetProps
}: SheetProps & { onStart: (includesAudio: boolean) => void }) {
  const { t } = useTranslation();
  const { status, completedDayCount, includesAudio, audioByteCount } = useDownloadStore();
  const hasEnded = status !== 'idle' && status !== 'running';

  return (
    <ModalSheet title={t('liturgy.download.title')} {...sheetProps}>
      <DownloadProgress completedDayCount={completedDayCount} />
      {hasEnded ? (
        <MessageBanner
          tone={OUTCOME_TONES[status]}
          title={t(`liturgy.download.${status}.title`)}
          message={t(`liturgy.download.${status}.message`)}
        />
      ) : (
        <Divider />
      )}
      {audioByteCount > 0 && (
        <SwitchRow
          icon="headphones"
          title={t('liturgy.download.includeAudio')}
          subtitle={t('liturgy.download.audioSize', { size: formatBytes(audioByteCount) })}
          value={includesAudio}
          onChange={onStart}
        />
      )}
      {!hasEnded && (
        <LabeledButton
          variant="outlined"
          label={t('liturgy.download.cancel')}
          onPress={cancelDownload}
        />
      )}
      {status === 'completed' && (
        <LabeledButton label={t('liturgy.download.done')} onPress={sheetProps.onClose} />
      )}
      {hasEnded && status !== 'completed' && (
        <LabeledButton
          label={t('liturgy.download.resume')}
          onPress={() => onStart(includesAudio)}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingVertical: spacing.xs },
  progressText: { flex: 1, gap: spacing.xs },
});
