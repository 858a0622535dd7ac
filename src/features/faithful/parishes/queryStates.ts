import type { QueryState } from '@/components';

/** Presents `queries` as one query whose result is `data`. */
export function combineQueries<Data>(
  queries: QueryState<unknown>[],
  data: Data | undefined,
): QueryState<Data> {
  return {
    data,
    error: queries.find((query) => query.error)?.error,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
