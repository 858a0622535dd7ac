const MAX_SPAN = 50;

interface SpanningCell {
  attributes: { colspan?: string; rowspan?: string };
}

export interface TableSlot<Cell> {
  /** Absent under a cell that spans down from an earlier row. */
  cell?: Cell;
  columnIndex: number;
  columnCount: number;
}

function parseSpan(value: string | undefined): number {
  return Math.min(Math.max(parseInt(value ?? '', 10) || 1, 1), MAX_SPAN);
}

/** Inserts empty slots under merged cells, so that every cell stays in its column. */
export function layOutTable<Cell extends SpanningCell>(rows: (readonly Cell[])[]) {
  const lastCoveredRowByColumn: number[] = [];

  const slotRows = rows.map((cells, rowIndex) => {
    const slots: TableSlot<Cell>[] = [];
    let columnIndex = 0;
    for (const cell of cells) {
      for (; (lastCoveredRowByColumn[columnIndex] ?? -1) >= rowIndex; columnIndex += 1) {
        slots.push({ columnIndex, columnCount: 1 });
      }
      const columnCount = parseSpan(cell.attributes.colspan);
      slots.push({ cell, columnIndex, columnCount });
      for (const endIndex = columnIndex + columnCount; columnIndex < endIndex; columnIndex += 1) {
        lastCoveredRowByColumn[columnIndex] = rowIndex + parseSpan(cell.attributes.rowspan) - 1;
      }
    }
    return slots;
  });
  return { slotRows, columnCount: lastCoveredRowByColumn.length };
}
