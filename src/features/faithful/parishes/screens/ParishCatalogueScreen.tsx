import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  LabeledButton,
  ListSkeleton,
  QueryList,
  Screen,
  ScreenHeader,
  StateView,
  useQueryContent,
  type StateViewProps,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Parish } from '@/services/api/generated';
import type { RootScreenProps } from '@/types/navigation';

import { CatalogueFilters } from '../components/CatalogueFilters';
import { CatalogueMap } from '../components/CatalogueMap';
import { ParishCard } from '../components/ParishCard';
import { useParishesQuery } from '../hooks/useParishQueries';
import { setMyParishId } from '../myParishStore';
import { buildParishIndex, searchParishes, type ParishFilter } from '../parishSearch';

const DEFAULT_FILTER: ParishFilter = { searchTerm: '', searchField: 'all', type: 'all' };

function ViewToggle({ isMapShown, onPress }: { isMapShown: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const icon = isMapShown ? 'list-bullets' : 'map-trifold';
  const label = t(isMapShown ? 'parishes.catalogue.list' : 'parishes.catalogue.map');

  if (isCompact) return <IconButton icon={icon} label={label} onPress={onPress} />;
  return (
    <LabeledButton variant="surface" size="pill" icon={icon} label={label} onPress={onPress} />
  );
}

export function ParishCatalogueScreen({ navigation, route }: RootScreenProps<'ParishCatalogue'>) {
  const { t } = useTranslation();
  const isPickMode = route.params?.mode === 'pick';
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [isMapShown, setIsMapShown] = useState(false);
  const query = useParishesQuery();
  const skeleton = <ListSkeleton thumbnailSize={60} rowCount={6} />;
  const { data, fallback } = useQueryContent({ query, skeleton });
  const index = useMemo(() => buildParishIndex(data?.items ?? []), [data]);
  const parishes = useMemo(() => searchParishes(index, filter), [index, filter]);

  const openParish = (parish: Parish) => {
    if (!isPickMode) return navigation.navigate('ParishDetail', { parishId: parish.id });
    setMyParishId(parish.id);
    navigation.goBack();
  };
  const filters = <CatalogueFilters filter={filter} onChange={setFilter} />;
  const empty: StateViewProps = {
    icon: 'magnifying-glass',
    title: t('parishes.catalogue.emptyTitle'),
    message: t('parishes.catalogue.emptyMessage'),
    action: { label: t('parishes.clearFilters'), onPress: () => setFilter(DEFAULT_FILTER) },
  };

  return (
    <Screen>
      <ScreenHeader
        title={t(isPickMode ? 'parishes.catalogue.pickTitle' : 'parishes.catalogue.title')}
        trailing={<ViewToggle isMapShown={isMapShown} onPress={() => setIsMapShown(!isMapShown)} />}
      />
      {isMapShown ? (
        <CatalogueMap
          parishes={parishes}
          header={filters}
          placeholder={fallback ?? <StateView {...empty} />}
          onOpenParish={openParish}
        />
      ) : (
        <QueryList
          query={query}
          items={parishes}
          getKey={(parish) => parish.id}
          renderItem={(parish) => <ParishCard parish={parish} onPress={() => openParish(parish)} />}
          header={filters}
          skeleton={skeleton}
          empty={empty}
        />
      )}
    </Screen>
  );
}
