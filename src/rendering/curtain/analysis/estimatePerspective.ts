/**
 * The level edges of a wall (window head, glazing bars, sill, ceiling and skirting) meet at one
 * vanishing point. The camera is taken to be upright, so vertical edges stay vertical.
 */
import type { Rectangle } from '../../../domain/geometry';
import type { PhotoPoint } from '../../../domain/records';
import type { PixelBuffer } from '../../scene';
import { samplePhoto } from './photoSampling';

const COLUMN_COUNT = 20;
const ROW_COUNT = 120;
/** A stronger edge counts no more, so that one branch against the sky cannot outweigh a line. */
const MAX_EDGE_CONTRAST = 0.1;
const HORIZON_YS = [0.38, 0.42, 0.46, 0.5, 0.54, 0.58, 0.62];
const CONVERGENCE_STEP = 0.03;
const CONVERGENCE_STEP_COUNT = 22;
/** An oblique view must align the edges this much better than a frontal one. */
const MIN_OBLIQUE_GAIN = 1.1;

/** Positions are fractions of the photo. */
export interface Perspective {
  horizonY: number;
  /** The wall's scale at the right of the window minus that at its left; it is 1 at the centre. */
  convergence: number;
}

const FRONTAL: Perspective = { horizonY: 0.5, convergence: 0 };

/** Returns the change of brightness at each row of the photo's column at `x`. */
function measureEdges(pixels: PixelBuffer, x: number): number[] {
  return Array.from({ length: ROW_COUNT }, (_item, row) => {
    const [above, below] = [row - 0.5, row + 1.5].map(
      position => samplePhoto(pixels, { x, y: position / ROW_COUNT })[1],
    );
    return Math.tanh((below - above) / MAX_EDGE_CONTRAST);
  });
}

/** Sums the edges along each level line of the wall. The squares are largest when edges follow the lines. */
function scoreAlignment(
  edgeColumns: number[][],
  { horizonY, convergence }: Perspective,
): number {
  const horizonRow = horizonY * ROW_COUNT;
  const lineSums = new Array<number>(ROW_COUNT).fill(0);
  edgeColumns.forEach((edges, column) => {
    const scale = 1 + convergence * ((column + 0.5) / COLUMN_COUNT - 0.5);
    for (let line = 0; line < ROW_COUNT; line++) {
      const row = horizonRow + scale * (line + 0.5 - horizonRow);
      lineSums[line] += edges[Math.floor(row)] ?? 0;
    }
  });
  return lineSums.reduce((score, sum) => score + sum ** 2, 0);
}

/** Estimates the perspective of the wall that holds the window at `bounds`. */
export function estimatePerspective(
  pixels: PixelBuffer,
  bounds: Rectangle,
): Perspective {
  const edgeColumns = Array.from({ length: COLUMN_COUNT }, (_item, column) =>
    measureEdges(
      pixels,
      bounds.x + (bounds.width * (column + 0.5)) / COLUMN_COUNT,
    ),
  );
  let best = FRONTAL;
  let bestScore = MIN_OBLIQUE_GAIN * scoreAlignment(edgeColumns, FRONTAL);
  for (const horizonY of HORIZON_YS) {
    for (
      let step = -CONVERGENCE_STEP_COUNT;
      step <= CONVERGENCE_STEP_COUNT;
      step++
    ) {
      const candidate = { horizonY, convergence: step * CONVERGENCE_STEP };
      const score = scoreAlignment(edgeColumns, candidate);
      if (score > bestScore) {
        best = candidate;
        bestScore = score;
      }
    }
  }
  return best;
}

/** Moves `point` onto the level line of the wall that has its y at the centre of `bounds`. */
export function applyPerspective(
  { x, y }: PhotoPoint,
  { horizonY, convergence }: Perspective,
  bounds: Rectangle,
): PhotoPoint {
  const scale = 1 + convergence * ((x - bounds.x) / bounds.width - 0.5);
  return { x, y: horizonY + scale * (y - horizonY) };
}
