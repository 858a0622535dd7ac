import { useTranslation } from 'react-i18next';

import { LabeledButton, showErrorToast } from '@/components';
import type { Article } from '@/services/api/generated';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export function ShareArticleButton({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();

  const shareArticle = () => {
    const link = t('news.shareLink', { url: `rozeta://articles/${article.id}` });
    sharing
      .shareText([article.title, article.lead, link].filter(Boolean).join('\n\n'))
      .catch(() => showErrorToast(t('news.shareFailed')));
  };

  return (
    <LabeledButton
      variant="outlined"
      icon="share-network"
      label={t('news.share')}
      onPress={shareArticle}
    />
  );
}
