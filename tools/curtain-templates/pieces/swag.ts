/** A periodic pair of swags over a covered board. The second swag overlaps the first. */
import {
  BOARD_TOP_M,
  SWAG_DEPTH_M,
} from '../../../src/assets/curtain-templates/constants';
import type { SizedTemplate } from '../../../src/assets/curtain-templates/types';
import { lightHorizontalFolds } from '../lighting/cloth';
import { createNoise } from '../math/noise';
import { FULL_TURN_RAD, mix, smoothstep, wrapIndex } from '../math/scalar';
import { createSurface, type Mesh } from '../mesh/mesh';
import { createTemplate } from '../raster/templateGrid';
import type { Recipe, Scene } from '../recipe';

const BOARD_HEIGHT_M = 0.16;
const BOARD_Z_M = -0.06;

const COLUMN_COUNT = 160;
const ROW_COUNT = 200;
const WIDTH_M = 1.3;
const SPACING_M = 0.936;
const REAR_Z_M = -0.02;
const FRONT_Z_M = 0.085;
/** Offsets the light that contact shadows remove. */
const EXPOSURE = 1.08;

// Each row of the mesh is a curve slung between two points on the board.
const TOP_WIDTH_SHARE = 0.5;
const WIDENING_EXPONENT = 0.7;
/** The droop fades over this share of the width where the folds turn over the board. */
const END_FADE_SHARE = 0.02;
const CURVE_EXPONENT = 2.15;
const BULGE_DEPTH_M = 0.05;
/** The bulge follows this much of a sine wave from the top row to the bottom row. */
const BULGE_ANGLE_RAD = 2.4;

const FOLD_COUNT = 5.55;
/** Above 1, the upper folds are wider than the lower ones. */
const FOLD_SPACING_EXPONENT = 1.1;
const END_FOLD_DEPTH_M = 0.007;
const CENTER_FOLD_DEPTH_M = 0.024;
/** The share of the rows over which folds develop below the board. */
const FOLD_FADE_SHARE = 0.14;
/** A fold droops by this share of its depth, and so overhangs the next. */
const FOLD_DROOP = 0.75;
/** Half of the share of the width over which the folds of the two sides interleave. */
const JUNCTION_RADIUS = 0.2;

const CENTER_ACROSS_M = 1;
const TOP_FLAT_WIDTH_M = 0.65;
const BOTTOM_FLAT_WIDTH_M = 1.69;
const TOP_DOWN_M = -0.2;
const FLAT_LENGTH_M = 0.88;

// Sampled by the shares of the swag's width and length.
const sampleFoldPhase = createNoise('swag phase', {
  amplitude: 0.5,
  xFrequency: 2.2,
  yFrequency: 3.4,
});
const sampleFoldDepth = createNoise('swag fold depth', {
  amplitude: 0.5,
  xFrequency: 3,
  yFrequency: 6,
  skew: 1,
});
const sampleSagM = createNoise('swag sag', {
  amplitude: 0.013,
  xFrequency: 3.5,
  yFrequency: 3,
  skew: 0.8,
});
const sampleBuckleM = createNoise('swag buckle', {
  amplitude: 0.0035,
  xFrequency: 9,
  yFrequency: 13,
  skew: 6,
});
const sampleTensionCreaseM = createNoise('swag tension', {
  amplitude: 0.0018,
  xFrequency: 3,
  yFrequency: 30,
});
// Sampled by the share of the swag's length.
const sampleJunctionOffset = createNoise('swag junction', {
  amplitude: 0.17,
  xFrequency: 5,
});

/** From -1 in a valley to 1 on a crest, for the folds that start at one end of the swag. */
function calculateFoldWave(seed: number, u: number, v: number): number {
  const phase =
    FOLD_COUNT * v ** FOLD_SPACING_EXPONENT +
    Math.sin(Math.PI * v) * sampleFoldPhase(seed, u, v);
  return -Math.cos(FULL_TURN_RAD * phase);
}

