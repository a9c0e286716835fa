import { clamp } from '../../../../domain/geometry';
import { measureContrast, measureHueContrast } from '../logColor';
import { measureLightDeviation, type ColorChange } from './lightChange';
import type { Contact, Patch } from './patches';
import type { SurfaceModel } from './surfaceModel';

// An edge that light casts has a penumbra. Each limit is where an edge starts to count as sharp.
const MAX_SUN_SHARPNESS = 0.91;
const MAX_SHADOW_SHARPNESS = 0.85;
const SHARPNESS_RANGE = 0.08;
/** The share of its contrast with which a soft edge separates two patches. */
const SOFT_EDGE_SHARE = 0.4;

// The contrast below which an edge may belong to the surface itself.
const WALL_FAINT_CONTRAST = 0.07;
const FLOOR_FAINT_CONTRAST = 0.15;
const FAINT_CONTRAST_PER_VARIATION = 2;
// The contrast above which a sharp edge is an outline.
const WALL_OUTLINE_CONTRAST = 0.1;
const FLOOR_OUTLINE_CONTRAST = 0.7;
const OUTLINE_CONTRAST_PER_VARIATION = 2.5;
const OUTLINE_ODDS_EXPONENT = 2;

// Near its window, a sun patch has as sharp an edge as an object.
const MIN_SUN_BRIGHTENING = 0.25;
const MIN_SUN_VALUE = 0.7;
const MAX_SUN_HUE_CONTRAST = 0.08;
/** Above this linear value, a sun patch has lost the wall's hue. */
const MIN_CLIPPED_VALUE = 0.95;
const MAX_CLIPPED_HUE_CONTRAST = 0.15;

/** Returns 0 for a soft edge and 1 for a sharp one. */
function rateSharpness(sharpness: number, maxSoftSharpness: number): number {
  return clamp((sharpness - maxSoftSharpness) / SHARPNESS_RANGE, 0, 1);
}

function isDirectSun(change: ColorChange): boolean {
  const maxHueContrast =
    change.peakValue > MIN_CLIPPED_VALUE
      ? MAX_CLIPPED_HUE_CONTRAST
      : MAX_SUN_HUE_CONTRAST;
  return (
    change.luma > MIN_SUN_BRIGHTENING &&
    change.peakValue > MIN_SUN_VALUE &&
    measureHueContrast(change) < maxHueContrast
  );
}

/** Returns more than 1 if the surface has no sharp edges like that of `contact`. */
function measureEdgeDeviation(
  patch: Patch,
  { contrast, colorChange }: Contact,
  model: SurfaceModel,
): number {
  const outlineContrast = Math.max(
    model.isFloor ? FLOOR_OUTLINE_CONTRAST : WALL_OUTLINE_CONTRAST,
    OUTLINE_CONTRAST_PER_VARIATION * model.variation,
  );
  if (!model.isFloor) {
    // The steps into and out of a pattern's motifs cancel in the mean change.
    const stepContrast = model.isPlainWall
      ? contrast
      : measureContrast(colorChange);
    return isDirectSun(colorChange) ? 0 : (stepContrast / outlineContrast) ** 2;
  }
  // Foreshortening sharpens every sun patch on a floor, but its shadows are no darker than the rest of it.
  const darkening = Math.max(
    0,
    Math.min(-colorChange.luma, model.lowLuma - patch.color.luma),
  );
  return (
    (darkening / outlineContrast) ** 2 +
    measureLightDeviation(colorChange, model, true)
  );
}

/** Returns the length of `contact` that is the outline of `patch` in front of the surface. */
export function measureOutlineLength(
  patch: Patch,
  contact: Contact,
  model: SurfaceModel,
): number {
  const sharpShare = rateSharpness(
    contact.sharpness,
    contact.colorChange.luma < 0 ? MAX_SHADOW_SHARPNESS : MAX_SUN_SHARPNESS,
  );
  const odds =
    measureEdgeDeviation(patch, contact, model) ** OUTLINE_ODDS_EXPONENT;
  return (contact.lengthPx * sharpShare * odds) / (1 + odds);
}

/** Returns the length of `contact` that is too faint or too soft to separate two materials. */
export function measureOpenLength(
  { lengthPx, edgeContrast, sharpness }: Contact,
  model: SurfaceModel,
): number {
  const faintContrast = Math.max(
    model.isFloor ? FLOOR_FAINT_CONTRAST : WALL_FAINT_CONTRAST,
    FAINT_CONTRAST_PER_VARIATION * model.variation,
  );
  const share =
    SOFT_EDGE_SHARE +
    (1 - SOFT_EDGE_SHARE) * rateSharpness(sharpness, MAX_SHADOW_SHARPNESS);
  return lengthPx * Math.exp(-(((share * edgeContrast) / faintContrast) ** 2));
}
