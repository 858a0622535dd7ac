import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components';
import type { DayBundle } from '@/services/api/generated';

import { readDay } from '../dayFiles';
import { revalidateDay } from '../daySync';
import { DAY_REVALIDATION_KEY, STORED_DAY_KEY } from '../queryKeys';
import { useDayStore } from './useDayStore';

/** Gives the stored bundle at once, and revalidates it in the background. */
export function useDayBundleQuery(date: string): QueryState<DayBundle> {
  const store = useDayStore();
  const storedQuery = useQuery({
    queryKey: [STORED_DAY_KEY, date],
    queryFn: () => readDay(store.files, date),
    staleTime: Infinity,
    refetchOnReconnect: false,
  });
  const revalidation = useQuery({
    queryKey: [DAY_REVALIDATION_KEY, date],
    queryFn: () => revalidateDay(store, date).then(() => null),
    enabled: storedQuery.isSuccess,
    staleTime: storedQuery.data ? 60_000 : 0,
  });

  return {
    data: storedQuery.data?.bundle,
    dataUpdatedAt: storedQuery.data?.checkedAt ?? 0,
    error: revalidation.error,
    isFetching: storedQuery.isFetching || revalidation.isFetching,
    refetch: () => revalidation.refetch(),
  };
}
