import type { SurfaceOrientation } from '../../../domain/surface/createSurfaceLayers';
import type { OldSurface } from '../../../domain/surface/defaults';

export interface BilateralPass {
  spatialSigmaPx: number;
  rangeSigma: number;
}

/** How to remove the old surface's own detail while keeping its shadows. */
export interface Smoothing {
  /** The blur that hides the old pattern from the first edge-preserving pass. */
  guideSigmaPx: number;
  passes: BilateralPass[];
  finalSigmaPx?: number;
}

const TEXTURED_PASS = { spatialSigmaPx: 8, rangeSigma: 0.06 };
// Boards differ from one another more than grain does, but less than a sun patch from shade.
const FLOOR_PASS = { spatialSigmaPx: 10, rangeSigma: 0.11 };
const PATTERNED_PASS = { spatialSigmaPx: 6, rangeSigma: 0.06 };

const PLAIN: Smoothing = {
  guideSigmaPx: 0.8,
  passes: [{ spatialSigmaPx: 2, rangeSigma: 0.03 }],
};
const TEXTURED: Smoothing = {
  guideSigmaPx: 0.6,
  passes: [TEXTURED_PASS, TEXTURED_PASS],
};
const FLOOR: Smoothing = {
  guideSigmaPx: 0.6,
  passes: [FLOOR_PASS, TEXTURED_PASS],
};
const PATTERNED: Smoothing = {
  guideSigmaPx: 3.5,
  passes: [PATTERNED_PASS, PATTERNED_PASS],
  finalSigmaPx: 1.2,
};
const COARSE: Smoothing = { guideSigmaPx: 20, passes: [], finalSigmaPx: 6.7 };

const MAX_PLAIN_ENERGY = 0.025;
const MAX_TEXTURED_ENERGY = 0.1;

export function selectSmoothing(
  patternEnergy: number,
  orientation: SurfaceOrientation,
  oldSurface: OldSurface,
): Smoothing {
  if (oldSurface === 'patterned') {
    return COARSE;
  }
  if (patternEnergy > MAX_TEXTURED_ENERGY) {
    return PATTERNED;
  }
  if (orientation === 'floor') {
    return FLOOR;
  }
  return patternEnergy > MAX_PLAIN_ENERGY ? TEXTURED : PLAIN;
}
