import { apiClient } from './client';

export function validateApiUrl(url: string | undefined, options: { allowHttp: boolean }): string {
  if (url?.startsWith('https://') || (options.allowHttp && url?.startsWith('http://'))) return url;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${url}".`);
}

export function setApiUrl(url: string): void {
  apiClient.defaults.baseURL = url;
}

/** Resolves a server-relative URL such as `/media/a.mp3`; an absolute URL stays as it is. */
export function resolveApiUrl(url: string): string {
  return apiClient.getUri({ url });
}
