import type { Parish, ParishType } from '@/services/api/generated';
import { comparePolish, createSearchMatcher, foldText } from '@/utils/text';

export const SEARCH_FIELDS = ['all', 'town', 'patron', 'deanery'] as const;

type SearchField = (typeof SEARCH_FIELDS)[number];

export interface ParishFilter {
  searchTerm: string;
  searchField: SearchField;
  type: ParishType | 'all';
}

interface IndexEntry {
  parish: Parish;
  foldedText: Record<SearchField, string>;
}

/** Sorts and folds once, so that a keystroke only scans. */
export function buildParishIndex(parishes: readonly Parish[]): IndexEntry[] {
  return [...parishes]
    .sort(
      (first, second) =>
        comparePolish(first.town, second.town) || comparePolish(first.name, second.name),
    )
    .map((parish) => {
      const town = foldText(parish.town);
      const patron = foldText(`${parish.name} ${parish.patron}`);
      const deanery = foldText(parish.deanery);
      return { parish, foldedText: { town, patron, deanery, all: `${town} ${patron} ${deanery}` } };
    });
}

/** Towns that start with the term come first, and matches through the deanery alone come last. */
export function searchParishes(
  index: IndexEntry[],
  { searchTerm, searchField, type }: ParishFilter,
): Parish[] {
  const isMatch = createSearchMatcher(searchTerm);
  const townPrefix = foldText(searchTerm).trim();
  const townMatches: Parish[] = [];
  const otherMatches: Parish[] = [];
  const deaneryMatches: Parish[] = [];
  for (const { parish, foldedText } of index) {
    if ((type !== 'all' && parish.type !== type) || !isMatch(foldedText[searchField])) continue;
    if (foldedText.town.startsWith(townPrefix)) townMatches.push(parish);
    else if (isMatch(`${foldedText.town} ${foldedText.patron}`)) otherMatches.push(parish);
    else deaneryMatches.push(parish);
  }
  return [...townMatches, ...otherMatches, ...deaneryMatches];
}
