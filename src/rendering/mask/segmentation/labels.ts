import type { PixelGraph } from './pixelGraph';

/** One of the three values below for each pixel. */
export type Labels = Uint8Array;

export const UNLABELED = 0;
/** The old wall or floor of a room, or the backdrop of a product photo. */
export const BACKGROUND = 1;
export const FOREGROUND = 2;

/** The pixels whose label is certain, and the evidence for the rest. */
export interface Seeds {
  labels: Labels;
  foregroundProbabilities: Float32Array;
}

export function createSeeds(pixelCount: number): Seeds {
  return {
    labels: new Uint8Array(pixelCount),
    foregroundProbabilities: new Float32Array(pixelCount),
  };
}

export function fillPixels(
  values: Uint8Array | Int32Array,
  indices: readonly number[],
  value: number,
): void {
  for (let position = 0; position < indices.length; position++) {
    values[indices[position]] = value;
  }
}

/** Returns 1 for each of `indices` and 0 for every other pixel. */
export function markPixels(
  pixelCount: number,
  indices: readonly number[],
): Uint8Array {
  const marks = new Uint8Array(pixelCount);
  fillPixels(marks, indices, 1);
  return marks;
}

export function findLabeledPixels(
  { indices, task }: PixelGraph,
  labels: Labels,
  label: number,
): Promise<number[]> {
  return task.filter(indices, index => labels[index] === label);
}
