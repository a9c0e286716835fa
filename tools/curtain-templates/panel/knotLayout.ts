/** Positions the valleys and crests of one row. */
import { clamp } from '../../../src/domain/geometry/point';
import { createNoise } from '../math/noise';
import { calculateDecay, mix, smoothstep, sumValues } from '../math/scalar';
import { isCrest, type KnotTraits } from './knotTraits';
import type { Panel, PanelRow, SectionPoint } from './panel';

const HEADING_DEPTH_M = 0.1;
const HEADING_RELAXATION = 0.1;
const BODY_RELAXATION = 1.05;
const COMPRESSION_RELAXATION = 0.8;
const MAX_RELAXATION = 1.4;

const MERGE_LENGTH_M = 1.6;
const MERGE_NARROWING = 0.35;
/** A valley rises less beside a recessed crest, which it would otherwise pass. */
const MERGE_SHARE_BESIDE_RECESS = 0.45;
const FULL_RECESS_GATHER_RATIO = 8;
const RECESS_NARROWING = 0.75;
const RECESS_DEPTH_SHARE = 0.42;
const PROMINENCE_LOG_WIDTH = 0.75;
const PROMINENCE_DEPTH_SHARE = 0.16;
/** The share of the way to its crest that each free edge turns. */
const OUTER_EDGE_LIFT = 0.15;
const LEADING_EDGE_LIFT = 0.42;

const DRIFT_RADIUS_KNOTS = 3;
const FREE_DRIFT_REMOVAL = 0.8;
const COMPRESSED_DRIFT_REMOVAL = 0.24;
const MIN_SPACING_SHARE = 0.25;

const MIN_FOLD_DEPTH_M = 0.012;
const DEPTH_ITERATION_COUNT = 3;
/** Fits the length by which a curved flank exceeds its chord. */
const FLANK_CURVATURE_GAIN = 0.18;

// Sampled by knot index and y, except that fold width takes the fold index.
const sampleBroadLogWidth = createNoise('broad width', {
  amplitude: 0.55,
  xFrequency: 0.47,
  yFrequency: 0.42,
});
const sampleFlankLogWidth = createNoise('flank width', {
  amplitude: 0.45,
  xFrequency: 1.31,
  yFrequency: 0.75,
  skew: 0.37,
});
const sampleFoldLogWidth = createNoise('fold width', {
  amplitude: 0.62,
  xFrequency: 1,
  yFrequency: 0.4,
});
const sampleKnotElevation = createNoise('knot elevation', {
  amplitude: 0.3,
  xFrequency: 1.13,
  yFrequency: 0.6,
  skew: 0.61,
});
const sampleBroadElevation = createNoise('broad elevation', {
  amplitude: 0.22,
  xFrequency: 0.23,
  yFrequency: 0.35,
});

interface RowState extends PanelRow {
  seed: number;
  relaxation: number;
  /** How far each knot's traits have developed at this row. */
  knots: Pick<KnotTraits, 'merge' | 'recess' | 'prominence'>[];
}

/** The strength of random variation: near 0 in the heading, and about 1 far below it. */
export function calculateRelaxation({ heading }: Panel, row: PanelRow): number {
  const headingWeight = calculateDecay(
    row.y - HEADING_DEPTH_M,
    heading.relaxationLengthM,
  );
  const freeRelaxation =
    heading.irregularity *
    mix(BODY_RELAXATION, HEADING_RELAXATION, headingWeight);
  return Math.min(
    freeRelaxation + COMPRESSION_RELAXATION * row.compression,
    MAX_RELAXATION,
  );
}

/** The relative width of the flank from knot `index` to the next. */
function calculateFlankWeight(
  { seed, y, relaxation, knots }: RowState,
  index: number,
): number {
  const crest = knots[isCrest(index) ? index : index + 1];
  const valley = knots[isCrest(index) ? index + 1 : index];
  const logWidth =
    sampleBroadLogWidth(seed, index, y) +
    sampleFlankLogWidth(seed, index, y) +
    sampleFoldLogWidth(seed, Math.floor(index / 2), y);
  return (
    Math.exp(relaxation * logWidth + PROMINENCE_LOG_WIDTH * crest.prominence) *
    (1 - MERGE_NARROWING * valley.merge) *
    (1 - RECESS_NARROWING * crest.recess)
  );
}

/** A moving average with odd reflection, so that it is 0 at both ends. */
function averageDrift(driftsM: number[], centerIndex: number): number {
  const lastIndex = driftsM.length - 1;
  let sumM = 0;
  for (
    let offset = -DRIFT_RADIUS_KNOTS;
    offset <= DRIFT_RADIUS_KNOTS;
    offset++
  ) {
    const index = centerIndex + offset;
    const nearestIndex = clamp(index, 0, lastIndex);
    sumM +=
      index === nearestIndex
        ? driftsM[index]
        : -driftsM[2 * nearestIndex - index];
  }
  return sumM / (2 * DRIFT_RADIUS_KNOTS + 1);
}

