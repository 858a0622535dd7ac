import { useState } from 'react';

import { useToday } from '@/hooks/useClock';
import type { TabScreenProps } from '@/types/navigation';
import { isSupportedDate } from '@/utils/dates';

import { DEFAULT_FILTER, selectDate, type MassFilter } from '../massFilter';

/** The date lives in the route, so that a link can open a feast. A past date is ignored. */
export function useMassFilter({ navigation, route }: TabScreenProps<'FindMass'>) {
  const today = useToday();
  const [storedFilter, setStoredFilter] = useState(DEFAULT_FILTER);
  const date = route.params?.date;

  const setFilter = (filter: MassFilter) => {
    setStoredFilter(filter);
    navigation.setParams({ date: filter.date });
  };

  if (!date || !isSupportedDate(date) || date < today)
    return { filter: { ...storedFilter, date: undefined }, setFilter };
  // The time window of an earlier search must not hide the Masses of a linked date.
  return {
    filter: date === storedFilter.date ? storedFilter : selectDate(DEFAULT_FILTER, date),
    setFilter,
  };
}
