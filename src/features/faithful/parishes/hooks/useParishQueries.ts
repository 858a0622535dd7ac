import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components';
import { listIntentions, listParishes, type Parish } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

import { combineQueries } from '../queryStates';

export function useParishesQuery() {
  return useQuery(createPublicQuery(['parishes', 'list'], listParishes));
}

/** Reads the cached list, so that every parish opens offline. An unknown id gives null. */
export function useParishQuery(parishId: number): QueryState<Parish | null> {
  const query = useParishesQuery();
  const parish = query.data?.items.find((item) => item.id === parishId) ?? null;
  return combineQueries([query], query.data && parish);
}

export function useIntentionsQuery(parishId: number) {
  return useQuery(
    createPublicQuery(['intentions', parishId], (options) => listIntentions({ parishId }, options)),
  );
}
