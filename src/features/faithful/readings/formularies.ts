import type { DayBundle, Formulary, Saint, Section } from '@/services/api/generated';

export function findGospel(formulary: Formulary | undefined): Section | undefined {
  return formulary?.sections.find((section) => section.kind === 'gospel');
}

/** A memorial has its own name, colour and prayers, and keeps the weekday's readings. */
export function applyMemorial(weekday: Formulary, saint: Saint, bundle: DayBundle): Formulary {
  const { massIntro, prayersInvitation, prayersOfFaithful, prayersConclusion } =
    bundle.formularies.find(({ celebrationId }) => celebrationId === saint.id) ?? weekday;
  return {
    ...weekday,
    celebrationName: saint.celebrationName,
    color: saint.color,
    massIntro,
    prayersInvitation,
    prayersOfFaithful,
    prayersConclusion,
  };
}
