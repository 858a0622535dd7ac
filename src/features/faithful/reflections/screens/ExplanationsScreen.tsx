import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, QueryList, Screen, ScreenHeader, SearchField } from '@/components';

import { ExplanationRow } from '../components/ExplanationRow';
import { useExplanationSearch } from '../hooks/useExplanationSearch';
import { useExplanationsQuery } from '../hooks/useExplanationsQuery';

export function ExplanationsScreen() {
  const { t } = useTranslation();
  const [searchTerm, setSearchTerm] = useState('');
  const explanationsQuery = useExplanationsQuery();
  const matches = useExplanationSearch(explanationsQuery.data?.items, useDeferredValue(searchTerm));
  const emptyKey = searchTerm.trim() ? 'noMatches' : 'empty';

  return (
    <Screen>
      <ScreenHeader title={t('common.more.explanations')} />
      <QueryList
        query={explanationsQuery}
        header={
          <SearchField
            label={t('prayer.explanations.search')}
            value={searchTerm}
            onChange={setSearchTerm}
          />
        }
        items={matches}
        getKey={(explanation) => explanation.id}
        renderItem={(explanation) => (
          <ListGroup>
            <ExplanationRow explanation={explanation} />
          </ListGroup>
        )}
        empty={{
          icon: 'book-open',
          title: t(`prayer.explanations.${emptyKey}.title`),
          message: t(`prayer.explanations.${emptyKey}.message`),
        }}
      />
    </Screen>
  );
}
