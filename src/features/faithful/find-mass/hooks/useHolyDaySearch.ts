import { useState } from 'react';

import { useToday } from '@/hooks/useClock';

import { createEveFilter, type MassFilter } from '../massFilter';
import { useMassSearch } from './useMassSearch';

export interface EveSection {
  isSelected: boolean;
  setIsSelected: (isSelected: boolean) => void;
}

/** `useMassSearch`, with a section for the previous evening when `filter.date` is a coming holy day. */
export function useHolyDaySearch(filter: MassFilter, searchTerm: string) {
  const today = useToday();
  // The holy day whose eve is selected. The eve's own schedule does not name it.
  const [holyDayDate, setHolyDayDate] = useState<string>();
  const futureDate = filter.date && filter.date > today ? filter.date : undefined;
  const isSelected = futureDate !== undefined && futureDate === holyDayDate;
  const appliedFilter = isSelected ? createEveFilter(futureDate) : filter;
  const search = useMassSearch(appliedFilter, searchTerm);
  const hasEve =
    isSelected || search.feasts.some((feast) => feast.isObligation && feast.date === futureDate);
  const eveSection: EveSection | undefined = hasEve
    ? { isSelected, setIsSelected: (value) => setHolyDayDate(value ? futureDate : undefined) }
    : undefined;

  return { search, appliedFilter, eveSection };
}
