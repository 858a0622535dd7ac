import { useQuery } from '@tanstack/react-query';

import { listDays } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';
import { getMonthEnd, getMonthStart } from '@/utils/dates';

/** The liturgical days of the month that contains `date`. */
export function useMonthQuery(date: string) {
  const range = { from: getMonthStart(date), to: getMonthEnd(date) };
  return useQuery(
    createPublicQuery(['liturgy', 'month', range.from], (options) => listDays(range, options)),
  );
}
