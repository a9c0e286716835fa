/** Triple pleats, sewn together at a pinch and separated by flat spaces of stiffened cloth. */
import { createNoise } from '../math/noise';
import { calculateDecay, calculateGaussian, mix } from '../math/scalar';
import {
  COLUMNS_PER_KNOT,
  type FoldPoint,
  type Heading,
  type Panel,
  type SectionPoint,
} from '../panel/panel';

const CLOSED_PITCH_M = 0.135;
const PINCH_Y_M = 0.1;
const PINCH_HALF_WIDTH_M = 0.01;
const TOP_HALF_WIDTH_M = 0.025;
const TOP_FLARE_EXPONENT = 1.4;
const RELEASED_HALF_WIDTH_M = 0.04;
const RELEASE_LENGTH_M = 0.09;
/** In knot spacings. */
const MAX_HALF_WIDTH_SHARE = 0.85;
const PLEAT_DEPTH_M = 0.036;
const TAPE_Z_M = 0.012;
const MIN_SPACE_BOW_M = 0.003;
/** The share of its slack by which a space bows back when the curtain opens. */
const SPACE_BOW_SHARE = 0.7;
const BODY_BLEND_LENGTH_M = 0.2;
const BODY_BLEND_EXPONENT = 1.25;
/** The mean z of the heading, which must stay level with its rings. */
const RELIEF_ORIGIN_M = 0.03;

// The creases between a pleat's three lobes continue below the pinch.
const CREASE_COLUMN = 4;
const CREASE_WIDTH_COLUMNS = 1.5;
const CREASE_DEPTH_M = 0.016;
const MAX_CREASE_DEPTH_SHARE = 0.4;
const MEDIAN_CREASE_LENGTH_M = 0.25;

// Half of a pleat, one entry per column from the crest: x in half widths, and z in pleat depths.
const PLEAT_X = [
  0, 0.12, 0.22, 0.28, 0.32, 0.42, 0.56, 0.74, 0.9, 1, 1, 0.88, 0.7, 0.62, 0.8,
];
const PLEAT_Z = [
  1, 0.98, 0.91, 0.74, 0.48, 0.7, 0.85, 0.9, 0.87, 0.78, 0.66, 0.48, 0.25, 0.08,
  0,
];
const SEAM_COLUMN = PLEAT_X.length - 1;

// Sampled by fold position.
const sampleTilt = createNoise('pleat tilt', {
  amplitude: 0.16,
  xFrequency: 1,
});
const sampleLogCreaseLength = createNoise('crease length', {
  amplitude: 0.9,
  xFrequency: 4,
});

function calculateHalfWidth(y: number): number {
  return y < PINCH_Y_M
    ? mix(
        TOP_HALF_WIDTH_M,
        PINCH_HALF_WIDTH_M,
        (y / PINCH_Y_M) ** TOP_FLARE_EXPONENT,
      )
    : mix(
        RELEASED_HALF_WIDTH_M,
        PINCH_HALF_WIDTH_M,
        calculateDecay(y - PINCH_Y_M, RELEASE_LENGTH_M),
      );
}

/** The sewn shape `column` columns from the crest; x is the distance from the crest. */
function calculateSewnOffset(
  column: number,
  point: FoldPoint,
  panel: Panel,
): SectionPoint {
  const halfWidthM = Math.min(
    calculateHalfWidth(point.y),
    MAX_HALF_WIDTH_SHARE * point.knotSpacingM,
  );
  if (column <= SEAM_COLUMN) {
    return {
      x: PLEAT_X[column] * halfWidthM,
      z: PLEAT_Z[column] * PLEAT_DEPTH_M,
    };
  }

  const pitchM = panel.spanM / panel.foldCount;
  const slackM = Math.sqrt(Math.max(CLOSED_PITCH_M ** 2 - pitchM ** 2, 0)) / 2;
  const bowM = MIN_SPACE_BOW_M + SPACE_BOW_SHARE * slackM;
  const seamWeight =
    (COLUMNS_PER_KNOT - column) / (COLUMNS_PER_KNOT - SEAM_COLUMN);
  return {
    x: mix(point.flankWidthM, PLEAT_X[SEAM_COLUMN] * halfWidthM, seamWeight),
    z: -bowM * (1 - seamWeight ** 2),
  };
}

function calculateCreaseDepth(
  column: number,
  point: FoldPoint,
  seed: number,
): number {
  const flankPosition = point.foldIndex + Math.sign(point.crestOffset) / 4;
  const lengthM =
    MEDIAN_CREASE_LENGTH_M *
    Math.exp(sampleLogCreaseLength(seed, flankPosition));
  return (
    Math.min(CREASE_DEPTH_M, MAX_CREASE_DEPTH_SHARE * point.knotSpacingM) *
    calculateGaussian(column - CREASE_COLUMN, CREASE_WIDTH_COLUMNS) *
    calculateGaussian(Math.max(point.y - PINCH_Y_M, 0), lengthM)
  );
}

function constrainPoint(point: FoldPoint, panel: Panel): SectionPoint {
  const column = Math.round(Math.abs(point.crestOffset) * COLUMNS_PER_KNOT);
  const offset = calculateSewnOffset(column, point, panel);
  const tiltM = offset.z * sampleTilt(panel.seed, point.foldIndex);
  const sewnXM =
    point.crestXM + Math.sign(point.crestOffset) * offset.x + tiltM;
  const freeZM = point.z - calculateCreaseDepth(column, point, panel.seed);

  const blendProgress = Math.max(point.y - PINCH_Y_M, 0) / BODY_BLEND_LENGTH_M;
  const sewnWeight = Math.exp(-(blendProgress ** BODY_BLEND_EXPONENT));
  return {
    x: mix(point.x, sewnXM, sewnWeight),
    z: mix(freeZM, TAPE_Z_M + offset.z, sewnWeight),
  };
}

export const PINCH_PLEAT: Heading = {
  closedPitchM: CLOSED_PITCH_M,
  irregularity: 1.05,
  relaxationLengthM: 0.75,
  constrainPoint,
  getReliefM: z => z - RELIEF_ORIGIN_M,
};
