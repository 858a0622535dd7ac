import { toEpochMilliseconds, toWarsawTime } from './warsawTime';

test.each([
  ['2027-01-09T23:00:00Z', '2027-01-10', '00:00'],
  ['2027-03-28T01:00:00Z', '2027-03-28', '03:00'],
  ['2027-07-10T22:00:00Z', '2027-07-11', '00:00'],
  ['2027-10-31T01:00:00Z', '2027-10-31', '02:00'],
])('%s is %s %s in Warsaw', (instant, date, time) => {
  expect(toWarsawTime(instant)).toEqual({ date, time });
});

test('24:00 is the following midnight', () => {
  expect(toEpochMilliseconds({ date: '2027-12-24', time: '24:00' })).toBe(
    Date.parse('2027-12-24T23:00:00Z'),
  );
});
