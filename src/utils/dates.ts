/** Arithmetic on YYYY-MM-DD dates. It runs in UTC, where every day has 24 hours. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const ISO_FORMAT = 'YYYY-MM-DD';

export const MIN_DATE = '2018-01-01';
export const MAX_DATE = '2099-12-31';

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(ISO_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(ISO_FORMAT);
}

export function isSupportedDate(date: string): boolean {
  return date >= MIN_DATE && date <= MAX_DATE && addDays(date, 0) === date;
}

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, offset) => addDays(startDate, offset));
}

/** Sunday is 0, as in the API. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

export function getMonthStart(date: string): string {
  return dayjs.utc(date).startOf('month').format(ISO_FORMAT);
}

export function getMonthEnd(date: string): string {
  return dayjs.utc(date).endOf('month').format(ISO_FORMAT);
}
