import { formatMassStart } from './format';

test.each([
  ['2027-02-03', 'Dziś, 8:00'],
  ['2027-02-09', 'Wtorek, 8:00'],
  ['2027-02-10', 'Środa, 10 lutego, 8:00'],
])('on Wednesday 2027-02-03, a Mass on %s starts at "%s"', (date, expected) => {
  expect(formatMassStart({ date, time: '08:00' }, '2027-02-03')).toBe(expected);
});
