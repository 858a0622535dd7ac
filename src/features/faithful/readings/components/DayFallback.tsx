import { TextSkeleton, type QueryState } from '@/components';
import { NotDownloadedState } from '@/features/faithful/day-bundles';

/** Replaces a day's content while its bundle is loading or unavailable. */
export function DayFallback({ query }: { query: QueryState<unknown> }) {
  if (query.error && !query.isFetching) return <NotDownloadedState onRetry={query.refetch} />;
  return <TextSkeleton lineCount={18} />;
}
