/** The side view of a Roman blind: a headrail, a face with rod pockets, and nested loops. */
import { BLIND_LENGTH_M } from '../../../src/assets/curtain-templates/constants';
import { createNoise } from '../math/noise';
import {
  calculateDecay,
  calculateGaussian,
  mix,
  smoothstep,
} from '../math/scalar';

const HEADRAIL_HEIGHT_M = 0.045;
const FACE_Z_M = 0.03;
const FACE_STEP_M = 0.006;

/** The cloth returns over the top of the headrail in a quarter circle. */
const RETURN_RADIUS_M = 0.009;
const RETURN_POINT_COUNT = 6;
const HEADRAIL_STEP_M = 0.002;
/** The cloth stands this far forward on its fastening tape, and falls back below it. */
const HEADRAIL_RELIEF_M = 0.004;
const HEADRAIL_FADE_M = 0.018;
const HEADRAIL_TRANSMITTANCE = 0.05;
const HEADRAIL_STITCH = { y: 0.032, widthM: 0.002, shadow: 0.22 };

const ROD_SPACING_M = 0.22;
const ROD_HALF_WIDTH_SHARE = 0.03;
const ROD_TRANSMITTANCE = 0.4;
const ROD_SEAM_EXPOSURE = 0.88;
/** The cloth billows between rods, most just above the lower one. */
const BILLOW_DEPTH_M = 0.009;
const BILLOW_EXPONENT = 2.2;

const LOOP_COUNT = 4;
/** Each loop shows this far below the one in front. */
const LOOP_REVEAL_M = 0.056;
const LOOP_SPACING_M = 0.016;
const LOOP_POINT_COUNT = 20;
const FRONT_LOOP = { heightM: 0.16, z: 0.078, transmittance: 0.1 };
/** The shares of the front loop's height between which the stack behind it begins. */
const STACK_TOP_SHARES = { start: 0.15, end: 0.45 };
const REAR_LOOP = { heightM: 0.11, swellM: 0.035, transmittance: 0.02 };
const LOOP_SHADOW = { strength: 0.62, lengthM: 0.016 };
/** Each loop curls under along an ellipse. */
const CURL = { heightM: 0.022, depthM: 0.014, angleRad: 0.75 * Math.PI };
const CURL_POINT_COUNT = 9;

const FRONT_LOOP_BOTTOM_M = BLIND_LENGTH_M - (LOOP_COUNT - 1) * LOOP_REVEAL_M;
export const FACE_TOP_M = HEADRAIL_HEIGHT_M + HEADRAIL_FADE_M;
const FACE_BOTTOM_M = FRONT_LOOP_BOTTOM_M - FRONT_LOOP.heightM;

// Sampled by loop index.
const sampleLoopOffsetM = createNoise('loop offset', {
  amplitude: 0.006,
  xFrequency: 1,
});

export interface BlindProfilePoint {
  y: number;
  z: number;
  /** 0 on the face, rising to 1 down the front loop, and then one more for each loop. */
  loopPosition: number;
  transmittance: number;
  exposure: number;
}

/** `count` evenly spaced values from 0 up to, but excluding, 1. */
function listShares(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / count);
}

function listHeights(startM: number, endM: number, stepM: number): number[] {
  return listShares(Math.round((endM - startM) / stepM)).map(share =>
    mix(startM, endM, share),
  );
}

function traceHeadrail(): BlindProfilePoint[] {
  const frontM = FACE_Z_M + HEADRAIL_RELIEF_M;
  const topReturn = listShares(RETURN_POINT_COUNT).map(share => ({
    y: RETURN_RADIUS_M * (1 - Math.cos((share * Math.PI) / 2)),
    z: frontM - RETURN_RADIUS_M * (1 - Math.sin((share * Math.PI) / 2)),
  }));
  const front = listHeights(RETURN_RADIUS_M, FACE_TOP_M, HEADRAIL_STEP_M).map(
    y => ({
      y,
      z: mix(frontM, FACE_Z_M, smoothstep(HEADRAIL_HEIGHT_M, FACE_TOP_M, y)),
    }),
  );
  return [...topReturn, ...front].map(({ y, z }) => {
    const stitch = calculateGaussian(
      y - HEADRAIL_STITCH.y,
      HEADRAIL_STITCH.widthM,
    );
    return {
      y,
      z,
      loopPosition: 0,
      transmittance: HEADRAIL_TRANSMITTANCE,
      exposure: 1 - HEADRAIL_STITCH.shadow * stitch,
    };
  });
}

