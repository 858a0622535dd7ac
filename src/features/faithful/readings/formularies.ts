import type { Formulary, Section } from '@/services/api/generated';

export function findGospel(formulary: Formulary | undefined): Section | undefined {
  return formulary?.sections.find((section) => section.kind === 'gospel');
}
