import { isSupportedDate } from '@/utils/dates';

import { useToday } from './useClock';

/** Returns a route's `date` parameter, or today when it is absent or a deep link's is invalid. */
export function useRouteDate(date: string | undefined): string {
  const today = useToday();
  return date !== undefined && isSupportedDate(date) ? date : today;
}
