/** The pole passes through a metal eyelet in each flank of the cloth. */
import { EYELET_POLE_Y_M } from '../../../src/assets/curtain-templates/constants';
import { calculateDecay, mix, smoothstep } from '../math/scalar';
import { buildPole, buildTorus } from '../mesh/hardware';
import { getRowValues, type Mesh, type Vector3 } from '../mesh/mesh';
import type { FoldPoint, Heading, SectionPoint } from '../panel/panel';

/** An eyelet rests on the pole, so its centre is lower. */
const EYELET_Y_M = EYELET_POLE_Y_M + 0.006;
const EYELET_RADIUS_M = 0.027;
const EYELET_TUBE_RADIUS_M = 0.005;
/** An eyelet lies along the chord between the columns this far to either side. */
const EYELET_RADIUS_COLUMNS = 2;

// Buckram bends in a sine wave, whose flanks turn the eyelets toward the room.
const BUCKRAM_DEPTH_M = 0.1;
const BUCKRAM_STIFFNESS = 0.85;
const BUCKRAM_FADE_M = 0.35;

// Metal darkens toward the back of a fold, and the pole darkens where it enters an eyelet.
const REAR_EYELET_EXPOSURE = 0.45;
const POLE_EXPOSURE = 0.75;
const POLE_EXPOSURE_AT_EYELET = 0.2;
const POLE_SHADOW_LENGTH_M = 0.018;

// Parallax would bend the pole, so only cloth well in front of it has relief in the heading.
const RIGID_DEPTH_M = 0.03;
const HEADING_RELIEF_GAIN = 1.3;
const RELIEF_BLEND_START_M = 0.09;
const RELIEF_BLEND_END_M = 0.2;

interface Eyelet {
  center: Vector3;
  yawRad: number;
}

function constrainPoint(point: FoldPoint): SectionPoint {
  const sineXM = point.crestXM + point.crestOffset * point.flankWidthM;
  const weight =
    BUCKRAM_STIFFNESS *
    smoothstep(BUCKRAM_FADE_M, 0, point.y - BUCKRAM_DEPTH_M);
  return { x: mix(point.x, sineXM, weight), z: point.z };
}

function getReliefM(z: number, y: number): number {
  const headingReliefM = HEADING_RELIEF_GAIN * Math.max(z - RIGID_DEPTH_M, 0);
  const bodyWeight = smoothstep(RELIEF_BLEND_START_M, RELIEF_BLEND_END_M, y);
  return mix(headingReliefM, z, bodyWeight);
}

export const EYELET: Heading = {
  closedPitchM: 0.17,
  irregularity: 0.9,
  relaxationLengthM: 0.75,
  constrainPoint,
  getReliefM,
};

/** Returns an eyelet wherever the cloth crosses the pole's plane. */
function findEyelets(cloth: Mesh): Eyelet[] {
  const row = Math.floor(
    cloth.y.findIndex(y => y >= EYELET_Y_M) / cloth.columnCount,
  );
  const x = getRowValues(cloth, 'x', row);
  const z = getRowValues(cloth, 'z', row);
  const endColumn = cloth.columnCount - 1 - EYELET_RADIUS_COLUMNS;
  const eyelets: Eyelet[] = [];
  for (let column = EYELET_RADIUS_COLUMNS; column < endColumn; column++) {
    if (z[column] * z[column + 1] < 0) {
      const weight = z[column] / (z[column] - z[column + 1]);
      const left = column - EYELET_RADIUS_COLUMNS;
      const right = column + 1 + EYELET_RADIUS_COLUMNS;
      eyelets.push({
        center: {
          x: mix(x[column], x[column + 1], weight),
          y: EYELET_Y_M,
          z: 0,
        },
        yawRad: Math.atan2(z[right] - z[left], x[right] - x[left]),
      });
    }
  }
  return eyelets;
}

function calculateEyeletDistance(
  eyelets: Eyelet[],
  mesh: Mesh,
  index: number,
): number {
  let offsetXM = Infinity;
  for (const { center } of eyelets) {
    offsetXM = Math.min(offsetXM, Math.abs(mesh.x[index] - center.x));
  }
  return Math.hypot(offsetXM, mesh.y[index] - EYELET_Y_M, mesh.z[index]);
}

function buildEyeletRing(eyelet: Eyelet): Mesh {
  const ring = buildTorus({
    ...eyelet,
    radiusM: EYELET_RADIUS_M,
    tubeRadiusM: EYELET_TUBE_RADIUS_M,
  });
  const exposure = ring.z.map(z =>
    mix(
      REAR_EYELET_EXPOSURE,
      1,
      smoothstep(-EYELET_RADIUS_M, EYELET_RADIUS_M, z),
    ),
  );
  return { ...ring, exposure };
}

function buildShadedPole(cloth: Mesh, eyelets: Eyelet[]): Mesh {
  const pole = buildPole(
    cloth.x[0],
    cloth.x[cloth.columnCount - 1],
    EYELET_POLE_Y_M,
  );
  const exposure = pole.exposure.map((_, index) => {
    const distanceM = calculateEyeletDistance(eyelets, pole, index);
    const shadow = calculateDecay(
      distanceM - EYELET_RADIUS_M / 2,
      POLE_SHADOW_LENGTH_M,
    );
    return mix(POLE_EXPOSURE, POLE_EXPOSURE_AT_EYELET, shadow);
  });
  return { ...pole, exposure };
}

/** Cuts the holes in the cloth, and builds their rings and the pole that passes through them. */
export function fitEyelets(cloth: Mesh): { cloth: Mesh; hardware: Mesh[] } {
  const eyelets = findEyelets(cloth);
  const holeDistance = cloth.holeDistance.map(
    (_, index) =>
      calculateEyeletDistance(eyelets, cloth, index) - EYELET_RADIUS_M,
  );
  return {
    cloth: { ...cloth, holeDistance },
    hardware: [
      ...eyelets.map(buildEyeletRing),
      buildShadedPole(cloth, eyelets),
    ],
  };
}
