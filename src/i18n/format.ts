/** Formats in the current language. Callers re-render on a change through `useTranslation`. */
import dayjs from 'dayjs';
import 'dayjs/locale/pl';

import { addDays } from '@/utils/dates';
import { toWarsawTime } from '@/utils/warsawTime';

import { i18n } from './index';

const DATE_FORMATS = {
  day: 'D',
  dayMonth: 'D MMMM',
  full: 'D MMMM YYYY',
  monthShort: 'MMM',
  monthYear: 'MMMM YYYY',
  weekday: 'dddd',
  weekdayShort: 'dd',
  weekdayDayMonth: 'dddd, D MMMM',
};

export type DateFormat = keyof typeof DATE_FORMATS;

export function formatDate(date: string, format: DateFormat): string {
  return dayjs.utc(date).locale(i18n.language).format(DATE_FORMATS[format]);
}

/** Gives "22–25 lutego" within one month, and "30 lipca – 2 sierpnia" across months. */
export function formatDateRange({
  startDate,
  endDate,
}: {
  startDate: string;
  endDate: string;
}): string {
  const end = formatDate(endDate, 'dayMonth');
  if (startDate === endDate) return end;
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${formatDate(startDate, 'day')}–${end}`
    : `${formatDate(startDate, 'dayMonth')} – ${end}`;
}

/** Names yesterday, today and tomorrow; other dates take `format`, or the year when it differs. */
export function formatRelativeDate(date: string, today: string, format?: DateFormat): string {
  if (date === today) return i18n.t('common.today');
  if (date === addDays(today, 1)) return i18n.t('common.tomorrow');
  if (date === addDays(today, -1)) return i18n.t('common.yesterday');
  return formatDate(date, format ?? (date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full'));
}

/** "07:00" becomes "7:00". */
export function formatTime(time: string): string {
  return time.replace(/^0/, '');
}

/** Gives "dziś, 8:15" in Warsaw time. */
export function formatTimestamp(instant: number | string, today: string): string {
  const { date, time } = toWarsawTime(instant);
  return `${formatRelativeDate(date, today)}, ${formatTime(time)}`;
}

/** 278 becomes "4:38". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatNumber(value: number, fractionDigits?: number): string {
  const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  return i18n.language === 'pl' ? text.replace('.', ',') : text;
}

export function formatBytes(byteCount: number): string {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)}\u00a0kB`;
  return `${formatNumber(byteCount / 1e6, byteCount < 1e7 ? 1 : 0)}\u00a0MB`;
}
