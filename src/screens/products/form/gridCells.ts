import { clamp, type Point } from '../../../domain/geometry';

export interface CellGrid {
  cellCount: number;
  columnCount: number;
  /** The distance between the origins of adjacent cells. */
  pitch: number;
}

export function getCellOrigin(
  { columnCount, pitch }: CellGrid,
  index: number,
): Point {
  'worklet';
  return {
    x: (index % columnCount) * pitch,
    y: Math.floor(index / columnCount) * pitch,
  };
}

/** Returns the index of the cell whose origin is nearest to `origin`. */
export function findNearestCell(
  { cellCount, columnCount, pitch }: CellGrid,
  origin: Point,
): number {
  'worklet';
  const column = clamp(Math.round(origin.x / pitch), 0, columnCount - 1);
  const row = clamp(
    Math.round(origin.y / pitch),
    0,
    Math.ceil(cellCount / columnCount) - 1,
  );
  return Math.min(row * columnCount + column, cellCount - 1);
}
