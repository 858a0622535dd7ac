import { formatMoney } from './money';

test.each([
  [0, '0,00 zł'],
  [-7, '−0,07 zł'],
  [-1999, '−19,99 zł'],
  [124050, '1240,50 zł'],
  [123456700, '1 234 567,00 zł'],
])('%i grosze is %s', (grosze, expectedText) => {
  expect(formatMoney(grosze).replaceAll('\u00a0', ' ')).toBe(expectedText);
});
