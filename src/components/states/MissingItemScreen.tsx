import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { NotFoundState } from './NotFoundState';
import type { QueryState } from './queryState';
import { QueryView } from './QueryView';
import { HeroSkeleton } from './Skeleton';

/** Replaces a detail screen while the list that holds its item is loading, failed or lacks it. */
export function MissingItemScreen({ title, query }: { title: string; query: QueryState<unknown> }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {() => <NotFoundState />}
      </QueryView>
    </Screen>
  );
}
