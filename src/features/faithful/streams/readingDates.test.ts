import { createBundle } from '@test/factories/liturgy';

import { listReadingDates } from './readingDates';

test("a Saturday morning Mass uses Saturday's readings", () => {
  expect(listReadingDates(createBundle({ date: '2027-02-06' }), '07:00')).toEqual(['2027-02-06']);
});

test("a Saturday evening Mass prefers Sunday's readings", () => {
  expect(listReadingDates(createBundle({ date: '2027-02-06' }), '18:00')).toEqual([
    '2027-02-07',
    '2027-02-06',
  ]);
});

test('a solemnity on Saturday keeps its own readings first', () => {
  expect(
    listReadingDates(createBundle({ date: '2027-12-25', rank: 'solemnity' }), '18:00'),
  ).toEqual(['2027-12-25', '2027-12-26']);
});

test('Holy Saturday has only the Vigil', () => {
  expect(
    listReadingDates(createBundle({ date: '2027-03-27', season: 'triduum' }), '20:00'),
  ).toEqual(['2027-03-27']);
});
