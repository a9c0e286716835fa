import {
  clamp,
  createHomography,
  projectPoint,
} from '../../../domain/geometry';
import type { Layer, PhotoPoint } from '../../../domain/records';
import type { PixelBuffer } from '../../scene';

/** Red, green and blue from 0 to 1. */
export type Color = number[];

/** Returns the photo's sRGB colour at a position in metres on the curtain's plane. */
export type WallSampler = (xM: number, yM: number) => Color;

/** Returns the nearest pixel's sRGB colour; outside the photo, that of its edge. */
export function samplePhoto(
  { data, width, height }: PixelBuffer,
  { x, y }: PhotoPoint,
): Color {
  const column = clamp(Math.floor(x * width), 0, width - 1);
  const row = clamp(Math.floor(y * height), 0, height - 1);
  const offset = 4 * (row * width + column);
  return [data[offset] / 255, data[offset + 1] / 255, data[offset + 2] / 255];
}

export function createWallSampler(
  pixels: PixelBuffer,
  layer: Layer,
): WallSampler {
  const planeToPhoto = createHomography(layer.corners);
  const widthM = Number(layer.widthM);
  const heightM = Number(layer.heightM);
  return (xM, yM) =>
    samplePhoto(
      pixels,
      projectPoint(planeToPhoto, { x: xM / widthM, y: yM / heightM }),
    );
}

/** Evaluates `getCell` at each cell's centre, in fractions of the grid. The result is a list of rows. */
export function sampleGrid<Cell>(
  columnCount: number,
  rowCount: number,
  getCell: (x: number, y: number) => Cell,
): Cell[][] {
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_column, columnIndex) =>
      getCell((columnIndex + 0.5) / columnCount, (rowIndex + 0.5) / rowCount),
    ),
  );
}
