import { formatDate, formatNumber, formatRelativeDate, formatTime } from '@/i18n/format';
import type { MassOccurrence, Parish } from '@/services/api/generated';
import { capitalizeText } from '@/utils/text';
import type { WarsawTime } from '@/utils/warsawTime';

import type { DateRange } from './schedule';

export function formatDistance(distanceKm: number): string {
  return `${formatNumber(distanceKm, 1)}\u00a0km`;
}

/** Gives "Dziś, 18:00" or "Niedziela, 8:00". */
export function formatMassStart({ date, time }: WarsawTime, today: string): string {
  return `${capitalizeText(formatRelativeDate(date, today, 'weekday'))}, ${formatTime(time)}`;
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

/** Gives "11–15 stycznia" or "29 stycznia – 2 lutego". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatDate(endDate, 'dayMonth');
  if (startDate === endDate) return end;
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${formatDate(startDate, 'day')}–${end}`
    : `${formatDate(startDate, 'dayMonth')} – ${end}`;
}

export function formatAddress({ town, address }: Parish): string {
  return address.includes(town) ? address : `${town}, ${address}`;
}
