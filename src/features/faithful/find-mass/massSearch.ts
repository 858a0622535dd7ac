import type { MassOccurrence, MassOccurrenceList, Parish } from '@/services/api/generated';
import { addDays, getWeekday, listDates } from '@/utils/dates';
import { getDistanceKm, type Coordinates } from '@/utils/geography';
import { isCelebration, isUpcoming } from '@/utils/massOccurrences';
import { comparePolish, createSearchMatcher, foldText } from '@/utils/text';
import type { WarsawTime } from '@/utils/warsawTime';

import type { MassFilter, TimeWindow } from './massFilter';

/** A parish church, or a filial church when `churchName` is set. */
interface ChurchEntry {
  key: string;
  parish: Parish;
  churchName: string | null;
  coordinates: Coordinates;
  /** A filial church that takes its parish's coordinates. */
  isLocationApproximate: boolean;
  foldedText: string;
  /** In chronological order. */
  masses: MassOccurrence[];
  unpublishedDates: string[];
}

export interface MassResult {
  church: ChurchEntry;
  masses: MassOccurrence[];
  unpublishedDates: string[];
  distanceKm?: number;
}

function createEntry(key: string, parish: Parish, churchName: string | null): ChurchEntry {
  const { lat, lng } = parish.churches.find((church) => church.name === churchName) ?? {};
  const ownCoordinates = lat && lng ? { lat, lng } : undefined;
  return {
    key,
    parish,
    churchName,
    coordinates: ownCoordinates ?? parish,
    isLocationApproximate: churchName !== null && !ownCoordinates,
    foldedText: foldText([parish.name, parish.town, churchName].join(' ')),
    masses: [],
    unpublishedDates: [],
  };
}

function compareNames(first: ChurchEntry, second: ChurchEntry): number {
  return (
    comparePolish(first.parish.name, second.parish.name) ||
    comparePolish(first.parish.town, second.parish.town) ||
    comparePolish(first.churchName ?? '', second.churchName ?? '')
  );
}

/** Groups `schedule` by church in alphabetical order, once, so that a filter change only scans. */
export function buildChurchIndex(
  parishes: readonly Parish[],
  schedule: MassOccurrenceList,
): ChurchEntry[] {
  const parishesById = new Map(parishes.map((parish) => [parish.id, parish]));
  const entries = new Map<string, ChurchEntry>();
  function getEntry(parishId: number, churchName: string | null): ChurchEntry | undefined {
    const key = `${parishId}/${churchName ?? ''}`;
    const parish = parishesById.get(parishId);
    if (parish && !entries.has(key)) entries.set(key, createEntry(key, parish, churchName));
    return entries.get(key);
  }

  // A church without a Mass in `schedule` must still match a search term.
  for (const { id, churches } of parishes) {
    getEntry(id, null);
    for (const { name } of churches) getEntry(id, name);
  }
  for (const item of schedule.items) {
    if (isCelebration(item)) getEntry(item.parishId, item.churchName)?.masses.push(item);
  }
  for (const { parishId, date, status } of schedule.parishDays) {
    if (status === 'unpublished') getEntry(parishId, null)?.unpublishedDates.push(date);
  }
  return [...entries.values()].sort(compareNames);
}

export function searchChurches(churches: ChurchEntry[], searchTerm: string): ChurchEntry[] {
  const isMatch = createSearchMatcher(searchTerm);
  return churches.filter((church) => isMatch(church.foldedText));
}

function isAttendable(
  mass: MassOccurrence,
  { fromTime, toTime }: TimeWindow,
  now: WarsawTime,
): boolean {
  return mass.time >= fromTime && mass.time <= toTime && isUpcoming(mass, now);
}

/**
 * Returns the dates that `filter` means, in order. A weekday is today only while something remains
 * in the time window. Without a weekday or a date, it is the first day that has a result.
 */
export function resolveDates(
  churches: ChurchEntry[],
  filter: MassFilter,
  now: WarsawTime,
): string[] {
  if (filter.date) return [filter.date];

  const hasResults = (date: string) =>
    isUpcoming({ date, time: filter.toTime }, now) &&
    churches.some(
      ({ masses, unpublishedDates }) =>
        unpublishedDates.includes(date) ||
        masses.some((mass) => mass.date === date && isAttendable(mass, filter, now)),
    );
  if (filter.weekdays.length === 0) return [listDates(now.date, 8).find(hasResults) ?? now.date];

  const firstDate = hasResults(now.date) ? now.date : addDays(now.date, 1);
  return listDates(firstDate, 7).filter((date) => filter.weekdays.includes(getWeekday(date)));
}

function compareMassPresence(first: MassResult, second: MassResult): number {
  return Number(first.masses.length === 0) - Number(second.masses.length === 0);
}

function compareFirstMasses(first: MassResult, second: MassResult): number {
  const [firstMass, secondMass] = [first.masses[0], second.masses[0]];
  if (!firstMass || !secondMass) return compareMassPresence(first, second);
  return Number(isUpcoming(firstMass, secondMass)) - Number(isUpcoming(secondMass, firstMass));
}

function compareDistances(first: MassResult, second: MassResult): number {
  return (first.distanceKm ?? 0) - (second.distanceKm ?? 0) || compareFirstMasses(first, second);
}

interface MassCriteria {
  dates: string[];
  timeWindow: TimeWindow;
  now: WarsawTime;
  position?: Coordinates;
}

/**
 * With a `position`, results sort by distance and then time. Without one they stay alphabetical,
 * and parishes that have not given their hours come last.
 */
export function findMasses(
  churches: ChurchEntry[],
  { dates, timeWindow, now, position }: MassCriteria,
): MassResult[] {
  const selectedDates = new Set(dates);
  return churches
    .map((church) => ({
      church,
      masses: church.masses.filter(
        (mass) => selectedDates.has(mass.date) && isAttendable(mass, timeWindow, now),
      ),
      unpublishedDates: church.unpublishedDates.filter((date) => selectedDates.has(date)),
      distanceKm: position && getDistanceKm(position, church.coordinates),
    }))
    .filter((result) => result.masses.length > 0 || result.unpublishedDates.length > 0)
    .sort(position ? compareDistances : compareMassPresence);
}

/** The Good Friday liturgy and unpublished hours are not counted. */
export function countMasses(results: MassResult[]): { massCount: number; churchCount: number } {
  const counts = results.map(({ masses }) => masses.filter((mass) => mass.kind === 'mass').length);
  return {
    massCount: counts.reduce((total, count) => total + count, 0),
    churchCount: counts.filter(Boolean).length,
  };
}
