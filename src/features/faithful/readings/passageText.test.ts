import { getExcerpt, getSpokenText } from './passageText';

test('a verse number attached to a word keeps the word whole', () => {
  expect(getSpokenText('1Pan jest blisko, 2bo słyszy; (4b) ³ufam')).toBe(
    'Pan jest blisko, bo słyszy; ufam',
  );
});

test('an excerpt ends on a whole word', () => {
  expect(getExcerpt('Wczesnym rankiem uczniowie zeszli nad jezioro, a tłumy czekały.')).toBe(
    '„Wczesnym rankiem uczniowie zeszli nad jezioro…”',
  );
});
