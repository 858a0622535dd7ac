import { useQuery } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useEffect } from 'react';

import type { QueryState } from '@/components';
import { useToday } from '@/hooks/useClock';
import { listMassOccurrences, type MassOccurrenceList } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';
import { addDays } from '@/utils/dates';
import { getToday } from '@/utils/warsawTime';

import { combineQueries } from '../queryStates';

/** Reads the clock itself, because a refetch on resume starts before React renders the new date. */
function fetchWeekSchedule(options: AxiosRequestConfig) {
  const today = getToday();
  return listMassOccurrences({ from: today, to: addDays(today, 7) }, options);
}

/** The whole diocese's hours for today and the next seven days, which every screen shares. */
export function useWeekScheduleQuery(): QueryState<MassOccurrenceList> {
  const today = useToday();
  // The key has no date, so that yesterday's file still serves its remaining days offline.
  const query = useQuery(createPublicQuery(['parishes', 'week'], fetchWeekSchedule));
  const { data, refetch } = query;
  const startDate = data?.startDate;

  useEffect(() => {
    if (startDate && startDate !== today) void refetch({ cancelRefetch: false });
  }, [startDate, today, refetch]);

  return combineQueries([query], data && data.endDate >= today ? data : undefined);
}

export function useDayScheduleQuery(date: string, { enabled }: { enabled: boolean }) {
  return useQuery({
    ...createPublicQuery(['parishes', 'day', date], (options) =>
      listMassOccurrences({ from: date, to: date }, options),
    ),
    enabled,
  });
}
