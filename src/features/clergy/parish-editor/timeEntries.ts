import { formatTime } from '@/i18n/format';
import type { DayHours, DayTime, ProperLiturgy } from '@/services/api/generated';

import { findTimeError, parseTimeInput, type TimeError } from './timeInput';

/** A `DayTime` as it is being typed. */
export interface TimeEntry extends Omit<DayTime, 'endTime' | 'note'> {
  key: number;
  endTime: string;
  note: string;
}

export interface EntryErrors {
  time?: TimeError;
  endTime?: TimeError;
}

export function appendEntry(entries: TimeEntry[], fields: Partial<TimeEntry>): TimeEntry[] {
  const key = Math.max(-1, ...entries.map((entry) => entry.key)) + 1;
  return [
    ...entries,
    {
      key,
      kind: 'mass',
      time: '',
      endTime: '',
      note: '',
      churchId: null,
      isStreamed: false,
      ...fields,
    },
  ];
}

export function appendLiturgy(
  entries: TimeEntry[],
  { kind, name, time }: ProperLiturgy,
): TimeEntry[] {
  // The kind "liturgy" already displays its name.
  return appendEntry(entries, { kind, time: time ?? '', note: kind === 'mass' ? name : '' });
}

/** A Triduum day without hours starts with its liturgy, whose time is left to be typed. */
export function createEntries({ times, properLiturgy, hasOverride }: DayHours): TimeEntry[] {
  if (times.length === 0 && properLiturgy && !hasOverride) return appendLiturgy([], properLiturgy);
  return times.map((item, key) => ({
    ...item,
    key,
    time: formatTime(item.time),
    endTime: formatTime(item.endTime ?? ''),
    note: item.note ?? '',
  }));
}

/** Returns the day's fixed-time liturgy, which is Midnight Mass, when `times` lack it. */
export function findMissingLiturgy(
  { properLiturgy }: DayHours,
  times: { time: string }[],
): ProperLiturgy | undefined {
  if (!properLiturgy?.time) return undefined;
  return times.some(({ time }) => parseTimeInput(time) === properLiturgy.time)
    ? undefined
    : properLiturgy;
}

function findEndTimeError({ time, endTime }: TimeEntry): TimeError | undefined {
  if (!endTime.trim()) return undefined;
  const end = parseTimeInput(endTime);
  if (!end) return 'invalid';
  return end <= (parseTimeInput(time) ?? '') ? 'endBeforeStart' : undefined;
}

export function findEntryErrors(entry: TimeEntry, entries: TimeEntry[]): EntryErrors | undefined {
  const isDuplicate = entries.some(
    (other) =>
      other.key < entry.key &&
      other.kind === entry.kind &&
      other.churchId === entry.churchId &&
      parseTimeInput(other.time) === parseTimeInput(entry.time),
  );
  const time = findTimeError(entry.time) ?? (isDuplicate ? 'duplicate' : undefined);
  const endTime = findEndTimeError(entry);
  return time || endTime ? { time, endTime } : undefined;
}

export function convertEntry({
  kind,
  time,
  endTime,
  note,
  churchId,
  isStreamed,
}: TimeEntry): DayTime {
  return {
    kind,
    churchId,
    isStreamed,
    time: parseTimeInput(time) ?? time,
    endTime: parseTimeInput(endTime) ?? null,
    note: note.trim() || null,
  };
}
