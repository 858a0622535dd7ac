import { createBundle, createFormulary } from '@test/factories/liturgy';

import { findTimedFormulary, listReadingDates } from './massReadings';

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

const CHRISTMAS_EVE_FORMULARIES = ['vigil', 'night'].map((massType) =>
  createFormulary({ id: massType, massType, celebrationId: 'christmas' }),
);
const createEve = (overrides) =>
  createBundle({
    date: '2027-12-24',
    formularies: [createFormulary(), ...CHRISTMAS_EVE_FORMULARIES],
    ...overrides,
  });

test.each([
  ['00:00', undefined],
  ['06:30', undefined],
  ['16:00', 'vigil'],
  ['22:00', 'night'],
  ['24:00', 'night'],
])('on Christmas Eve a Mass at %s has the timed formulary %s', (time, expected) => {
  expect(findTimedFormulary(createEve(), time)?.id).toBe(expected);
});

test.each([
  ['00:00', 'night'],
  ['18:00', undefined],
])('on Christmas Day, a Sunday, a Mass at %s has the timed formulary %s', (time, expected) => {
  const bundle = createBundle({
    date: '2033-12-25',
    rank: 'solemnity',
    formularies: [createFormulary({ celebrationId: 'christmas' }), ...CHRISTMAS_EVE_FORMULARIES],
  });

  expect(findTimedFormulary(bundle, time)?.id).toBe(expected);
});

test('the night Mass replaces the Advent Sunday on 24 December', () => {
  const bundle = createEve({ date: '2028-12-24', rank: 'solemnity' });

  expect(findTimedFormulary(bundle, '24:00')?.id).toBe('night');
});

test("a weekday solemnity does not give its evening to the next day's vigil", () => {
  const bundle = createEve({ date: '2028-06-23', rank: 'solemnity' });

  expect(findTimedFormulary(bundle, '18:00')).toBeUndefined();
});

test("a Saturday with a night formulary does not prefer Sunday's day Mass", () => {
  expect(listReadingDates(createEve({ date: '2033-12-24' }), '24:00')[0]).toBe('2033-12-24');
});
