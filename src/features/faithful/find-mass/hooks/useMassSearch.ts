import { useMemo } from 'react';

import {
  combineQueries,
  useDayScheduleQuery,
  useNearMe,
  useParishesQuery,
  useWeekScheduleQuery,
} from '@/features/faithful/parishes';
import { useNow } from '@/hooks/useClock';
import { addDays } from '@/utils/dates';

import type { MassFilter } from '../massFilter';
import { buildChurchIndex, findMasses, resolveDates, searchChurches } from '../massSearch';

export function useMassSearch(filter: MassFilter, searchTerm: string) {
  const { position } = useNearMe();
  const now = useNow();
  const isBeyondWeek = filter.date !== undefined && filter.date > addDays(now.date, 7);
  const parishesQuery = useParishesQuery();
  const weekQuery = useWeekScheduleQuery();
  const dayQuery = useDayScheduleQuery(filter.date ?? now.date, { enabled: isBeyondWeek });
  const scheduleQuery = isBeyondWeek ? dayQuery : weekQuery;
  const parishes = parishesQuery.data?.items;
  const schedule = scheduleQuery.data;

  const index = useMemo(
    () => parishes && schedule && buildChurchIndex(parishes, schedule),
    [parishes, schedule],
  );
  const churches = searchChurches(index ?? [], searchTerm);
  const dates = resolveDates(churches, filter, now);

  return {
    now,
    dates,
    query: combineQueries([parishesQuery, scheduleQuery], index),
    results: findMasses(churches, { dates, timeWindow: filter, now, position }),
    isChurchUnknown: searchTerm !== '' && churches.length === 0,
    feasts: schedule?.feasts.filter((feast) => dates.includes(feast.date)) ?? [],
    /** Dates past the end of a schedule that was cached on an earlier day. */
    missingDates: dates.filter((date) => schedule && date > schedule.endDate),
  };
}

export type MassSearch = ReturnType<typeof useMassSearch>;
