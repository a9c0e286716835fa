import {
  BLIND_LEFT_ACROSS_M,
  BLIND_LENGTH_M,
} from '../../../src/assets/curtain-templates/constants';
import type { SizedTemplate } from '../../../src/assets/curtain-templates/types';
import { lightHorizontalFolds } from '../lighting/cloth';
import { createNoise } from '../math/noise';
import {
  calculateArcLengths,
  calculateDecay,
  mix,
  smoothstep,
} from '../math/scalar';
import { createMesh, type Mesh, type VertexInput } from '../mesh/mesh';
import { createTemplate } from '../raster/templateGrid';
import type { Recipe } from '../recipe';
import {
  FACE_TOP_M,
  traceBlindProfile,
  type BlindProfilePoint,
} from './romanBlindProfile';

const WIDTH_M = 1.1;
const COLUMN_COUNT = 96;
const SIDE_MARGIN_M = 0.02;
const BOTTOM_MARGIN_M = 0.06;
const LOOP_SAG_M = 0.016;
/** The share of the loops' sag that the bottom of the face has. */
const FACE_SAG_SHARE = 0.3;
const WRINKLE_FADE_M = 0.17;
/** The lined side hems turn back toward the wall, which gives the blind thickness. */
const SIDE_RETURN = { depthM: 0.006, widthM: 0.005, shadow: 0.35 };

// Sampled by x and loop position.
const sampleSagM = createNoise('blind sag', {
  amplitude: 0.008,
  xFrequency: 2.6,
  yFrequency: 0.9,
});
const sampleLoopDepthM = createNoise('loop depth', {
  amplitude: 0.004,
  xFrequency: 5,
  yFrequency: 1.1,
});
// Sampled by loop position and y.
const sampleWidthOffsetM = createNoise('blind width', {
  amplitude: 0.008,
  xFrequency: 1.3,
  yFrequency: 3,
});
// Sampled by x and y.
const sampleUndulationM = createNoise('blind undulation', {
  amplitude: 0.004,
  xFrequency: 6,
  yFrequency: 2,
  skew: 1.5,
});
const sampleWrinkleM = createNoise('blind wrinkle', {
  amplitude: 0.0016,
  xFrequency: 17,
  yFrequency: 4,
  skew: -5,
});

function createBlindVertex(
  point: BlindProfilePoint,
  widthShare: number,
  seed: number,
): VertexInput {
  const { y, loopPosition } = point;
  const x = widthShare * WIDTH_M;
  const loopWeight = Math.min(loopPosition, 1);
  const sagWeight = mix(loopWeight, y / BLIND_LENGTH_M, FACE_SAG_SHARE);
  const sagM =
    LOOP_SAG_M * Math.sin(Math.PI * widthShare) +
    sampleSagM(seed, x, loopPosition);
  const widthOffsetM = loopWeight * sampleWidthOffsetM(seed, loopPosition, y);
  const loopDepthM = loopWeight * sampleLoopDepthM(seed, x, loopPosition);
  const wrinkleM =
    smoothstep(0, WRINKLE_FADE_M, y - FACE_TOP_M) *
    (sampleUndulationM(seed, x, y) + sampleWrinkleM(seed, x, y));
  const sideReturn = calculateDecay(
    Math.min(x, WIDTH_M - x),
    SIDE_RETURN.widthM,
  );
  return {
    x: x + (widthShare - 0.5) * widthOffsetM,
    y: y + sagWeight * sagM,
    z: point.z + loopDepthM + wrinkleM - SIDE_RETURN.depthM * sideReturn,
    across: BLIND_LEFT_ACROSS_M + x,
    exposure: point.exposure * (1 - SIDE_RETURN.shadow * sideReturn),
    transmittance: point.transmittance,
  };
}

/** Sweeps the profile across the blind's width. */
function buildBlindMesh(seed: number): Mesh {
  const profile = traceBlindProfile(seed);
  const arcLengthsM = calculateArcLengths(
    profile.map(({ y }) => y),
    profile.map(({ z }) => z),
  );
  // Only the loops shift the print, so that it stays continuous wherever the renderer cuts the face.
  const excessLengthsM = profile.map(({ y }, row) => arcLengthsM[row] - y);
  const faceExcessM =
    excessLengthsM[profile.findIndex(point => point.loopPosition > 0)];
  return createMesh(COLUMN_COUNT, profile.length, (column, row) => {
    // Cosine spacing puts more columns in the side returns.
    const widthShare =
      (1 - Math.cos((Math.PI * column) / (COLUMN_COUNT - 1))) / 2;
    return {
      ...createBlindVertex(profile[row], widthShare, seed),
      down: profile[row].y + Math.max(excessLengthsM[row] - faceExcessM, 0),
    };
  });
}

export function createRomanBlindRecipe(
  name: string,
  seed: number,
): Recipe<SizedTemplate> {
  const template = createTemplate({
    name,
    leftM: -SIDE_MARGIN_M,
    rightM: WIDTH_M + SIDE_MARGIN_M,
    bottomM: BLIND_LENGTH_M + BOTTOM_MARGIN_M,
    // The headrail lies above the first slice height, and the loops below the last.
    sliceHeightsM: [FACE_TOP_M, 1, 2, 3.75],
    sliceRowsPerMetre: [130, 130, 130],
  });
  return {
    template: { ...template, spanM: WIDTH_M },
    buildScene: () => ({
      meshes: [lightHorizontalFolds(buildBlindMesh(seed))],
      shear: 0,
      hasContactShadows: false,
      getReliefM: z => z,
    }),
  };
}
