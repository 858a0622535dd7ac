import { createEvent } from '@test/factories/news';

import { addEventDates, formatEventPeriod } from './eventDates';

test.each([
  ['2027-07-10T07:00:00Z', '2027-07-10T13:00:00Z', 'Sobota, 9:00–15:00'],
  ['2027-02-05T19:00:00Z', '2027-02-05T23:00:00Z', 'Piątek, 20:00–0:00'],
  ['2027-02-04T23:30:00Z', '2027-02-07T13:00:00Z', '5–7 lutego'],
  ['2027-07-30T04:00:00Z', '2027-08-02T14:00:00Z', '30 lipca – 2 sierpnia'],
])('the period from %s to %s reads "%s"', (start, end, expected) => {
  expect(formatEventPeriod(addEventDates(createEvent({ start, end })))).toBe(expected);
});
