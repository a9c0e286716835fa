import { createHomography } from './homography';
import { addPoints, type Size } from './point';
import { mapQuad, type Quad } from './quad';

// Focal lengths in millimetres are 35 mm equivalents.
const FULL_FRAME_DIAGONAL_MM = 43.27;
const PRIOR_FOCAL_LENGTH_MM = 27;
const PRIOR_LOG_VARIANCE = 0.3 ** 2;
const MIN_FOCAL_LENGTH_MM = 12;
const MAX_FOCAL_LENGTH_MM = 90;
/** The assumed error of a dragged corner, as a fraction of the photo's long edge. */
const CORNER_ERROR = 0.003;

interface LogEstimate {
  mean: number;
  variance: number;
}

/** Converts fractions of the photo to pixels from its centre. */
export function toCenteredPixels(corners: Quad, { width, height }: Size): Quad {
  'worklet';
  return mapQuad(corners, ({ x, y }) => ({
    x: (x - 0.5) * width,
    y: (y - 0.5) * height,
  }));
}

/** Solves for the focal length that makes the quad's axes perpendicular. Not finite when none does. */
function solveLogFocalLength(centeredQuad: Quad): number {
  const [a, b, , d, e, , g, h] = createHomography(centeredQuad);
  return Math.log(-(a * b + d * e) / (g * h)) / 2;
}

function measureLogFocalLength(corners: Quad, photoSize: Size): LogEstimate {
  const quad = toCenteredPixels(corners, photoSize);
  const errorPx = CORNER_ERROR * Math.max(photoSize.width, photoSize.height);

  function solveWithOffset(cornerIndex: number, x: number, y: number): number {
    return solveLogFocalLength(
      mapQuad(quad, (corner, index) =>
        index === cornerIndex ? addPoints(corner, { x, y }) : corner,
      ),
    );
  }

  let variance = 0;
  for (let index = 0; index < quad.length; index++) {
    const changeX =
      solveWithOffset(index, errorPx, 0) - solveWithOffset(index, -errorPx, 0);
    const changeY =
      solveWithOffset(index, 0, errorPx) - solveWithOffset(index, 0, -errorPx);
    variance += (changeX / 2) ** 2 + (changeY / 2) ** 2;
  }
  return { mean: solveLogFocalLength(quad), variance };
}

/**
 * Estimates the focal length, in photo pixels, from rectangles seen in perspective. Each solvable
 * quad is averaged by inverse variance with a prior for a phone's main camera.
 */
export function estimateFocalLength(
  quads: readonly Quad[],
  photoSize: Size,
): number {
  const pixelsPerMm =
    Math.hypot(photoSize.width, photoSize.height) / FULL_FRAME_DIAGONAL_MM;
  const prior = {
    mean: Math.log(PRIOR_FOCAL_LENGTH_MM * pixelsPerMm),
    variance: PRIOR_LOG_VARIANCE,
  };
  const measurements = quads
    .map(corners => measureLogFocalLength(corners, photoSize))
    .filter(({ mean, variance }) => {
      const lengthMm = Math.exp(mean) / pixelsPerMm;
      return (
        variance > 0 &&
        lengthMm >= MIN_FOCAL_LENGTH_MM &&
        lengthMm <= MAX_FOCAL_LENGTH_MM
      );
    });

  let weightedSum = 0;
  let totalWeight = 0;
  for (const { mean, variance } of [prior, ...measurements]) {
    weightedSum += mean / variance;
    totalWeight += 1 / variance;
  }
  return Math.exp(weightedSum / totalWeight);
}
