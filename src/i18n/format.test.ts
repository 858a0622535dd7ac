import { formatBytes, formatDate, formatTimestamp } from './format';

test('a month is in the genitive after a day', () => {
  expect(formatDate('2027-02-03', 'weekdayDayMonth')).toBe('środa, 3 lutego');
});

test('a month is in the nominative on its own', () => {
  expect(formatDate('2027-02-03', 'monthYear')).toBe('luty 2027');
});

test('a timestamp shows Warsaw time', () => {
  expect(formatTimestamp('2027-02-03T07:15:00Z', '2027-02-03')).toBe('dziś, 8:15');
});

test('a size uses the decimal comma', () => {
  expect(formatBytes(1_240_000)).toBe('1,2\u00a0MB');
});
