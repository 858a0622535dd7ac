import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListSkeleton,
  QueryList,
  Screen,
  SearchField,
  TabHeader,
  type StateViewProps,
} from '@/components';
import type { TabScreenProps } from '@/types/navigation';
import { addDays } from '@/utils/dates';

import { FilterSheet } from '../components/FilterSheet';
import { MassResultCard } from '../components/MassResultCard';
import { ResultsFooter } from '../components/ResultsFooter';
import { ResultsHeader } from '../components/ResultsHeader';
import { useHolyDaySearch } from '../hooks/useHolyDaySearch';
import { useMassFilter } from '../hooks/useMassFilter';
import { DEFAULT_FILTER, selectDate } from '../massFilter';
import { countMasses } from '../massSearch';

export function FindMassScreen(screenProps: TabScreenProps<'FindMass'>) {
  const { t } = useTranslation();
  const { filter, setFilter } = useMassFilter(screenProps);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Undefined while the search field is hidden.
  const [searchTerm, setSearchTerm] = useState<string>();
  const { search, appliedFilter, eveSection } = useHolyDaySearch(filter, searchTerm ?? '');
  const isSearchShown = searchTerm !== undefined;

  const clearFilters = () => {
    setFilter(DEFAULT_FILTER);
    setSearchTerm(undefined);
  };
  const openFilters = () => {
    // The sheet edits `filter`, which the eve section does not use.
    eveSection?.setIsSelected(false);
    setIsSheetOpen(true);
  };
  const showTomorrow = () => setFilter(selectDate(filter, addDays(search.now.date, 1)));
  const emptyState: StateViewProps = search.isChurchUnknown
    ? {
        icon: 'magnifying-glass',
        title: t('parishes.findMass.noChurchTitle'),
        message: t('parishes.catalogue.emptyMessage'),
      }
    : {
        icon: 'clock',
        title: t('parishes.findMass.emptyTitle'),
        message: t('parishes.findMass.emptyMessage'),
      };

  return (
    <Screen>
      <TabHeader
        title={t('parishes.findMass.title')}
        trailing={
          <IconButton
            icon={isSearchShown ? 'x' : 'magnifying-glass'}
            label={t(
              isSearchShown ? 'parishes.findMass.hideSearch' : 'parishes.findMass.showSearch',
            )}
            onPress={() => setSearchTerm(isSearchShown ? undefined : '')}
          />
        }
      />
      <QueryList
        // Both can change while the list is scrolled down, and a new key returns it to the top.
        key={`${filter.date}/${isSearchShown}`}
        query={search.query}
        items={search.results}
        getKey={(result) => result.church.key}
        renderItem={(result) => <MassResultCard result={result} search={search} />}
        header={
          <>
            {isSearchShown && (
              <SearchField
                label={t('parishes.findMass.search')}
                value={searchTerm}
                onChange={setSearchTerm}
              />
            )}
            {(search.query.data || filter.date) && (
              <ResultsHeader
                filter={appliedFilter}
                search={search}
                eveSection={eveSection}
                onOpenFilters={openFilters}
              />
            )}
          </>
        }
        footer={<ResultsFooter search={search} onShowTomorrow={showTomorrow} />}
        skeleton={<ListSkeleton thumbnailSize={60} rowCount={7} />}
        empty={{
          ...emptyState,
          action: { label: t('parishes.clearFilters'), onPress: clearFilters },
        }}
      />
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filter={filter}
        massCount={countMasses(search.results).massCount}
        onChange={setFilter}
      />
    </Screen>
  );
}
