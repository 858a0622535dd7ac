import { useIsOnline } from '@/hooks/useIsOnline';

/** The part of a TanStack Query result that the state components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** True when the query's data could not be confirmed with the server. */
export function useIsStale(query: QueryState<unknown>): boolean {
  return !useIsOnline() || Boolean(query.error);
}
