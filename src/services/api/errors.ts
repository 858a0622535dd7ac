import { isAxiosError } from 'axios';

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True for no network, a timeout and a 5xx. */
export function isUnreachableError(error: unknown): boolean {
  return isAxiosError(error) && (error.response === undefined || error.response.status >= 500);
}
