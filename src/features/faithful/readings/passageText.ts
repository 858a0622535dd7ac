const CHANT_MARKS = /[*†]|[⁰¹²³⁴⁵⁶⁷⁸⁹]+/g;
// The Lectionary spells numbers out, so digits in its text are verse numbers such as "12" or "4b".
const VERSE_NUMBERS = /[[(]?\d+(?:[a-e]{1,3}(?=[\s\])]))?[\]).]?/g;
const MAX_EXCERPT_LENGTH = 52;

/** Drops verse numbers and chant marks, which a screen reader would pronounce. */
export function getSpokenText(text: string): string {
  return text.replace(CHANT_MARKS, ' ').replace(VERSE_NUMBERS, ' ').replace(/\s+/g, ' ').trim();
}

/** Quotes the first words of `text`. */
export function getExcerpt(text: string): string {
  const opening = `${getSpokenText(text)} `.slice(0, MAX_EXCERPT_LENGTH + 1);
  const wholeWords = opening.slice(0, opening.lastIndexOf(' '));
  return `„${wholeWords.replace(/( \S{1,2})+$/, '').replace(/[,.:;!?]$/, '')}…”`;
}
