import type { MassOccurrence } from '@/services/api/generated';

import type { WarsawTime } from './warsawTime';

const MAX_COUNTDOWN_MINUTES = 90;

/** A Mass or the Good Friday liturgy, as opposed to confession and adoration. */
export function isCelebration({ kind }: Pick<MassOccurrence, 'kind'>): boolean {
  return kind === 'mass' || kind === 'liturgy';
}

export function isUpcoming(start: WarsawTime, now: WarsawTime): boolean {
  return start.date === now.date ? start.time >= now.time : start.date > now.date;
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the minutes until `start` when it is 1 to 90 minutes ahead on the same date. */
export function getCountdownMinutes(start: WarsawTime, now: WarsawTime): number | undefined {
  const minuteCount = toMinuteOfDay(start.time) - toMinuteOfDay(now.time);
  const isSoon = start.date === now.date && minuteCount > 0 && minuteCount <= MAX_COUNTDOWN_MINUTES;
  return isSoon ? minuteCount : undefined;
}
