import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ConfirmSheet,
  LabeledButton,
  showErrorToast,
  showToast,
  SurfaceCard,
} from '@/components';
import { useClearDownloads, useDownloadSummaryQuery } from '@/features/faithful/day-bundles';
import { formatBytes, formatDate } from '@/i18n/format';
import { spacing } from '@/theme';

export function StorageCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { dates = [], hasAudio, byteCount = 0 } = useDownloadSummaryQuery().data ?? {};
  const clearMutation = useClearDownloads();
  const [isConfirming, setIsConfirming] = useState(false);
  const lastDate = dates.at(-1);

  const clearDownloads = () =>
    clearMutation.mutate(undefined, {
      onSuccess: () => showToast(t('settings.storage.cleared')),
      onError: () => showErrorToast(t('settings.storage.clearFailed')),
    });

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="listLabel">
            {lastDate
              ? t('settings.storage.days', { count: dates.length })
              : t('settings.storage.empty')}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {lastDate
              ? t(hasAudio ? 'settings.storage.untilWithAudio' : 'settings.storage.until', {
                  date: formatDate(lastDate, 'dayMonth'),
                })
              : t('settings.storage.emptyHint')}
          </AppText>
        </View>
        {byteCount > 0 && <AppText variant="title">{formatBytes(byteCount)}</AppText>}
      </View>
      {!lastDate && (
        <LabeledButton
          variant="outlined"
          size="small"
          icon="book-open"
          label={t('settings.storage.openReadings')}
          onPress={() => navigate('Readings')}
        />
      )}
      {byteCount > 0 && (
        <LabeledButton
          variant="destructive"
          size="small"
          icon="trash"
          label={t('settings.storage.clear')}
          isLoading={clearMutation.isPending}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.storage.confirmTitle')}
        message={t('settings.storage.confirmMessage')}
        confirmLabel={t('settings.storage.confirm')}
        onConfirm={clearDownloads}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
