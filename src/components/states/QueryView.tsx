import type { ReactNode } from 'react';

import { getErrorStatus } from '@/services/api/errors';

import { ScreenScroll } from '../layout/ScreenScroll';
import { CachedBanner } from './CachedBanner';
import { ErrorState } from './ErrorState';
import { useIsStale, type QueryState } from './queryState';
import { TextSkeleton } from './Skeleton';

export interface QueryStateProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** The clergy panel never shows cached data: without a connection it offers Retry only. */
  requiresConnection?: boolean;
}

/** Returns the data to show, or else the skeleton or error state that replaces it. */
export function useQueryContent<Data>({
  query,
  skeleton = <TextSkeleton />,
  requiresConnection,
}: QueryStateProps<Data>): { data?: Data; fallback?: ReactNode } {
  const isStale = useIsStale(query);
  const isCacheUnusable = getErrorStatus(query.error) === 404 || (requiresConnection && isStale);

  if (query.data !== undefined && !isCacheUnusable) return { data: query.data };
  if (query.isFetching || !isStale) return { fallback: skeleton };
  return {
    fallback: (
      <ErrorState error={query.error} onRetry={query.refetch} isRetryOnly={requiresConnection} />
    ),
  };
}

interface QueryViewProps<Data> extends QueryStateProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Loading, error and cached states for content inside an existing scroll view. */
export function QuerySection<Data>({ children, ...stateProps }: QueryViewProps<Data>) {
  const { data, fallback } = useQueryContent(stateProps);
  if (data === undefined) return fallback;

  return (
    <>
      <CachedBanner query={stateProps.query} />
      {children(data)}
    </>
  );
}

/** A `QuerySection` as a screen's whole scrolling body, with pull-to-refresh. */
export function QueryView<Data>(props: QueryViewProps<Data>) {
  return (
    <ScreenScroll onRefresh={props.query.refetch}>
      <QuerySection {...props} />
    </ScreenScroll>
  );
}
