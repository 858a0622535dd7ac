import { hyphenateSync } from 'hyphen/pl';

import { isLargeTextScale, typography, type TextVariant } from '@/theme';
import { insertNonBreakingSpaces } from '@/utils/text';

export const SOFT_HYPHEN = '\u00ad';

const LETTER_WIDTH_EM = 0.56;
const FULL_WIDTH_VARIANTS: TextVariant[] = [
  'display',
  'heroTitle',
  'headline',
  'scripture',
  'quote',
];
const UNBREAKABLE_RUN = /[^ \n]+/g;
const WORD = /[a-ząćęłńóśźż]+/gi;
// A comma or a full stop is narrow enough to ignore.
const TRAILING_PUNCTUATION = /[?”)]\W*$/;
// A reader would take the hyphen for a part of the address.
const EMAIL_OR_URL = /@|\w\.\w/;

interface TypesetOptions {
  variant: TextVariant;
  scale: number;
  screenWidth: number;
}

/** The points of the screen's width that padding, icons and thumbnails can take from a line. */
function getMaxInset({ variant, scale, screenWidth }: TypesetOptions): number {
  if (FULL_WIDTH_VARIANTS.includes(variant)) return 72;
  return variant === 'title' || isLargeTextScale(scale, screenWidth) ? 112 : 184;
}

/** Offers only the last break that fits a line, so a word that fits after all rarely breaks. */
function hyphenateWord(word: string, lineLength: number): string {
  if (word.length < lineLength) return word;
  let result = '';
  let partLength = 0;
  for (const syllable of hyphenateSync(word).split(SOFT_HYPHEN)) {
    if (partLength > 0 && partLength + syllable.length >= lineLength) {
      result += SOFT_HYPHEN;
      partLength = 0;
    }
    result += syllable;
    partLength += syllable.length;
  }
  return result;
}

/** Adds no-break spaces and soft hyphens to words that may not fit a line. */
export function typesetText(text: string, { variant, scale, screenWidth }: TypesetOptions): string {
  const { fontSize } = typography[variant];
  const lineWidth = screenWidth - getMaxInset({ variant, scale, screenWidth });
  const lineLength = Math.round(lineWidth / (fontSize * scale * LETTER_WIDTH_EM));
  return insertNonBreakingSpaces(text).replace(UNBREAKABLE_RUN, (run) => {
    if (run.length < lineLength || EMAIL_OR_URL.test(run)) return run;
    const breakableRun = run.length > lineLength ? run.replaceAll('\u00a0', ' ') : run;
    const maxLength = TRAILING_PUNCTUATION.test(run) ? lineLength - 1 : lineLength;
    return breakableRun.replace(WORD, (word) => hyphenateWord(word, maxLength));
  });
}