function traceFace(): BlindProfilePoint[] {
  return listHeights(FACE_TOP_M, FACE_BOTTOM_M, FACE_STEP_M).map(y => {
    const belowRodShare = 1 - (((FACE_BOTTOM_M - y) / ROD_SPACING_M) % 1);
    const isOnRod =
      Math.min(belowRodShare, 1 - belowRodShare) < ROD_HALF_WIDTH_SHARE;
    const slack = smoothstep(0, ROD_SPACING_M, y - FACE_TOP_M);
    const billow = Math.sin(Math.PI * belowRodShare ** BILLOW_EXPONENT);
    return {
      y,
      z: FACE_Z_M + BILLOW_DEPTH_M * slack * billow,
      loopPosition: 0,
      transmittance: isOnRod ? ROD_TRANSMITTANCE : 1,
      exposure: isOnRod ? ROD_SEAM_EXPOSURE : 1,
    };
  });
}

function traceCurl(
  bottomM: number,
  frontM: number,
  loopPosition: number,
): BlindProfilePoint[] {
  return [...listShares(CURL_POINT_COUNT - 1), 1].map(share => ({
    y: bottomM - CURL.heightM * (1 - Math.sin(share * CURL.angleRad)),
    z: frontM - CURL.depthM * (1 - Math.cos(share * CURL.angleRad)),
    loopPosition,
    transmittance: REAR_LOOP.transmittance,
    exposure: 1,
  }));
}

function traceFrontLoop(): BlindProfilePoint[] {
  const swell = listShares(LOOP_POINT_COUNT).map(share => {
    const stackWeight = smoothstep(
      STACK_TOP_SHARES.start,
      STACK_TOP_SHARES.end,
      share,
    );
    return {
      y: mix(FACE_BOTTOM_M, FRONT_LOOP_BOTTOM_M - CURL.heightM, share),
      z: mix(FACE_Z_M, FRONT_LOOP.z, smoothstep(0, 1, share)),
      loopPosition: share,
      transmittance: mix(1, FRONT_LOOP.transmittance, stackWeight),
      exposure: 1,
    };
  });
  return [...swell, ...traceCurl(FRONT_LOOP_BOTTOM_M, FRONT_LOOP.z, 1)];
}

function traceRearLoop(loopIndex: number, seed: number): BlindProfilePoint[] {
  const bottomM =
    FRONT_LOOP_BOTTOM_M +
    loopIndex * LOOP_REVEAL_M +
    sampleLoopOffsetM(seed, loopIndex);
  const frontM = FRONT_LOOP.z - loopIndex * LOOP_SPACING_M;
  const loopPosition = loopIndex + 1;
  const swell = listShares(LOOP_POINT_COUNT).map(share => {
    const y = bottomM - mix(REAR_LOOP.heightM, CURL.heightM, share);
    const shadow = calculateDecay(
      y - (bottomM - LOOP_REVEAL_M),
      LOOP_SHADOW.lengthM,
    );
    return {
      y,
      z: frontM - REAR_LOOP.swellM * (1 - Math.sin((share * Math.PI) / 2)),
      loopPosition,
      transmittance: REAR_LOOP.transmittance,
      exposure: 1 - LOOP_SHADOW.strength * shadow,
    };
  });
  return [...swell, ...traceCurl(bottomM, frontM, loopPosition)];
}

/** Returns points in their order along the cloth, from the headrail to the last loop. */
export function traceBlindProfile(seed: number): BlindProfilePoint[] {
  const rearLoops = Array.from({ length: LOOP_COUNT - 1 }, (_, index) =>
    traceRearLoop(index + 1, seed),
  );
  return [traceHeadrail(), traceFace(), traceFrontLoop(), ...rearLoops].flat();
}
