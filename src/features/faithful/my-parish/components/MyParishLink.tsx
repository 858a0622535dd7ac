import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, ListSkeleton, useIsStale, type QueryState } from '@/components';

export function useOpenMyParish(): () => void {
  const { navigate } = useNavigation();
  return () =>
    navigate('Tabs', { screen: 'MyParish', params: { section: 'masses' } }, { pop: true });
}

export function MyParishLink({ title, subtitle }: { title: string; subtitle: string }) {
  const openMyParish = useOpenMyParish();

  return (
    <ListGroup>
      <ListRow
        icon="church"
        title={title}
        titleVariant="label"
        subtitle={subtitle}
        onPress={openMyParish}
      />
    </ListGroup>
  );
}

/** Stands in for a card on another feature's screen while `query` has no data. */
export function PendingCard({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const hasFailed = useIsStale(query) && !query.isFetching;
  if (!hasFailed) return <ListSkeleton rowCount={1} thumbnailSize={60} />;
  return (
    <MyParishLink
      title={t('parishes.myParish.title')}
      subtitle={t('parishes.myParish.notLoaded')}
    />
  );
}
