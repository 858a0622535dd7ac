import { typesetText } from './typesetting';

const showHyphens = (text, overrides = {}) =>
  typesetText(text, { variant: 'body', scale: 2, screenWidth: 320, ...overrides }).replaceAll(
    '\u00ad',
    '·',
  );

test('a long word gets a soft hyphen at the last syllable that fits a line', () => {
  expect(showHyphens('Trójcy Przenajświętszej')).toBe('Trójcy Przenaj·świętszej');
});

test('a wider screen leaves the same word whole', () => {
  expect(showHyphens('Trójcy Przenajświętszej', { screenWidth: 480 })).toBe(
    'Trójcy Przenajświętszej',
  );
});

test('a no-break space gives way when the pair would not fit a line', () => {
  expect(showHyphens('św. Wojciecha')).toBe('św. Wojciecha');
});

test('a short pair keeps its no-break space', () => {
  expect(showHyphens('św. Anny')).toBe('św.\u00a0Anny');
});

test('a word longer than two lines gets two soft hyphens', () => {
  expect(showHyphens('Przenajświętszej', { scale: 2.6 })).toBe('Przenaj·święt·szej');
});

test.each(['kancelaria@parafia.example', 'https://diecezja.example/wiadomosci'])(
  '%s stays whole',
  (address) => {
    expect(showHyphens(address)).toBe(address);
  },
);

test('hyphenation changes no other character', () => {
  const text = '†Przenajświętszej&<18:00>\r\n„Błogosławieni”🙏🙏🙏constructor';

  expect(showHyphens(text).replaceAll('·', '')).toBe(text);
});

test('a question mark counts towards the length of its word', () => {
  expect(showHyphens('człowiekiem?', { variant: 'scripture' })).toBe('człowie·kiem?');
});
