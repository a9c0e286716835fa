// Heights and positions are in points, from the top of the list.

export interface ListRowSize {
  id: string;
  height: number;
}

export interface DraggedRow extends ListRowSize {
  top: number;
}

export function sumRowHeights(rows: readonly ListRowSize[]): number {
  'worklet';
  return rows.reduce((sum, row) => sum + row.height, 0);
}

/** Returns the index that `draggedRow` takes on release. It passes a row at half of that row's height. */
export function findDropIndex(
  rows: readonly ListRowSize[],
  draggedRow: DraggedRow,
): number {
  'worklet';
  const otherRows = rows.filter(row => row.id !== draggedRow.id);
  return otherRows.filter(
    (row, index) =>
      sumRowHeights(otherRows.slice(0, index)) + row.height / 2 <
      draggedRow.top,
  ).length;
}

/** Returns the position of the row `rowId`, with a gap where `draggedRow` would drop. */
export function calculateRowTop(
  rows: readonly ListRowSize[],
  rowId: string,
  draggedRow: DraggedRow | null,
): number {
  'worklet';
  const orderedRows = rows.filter(row => row.id !== draggedRow?.id);
  if (draggedRow) {
    orderedRows.splice(findDropIndex(rows, draggedRow), 0, draggedRow);
  }
  const index = orderedRows.findIndex(row => row.id === rowId);
  return sumRowHeights(orderedRows.slice(0, index));
}
