import type { Rectangle } from '../domain/geometry';
import type { PixelBuffer } from '../rendering/scene';

export const SIZE_PX = 100;

interface ColoredRectangle extends Rectangle {
  color: number[];
}

/** Draws `rectangles`, from back to front, on a square image with the colours of `getSurfaceColor`. */
export function drawPixels(
  getSurfaceColor: (x: number, y: number) => number[],
  rectangles: readonly ColoredRectangle[],
): PixelBuffer {
  const data = new Uint8Array(4 * SIZE_PX * SIZE_PX).fill(255);
  const frontFirst = [...rectangles].reverse();
  for (let row = 0; row < SIZE_PX; row++) {
    for (let column = 0; column < SIZE_PX; column++) {
      const rectangle = frontFirst.find(
        ({ x, y, width, height }) =>
          column >= x && column < x + width && row >= y && row < y + height,
      );
      data.set(
        rectangle?.color ?? getSurfaceColor(column, row),
        4 * (row * SIZE_PX + column),
      );
    }
  }
  return { data, width: SIZE_PX, height: SIZE_PX };
}

export function getCenterLabel(
  labels: Uint8Array,
  { x, y, width, height }: Rectangle,
): number {
  return labels[
    Math.floor(y + height / 2) * SIZE_PX + Math.floor(x + width / 2)
  ];
}
