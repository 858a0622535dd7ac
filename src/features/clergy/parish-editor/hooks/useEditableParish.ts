import { useToday } from '@/hooks/useClock';
import { getEditableParish } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';
import { addDays } from '@/utils/dates';

export const PARISH_EDITOR_KEY = 'parishEditor';

// The period that the curia's dashboard covers.
const URGENT_DAY_COUNT = 30;

export function useEditableParishQuery(parishId: number) {
  const today = useToday();
  // The key has no date, so that an open form survives midnight.
  return usePrivateQuery([PARISH_EDITOR_KEY, parishId], (options) =>
    getEditableParish(parishId, { from: today }, options),
  );
}

export function useUnconfirmedFeastCount(parishId: number): number {
  const lastDate = addDays(useToday(), URGENT_DAY_COUNT);
  const days = useEditableParishQuery(parishId).data?.days ?? [];
  return days.filter((day) => !day.hasOverride && day.date <= lastDate).length;
}
