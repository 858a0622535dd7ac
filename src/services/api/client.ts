import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { isValidResponse } from './responseValidation';

export const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays become `date=a&date=b`.
  paramsSerializer: { indexes: null },
});

// A captive portal or a proxy can answer any request with its own content and status 200.
apiClient.interceptors.response.use((response) => {
  if (isValidResponse(response)) return response;
  throw new AxiosError(
    `Response to ${response.config.url} does not match the API's schema.`,
    AxiosError.ERR_BAD_RESPONSE,
  );
});

/** The transport of the generated client. */
export function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  return apiClient.request<Body>({
    ...config,
    ...options,
    headers: { ...config.headers, ...options?.headers },
  });
}
