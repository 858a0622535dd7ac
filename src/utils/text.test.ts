import { comparePolish, createSearchMatcher, foldText, insertNonBreakingSpaces } from './text';

test('search ignores case, diacritics and word order', () => {
  expect(createSearchMatcher('piotra LASZCZOW')(foldText('Łaszczów, św. Piotra'))).toBe(true);
});

test('sorting puts Ł between L and M', () => {
  expect(['Majdan', 'Łabunie', 'Lubycza'].sort(comparePolish)).toEqual([
    'Lubycza',
    'Łabunie',
    'Majdan',
  ]);
});

test('consecutive one-letter words and titles bind to the next word', () => {
  expect(insertNonBreakingSpaces('dom i w nim św. Anna')).toBe(
    'dom i\u00a0w\u00a0nim św.\u00a0Anna',
  );
});

test('a day number stays with its month', () => {
  expect(insertNonBreakingSpaces('do 7 lutego 2027 roku')).toBe('do 7\u00a0lutego 2027 roku');
});

test.each([
  ['duszo moja, Pana *\nchwal', 'duszo moja, Pana\u00a0*\nchwal'],
  ['sobota – kurs', 'sobota\u00a0– kurs'],
])('the mark in %j stays with the word before it', (text, expected) => {
  expect(insertNonBreakingSpaces(text)).toBe(expected);
});
