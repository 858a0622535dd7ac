import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { Formulary } from '@/services/api/generated';
import type { TextDocument } from '@/utils/textDocument';

export function createPrayerDocument(formulary: Formulary): TextDocument {
  const petitions = formulary.prayersOfFaithful.map((text, index) => `${index + 1}. ${text}`);
  const sections: TextDocument['sections'] = [
    { heading: i18n.t('prayer.helper.intro'), text: formulary.massIntro },
  ];
  if (petitions.length > 0) {
    const paragraphs = [formulary.prayersInvitation, ...petitions, formulary.prayersConclusion];
    sections.push({
      heading: i18n.t('liturgy.today.prayers'),
      text: paragraphs.filter(Boolean).join('\n\n'),
    });
  }
  return {
    title: formulary.celebrationName,
    subtitle: formatDate(formulary.date, 'full'),
    sections,
  };
}
