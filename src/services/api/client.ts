import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays become `date=a&date=b`.
  paramsSerializer: { indexes: null },
});

// A captive portal answers any request with its own HTML page and status 200.
apiClient.interceptors.response.use((response) => {
  if (response.status === 200 && typeof response.data !== 'object') {
    throw new AxiosError(`Response to ${response.config.url} is not JSON.`, AxiosError.ERR_NETWORK);
  }
  return response;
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
