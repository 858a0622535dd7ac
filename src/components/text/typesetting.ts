import { hyphenateSync } from 'hyphen/pl';

import { typography, type TextVariant } from '@/theme';
import { insertNonBreakingSpaces } from '@/utils/text';

export const SOFT_HYPHEN = '\u00ad';

const LETTER_WIDTH_EM = 0.56;
// The share of the screen that a line of text gets inside a list row.
const LINE_WIDTH_RATIO = 0.65;
const UNBREAKABLE_RUN = /[^ \n]+/g;
const WORD = /[a-ząćęłńóśźż]+/gi;
// A reader would take the hyphen for a part of the address.
const EMAIL_OR_URL = /@|\w\.\w/;

interface TypesetOptions {
  variant: TextVariant;
  scale: number;
  screenWidth: number;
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

/** Adds no-break spaces and, in enlarged text, soft hyphens to words that may not fit a line. */
export function typesetText(text: string, { variant, scale, screenWidth }: TypesetOptions): string {
  const spacedText = insertNonBreakingSpaces(text);
  if (scale <= 1) return spacedText;

  const letterWidth = typography[variant].fontSize * scale * LETTER_WIDTH_EM;
  const lineLength = Math.round((screenWidth * LINE_WIDTH_RATIO) / letterWidth);
  return spacedText.replace(UNBREAKABLE_RUN, (run) => {
    if (run.length < lineLength || EMAIL_OR_URL.test(run)) return run;
    const breakableRun = run.length > lineLength ? run.replaceAll('\u00a0', ' ') : run;
    return breakableRun.replace(WORD, (word) => hyphenateWord(word, lineLength));
  });
}