function calculateKnotPositions(state: RowState): number[] {
  const { widthM, compression } = state;
  const flankCount = state.knots.length - 1;
  const spacingM = widthM / flankCount;
  const cumulativeWeights = [0];
  for (let index = 0; index < flankCount; index++) {
    cumulativeWeights.push(
      cumulativeWeights[index] + calculateFlankWeight(state, index),
    );
  }
  const positionsM = cumulativeWeights.map(
    weight => (widthM * weight) / cumulativeWeights[flankCount],
  );

  // Accumulated random widths make neighbouring folds swerve together; real folds hang plumb.
  const driftsM = positionsM.map((x, index) => x - index * spacingM);
  const driftRemoval = mix(
    FREE_DRIFT_REMOVAL,
    COMPRESSED_DRIFT_REMOVAL,
    compression,
  );
  const minSpacingM = MIN_SPACING_SHARE * spacingM;
  for (let index = 1; index < flankCount; index++) {
    positionsM[index] = clamp(
      positionsM[index] - driftRemoval * averageDrift(driftsM, index),
      positionsM[index - 1] + minSpacingM,
      widthM - (flankCount - index) * minSpacingM,
    );
  }
  return positionsM;
}

function calculateMeanElevation({ knots }: RowState, index: number): number {
  const { merge, recess, prominence } = knots[index];
  if (isCrest(index)) {
    return (
      0.5 - RECESS_DEPTH_SHARE * recess + PROMINENCE_DEPTH_SHARE * prominence
    );
  }
  const isBesideRecess =
    knots[index - 1]?.recess > 0 || knots[index + 1]?.recess > 0;
  return -0.5 + merge * (isBesideRecess ? MERGE_SHARE_BESIDE_RECESS : 1);
}

/** The z of each knot, in fold depths. */
function calculateKnotElevations(state: RowState): number[] {
  const { seed, y, relaxation, knots } = state;
  const elevations = knots.map((_, index) => {
    const variation =
      sampleKnotElevation(seed, index, y) +
      sampleBroadElevation(seed, index, y);
    return calculateMeanElevation(state, index) + relaxation * variation;
  });
  const lastIndex = knots.length - 1;
  elevations[0] = mix(elevations[0], elevations[1], OUTER_EDGE_LIFT);
  elevations[lastIndex] = mix(
    elevations[lastIndex],
    elevations[lastIndex - 1],
    LEADING_EDGE_LIFT,
  );
  return elevations;
}

function estimateFlankLength(widthM: number, depthM: number): number {
  const chordM = Math.hypot(widthM, depthM);
  return chordM + FLANK_CURVATURE_GAIN * widthM * (depthM / chordM) ** 2;
}

/** Finds the depth at which the row is `flatWidthM` long, by fixed-point iteration. */
function solveFoldDepth(
  positionsM: number[],
  elevations: number[],
  flatWidthM: number,
): number {
  const flanks = positionsM.slice(1).map((x, index) => ({
    widthM: x - positionsM[index],
    rise: elevations[index + 1] - elevations[index],
  }));

  function estimateRowLength(foldDepthM: number): number {
    return sumValues(
      flanks.map(({ widthM, rise }) =>
        estimateFlankLength(widthM, rise * foldDepthM),
      ),
    );
  }

  const spanM = positionsM[flanks.length];
  let depthM = Math.sqrt(flatWidthM ** 2 - spanM ** 2) / flanks.length;
  for (let iteration = 0; iteration < DEPTH_ITERATION_COUNT; iteration++) {
    depthM *= flatWidthM / estimateRowLength(depthM);
  }
  return Math.max(depthM, MIN_FOLD_DEPTH_M);
}

export function layOutKnots(
  panel: Panel,
  traits: KnotTraits[],
  row: PanelRow,
): SectionPoint[] {
  const relaxation = calculateRelaxation(panel, row);
  const gatherRatio = panel.flatWidthM / row.widthM;
  const recessWeight =
    Math.min(relaxation, 1) *
    smoothstep(0, FULL_RECESS_GATHER_RATIO, gatherRatio);
  const state: RowState = {
    ...row,
    seed: panel.seed,
    relaxation,
    knots: traits.map(({ merge, mergeStartM, recess, prominence }) => ({
      merge: merge * smoothstep(0, MERGE_LENGTH_M, row.y - mergeStartM),
      recess: recess * recessWeight,
      prominence: prominence * row.compression,
    })),
  };
  const positionsM = calculateKnotPositions(state);
  const elevations = calculateKnotElevations(state);
  const depthM =
    row.depthScale * solveFoldDepth(positionsM, elevations, panel.flatWidthM);
  return positionsM.map((x, index) => ({ x, z: elevations[index] * depthM }));
}
