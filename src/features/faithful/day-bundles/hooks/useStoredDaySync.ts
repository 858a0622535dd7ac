import { useQuery } from '@tanstack/react-query';

import { useToday } from '@/hooks/useClock';

import { purgePastDays } from '../dayFiles';
import { refreshCorrectedDays } from '../daySync';
import { DAY_REVALIDATION_KEY } from '../queryKeys';
import { useDayStore } from './useDayStore';

/** Purges past days and refreshes corrected ones: on launch, reconnect, resume and at midnight. */
export function useStoredDaySync(): void {
  const store = useDayStore();
  const today = useToday();

  useQuery({
    queryKey: [DAY_REVALIDATION_KEY, 'all', today],
    queryFn: async () => {
      await purgePastDays(store.files, today);
      await refreshCorrectedDays(store, today);
      return null;
    },
  });
}
