import { computeColumnWidths, sumValues } from './columnWidths';
import { findBlocks, parseHtml } from './parseHtml';
import { layOutTable } from './tableLayout';

const ROUTE_ROW = '<tr><td>1</td><td>Jaworowa Wola</td><td>Dystans</td></tr>';

function computeWidths(html, fontScale = 1) {
  const rows = findBlocks(parseHtml(html), 'tr').map((row) => row.children);
  const { slotRows, columnCount } = layOutTable(rows);
  return computeColumnWidths(slotRows.flat(), { columnCount, contentWidth: 280, fontScale }).widths;
}

test('three short columns fill a small screen exactly', () => {
  expect(sumValues(computeWidths(ROUTE_ROW))).toBeCloseTo(280);
});

test('a one-digit column stays narrow at large text', () => {
  expect(computeWidths(ROUTE_ROW, 2)[0]).toBeLessThan(50);
});

test('no column is wider than the content', () => {
  expect(computeWidths(`<tr><td>${'a'.repeat(99)}</td></tr>`)).toEqual([280]);
});

test('a merged cell spreads its width over its columns', () => {
  expect(computeWidths(`<tr><td colspan="2">${'a'.repeat(99)}</td></tr>`)).toEqual([140, 140]);
});

test('a column of images keeps a visible width', () => {
  const html = '<tr><td><img src="/a.jpg"></td><td>Częstochowa</td></tr>';

  expect(computeWidths(html, 2)[0]).toBeGreaterThan(100);
});
