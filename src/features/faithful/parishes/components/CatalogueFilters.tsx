import { useTranslation } from 'react-i18next';

import { FilterChips, SearchField, SegmentedControl, SheetChip } from '@/components';
import { useLayout } from '@/hooks/useLayout';

import { SEARCH_FIELDS, type ParishFilter } from '../parishSearch';

const TYPES = ['all', 'parish', 'shrine'] as const;

interface CatalogueFiltersProps {
  filter: ParishFilter;
  onChange: (filter: ParishFilter) => void;
}

export function CatalogueFilters({ filter, onChange }: CatalogueFiltersProps) {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useLayout();
  // The chips would take two rows on a narrow phone.
  const TypeControl = isCompact && !isLargeText ? SegmentedControl : FilterChips;
  const fieldProps = {
    label: t('parishes.catalogue.searchBy'),
    options: SEARCH_FIELDS.map((value) => ({
      value,
      label: t(`parishes.catalogue.field.${value}`),
    })),
    value: filter.searchField,
    onChange: (searchField: ParishFilter['searchField']) => onChange({ ...filter, searchField }),
  };
  const field = t(`parishes.catalogue.field.${filter.searchField}`).toLowerCase();
  const fieldControl = isCompact ? (
    <SheetChip {...fieldProps} chipLabel={t('parishes.catalogue.searchIn', { field })} />
  ) : (
    <SegmentedControl {...fieldProps} />
  );

  return (
    <>
      <SearchField
        label={t('parishes.catalogue.search')}
        value={filter.searchTerm}
        onChange={(searchTerm) => onChange({ ...filter, searchTerm })}
      />
      {filter.searchTerm !== '' && fieldControl}
      <TypeControl
        label={t('parishes.catalogue.typeLabel')}
        options={TYPES.map((value) => ({ value, label: t(`parishes.catalogue.type.${value}`) }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </>
  );
}
