import { typography } from '@/theme';
import { insertNonBreakingSpaces } from '@/utils/text';

import { findBlocks, type HtmlBlock } from './parseHtml';
import type { TableSlot } from './tableLayout';

export const CELL_PADDING = 10;
const MIN_IMAGE_WIDTH = 96;

interface TableMetrics {
  columnCount: number;
  contentWidth: number;
  fontScale: number;
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function readText({ runs, children }: HtmlBlock): string {
  return runs.map((run) => run.text).join('') + children.map(readText).join('\n');
}

/** Approximates Inter's advance widths from above, so that a word does not break. */
function estimateWidthEm(word: string): number {
  return sumValues(
    [...word].map((character) => {
      if (/[mw@%—]/i.test(character)) return 0.95;
      return /[\dA-ZĄĆĘŁŃÓŚŹŻ]/.test(character) ? 0.74 : 0.62;
    }),
  );
}

/** Gives each column the width of its longest word, and shares the rest by text length. */
export function computeColumnWidths(
  slots: TableSlot<HtmlBlock>[],
  { columnCount, contentWidth, fontScale }: TableMetrics,
): { widths: number[]; isOverflowing: boolean } {
  const columns = Array.from({ length: columnCount }, () => ({ minWidth: 0, textLength: 1 }));

  for (const { cell, columnIndex, columnCount: span } of slots) {
    if (!cell) continue;
    const text = insertNonBreakingSpaces(readText(cell));
    const wordWidthEm = Math.max(...text.split(/[ \n]/).map(estimateWidthEm));
    const imageWidth = findBlocks([cell], 'img').length > 0 ? MIN_IMAGE_WIDTH : 0;
    const innerWidth = Math.max(wordWidthEm * typography.label.fontSize * fontScale, imageWidth);
    const cellWidth = Math.min(innerWidth + 2 * CELL_PADDING, contentWidth);
    for (const column of columns.slice(columnIndex, columnIndex + span)) {
      column.minWidth = Math.max(column.minWidth, cellWidth / span);
      column.textLength = Math.max(column.textLength, text.length / span);
    }
  }

  const spareWidth = contentWidth - sumValues(columns.map((column) => column.minWidth));
  const spareWidthPerCharacter =
    Math.max(spareWidth, 0) / sumValues(columns.map((column) => column.textLength));
  return {
    widths: columns.map((column) => column.minWidth + column.textLength * spareWidthPerCharacter),
    // An overflow within the last cell's padding hides no text.
    isOverflowing: spareWidth < -CELL_PADDING,
  };
}
