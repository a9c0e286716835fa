import {
  POLE_RADIUS_M,
  RING_POLE_Y_M,
} from '../../../src/assets/curtain-templates/constants';
import { createNoise } from '../math/noise';
import { FULL_TURN_RAD, mix } from '../math/scalar';
import { COLUMNS_PER_FOLD, COLUMNS_PER_KNOT } from '../panel/panel';
import { createSurface, type Mesh, type Vector3 } from './mesh';

const TORUS_COLUMN_COUNT = 41;
const TORUS_ROW_COUNT = 13;
const POLE_COLUMNS_PER_METRE = 250;
const POLE_ROW_COUNT = 15;
/** A ring rests on the pole, so its centre is lower. */
const RING_CENTER_Y_M = RING_POLE_Y_M + 0.009;
const RING_RADIUS_M = 0.025;
const RING_TUBE_RADIUS_M = 0.0035;
/** Rings hang nearly edge-on to the room. */
const RING_YAW_RAD = 1.42;
/** Divides the fold count of a strip, so that its rings tile. */
const RING_YAW_PERIOD_FOLDS = 12;

// Sampled by fold index.
const sampleRingYawRad = createNoise('ring yaw', {
  amplitude: 0.3,
  xFrequency: 1.7,
});

interface Torus {
  center: Vector3;
  /** The rotation about y: at 0 the torus lies in the wall's plane. */
  yawRad: number;
  radiusM: number;
  tubeRadiusM: number;
}

export function buildTorus({
  center,
  yawRad,
  radiusM,
  tubeRadiusM,
}: Torus): Mesh {
  return createSurface(TORUS_COLUMN_COUNT, TORUS_ROW_COUNT, (u, v) => {
    const radialM = radiusM + tubeRadiusM * Math.cos(v * FULL_TURN_RAD);
    const axialM = tubeRadiusM * Math.sin(v * FULL_TURN_RAD);
    const lateralM = radialM * Math.cos(u * FULL_TURN_RAD);
    return {
      x: center.x + lateralM * Math.cos(yawRad) - axialM * Math.sin(yawRad),
      y: center.y + radialM * Math.sin(u * FULL_TURN_RAD),
      z: center.z + lateralM * Math.sin(yawRad) + axialM * Math.cos(yawRad),
    };
  });
}

/** The half of a pole that faces the room. */
export function buildPole(
  leftM: number,
  rightM: number,
  centerYM: number,
): Mesh {
  const columnCount = Math.ceil((rightM - leftM) * POLE_COLUMNS_PER_METRE);
  return createSurface(columnCount, POLE_ROW_COUNT, (u, v) => ({
    x: mix(leftM, rightM, u),
    y: centerYM - POLE_RADIUS_M * Math.cos(v * Math.PI),
    z: POLE_RADIUS_M * Math.sin(v * Math.PI),
  }));
}

/** One ring above each crest of a panel. */
export function buildRings(panelMesh: Mesh, seed: number): Mesh[] {
  const foldCount = (panelMesh.columnCount - 1) / COLUMNS_PER_FOLD;
  return Array.from({ length: foldCount }, (_, foldIndex) => {
    const x = panelMesh.x[foldIndex * COLUMNS_PER_FOLD + COLUMNS_PER_KNOT];
    const yawOffsetRad = sampleRingYawRad(
      seed,
      foldIndex % RING_YAW_PERIOD_FOLDS,
    );
    return buildTorus({
      center: { x, y: RING_CENTER_Y_M, z: 0 },
      yawRad: RING_YAW_RAD + yawOffsetRad,
      radiusM: RING_RADIUS_M,
      tubeRadiusM: RING_TUBE_RADIUS_M,
    });
  });
}
