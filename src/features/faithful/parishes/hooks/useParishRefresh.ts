import { useQueryClient } from '@tanstack/react-query';

import { PUBLIC_QUERY_KEY } from '@/services/api/publicQuery';

const RESOURCES = ['parishes', 'streams', 'intentions', 'announcements', 'clergy'];

/** Returns the pull-to-refresh handler of a parish's page, whose sections own their queries. */
export function useParishRefresh(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      RESOURCES.map((resource) =>
        queryClient.invalidateQueries({ queryKey: [PUBLIC_QUERY_KEY, resource] }),
      ),
    );
}
