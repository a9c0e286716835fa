import type { CurtainTemplate } from '../../../src/assets/curtain-templates/types';

/** Near a top edge or a hem, a texel copies the cloth in its own column, as the print continues. */
const COLUMN_PRIORITY_DISTANCE_PX = 32;
const UNASSIGNED = -1;

interface Line {
  start: number;
  stride: number;
  length: number;
}

/** Gives each unassigned entry of a line the value of the nearest entry within `maxDistance`. */
function fillLine(
  sources: Int32Array,
  { start, stride, length }: Line,
  maxDistance: number,
): void {
  const assignedPositions: number[] = [];
  for (let position = 0; position < length; position++) {
    if (sources[start + position * stride] !== UNASSIGNED) {
      assignedPositions.push(position);
    }
  }

  let nextIndex = 0;
  for (let position = 0; position < length; position++) {
    if (assignedPositions[nextIndex] === position) {
      nextIndex++;
      continue;
    }
    const previous =
      nextIndex > 0 ? assignedPositions[nextIndex - 1] : -Infinity;
    const next = assignedPositions[nextIndex] ?? Infinity;
    const nearest = position - previous <= next - position ? previous : next;
    if (Math.abs(nearest - position) <= maxDistance) {
      sources[start + position * stride] = sources[start + nearest * stride];
    }
  }
}

/**
 * Returns a function that copies nearby valid texels of a plane over its invalid ones, so that the
 * renderer's filtering never reads an undefined value.
 */
export function createDilation(
  { widthPx, heightPx }: Pick<CurtainTemplate, 'widthPx' | 'heightPx'>,
  isValid: (index: number) => boolean,
): (plane: Float32Array) => Float32Array {
  const sources = new Int32Array(widthPx * heightPx).map((_, index) =>
    isValid(index) ? index : UNASSIGNED,
  );

  function fillColumns(maxDistance: number): void {
    for (let column = 0; column < widthPx; column++) {
      const line = { start: column, stride: widthPx, length: heightPx };
      fillLine(sources, line, maxDistance);
    }
  }

  fillColumns(COLUMN_PRIORITY_DISTANCE_PX);
  for (let row = 0; row < heightPx; row++) {
    const line = { start: row * widthPx, stride: 1, length: widthPx };
    fillLine(sources, line, widthPx);
  }
  fillColumns(heightPx);
  return plane => plane.map((_, index) => plane[sources[index]]);
}
