/**
 * The room's light in the plane across the folds. Angles are measured from +z, toward +x for
 * vertical folds and toward +y for horizontal folds.
 */
import { calculateGaussian } from '../math/scalar';

const ANGLE_STEP_COUNT = 512;

export interface AngleInterval {
  startRad: number;
  endRad: number;
}

interface RoomLight {
  ambientRadiance: number;
  keyRadiance: number;
  keyAngleRad: number;
  keyWidthRad: number;
}

/** Prefix sums of radiance × cos(angle) and radiance × sin(angle), from -π/2 to π/2. */
interface Environment {
  cosineSums: Float64Array;
  sineSums: Float64Array;
}

export const UNOCCLUDED_INTERVAL: AngleInterval = {
  startRad: -Math.PI / 2,
  endRad: Math.PI / 2,
};

/** Normalised so that flat, unoccluded cloth has irradiance 1. */
export function createEnvironment(light: RoomLight): Environment {
  const cosineSums = new Float64Array(ANGLE_STEP_COUNT + 1);
  const sineSums = new Float64Array(ANGLE_STEP_COUNT + 1);
  for (let step = 0; step < ANGLE_STEP_COUNT; step++) {
    const angleRad = ((step + 0.5) / ANGLE_STEP_COUNT - 0.5) * Math.PI;
    const keyWeight = calculateGaussian(
      angleRad - light.keyAngleRad,
      light.keyWidthRad,
    );
    const radiance = light.ambientRadiance + keyWeight * light.keyRadiance;
    cosineSums[step + 1] = cosineSums[step] + radiance * Math.cos(angleRad);
    sineSums[step + 1] = sineSums[step] + radiance * Math.sin(angleRad);
  }
  const flatIrradiance = cosineSums[ANGLE_STEP_COUNT];
  return {
    cosineSums: cosineSums.map(sum => sum / flatIrradiance),
    sineSums: sineSums.map(sum => sum / flatIrradiance),
  };
}

function getAngleIndex(angleRad: number): number {
  return Math.round((angleRad / Math.PI + 0.5) * ANGLE_STEP_COUNT);
}

/** One lookup gives directional light, soft cast shadows and ambient occlusion. */
export function integrateIrradiance(
  { cosineSums, sineSums }: Environment,
  { startRad, endRad }: AngleInterval,
  normalAngleRad: number,
): number {
  if (endRad <= startRad) {
    return 0;
  }
  const start = getAngleIndex(startRad);
  const end = getAngleIndex(endRad);
  const irradiance =
    Math.cos(normalAngleRad) * (cosineSums[end] - cosineSums[start]) +
    Math.sin(normalAngleRad) * (sineSums[end] - sineSums[start]);
  return Math.max(irradiance, 0);
}
