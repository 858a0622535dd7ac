import type { CalendarService } from '@/services/device/calendar';

import { downloadUri } from './sharing';

function formatInstant(date: Date): string {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r?\n/g, '\\n');
}

/** A browser has no calendar form, so the event is downloaded as an iCalendar file. */
export const browserCalendarService: CalendarService = {
  async addEvent(entry) {
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Rozeta//Preview//PL',
      'BEGIN:VEVENT',
      `UID:${Date.now()}@example.org`,
      `DTSTAMP:${formatInstant(new Date())}`,
      `DTSTART:${formatInstant(entry.startDate)}`,
      `DTEND:${formatInstant(entry.endDate)}`,
      `SUMMARY:${escapeText(entry.title)}`,
      `LOCATION:${escapeText(entry.location)}`,
      `DESCRIPTION:${escapeText(entry.notes)}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    downloadUri(URL.createObjectURL(new Blob([lines.join('\r\n')])), 'event.ics');
    return 'saved';
  },
};
