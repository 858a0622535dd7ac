import { findTimeError, parseTimeInput } from './timeInput';

test.each([
  ['7', '07:00'],
  ['18', '18:00'],
  ['730', '07:30'],
  ['1830', '18:30'],
  ['7,30', '07:30'],
  [' 7.30 ', '07:30'],
  ['24:00', '24:00'],
])('"%s" is %s', (text, expectedTime) => {
  expect(parseTimeInput(text)).toBe(expectedTime);
});

test.each(['', '7:3', '7:60', '24:05', '25', 'rano'])('"%s" is not a time', (text) => {
  expect(findTimeError(text)).toBe('invalid');
});

test('midnight must be typed as 24:00', () => {
  expect(findTimeError('0:00')).toBe('midnight');
});
