import { useToday } from '@/hooks/useClock';
import { listObligations, type Obligation } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

export function useObligationsQuery() {
  // With the date in the key, the server recomputes the states at midnight.
  return usePrivateQuery(['obligations', useToday()], listObligations);
}

/** The due and overdue obligations, from the most urgent. */
export function usePendingObligations(): Obligation[] {
  return useObligationsQuery().data?.items.filter(({ state }) => state !== 'done') ?? [];
}
