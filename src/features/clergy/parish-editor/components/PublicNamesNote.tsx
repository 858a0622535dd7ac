import { useTranslation } from 'react-i18next';

import { MessageBanner } from '@/components';

export function PublicNamesNote() {
  const { t } = useTranslation();

  return (
    <MessageBanner
      tone="info"
      icon="eye"
      title={t('parishEditor.intentions.publicTitle')}
      message={t('parishEditor.intentions.publicMessage')}
    />
  );
}
