/** The crescent of stiffened fabric that holds a tied panel, and its wall hook. */
import { createNoise } from '../math/noise';
import { calculateGaussian, mix } from '../math/scalar';
import { buildTorus } from '../mesh/hardware';
import { createSurface, type Mesh, type Vector3 } from '../mesh/mesh';
import { TIE_INSET_M, TIE_Y_M, type TiedPanel } from '../panel/tiedPanelMesh';

const COLUMN_COUNT = 64;
const ROW_COUNT = 41;
/** The end of the band at the hook. */
const ANCHOR: Vector3 = { x: -0.002, y: TIE_Y_M - 0.075, z: -0.04 };
const DROP_M = 0.125;
const SIDE_CLEARANCE_M = 0.016;
const FRONT_CLEARANCE_M = 0.006;
/** The band passes in front of all cloth within this distance of the tie's height. */
const CLEARED_HEIGHT_M = 0.06;
const END_WIDTH_M = 0.028;
const FRONT_WIDTH_M = 0.08;
/** The share of the band's visible length over which it widens. */
const WIDENING_SHARE = 0.6;
/** Below 1, the band is flatter in front and turns more sharply at its ends. */
const WRAP_EXPONENT = 0.55;
const PADDING_DEPTH_M = 0.008;
/** A seam beside the piping along each edge; `offset` and `width` are in band widths. */
const SEAM = { offset: 0.39, width: 0.035, depthM: 0.0015, shadow: 0.3 };
const EXPOSURE = 0.85;
const FLAT_LENGTH_M = 0.36;

const HOOK_OFFSET_M = 0.008;
const HOOK_RADIUS_M = 0.011;
const HOOK_TUBE_RADIUS_M = 0.003;

// Sampled by the shares of the band's length and width.
const sampleWrinkleM = createNoise('band wrinkle', {
  amplitude: 0.003,
  xFrequency: 4,
  yFrequency: 4,
});

function findBundleFront(cloth: Mesh): number {
  return cloth.z
    .filter((_, index) => Math.abs(cloth.y[index] - TIE_Y_M) < CLEARED_HEIGHT_M)
    .reduce((frontM, z) => Math.max(frontM, z));
}

export function buildTieBand(
  { tieWidthM, seed }: TiedPanel,
  cloth: Mesh,
): Mesh {
  const rightM = TIE_INSET_M + tieWidthM + SIDE_CLEARANCE_M;
  const frontM = findBundleFront(cloth) + FRONT_CLEARANCE_M;
  return createSurface(COLUMN_COUNT, ROW_COUNT, (u, v) => {
    const angleRad = u * Math.PI;
    const widening = Math.sin((Math.min(u / WIDENING_SHARE, 1) * Math.PI) / 2);
    const offsetM = (v - 0.5) * mix(END_WIDTH_M, FRONT_WIDTH_M, widening);
    const seam = calculateGaussian(Math.abs(v - 0.5) - SEAM.offset, SEAM.width);
    const reliefM =
      PADDING_DEPTH_M * Math.sqrt(Math.sin(v * Math.PI)) -
      SEAM.depthM * seam +
      sampleWrinkleM(seed, u, v);
    return {
      x: mix(ANCHOR.x, rightM, (1 - Math.cos(angleRad)) / 2),
      y: ANCHOR.y + DROP_M * Math.sin(angleRad / 2) + offsetM,
      z: mix(ANCHOR.z, frontM, Math.sin(angleRad) ** WRAP_EXPONENT) + reliefM,
      across: u * FLAT_LENGTH_M,
      down: TIE_Y_M + offsetM,
      exposure: EXPOSURE * (1 - SEAM.shadow * seam),
    };
  });
}

export function buildTieHook(): Mesh {
  return buildTorus({
    center: {
      x: ANCHOR.x - HOOK_OFFSET_M,
      y: ANCHOR.y - HOOK_OFFSET_M,
      z: ANCHOR.z,
    },
    yawRad: 0,
    radiusM: HOOK_RADIUS_M,
    tubeRadiusM: HOOK_TUBE_RADIUS_M,
  });
}
