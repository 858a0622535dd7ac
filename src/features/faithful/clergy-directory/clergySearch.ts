import type { Clergy } from '@/services/api/generated';
import { comparePolish, createSearchMatcher, foldText } from '@/utils/text';

interface IndexEntry {
  person: Clergy;
  sortKey: string;
  foldedText: string;
}

/** The last capitalized word that is not an order's abbreviation, such as "OFM" or "SChr". */
function getSurname(name: string): string {
  const isName = (word: string) => word !== word.toLowerCase() && !/^.[A-Z]/.test(word);
  return name.split(' ').filter(isName).at(-1) ?? name;
}

/** Bishops keep the server's order, and priests follow by surname. */
export function buildClergyIndex(clergy: readonly Clergy[]): IndexEntry[] {
  const entries = clergy.map((person) => ({
    person,
    sortKey: `${getSurname(person.name)} ${person.name}`,
    foldedText: foldText([person.name, person.parishName, person.parishTown].join(' ')),
  }));
  return [
    ...entries.filter(({ person }) => person.role === 'bishop'),
    ...entries
      .filter(({ person }) => person.role !== 'bishop')
      .sort((first, second) => comparePolish(first.sortKey, second.sortKey)),
  ];
}

export function searchClergy(index: IndexEntry[], searchTerm: string): Clergy[] {
  const isMatch = createSearchMatcher(searchTerm);
  return index.filter((entry) => isMatch(entry.foldedText)).map((entry) => entry.person);
}
