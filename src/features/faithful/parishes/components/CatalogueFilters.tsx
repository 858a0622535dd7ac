import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChip, SearchField, SegmentedControl } from '@/components';

import { SEARCH_FIELDS, type ParishFilter } from '../parishSearch';

const TYPES = ['all', 'parish', 'shrine'] as const;

interface CatalogueFiltersProps {
  filter: ParishFilter;
  onChange: (filter: ParishFilter) => void;
}

export function CatalogueFilters({ filter, onChange }: CatalogueFiltersProps) {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        label={t('parishes.catalogue.search')}
        value={filter.searchTerm}
        onChange={(searchTerm) => onChange({ ...filter, searchTerm })}
      />
      {filter.searchTerm !== '' && (
        <SegmentedControl
          label={t('parishes.catalogue.searchBy')}
          options={SEARCH_FIELDS.map((value) => ({
            value,
            label: t(`parishes.catalogue.field.${value}`),
          }))}
          value={filter.searchField}
          onChange={(searchField) => onChange({ ...filter, searchField })}
        />
      )}
      <ChipGroup>
        {TYPES.map((type) => (
          <ChoiceChip
            key={type}
            label={t(`parishes.catalogue.type.${type}`)}
            isSelected={filter.type === type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
