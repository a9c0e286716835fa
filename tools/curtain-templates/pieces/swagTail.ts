/**
 * The left tail of a swag valance: cloth cut on a slant and folded in stacked pleats, so that its
 * hem descends in a zigzag that shows the face and the reverse in turn.
 */
import { BOARD_TOP_M } from '../../../src/assets/curtain-templates/constants';
import { lightLayeredCloth } from '../lighting/cloth';
import { createNoise } from '../math/noise';
import { calculateDecay, FULL_TURN_RAD, mix } from '../math/scalar';
import { createSurface, type Mesh } from '../mesh/mesh';
import { createTemplate } from '../raster/templateGrid';
import type { Recipe } from '../recipe';

const COLUMN_COUNT = 280;
const ROW_COUNT = 60;
/** The half pleat leaves the face of the cloth in front. */
const PLEAT_COUNT = 3.5;
const OUTER_LENGTH_M = 0.95;
const INNER_LENGTH_M = 0.3;
const OUTER_X_M = -0.025;
const OUTER_ACROSS_M = 0.2;
const FLAT_WIDTH_M = 0.85;
const EXPOSURE = 0.92;
// The inner edge turns under, which separates it from the swag behind.
const INNER_EDGE_EXPOSURE = 0.25;
const INNER_EDGE_SHARE = 0.035;

/** A length that grows linearly with the distance below the board, as the pleats open. */
interface FlaredLength {
  topM: number;
  growth: number;
}

/** The distance from the outermost pleat to the innermost. */
const SPREAD: FlaredLength = { topM: 0.16, growth: 0.13 };
const PLEAT_WIDTH: FlaredLength = { topM: 0.05, growth: 0.12 };
/** Each pleat curves back by this depth toward its inner edge. */
const PLEAT_ROUNDING: FlaredLength = { topM: 0.045, growth: 0.085 };
/** Deeper than a real tail, which rounds the pleats' edges; the renderer never sees this depth. */
const STACK_DEPTH_M = 0.3;

// Sampled by the share of the tail's width and the distance below the board.
const samplePleatPhase = createNoise('tail phase', {
  amplitude: 0.16,
  xFrequency: 3.3,
});
const sampleSwaySlope = createNoise('tail sway', {
  amplitude: 0.03,
  xFrequency: 5,
  yFrequency: 2.2,
  skew: 1.5,
});
const sampleRippleSlope = createNoise('tail ripple', {
  amplitude: 0.011,
  xFrequency: 26,
  yFrequency: 3,
  skew: 5,
});

function calculateFlaredLength(
  { topM, growth }: FlaredLength,
  belowBoardM: number,
): number {
  return topM + growth * belowBoardM;
}

function buildTailMesh(seed: number): Mesh {
  return createSurface(COLUMN_COUNT, ROW_COUNT, (u, v) => {
    const belowBoardM = v * mix(OUTER_LENGTH_M, INNER_LENGTH_M, u);
    const phase =
      PLEAT_COUNT * u + Math.sin(Math.PI * u) * samplePleatPhase(seed, u);
    const pleatShare = (1 - Math.cos(FULL_TURN_RAD * phase)) / 2;
    const spreadM = u * calculateFlaredLength(SPREAD, belowBoardM);
    const pleatM = pleatShare * calculateFlaredLength(PLEAT_WIDTH, belowBoardM);
    const roundingM =
      pleatShare ** 2 * calculateFlaredLength(PLEAT_ROUNDING, belowBoardM);
    const swayM = belowBoardM * sampleSwaySlope(seed, u, belowBoardM);
    const rippleM = belowBoardM * sampleRippleSlope(seed, u, belowBoardM);
    return {
      x: OUTER_X_M + spreadM + pleatM + swayM,
      y: BOARD_TOP_M + belowBoardM,
      z: u * STACK_DEPTH_M - roundingM + rippleM,
      across: OUTER_ACROSS_M + u * FLAT_WIDTH_M,
      exposure: mix(
        EXPOSURE,
        INNER_EDGE_EXPOSURE,
        calculateDecay(1 - u, INNER_EDGE_SHARE),
      ),
    };
  });
}

export function createSwagTailRecipe(name: string, seed: number): Recipe {
  return {
    template: createTemplate({
      name,
      leftM: -0.06,
      rightM: 0.3,
      bottomM: 0.95,
      sliceHeightsM: [0, 0.3, 0.6, 0.95],
      sliceRowsPerMetre: [300, 400, 400],
    }),
    buildScene: () => ({
      meshes: [lightLayeredCloth(buildTailMesh(seed))],
      shear: 0,
      hasContactShadows: true,
      getReliefM: () => 0,
    }),
  };
}
