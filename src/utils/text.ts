const collator = new Intl.Collator('pl');
const PREFIX_WORD = /^[„(]?(?:[aiouwz]|\d{1,2}|[IVX]{1,3}|godz\.|św\.|bł\.|ks\.|bp|ul\.)$/i;

export const comparePolish = collator.compare;

/** Lower-cases `text` and strips its diacritics, for search. NFD does not decompose "ł". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

/** Returns a predicate: does already folded text contain every word of `searchTerm`? */
export function createSearchMatcher(searchTerm: string): (foldedText: string) => boolean {
  const words = foldText(searchTerm)
    .split(/[\s,.]+/)
    .filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

/**
 * A Polish line never ends with a one-letter word, a short number or "św.",
 * and never starts with a dash or a psalm's mark.
 */
export function insertNonBreakingSpaces(text: string): string {
  return text
    .replace(/(\S+) /g, (match, word: string) => (PREFIX_WORD.test(word) ? `${word}\u00a0` : match))
    .replace(/ (?=– |[*†](?:\n|$))/g, '\u00a0');
}

export function splitParagraphs(text: string): string[] {
  return text.split(/\n\s*\n/).filter((paragraph) => paragraph.trim() !== '');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A stable, non-cryptographic hash of about 45 bits. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 131 + text.charCodeAt(index)) % 35_184_372_088_777;
  }
  return hash;
}
