import { crc32 } from 'node:zlib';
import { FULL_TURN_RAD, wrapIndex } from './scalar';

export type Range = readonly [minimum: number, maximum: number];

interface NoiseOptions {
  /** Samples lie within ±amplitude. */
  amplitude: number;
  /** Lattice cells per unit of x. */
  xFrequency: number;
  /** Lattice cells per unit of y. */
  yFrequency?: number;
  /** Lattice rows per unit of x, which keeps features from lining up horizontally. */
  skew?: number;
}

/** The finaliser of MurmurHash3. */
function mixBits(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

/** Maps three integers to a uniform value in [0, 1). */
function hashLatticePoint(seed: number, column: number, row: number): number {
  return (mixBits(mixBits(mixBits(seed) + column) + row) >>> 0) / 2 ** 32;
}

function mixSmoothly(start: number, end: number, weight: number): number {
  return start + (end - start) * weight * weight * (3 - 2 * weight);
}

/** Returns a generator of uniform values in a range, by default [0, 1). */
export function createRandom(seed: number): (range?: Range) => number {
  let drawCount = 0;
  return ([minimum, maximum] = [0, 1]) =>
    minimum + (maximum - minimum) * hashLatticePoint(seed, drawCount++, 0);
}

/** Returns smooth value noise. Each pair of `name` and integer `seed` is an independent field. */
export function createNoise(
  name: string,
  { amplitude, xFrequency, yFrequency = 0, skew = 0 }: NoiseOptions,
): (seed: number, x: number, y?: number) => number {
  const salt = crc32(name);
  return (seed, x, y = 0) => {
    const fieldSeed = salt ^ seed;
    const latticeX = x * xFrequency;
    const latticeY = y * yFrequency + x * skew;
    const column = Math.floor(latticeX);
    const row = Math.floor(latticeY);
    const upper = mixSmoothly(
      hashLatticePoint(fieldSeed, column, row),
      hashLatticePoint(fieldSeed, column + 1, row),
      latticeX - column,
    );
    const lower = mixSmoothly(
      hashLatticePoint(fieldSeed, column, row + 1),
      hashLatticePoint(fieldSeed, column + 1, row + 1),
      latticeX - column,
    );
    return amplitude * (2 * mixSmoothly(upper, lower, latticeY - row) - 1);
  };
}

/** Returns gradient (Perlin) noise within ±0.71, whose period is 1 in both `u` and `v`. */
export function createTileableNoise(
  name: string,
  columnCount: number,
  rowCount: number,
): (u: number, v: number) => number {
  const drawRandom = createRandom(crc32(name));
  const gradients = Array.from({ length: columnCount * rowCount }, () => {
    const angleRad = drawRandom([0, FULL_TURN_RAD]);
    return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  });

  function projectOffset(column: number, row: number, x: number, y: number) {
    const rowStart = wrapIndex(row, rowCount) * columnCount;
    const gradient = gradients[rowStart + wrapIndex(column, columnCount)];
    return gradient.x * (x - column) + gradient.y * (y - row);
  }

  return (u, v) => {
    const x = u * columnCount;
    const y = v * rowCount;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const upper = mixSmoothly(
      projectOffset(column, row, x, y),
      projectOffset(column + 1, row, x, y),
      x - column,
    );
    const lower = mixSmoothly(
      projectOffset(column, row + 1, x, y),
      projectOffset(column + 1, row + 1, x, y),
      x - column,
    );
    return mixSmoothly(upper, lower, y - row);
  };
}
