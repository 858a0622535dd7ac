import { formatDate, formatNumber, formatRelativeDate, formatTime } from '@/i18n/format';
import type { MassOccurrence, Parish } from '@/services/api/generated';
import { addDays } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';
import type { WarsawTime } from '@/utils/warsawTime';

import type { DateRange } from './schedule';

export function formatDistance(distanceKm: number): string {
  return `${formatNumber(distanceKm, 1)}\u00a0km`;
}

/** Gives "Dziś, 18:00" or "Niedziela, 8:00". A weekday a week ahead also takes its date. */
export function formatMassStart({ date, time }: WarsawTime, today: string): string {
  const format = date < addDays(today, 7) ? 'weekday' : 'weekdayDayMonth';
  return `${capitalizeText(formatRelativeDate(date, today, format))}, ${formatTime(time)}`;
}

export function formatTimeSpan({ time, endTime }: MassOccurrence): string {
  return endTime ? `${formatTime(time)}–${formatTime(endTime)}` : formatTime(time);
}

/** Gives "Jutro" or "Poniedziałek – piątek". */
export function formatWeekdayRange({ startDate, endDate }: DateRange, today: string): string {
  return capitalizeText(
    startDate === endDate
      ? formatRelativeDate(startDate, today, 'weekday')
      : `${formatDate(startDate, 'weekday')} – ${formatDate(endDate, 'weekday')}`,
  );
}

export function formatAddress({ town, address }: Parish): string {
  return address.includes(town) ? address : `${town}, ${address}`;
}
