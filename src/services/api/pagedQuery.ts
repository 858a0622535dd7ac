import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { PUBLIC_QUERY_KEY, revalidateResponse, type CachedResponse } from './publicQuery';

const MAX_PERSISTED_PAGE_COUNT = 2;

type Cursor = string | null;
type CachedPages<Page> = InfiniteData<CachedResponse<Page>, Cursor>;

export function isCachedPages<Page>(data: unknown): data is CachedPages<Page> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A launch revalidates every restored page in turn, so only the first pages are persisted. */
export function trimPersistedPages(data: unknown): unknown {
  if (!isCachedPages(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Like `createPublicQuery`, for a list with `nextCursor`. Each page has its own ETag. */
export function createPagedPublicQuery<Page extends { items: unknown[]; nextCursor: Cursor }>(
  key: readonly [resource: string, ...parameters: unknown[]],
  request: (cursor: Cursor, options: AxiosRequestConfig) => Promise<AxiosResponse<Page>>,
) {
  return infiniteQueryOptions({
    queryKey: [PUBLIC_QUERY_KEY, ...key],
    initialPageParam: null as Cursor,
    queryFn: ({ client, queryKey, pageParam }) => {
      const cached = client.getQueryData<CachedPages<Page>>(queryKey);
      const cachedPage = cached?.pages[cached.pageParams.indexOf(pageParam)];
      return revalidateResponse((options) => request(pageParam, options), cachedPage);
    },
    getNextPageParam: (page) => page.body.nextCursor,
    select: ({ pages }): Page['items'] => pages.flatMap((page) => page.body.items),
  });
}
