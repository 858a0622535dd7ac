import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getErrorStatus } from '@/services/api/errors';
import type { ClergySession } from '@/services/api/generated';
import type { ApiRequest } from '@/services/api/publicQuery';

import { endSession, PRIVATE_QUERY_KEY, useSessionStore } from './sessionStore';
import { useSessionResources } from './useSessionResources';

export function requireSession(): ClergySession {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('A private request needs a session, but session is null.');
  return session;
}

export function isCurrentSession(session: ClergySession): boolean {
  return useSessionStore.getState().session?.token === session.token;
}

export function createAuthHeaders({ token }: { token: string }): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Returns a function that sends a request with the token, and ends the session on a 401. */
export function usePrivateRequest() {
  const resources = useSessionResources();

  return async function sendPrivateRequest<Body>(request: ApiRequest<Body>): Promise<Body> {
    const session = requireSession();
    try {
      return (await request({ headers: createAuthHeaders(session) })).data;
    } catch (error) {
      // A late 401 for an earlier session must not end the one that replaced it.
      if (getErrorStatus(error) === 401 && isCurrentSession(session))
        await endSession(resources, { hasExpired: true });
      throw error;
    }
  };
}

/** A query that stays in memory only, and is removed when the session ends. */
export function usePrivateQuery<Body>(key: readonly unknown[], request: ApiRequest<Body>) {
  const sendPrivateRequest = usePrivateRequest();
  return useQuery({
    queryKey: [PRIVATE_QUERY_KEY, ...key],
    queryFn: () => sendPrivateRequest(request),
  });
}

/** A private query over a list with `nextCursor`. */
export function usePagedPrivateQuery<Page extends { nextCursor: string | null }>(
  key: readonly unknown[],
  createRequest: (cursor: string | undefined) => ApiRequest<Page>,
) {
  const sendPrivateRequest = usePrivateRequest();
  const query = useInfiniteQuery({
    queryKey: [PRIVATE_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => sendPrivateRequest(createRequest(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  };
  return { query, loadNextPage };
}
