import { createMass, createParish, createSchedule } from '@test/factories/parishes';

import { DEFAULT_FILTER, setFromTime, setToTime } from './massFilter';
import { buildChurchIndex, countMasses, findMasses, resolveDates } from './massSearch';

const NOW = { date: '2027-02-03', time: '17:20' };
const POSITION = { lat: 50, lng: 23 };
const [SUNDAY, WEDNESDAY, FRIDAY] = [0, 3, 5];
// Each id is the parish's distance from POSITION in kilometres.
const PARISHES = [
  createParish({ id: 1, name: 'Żabia', lat: 50.009, lng: 23 }),
  createParish({ id: 12, name: 'Łąkowa', lat: 50.108, lng: 23 }),
  createParish({ id: 25, name: 'Miodowa', lat: 50.225, lng: 23 }),
];

function runSearch(
  masses,
  { filter: changes, position, parishes = PARISHES, parishDays = [] } = {},
) {
  const filter = { ...DEFAULT_FILTER, ...changes };
  const churches = buildChurchIndex(
    parishes,
    createSchedule(masses.map(createMass), { parishDays }),
  );
  const dates = resolveDates(churches, filter, NOW);
  const results = findMasses(churches, { dates, timeWindow: filter, now: NOW, position });
  return {
    dates,
    results,
    times: results.flatMap((result) => result.masses.map((mass) => mass.time)),
  };
}

test('the next Masses sort by distance and omit past ones', () => {
  const masses = [
    { parishId: 1, time: '07:00' },
    { parishId: 12, time: '18:00' },
    { parishId: 25, time: '17:45' },
  ];

  const { results } = runSearch(masses, { position: POSITION });

  expect(results.map((result) => result.distanceKm.toFixed(1))).toEqual(['12.0', '25.0']);
});

test('equal distances sort by time', () => {
  const masses = [{ time: '19:00' }, { time: '18:00', churchName: 'Kaplica' }];

  expect(runSearch(masses, { position: POSITION }).times).toEqual(['18:00', '19:00']);
});

test('without a position, results follow the Polish alphabet', () => {
  const { results } = runSearch([{ parishId: 1 }, { parishId: 25 }, { parishId: 12 }]);

  expect(results.map((result) => result.church.parish.name)).toEqual([
    'Łąkowa',
    'Miodowa',
    'Żabia',
  ]);
});

test('both time bounds are inclusive', () => {
  const masses = ['09:45', '10:00', '12:00', '12:15'].map((time) => ({ date: '2027-02-07', time }));
  const filter = { weekdays: [SUNDAY], fromTime: '10:00', toTime: '12:00' };

  expect(runSearch(masses, { filter }).times).toEqual(['10:00', '12:00']);
});

test('after the last Mass of the day, the next Masses are tomorrow', () => {
  expect(runSearch([{ time: '17:00' }, { date: '2027-02-04' }]).dates).toEqual(['2027-02-04']);
});

test('each weekday means its next occurrence', () => {
  const filter = { weekdays: [SUNDAY, WEDNESDAY, FRIDAY] };

  expect(runSearch([{ time: '18:00' }], { filter }).dates).toEqual([
    '2027-02-03',
    '2027-02-05',
    '2027-02-07',
  ]);
});

test('the current weekday means next week once the time window has ended', () => {
  const filter = { weekdays: [WEDNESDAY], toTime: '12:00' };

  expect(runSearch([{ time: '18:00' }], { filter }).dates).toEqual(['2027-02-10']);
});

test('a Mass at 24:00 belongs to its evening', () => {
  expect(runSearch([{ time: '24:00' }]).times).toEqual(['24:00']);
});

test('confession and adoration are not listed', () => {
  expect(runSearch([{ kind: 'confession' }, { kind: 'adoration' }]).results).toEqual([]);
});

test('a day with unpublished hours is not skipped', () => {
  const parishDays = [{ parishId: 1, date: NOW.date, status: 'unpublished' }];

  expect(runSearch([{ date: '2027-02-04' }], { parishDays }).dates).toEqual(['2027-02-03']);
});

test('the Good Friday liturgy is not counted as a Mass', () => {
  expect(countMasses(runSearch([{ kind: 'liturgy' }]).results).massCount).toBe(0);
});

test('a filial church with coordinates has its own distance', () => {
  const parishes = [createParish({ churches: [{ id: 1, name: 'Ulów', lat: 50, lng: 23.1 }] })];

  const { results } = runSearch([{ churchName: 'Ulów' }], { parishes, position: POSITION });

  expect(results[0].distanceKm).toBeCloseTo(7.15, 2);
});

test('moving one time bound past the other moves both', () => {
  const timeWindow = { fromTime: '10:00', toTime: '10:00' };

  expect(setFromTime(timeWindow, '10:15')).toEqual({ fromTime: '10:15', toTime: '10:15' });
  expect(setToTime(timeWindow, '09:45')).toEqual({ fromTime: '09:45', toTime: '09:45' });
});
