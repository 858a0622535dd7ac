/** Decides which readings a Mass is likely to use, from its start time. */
import type { DayBundle, Formulary, MassType } from '@/services/api/generated';
import { addDays, getWeekday } from '@/utils/dates';
import { EVE_START_TIME } from '@/utils/eveMass';

const NIGHT_START_TIME = '21:00';
const NIGHT_END_TIME = '03:00';

/** Returns the vigil or night formulary that replaces the day's primary one at `time`. */
export function findTimedFormulary(
  { day, formularies }: DayBundle,
  time: string,
): Formulary | undefined {
  const ownCelebrationIds = formularies
    .filter(({ id, massType }) => massType === 'day' || id === day.primaryFormularyId)
    .map(({ celebrationId }) => celebrationId);
  const findFormulary = (massType: MassType, { isAnticipated }: { isAnticipated: boolean }) =>
    formularies.find(
      (formulary) =>
        formulary.massType === massType &&
        ownCelebrationIds.includes(formulary.celebrationId) !== isAnticipated,
    );
  // A weekday solemnity keeps its evening, such as the Sacred Heart on 23 June.
  const isWeekdaySolemnity = day.rank === 'solemnity' && getWeekday(day.date) !== 0;

  if (time < NIGHT_END_TIME) return findFormulary('night', { isAnticipated: false });
  if (time < EVE_START_TIME || isWeekdaySolemnity) return undefined;
  const vigil = findFormulary('vigil', { isAnticipated: true });
  if (time < NIGHT_START_TIME) return vigil;
  return findFormulary('night', { isAnticipated: true }) ?? vigil;
}

/** Returns the dates whose readings a Mass at `time` can use, the likelier one first. */
export function listReadingDates(bundle: DayBundle, time: string): string[] {
  const { day, holyDay } = bundle;
  const nextDate = addDays(day.date, 1);
  const isSundayEve = getWeekday(nextDate) === 0;
  const isEve = time >= EVE_START_TIME && (isSundayEve || holyDay?.date === nextDate);

  if (!isEve || day.season === 'triduum') return [day.date];
  return isSundayEve && day.rank !== 'solemnity' && !findTimedFormulary(bundle, time)
    ? [nextDate, day.date]
    : [day.date, nextDate];
}
