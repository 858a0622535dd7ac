import { addDays } from '@/utils/dates';
import { EVE_START_TIME } from '@/utils/eveMass';

/** HH:mm bounds, both inclusive. */
export interface TimeWindow {
  fromTime: string;
  toTime: string;
}

/** `date` and `weekdays` exclude each other. Sunday is 0. */
export interface MassFilter extends TimeWindow {
  weekdays: number[];
  date?: string;
}

export const WHOLE_DAY: TimeWindow = { fromTime: '00:00', toTime: '24:00' };
export const DEFAULT_FILTER: MassFilter = { weekdays: [], ...WHOLE_DAY };

export function isSameWindow(first: TimeWindow, second: TimeWindow): boolean {
  return first.fromTime === second.fromTime && first.toTime === second.toTime;
}

/** Moves the end along when `fromTime` would pass it. */
export function setFromTime({ toTime }: TimeWindow, fromTime: string): TimeWindow {
  return { fromTime, toTime: toTime < fromTime ? fromTime : toTime };
}

/** Moves the start along when `toTime` would pass it. */
export function setToTime({ fromTime }: TimeWindow, toTime: string): TimeWindow {
  return { fromTime: fromTime > toTime ? toTime : fromTime, toTime };
}

export function toggleWeekday(filter: MassFilter, weekday: number): MassFilter {
  const weekdays = filter.weekdays.includes(weekday)
    ? filter.weekdays.filter((value) => value !== weekday)
    : [...filter.weekdays, weekday];
  return { ...filter, weekdays, date: undefined };
}

export function selectDate(filter: MassFilter, date: string): MassFilter {
  return { ...filter, weekdays: [], date };
}

export function createEveFilter(holyDayDate: string): MassFilter {
  return { ...DEFAULT_FILTER, date: addDays(holyDayDate, -1), fromTime: EVE_START_TIME };
}
