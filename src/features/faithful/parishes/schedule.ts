import type {
  Feast,
  MassOccurrence,
  MassOccurrenceList,
  Parish,
  ParishDayStatus,
} from '@/services/api/generated';
import { addDays, getWeekday } from '@/utils/dates';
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
  feast?: Feast;
}

export type DevotionKind = 'confession' | 'adoration';

interface NextMass {
  mass?: MassOccurrence;
  /** The first day without published hours, when it precedes every listed Mass. */
  unpublishedDate?: string;
}

/** Gives no `mass` while unpublished or verbatim hours may hold an earlier one. */
export function resolveNextMass(
  schedule: MassOccurrenceList,
  parish: Parish,
  now: WarsawTime,
): NextMass {
  const mass = schedule.items.find(
    (item) => item.parishId === parish.id && isCelebration(item) && isUpcoming(item, now),
  );
  const unpublishedDate = schedule.parishDays.find(
    (day) => day.parishId === parish.id && day.status === 'unpublished' && day.date >= now.date,
  )?.date;

  if (unpublishedDate && (!mass || unpublishedDate < mass.date)) return { unpublishedDate };
  return parish.unparsedSchedules.length > 0 ? {} : { mass };
}

/** False while unconfirmed or verbatim hours may hold a later Mass, such as Midnight Mass. */
export function isLastMassPast(
  { occurrences }: DayGroup,
  parish: Parish,
  now: WarsawTime,
): boolean {
  return (
    parish.unparsedSchedules.length === 0 &&
    occurrences.some((item) => item.kind === 'mass') &&
    occurrences.every((item) => item.isConfirmed && !isUpcoming(item, now))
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
      feast: schedule.feasts.find((feast) => feast.date === date),
    });
  }
  return days;
}

function serializeHours({ occurrences, status, feast }: DayGroup): string {
  return JSON.stringify([
    status,
    feast?.name,
    occurrences.map((item) => ({ ...item, date: null })),
  ]);
}

/** A group that starts on one of `singleDates` takes no further days. */
function mergeEqualDays(days: DayGroup[], singleDates: string[] = []): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const day of days) {
    const previous = groups.at(-1);
    if (
      previous &&
      !singleDates.includes(previous.startDate) &&
      serializeHours(previous) === serializeHours(day)
    )
      previous.endDate = day.endDate;
    else groups.push({ ...day });
  }
  return groups;
}

/** `today` and `nextMassDate` each have a group of their own. */
export function groupMassDays(
  schedule: MassOccurrenceList,
  parishId: number,
  today: string,
  nextMassDate: string = today,
): DayGroup[] {
  const days = listDays(schedule, parishId, today).map((day) => ({
    ...day,
    occurrences: day.occurrences.filter(isCelebration),
  }));
  return mergeEqualDays(days, [today, nextMassDate]);
}

export function isDayListed({ status, occurrences }: DayGroup): boolean {
  return status !== undefined || occurrences.some(isCelebration);
}

/** Whether some day is neither listed in `schedule` nor covered by the parish's verbatim hours. */
export function hasUnknownDays(
  schedule: MassOccurrenceList,
  parish: Parish,
  today: string,
): boolean {
  return listDays(schedule, parish.id, today).some((day) => {
    const column = getWeekday(day.startDate) === 0 ? 'sunday_schedule' : 'weekday_schedule';
    return !isDayListed(day) && !parish.unparsedSchedules.some((cell) => cell.column === column);
  });
}

function hasEnded({ date, endTime }: MassOccurrence, now: WarsawTime): boolean {
  return date === now.date && endTime !== null && endTime <= now.time;
}

export function groupDevotionDays(
  schedule: MassOccurrenceList,
  parishId: number,
  now: WarsawTime,
  kind: DevotionKind,
): DayGroup[] {
  const days = listDays(schedule, parishId, now.date).map(
    ({ startDate, endDate, occurrences }) => ({
      startDate,
      endDate,
      occurrences: occurrences.filter((item) => item.kind === kind && !hasEnded(item, now)),
    }),
  );
  return mergeEqualDays(days).filter((group) => group.occurrences.length > 0);
}