/** Each end is pleated separately, so its folds interleave with the other end's near the centre. */
function calculateFoldRelief(
  seed: number,
  u: number,
  v: number,
  slack: number,
): number {
  const junctionOffset = u - 0.5 - sampleJunctionOffset(seed, v);
  const wave = mix(
    calculateFoldWave(2 * seed, u, v),
    calculateFoldWave(2 * seed + 1, u, v),
    smoothstep(-JUNCTION_RADIUS, JUNCTION_RADIUS, junctionOffset),
  );
  const depthM =
    mix(END_FOLD_DEPTH_M, CENTER_FOLD_DEPTH_M, slack) *
    smoothstep(0, FOLD_FADE_SHARE, v) *
    (1 + sampleFoldDepth(seed, u, v));
  return depthM * wave;
}

function buildSwagMesh(centerXM: number, baseZM: number, seed: number): Mesh {
  return createSurface(COLUMN_COUNT, ROW_COUNT, (u, v) => {
    const slack = 1 - Math.abs(2 * u - 1) ** CURVE_EXPONENT;
    const widthM = WIDTH_M * mix(TOP_WIDTH_SHARE, 1, v ** WIDENING_EXPONENT);
    const foldM = calculateFoldRelief(seed, u, v, slack);
    const sagM = slack * Math.sqrt(v) * sampleSagM(seed, u, v);
    const droopM =
      FOLD_DROOP * foldM * smoothstep(0, END_FADE_SHARE, Math.min(u, 1 - u));
    const bulgeM = BULGE_DEPTH_M * slack * Math.sin(BULGE_ANGLE_RAD * v);
    const creaseM = mix(
      sampleTensionCreaseM(seed, u, v),
      sampleBuckleM(seed, u, v),
      slack ** 2,
    );
    return {
      x: centerXM + (u - 0.5) * widthM,
      y: BOARD_TOP_M + v * slack * SWAG_DEPTH_M + sagM + droopM,
      z: baseZM + bulgeM + foldM + creaseM,
      across:
        CENTER_ACROSS_M +
        (u - 0.5) * mix(TOP_FLAT_WIDTH_M, BOTTOM_FLAT_WIDTH_M, v),
      down: TOP_DOWN_M + v * FLAT_LENGTH_M,
      exposure: EXPOSURE,
    };
  });
}

function buildBoardMesh(): Mesh {
  return createSurface(2, 2, (u, v) => ({
    x: u * 2 * SPACING_M,
    y: BOARD_TOP_M + v * BOARD_HEIGHT_M,
    z: BOARD_Z_M,
    across: CENTER_ACROSS_M + u * 2 * SPACING_M,
  }));
}

function buildSwagScene(seed: number): Scene {
  // Swags -1 and 2 belong to the neighbouring periods, and reach into this one.
  const swags = [-1, 0, 1, 2].map(index => {
    const periodIndex = wrapIndex(index, 2);
    const baseZM = periodIndex === 0 ? REAR_Z_M : FRONT_Z_M;
    return buildSwagMesh((index + 0.5) * SPACING_M, baseZM, seed + periodIndex);
  });
  return {
    meshes: [buildBoardMesh(), ...swags].map(lightHorizontalFolds),
    shear: 0,
    hasContactShadows: true,
    // Parallax would bend the board's straight edge.
    getReliefM: () => 0,
  };
}

export function createSwagRecipe(
  name: string,
  seed: number,
): Recipe<SizedTemplate> {
  const template = createTemplate({
    name,
    leftM: 0,
    rightM: 2 * SPACING_M,
    bottomM: 0.45,
    sliceHeightsM: [0, 0.15, 0.3, 0.45],
    sliceRowsPerMetre: [400, 400, 400],
    isPeriodic: true,
  });
  return {
    template: { ...template, spanM: SPACING_M },
    buildScene: () => buildSwagScene(seed),
  };
}
