import { listDates } from '@/utils/dates';
import { createMass, createSchedule } from '@test/factories/parishes';

import { groupDevotionDays, groupMassDays } from './schedule';

const TODAY = '2027-02-03';
const NOW = { date: TODAY, time: '17:00' };

function createWeek(getOverrides) {
  return createSchedule(
    listDates(TODAY, 8).map((date) => createMass({ date, ...getOverrides(date) })),
  );
}

function listDayRanges(groups) {
  return groups.map(({ startDate, endDate }) => `${startDate.slice(8)}-${endDate.slice(8)}`);
}

test('days with equal hours merge, except today', () => {
  const schedule = createWeek((date) => (date === '2027-02-07' ? { time: '09:00' } : {}));

  expect(listDayRanges(groupMassDays(schedule, 1, TODAY))).toEqual([
    '03-03',
    '04-06',
    '07-07',
    '08-10',
  ]);
});

test('an unconfirmed day does not merge with confirmed ones', () => {
  const schedule = createWeek((date) => ({ isConfirmed: date !== '2027-02-10' }));

  expect(listDayRanges(groupMassDays(schedule, 1, TODAY))).toEqual(['03-03', '04-09', '10-10']);
});

test('an older schedule gives only its remaining days', () => {
  const schedule = createWeek(() => ({}));

  expect(listDayRanges(groupMassDays(schedule, 1, '2027-02-09'))).toEqual(['09-09', '10-10']);
});

test('confession days do not merge across a day without confession', () => {
  const schedule = createWeek((date) => (date === '2027-02-07' ? {} : { kind: 'confession' }));

  expect(listDayRanges(groupDevotionDays(schedule, 1, NOW, 'confession'))).toEqual([
    '03-06',
    '08-10',
  ]);
});

test('the day of the next Mass does not merge with later days', () => {
  const schedule = createWeek(() => ({}));

  expect(listDayRanges(groupMassDays(schedule, 1, TODAY, '2027-02-04'))).toEqual([
    '03-03',
    '04-04',
    '05-10',
  ]);
});

test.each([
  ['17:00', '04-10'],
  ['17:01', '03-10'],
  [null, '03-10'],
])('at 17:00, confession with endTime=%s is listed for days %s', (endTime, expectedRange) => {
  const schedule = createWeek(() => ({ kind: 'confession', time: '16:30', endTime }));

  expect(listDayRanges(groupDevotionDays(schedule, 1, NOW, 'confession'))).toEqual([expectedRange]);
});
