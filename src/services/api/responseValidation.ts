import { HttpStatusCode, type AxiosResponse } from 'axios';

import { JSON_ROUTES, validateBodies } from './generated/responseValidator';

const ROUTE_PATTERNS = JSON_ROUTES.map((route) => ({
  route,
  pattern: new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`),
}));

/** True when a successful response has the shape that the OpenAPI file gives its route. */
export function isValidResponse({ config, status, data }: AxiosResponse): boolean {
  if (status === HttpStatusCode.NotModified) return true;
  const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
  const match = ROUTE_PATTERNS.find(({ pattern }) => pattern.test(requestLine));
  if (!match) return status === HttpStatusCode.NoContent;
  return validateBodies({ [match.route]: data ?? null });
}
