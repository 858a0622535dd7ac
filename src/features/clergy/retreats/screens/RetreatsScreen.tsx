import { useTranslation } from 'react-i18next';

import { QueryList, Screen, ScreenHeader } from '@/components';

import { RetreatCard } from '../components/RetreatCard';
import { useRetreatsQuery } from '../hooks/retreatQueries';

export function RetreatsScreen() {
  const { t } = useTranslation();
  const retreatsQuery = useRetreatsQuery();

  return (
    <Screen>
      <ScreenHeader title={t('clergy.retreats.title')} />
      <QueryList
        query={retreatsQuery}
        requiresConnection
        items={retreatsQuery.data?.items}
        getKey={(retreat) => retreat.id}
        renderItem={(retreat) => <RetreatCard retreat={retreat} />}
        empty={{
          icon: 'candle',
          title: t('clergy.retreats.emptyTitle'),
          message: t('clergy.retreats.emptyMessage'),
        }}
      />
    </Screen>
  );
}
