import { formatDate, formatDateRange, formatTime, type DateFormat } from '@/i18n/format';
import type { DiocesanEvent } from '@/services/api/generated';
import { capitalizeText } from '@/utils/text';
import { toWarsawTime } from '@/utils/warsawTime';

type Period = Pick<DiocesanEvent, 'start' | 'end'>;

export interface DatedEvent extends DiocesanEvent {
  startDate: string;
  endDate: string;
}

/** Adds the first and last Warsaw dates. An end at midnight belongs to the day before it. */
export function addEventDates(event: DiocesanEvent): DatedEvent {
  return {
    ...event,
    startDate: toWarsawTime(event.start).date,
    endDate: toWarsawTime(Date.parse(event.end) - 1).date,
  };
}

export function listEventsOnDate(events: readonly DatedEvent[], date: string): DatedEvent[] {
  return events.filter(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function getEventStatus({ start, end }: Period, nowMs: number) {
  if (nowMs < Date.parse(start)) return 'upcoming';
  return nowMs < Date.parse(end) ? 'ongoing' : 'ended';
}

export function formatEventHours({ start, end }: Period): string {
  return [start, end].map((instant) => formatTime(toWarsawTime(instant).time)).join('–');
}

/** Gives "Sobota, 10:00–15:00" for one day, and "22–25 lutego" for several. */
export function formatEventPeriod(event: DatedEvent, dayFormat: DateFormat = 'weekday'): string {
  if (event.startDate !== event.endDate) return formatDateRange(event);
  return `${capitalizeText(formatDate(event.startDate, dayFormat))}, ${formatEventHours(event)}`;
}
