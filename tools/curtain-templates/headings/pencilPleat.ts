/** A corded tape draws the cloth into narrow pleats, which open into gathers and then folds. */
import { createNoise } from '../math/noise';
import {
  calculateDecay,
  calculateGaussian,
  FULL_TURN_RAD,
  mix,
  smoothstep,
} from '../math/scalar';
import type { FoldPoint, Heading, Panel, SectionPoint } from '../panel/panel';

const TAPE_DEPTH_M = 0.08;
const TAPE_Z_M = 0.012;
/** Below 1, so that the folds show faintly in the tape. */
const TAPE_FLATNESS = 0.94;
const BODY_BLEND_LENGTH_M = 0.3;

const PLEATS_PER_FOLD = 4.5;
const PLEAT_DEPTH_M = 0.019;
const PLEAT_FADE_M = 0.15;
const CORD_WIDTH_M = 0.007;
const CORDS = [
  { y: 0.02, indentM: 0.006 },
  { y: 0.07, indentM: 0.008 },
];

const GATHERS_PER_FOLD = 2.125;
const GATHER_DEPTH_M = 0.011;
const GATHER_START_M = 0.07;
const GATHER_PEAK_M = 0.2;
const GATHER_FADE_M = 0.75;

// Sampled by fold position and y; the results are in cycles.
const samplePleatPhase = createNoise('pleat phase', {
  amplitude: 0.5,
  xFrequency: 3,
  yFrequency: 9,
});
const sampleGatherPhase = createNoise('gather phase', {
  amplitude: 0.7,
  xFrequency: 1.6,
  yFrequency: 1.6,
});

function calculatePleatRelief(
  seed: number,
  foldPosition: number,
  y: number,
): number {
  let depthM = PLEAT_DEPTH_M * calculateDecay(y - TAPE_DEPTH_M, PLEAT_FADE_M);
  for (const cord of CORDS) {
    depthM -= cord.indentM * calculateGaussian(y - cord.y, CORD_WIDTH_M);
  }
  const phase =
    PLEATS_PER_FOLD * foldPosition + samplePleatPhase(seed, foldPosition, y);
  return depthM * Math.abs(Math.sin(Math.PI * phase));
}

function calculateGatherRelief(
  seed: number,
  foldPosition: number,
  y: number,
): number {
  const depthM =
    GATHER_DEPTH_M *
    smoothstep(GATHER_START_M, GATHER_PEAK_M, y) *
    calculateDecay(y, GATHER_FADE_M);
  const phase =
    GATHERS_PER_FOLD * foldPosition + sampleGatherPhase(seed, foldPosition, y);
  return depthM * Math.sin(FULL_TURN_RAD * phase);
}

function constrainPoint(point: FoldPoint, { seed }: Panel): SectionPoint {
  const { y, crestOffset } = point;
  const foldPosition = point.foldIndex + (1 + crestOffset) / 2;
  const tapeWeight =
    TAPE_FLATNESS * calculateDecay(y - TAPE_DEPTH_M, BODY_BLEND_LENGTH_M);
  const tapeXM = point.crestXM + crestOffset * point.flankWidthM;
  return {
    x: mix(point.x, tapeXM, tapeWeight),
    z:
      mix(point.z, TAPE_Z_M, tapeWeight) +
      calculatePleatRelief(seed, foldPosition, y) +
      calculateGatherRelief(seed, foldPosition, y),
  };
}

export const PENCIL_PLEAT: Heading = {
  closedPitchM: 0.105,
  irregularity: 1,
  relaxationLengthM: 0.45,
  constrainPoint,
  getReliefM: z => z,
};

/** Voile on the same tape hangs in finer and more even folds. */
export const SHEER_PENCIL_PLEAT: Heading = {
  ...PENCIL_PLEAT,
  closedPitchM: 0.085,
  irregularity: 0.65,
};
