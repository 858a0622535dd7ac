import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { LabeledButton, MessageBanner, showErrorToast } from '@/components';
import { useNearMe } from '@/features/faithful/parishes';

export function LocationBanner() {
  const { t } = useTranslation();
  const { failure, setIsEnabled } = useNearMe();
  if (!failure) return null;

  const action =
    failure === 'blocked'
      ? {
          label: t('parishes.location.openSettings'),
          onPress: () => openSettings().catch(() => showErrorToast(t('common.linkFailed'))),
        }
      : {
          label: t(failure === 'denied' ? 'parishes.location.allow' : 'common.retry'),
          onPress: () => setIsEnabled(true),
        };

  return (
    <MessageBanner
      tone="info"
      title={t(`parishes.location.${failure}`)}
      message={t('parishes.location.alphabetical')}
    >
      <LabeledButton variant="surface" size="small" {...action} />
    </MessageBanner>
  );
}
