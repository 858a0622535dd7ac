import type { DayBundle } from '@/services/api/generated';
import { addDays, getWeekday } from '@/utils/dates';
import { EVE_START_TIME } from '@/utils/eveMass';

/** Returns the dates whose readings a Mass at `time` can use, the likelier one first. */
export function listReadingDates({ day, holyDay }: DayBundle, time: string): string[] {
  const nextDate = addDays(day.date, 1);
  const isSundayEve = getWeekday(nextDate) === 0;
  const isEve = time >= EVE_START_TIME && (isSundayEve || holyDay?.date === nextDate);

  if (!isEve || day.season === 'triduum') return [day.date];
  return isSundayEve && day.rank !== 'solemnity' ? [nextDate, day.date] : [day.date, nextDate];
}
