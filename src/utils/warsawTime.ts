import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

// Time zone conversion depends on the engine's Intl support, so only this module calls `.tz()`.
const TIME_ZONE = 'Europe/Warsaw';

export interface WarsawTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

/** Converts epoch milliseconds or an ISO timestamp to Warsaw wall-clock time. */
export function toWarsawTime(instant: number | string): WarsawTime {
  const wallClock = dayjs(instant).tz(TIME_ZONE);
  return { date: wallClock.format('YYYY-MM-DD'), time: wallClock.format('HH:mm') };
}

export function toEpochMilliseconds({ date, time }: WarsawTime): number {
  return dayjs.tz(`${date} ${time}`, TIME_ZONE).valueOf();
}

export function getToday(): string {
  return toWarsawTime(Date.now()).date;
}
