import { useTranslation } from 'react-i18next';

import { QueryList, Screen, ScreenHeader } from '@/components';

import { ObligationCard } from '../components/ObligationCard';
import { useObligationsQuery } from '../hooks/useObligationsQuery';

export function ObligationsScreen() {
  const { t } = useTranslation();
  const obligationsQuery = useObligationsQuery();

  return (
    <Screen>
      <ScreenHeader title={t('clergy.obligations.title')} />
      <QueryList
        query={obligationsQuery}
        requiresConnection
        items={obligationsQuery.data?.items}
        getKey={(obligation) => obligation.id}
        renderItem={(obligation) => <ObligationCard obligation={obligation} />}
        empty={{
          icon: 'check-square',
          title: t('clergy.obligations.emptyTitle'),
          message: t('clergy.obligations.emptyMessage'),
        }}
      />
    </Screen>
  );
}
