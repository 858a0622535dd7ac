import type { AnnouncementTemplate } from '@/services/api/generated';
import type { TextDocument } from '@/utils/textDocument';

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
