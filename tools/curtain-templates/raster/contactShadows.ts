/** Screen-space occlusion, for layers that overlap in more than one direction. */
import type { CurtainTemplate } from '../../../src/assets/curtain-templates/types';
import { CHANNEL_COUNT, CHANNELS } from '../lighting/litMesh';
import { FULL_TURN_RAD } from '../math/scalar';
import {
  createHeightToRow,
  createRowToHeight,
  getTexelIndex,
} from './templateGrid';
import type { Texels } from './texels';

const DIRECTION_COUNT = 26;
const SCAN_DISTANCES_M = [
  0.003, 0.006, 0.01, 0.015, 0.021, 0.028, 0.036, 0.046, 0.058, 0.072, 0.09,
];
/** An occluder's effect fades to 0 at this distance, so that its shadow has no outline. */
const SHADOW_RADIUS_M = 0.1;
/** Smaller steps in depth are folds of one layer, which vertex lighting already shades. */
const MIN_LAYER_GAP_M = 0.035;
/** How much more light arrives from above, and from the key light's side, than on average. */
const OVERHEAD_BIAS = 0.4;
const KEY_SIDE_BIAS = 0.3;
/** Above 1, to match the contrast of vertical folds. */
const SHADOW_EXPONENT = 2.2;

interface ScanLine {
  steps: { columnOffset: number; row: number; distanceM: number }[];
  /** The share of each key light that arrives from this direction. */
  leftWeight: number;
  rightWeight: number;
}

function createScanLines(template: CurtainTemplate, row: number): ScanLine[] {
  const mapHeightToRow = createHeightToRow(template);
  const y = createRowToHeight(template)(row + 0.5);
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angleRad = (FULL_TURN_RAD * index) / DIRECTION_COUNT;
    const directionX = Math.cos(angleRad);
    const directionY = Math.sin(angleRad);
    const weight = 1 - OVERHEAD_BIAS * directionY;
    return {
      steps: SCAN_DISTANCES_M.map(distanceM => ({
        columnOffset: Math.round(
          distanceM * directionX * template.columnsPerMetre,
        ),
        row: Math.floor(mapHeightToRow(y + distanceM * directionY)),
        distanceM,
      })),
      leftWeight: (weight - KEY_SIDE_BIAS * directionX) / DIRECTION_COUNT,
      rightWeight: (weight + KEY_SIDE_BIAS * directionX) / DIRECTION_COUNT,
    };
  });
}

/** The share of a direction's light that is blocked: the sine of its horizon's elevation. */
function calculateOcclusion(
  template: CurtainTemplate,
  depthsM: Float32Array,
  index: number,
  { steps }: ScanLine,
): number {
  const column = index % template.widthPx;
  let maxSlope = 0;
  for (const { columnOffset, row, distanceM } of steps) {
    const occluderIndex = getTexelIndex(template, column + columnOffset, row);
    const riseM = depthsM[occluderIndex] - depthsM[index] - MIN_LAYER_GAP_M;
    const falloff = 1 - distanceM / SHADOW_RADIUS_M;
    maxSlope = Math.max(maxSlope, (falloff * riseM) / distanceM);
  }
  return maxSlope / Math.sqrt(1 + maxSlope ** 2);
}

export function addContactShadows(
  template: CurtainTemplate,
  texels: Texels,
): Texels {
  const { clothDepthM } = texels;
  const shading = texels.shading.slice();
  for (let row = 0; row < template.heightPx; row++) {
    const scanLines = createScanLines(template, row);
    for (let column = 0; column < template.widthPx; column++) {
      const index = row * template.widthPx + column;
      if (!Number.isFinite(clothDepthM[index])) {
        continue;
      }
      let leftOcclusion = 0;
      let rightOcclusion = 0;
      for (const line of scanLines) {
        const occlusion = calculateOcclusion(
          template,
          clothDepthM,
          index,
          line,
        );
        leftOcclusion += occlusion * line.leftWeight;
        rightOcclusion += occlusion * line.rightWeight;
      }
      const start = index * CHANNEL_COUNT;
      shading[start + CHANNELS.leftLight] *=
        (1 - leftOcclusion) ** SHADOW_EXPONENT;
      shading[start + CHANNELS.rightLight] *=
        (1 - rightOcclusion) ** SHADOW_EXPONENT;
    }
  }
  return { ...texels, shading };
}
