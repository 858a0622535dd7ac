import type { AnnouncementTemplate } from '@/services/api/generated';
import { addDays, getWeekStart } from '@/utils/dates';
import type { TextDocument } from '@/utils/textDocument';

/** Returns the Sunday on or after `date`. */
export function getUpcomingSunday(date: string): string {
  return addDays(getWeekStart(date), 6);
}

export function createAnnouncementDocument(
  template: AnnouncementTemplate,
  text: string,
): TextDocument {
  return { title: template.title, subtitle: template.subtitle, sections: [{ text }] };
}

/** The template puts square brackets around hours that the pastor must check or fill in. */
export function hasPlaceholder(text: string): boolean {
  return /\[.+\]/.test(text);
}

export function listPlaceholderLines(text: string): string[] {
  return text.split(/\r?\n/).filter(hasPlaceholder);
}
