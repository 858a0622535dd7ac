import { queryOptions } from '@tanstack/react-query';
import { HttpStatusCode, type AxiosRequestConfig, type AxiosResponse } from 'axios';

export const PUBLIC_QUERY_KEY = 'public';

export type ApiRequest<Body> = (options: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

export interface CachedResponse<Body> {
  body: Body;
  etag?: string;
}

/** Sends `request` with If-None-Match, and returns `cached` when the server answers 304. */
export async function revalidateResponse<Body>(
  request: ApiRequest<Body>,
  cached: CachedResponse<Body> | undefined,
): Promise<CachedResponse<Body>> {
  const response = await request({
    headers: { 'If-None-Match': cached?.etag },
    validateStatus: (status) =>
      status === 200 || (status === HttpStatusCode.NotModified && cached !== undefined),
  });
  if (cached && response.status === HttpStatusCode.NotModified) return cached;
  return { body: response.data, etag: response.headers.etag as string | undefined };
}

/**
 * Options for a query that is persisted to a file and revalidated by ETag.
 * `key` starts with the server's resource name, by which live updates invalidate it.
 */
export function createPublicQuery<Body>(
  key: readonly [resource: string, ...parameters: unknown[]],
  request: ApiRequest<Body>,
) {
  return queryOptions({
    queryKey: [PUBLIC_QUERY_KEY, ...key],
    queryFn: ({ client, queryKey }) =>
      revalidateResponse(request, client.getQueryData<CachedResponse<Body>>(queryKey)),
    select: (response: CachedResponse<Body>) => response.body,
  });
}
