import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import type { QueryState } from './queryState';
import { QueryView } from './QueryView';
import { HeroSkeleton } from './Skeleton';
import { StateView } from './StateView';

/** Replaces a detail screen while the list that holds its item is loading, failed or lacks it. */
export function MissingItemScreen({ title, query }: { title: string; query: QueryState<unknown> }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {() => (
          <StateView
            icon="magnifying-glass"
            title={t('common.notFound.title')}
            message={t('common.notFound.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
