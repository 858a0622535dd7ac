import { useTranslation } from 'react-i18next';

import {
  ArchTile,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryList,
  Screen,
  ScreenHeader,
} from '@/components';
import type { RootScreenProps } from '@/types/navigation';

import { SACRAMENT_ARTWORK } from '../artwork';
import { useSacramentsQuery } from '../hooks/useSacramentsQuery';

export function SacramentsScreen({ navigation }: RootScreenProps<'Sacraments'>) {
  const { t } = useTranslation();
  const sacramentsQuery = useSacramentsQuery();

  return (
    <Screen>
      <ScreenHeader title={t('common.more.sacraments')} />
      <QueryList
        query={sacramentsQuery}
        skeleton={<ListSkeleton rowCount={7} thumbnailSize={66} />}
        items={sacramentsQuery.data?.items}
        getKey={(guide) => guide.id}
        renderItem={(guide) => (
          <ListGroup>
            <ListRow
              leading={<ArchTile {...SACRAMENT_ARTWORK[guide.id]} width={56} />}
              title={guide.name}
              titleVariant="cardTitle"
              subtitle={guide.summary}
              onPress={() => navigation.navigate('Sacrament', { sacramentId: guide.id })}
            />
          </ListGroup>
        )}
        empty={{
          icon: 'drop',
          title: t('prayer.emptyGuide.title'),
          message: t('prayer.emptyGuide.message'),
        }}
      />
    </Screen>
  );
}
