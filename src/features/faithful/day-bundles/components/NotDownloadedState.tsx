import { useTranslation } from 'react-i18next';

import { StateView } from '@/components';

export function NotDownloadedState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <StateView
      icon="download-simple"
      title={t('liturgy.readings.notDownloaded.title')}
      message={t('liturgy.readings.notDownloaded.message')}
      action={{ label: t('common.retry'), icon: 'arrow-clockwise', onPress: onRetry }}
    />
  );
}
