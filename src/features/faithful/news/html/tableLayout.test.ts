import { layOutTable } from './tableLayout';

const createCell = (text, attributes = {}) => ({ text, attributes });

test('a cell beside a rowspan stays in its column', () => {
  const { slotRows } = layOutTable([
    [createCell('Niedziela', { rowspan: '2' }), createCell('8:00')],
    [createCell('11:00')],
  ]);

  expect(slotRows[1].map((slot) => slot.cell?.text)).toEqual([undefined, '11:00']);
});

test.each([
  ['3', 3],
  ['abc', 1],
  ['-2', 1],
  ['999999999', 50],
])('colspan="%s" gives %d columns', (colspan, expected) => {
  expect(layOutTable([[createCell('A', { colspan })]]).columnCount).toBe(expected);
});
