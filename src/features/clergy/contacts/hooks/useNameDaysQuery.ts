import { useToday } from '@/hooks/useClock';
import { listNameDays } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

export function useNameDaysQuery() {
  return usePrivateQuery(['nameDays', useToday()], listNameDays);
}
