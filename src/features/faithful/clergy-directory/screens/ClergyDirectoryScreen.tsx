import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ListGroup,
  ListSkeleton,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
} from '@/components';
import { spacing } from '@/theme';

import { buildClergyIndex, searchClergy } from '../clergySearch';
import { ClergyRow } from '../components/ClergyRow';
import { useClergyQuery } from '../hooks/useClergyQuery';

export function ClergyDirectoryScreen() {
  const { t } = useTranslation();
  const [searchTerm, setSearchTerm] = useState('');
  const query = useClergyQuery();
  const searchIndex = useMemo(() => buildClergyIndex(query.data?.items ?? []), [query.data]);
  const clergy = useMemo(() => searchClergy(searchIndex, searchTerm), [searchIndex, searchTerm]);

  return (
    <Screen>
      <ScreenHeader title={t('common.more.clergy')} />
      <QueryList
        query={query}
        items={clergy}
        getKey={(person) => person.id}
        renderItem={(person, index) => (
          <View style={styles.item}>
            {person.role !== clergy[index - 1]?.role && (
              <SectionHeader title={t(`parishes.clergy.role.${person.role}`)} />
            )}
            <ListGroup>
              <ClergyRow person={person} />
            </ListGroup>
          </View>
        )}
        header={
          <SearchField
            label={t('parishes.clergy.search')}
            value={searchTerm}
            onChange={setSearchTerm}
          />
        }
        skeleton={<ListSkeleton thumbnailSize={48} rowCount={7} />}
        empty={{
          icon: 'users',
          title: t('parishes.clergy.emptyTitle'),
          message: t('parishes.clergy.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm } });
