import type { MassOccurrence, MassOccurrenceList, ParishDayStatus } from '@/services/api/generated';
import { addDays } from '@/utils/dates';
import { isCelebration, isUpcoming } from '@/utils/massOccurrences';
import type { WarsawTime } from '@/utils/warsawTime';

export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Consecutive days with the same hours. `occurrences` are those of the first day. */
export interface DayGroup extends DateRange {
  occurrences: MassOccurrence[];
  status?: ParishDayStatus;
  feastName?: string;
}

export type DevotionKind = 'confession' | 'adoration';

export function findNextMass(
  schedule: MassOccurrenceList,
  parishId: number,
  now: WarsawTime,
): MassOccurrence | undefined {
  return schedule.items.find(
    (item) => item.parishId === parishId && isCelebration(item) && isUpcoming(item, now),
  );
}

function listDays(schedule: MassOccurrenceList, parishId: number, today: string): DayGroup[] {
  const occurrences = schedule.items.filter((item) => item.parishId === parishId);
  const days: DayGroup[] = [];
  const firstDate = today > schedule.startDate ? today : schedule.startDate;
  for (let date = firstDate; date <= schedule.endDate; date = addDays(date, 1)) {
    days.push({
      startDate: date,
      endDate: date,
      occurrences: occurrences.filter((item) => item.date === date),
      status: schedule.parishDays.find((day) => day.parishId === parishId && day.date === date)
        ?.status,
      feastName: schedule.feasts.find((feast) => feast.date === date)?.name,
    });
  }
  return days;
}

function serializeHours({ occurrences, status, feastName }: DayGroup): string {
  return JSON.stringify([status, feastName, occurrences.map((item) => ({ ...item, date: null }))]);
}

function mergeEqualDays(days: DayGroup[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const day of days) {
    const previous = groups.at(-1);
    if (previous && serializeHours(previous) === serializeHours(day))
      previous.endDate = day.endDate;
    else groups.push({ ...day });
  }
  return groups;
}

/** Today always has a group of its own. */
export function groupMassDays(
  schedule: MassOccurrenceList,
  parishId: number,
  today: string,
): DayGroup[] {
  const days = listDays(schedule, parishId, today).map((day) => ({
    ...day,
    occurrences: day.occurrences.filter(isCelebration),
  }));
  return [...days.slice(0, 1), ...mergeEqualDays(days.slice(1))];
}

export function groupDevotionDays(
  schedule: MassOccurrenceList,
  parishId: number,
  today: string,
  kind: DevotionKind,
): DayGroup[] {
  const days = listDays(schedule, parishId, today).map(({ startDate, endDate, occurrences }) => ({
    startDate,
    endDate,
    occurrences: occurrences.filter((item) => item.kind === kind),
  }));
  return mergeEqualDays(days).filter((group) => group.occurrences.length > 0);
}
