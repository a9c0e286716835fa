/** Lights cloth twice, with the key light on each side. The renderer adds bounce and sheen. */
import { mix } from '../math/scalar';
import { orientTowardRoom, type Mesh, type Vector3 } from '../mesh/mesh';
import {
  createEnvironment,
  integrateIrradiance,
  UNOCCLUDED_INTERVAL,
  type AngleInterval,
} from './environment';
import { findVisibleInterval } from './horizon';
import { createLitMesh, type LitMesh } from './litMesh';

const KEY_ANGLE_RAD = 0.7;
const SIDE_LIGHT = {
  ambientRadiance: 0.36,
  keyRadiance: 1.25,
  keyWidthRad: 0.42,
};
const LEFT_ENVIRONMENT = createEnvironment({
  ...SIDE_LIGHT,
  keyAngleRad: -KEY_ANGLE_RAD,
});
const RIGHT_ENVIRONMENT = createEnvironment({
  ...SIDE_LIGHT,
  keyAngleRad: KEY_ANGLE_RAD,
});
const UNIFORM_ENVIRONMENT = createEnvironment({
  ...SIDE_LIGHT,
  keyRadiance: 0,
  keyAngleRad: 0,
});
const OVERHEAD_ENVIRONMENT = createEnvironment({
  ambientRadiance: 0.45,
  keyRadiance: 1.5,
  keyAngleRad: -0.75,
  keyWidthRad: 0.45,
});

const MIN_IRRADIANCE = 0.025;
/** The gain of a vertical fold as its normal tilts toward the ceiling. */
const CEILING_GAIN = 0.55;
/** The gain of a horizontal fold as its normal turns toward the key light. */
const KEY_SIDE_GAIN = 1.12;
/** Brings cloth without deep vertical folds to the mean brightness of a panel. */
const OPEN_CLOTH_GAIN = 0.72;
const LAYERED_CLOTH_GAIN = 0.9;
/** The reverse of the cloth shows inside a fold, where the room is mostly hidden. */
const REVERSE_SIDE_GAIN = 0.8;

const EDGE_ON_TRANSMISSION = 0.3;
/** A crest is further from the window than a valley, and receives this much less backlight. */
const CREST_BACKLIGHT_LOSS = 0.55;

const SHEER_BOUNCE_GAIN = 0.89;
/** The share of a sheer's light that scatters through its folds regardless of occlusion. */
const SHEER_SCATTER_SHARE = 0.38;
const SHEER_LAYER_TRANSPARENCY = 0.5;
const SHEER_TAPE_DEPTH_M = 0.075;
const SHEER_TAPE_LAYER_COUNT = 2.2;
const SHEER_MIN_FACING_RATIO = 0.12;
const SHEER_PATH_EXPONENT = 0.85;
const SHEER_SIDE_BACKLIGHT_GAIN = 0.25;
const SHEER_CREST_BACKLIGHT_LOSS = 0.22;

interface SideLight {
  left: number;
  right: number;
  /** The cosine-weighted share of the room that the vertex sees. */
  visibility: number;
}

function calculateSideLight(
  normal: Vector3,
  interval: AngleInterval,
): SideLight {
  const angleRad = Math.atan2(normal.x, normal.z);
  const horizontalLength = Math.sqrt(normal.x ** 2 + normal.z ** 2);
  const tiltGain = ((1 + horizontalLength) / 2) * (1 - CEILING_GAIN * normal.y);
  const left = integrateIrradiance(LEFT_ENVIRONMENT, interval, angleRad);
  const right = integrateIrradiance(RIGHT_ENVIRONMENT, interval, angleRad);
  return {
    left: MIN_IRRADIANCE + tiltGain * left,
    right: MIN_IRRADIANCE + tiltGain * right,
    visibility: integrateIrradiance(UNIFORM_ENVIRONMENT, interval, angleRad),
  };
}

/** Opaque cloth whose folds run down its columns. */
export function lightVerticalFolds(mesh: Mesh): LitMesh {
  return createLitMesh(mesh, 'cloth', (index, normal) => {
    const interval = findVisibleInterval(mesh, index, 'x');
    const { left, right, visibility } = calculateSideLight(normal, interval);
    return {
      leftLight: left,
      rightLight: right,
      rim: 1 - Math.abs(normal.z),
      transmission:
        mix(EDGE_ON_TRANSMISSION, 1, normal.z ** 2) *
        (1 - CREST_BACKLIGHT_LOSS * visibility ** 2) *
        mesh.exposure[index] *
        mesh.transmittance[index],
    };
  });
}

/** Translucent cloth whose folds run down its columns. Its bounce light is baked. */
export function lightSheer(mesh: Mesh): LitMesh {
  return createLitMesh(mesh, 'cloth', (index, normal) => {
    const interval = findVisibleInterval(mesh, index, 'x');
    const { left, right, visibility } = calculateSideLight(normal, interval);
    const bounce = SHEER_BOUNCE_GAIN * (1 - visibility) * Math.sqrt(visibility);
    const facingRatio = Math.abs(normal.z);
    const layerCount =
      mesh.down[index] < SHEER_TAPE_DEPTH_M ? SHEER_TAPE_LAYER_COUNT : 1;
    const pathLength =
      layerCount /
      Math.max(facingRatio, SHEER_MIN_FACING_RATIO) ** SHEER_PATH_EXPONENT;
    return {
      leftLight: mix(left + bounce, 1, SHEER_SCATTER_SHARE),
      rightLight: mix(right + bounce, 1, SHEER_SCATTER_SHARE),
      transmission:
        mix(EDGE_ON_TRANSMISSION, 1, facingRatio) *
        (1 + SHEER_SIDE_BACKLIGHT_GAIN * normal.x) *
        (1 - SHEER_CREST_BACKLIGHT_LOSS * visibility),
      opacity: 1 - SHEER_LAYER_TRANSPARENCY ** pathLength,
    };
  });
}

/** Opaque cloth whose folds run along its rows, lit mainly from above. */
export function lightHorizontalFolds(mesh: Mesh): LitMesh {
  return createLitMesh(mesh, 'cloth', (index, normal) => {
    const overhead = integrateIrradiance(
      OVERHEAD_ENVIRONMENT,
      findVisibleInterval(mesh, index, 'y'),
      Math.atan2(normal.y, normal.z),
    );
    const left = overhead * Math.max(1 - KEY_SIDE_GAIN * normal.x, 0);
    const right = overhead * Math.max(1 + KEY_SIDE_GAIN * normal.x, 0);
    return {
      leftLight: OPEN_CLOTH_GAIN * (MIN_IRRADIANCE + left),
      rightLight: OPEN_CLOTH_GAIN * (MIN_IRRADIANCE + right),
      rim: 1 - Math.abs(normal.z),
      transmission: mesh.transmittance[index],
    };
  });
}

/** Lined cloth that shows both of its sides. Its occlusion is left to contact shadows. */
export function lightLayeredCloth(mesh: Mesh): LitMesh {
  return createLitMesh(mesh, 'cloth', (_, normal) => {
    const { left, right } = calculateSideLight(
      orientTowardRoom(normal),
      UNOCCLUDED_INTERVAL,
    );
    const gain = normal.z < 0 ? REVERSE_SIDE_GAIN : LAYERED_CLOTH_GAIN;
    return {
      leftLight: gain * left,
      rightLight: gain * right,
      rim: 1 - Math.abs(normal.z),
    };
  });
}
