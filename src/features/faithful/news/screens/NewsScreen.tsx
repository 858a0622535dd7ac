import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '@/components';

export function NewsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.news')} />
    </Screen>
  );
}
