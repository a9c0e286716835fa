import {
  compareColors,
  SUPERPIXEL_LOG_OFFSET,
  type LogColor,
} from '../logColor';
import { sumBy } from '../statistics';
import type { Superpixel } from './superpixels';

// The change that light alone causes on a neutral surface, in logarithmic units.
const WALL_TOLERANCES = {
  brightening: 1.6,
  darkening: 1.6,
  warming: 0.14,
  // Sun, lamps and bounced light are all warm, so a cooler patch is usually white trim.
  cooling: 0.05,
  tint: 0.07,
  /** The share of its warmth that the surface may lose as the camera clips. */
  bleaching: 0.7,
};
/** A floor gets more direct sun than a wall and deeper shadows, and it reflects the sky. */
const FLOOR_TOLERANCES: typeof WALL_TOLERANCES = {
  brightening: 4,
  darkening: 3.5,
  warming: 0.14,
  cooling: 0.18,
  tint: 0.04,
  bleaching: 1.5,
};

// A shadow or a highlight has another light source, and so another colour.
const WARMING_PER_LUMA = 0.35;
const SHADOW_COOLING_PER_LUMA = 0.25;
const TINT_PER_LUMA = 0.04;
/** Light that a coloured surface bounces onto itself changes its saturation. */
const TOLERANCE_PER_SATURATION = 0.6;
/** A texture or the camera changes the tint by this share of its change to the warmth. */
const TINT_PER_WARMTH = 0.22;
/** The linear value above which a camera starts to desaturate. */
const MIN_BLEACHED_VALUE = 0.45;

/** The difference from a reference colour, as `compareColors` defines it. */
export interface ColorChange extends LogColor {
  referenceWarmth: number;
  referenceTint: number;
  /** The greatest linear channel of the two colours. */
  peakValue: number;
}

export interface ColorPair {
  superpixel: Superpixel;
  reference: Superpixel;
  weight: number;
}

export interface LightContext {
  isFloor: boolean;
  /** The change of warmth that the surface's own texture causes. */
  textureTolerance: number;
}

/** Returns the weighted mean change from the references to their superpixels. */
export function measureColorChange(pairs: readonly ColorPair[]): ColorChange {
  const weightSum = sumBy(pairs, pair => pair.weight);
  const change = {
    luma: 0,
    warmth: 0,
    tint: 0,
    referenceWarmth: 0,
    referenceTint: 0,
    peakValue: 0,
  };
  for (const { superpixel, reference, weight } of pairs) {
    const share = weight / weightSum;
    const { luma, warmth, tint } = compareColors(
      superpixel.linearColor,
      reference.linearColor,
      SUPERPIXEL_LOG_OFFSET,
    );
    change.luma += share * luma;
    change.warmth += share * warmth;
    change.tint += share * tint;
    change.referenceWarmth += share * reference.color.warmth;
    change.referenceTint += share * reference.color.tint;
    change.peakValue +=
      share * Math.max(...superpixel.linearColor, ...reference.linearColor);
  }
  return change;
}

/** Returns the warmth that clipping can remove from the brighter colour. */
function measureBleachableWarmth({
  warmth,
  referenceWarmth,
  peakValue,
}: ColorChange): number {
  const clipping = Math.max(
    0,
    (peakValue - MIN_BLEACHED_VALUE) / (1 - MIN_BLEACHED_VALUE),
  );
  return (
    clipping *
    Math.max(Math.abs(referenceWarmth), Math.abs(referenceWarmth + warmth))
  );
}

/**
 * Returns how badly light explains `change`: less than 1 for one material, and more for two.
 * Only colours that touch, as `areAdjacent` tells, can be the two sides of a bleached sun patch.
 */
export function measureLightDeviation(
  change: ColorChange,
  { isFloor, textureTolerance }: LightContext,
  areAdjacent: boolean,
): number {
  const { luma, warmth, tint, referenceWarmth, referenceTint } = change;
  const tolerances = isFloor ? FLOOR_TOLERANCES : WALL_TOLERANCES;
  const lumaChange = Math.min(1, Math.abs(luma));
  const saturationScale =
    1 +
    TOLERANCE_PER_SATURATION * Math.hypot(referenceWarmth, 2 * referenceTint);
  const bleaching = areAdjacent
    ? tolerances.bleaching * lumaChange * measureBleachableWarmth(change)
    : 0;
  const isBrighterColorPaler = luma * warmth * referenceWarmth < 0;

  const lumaTolerance =
    luma > 0 ? tolerances.brightening : tolerances.darkening;
  const warmingTolerance =
    tolerances.warming * saturationScale + WARMING_PER_LUMA * lumaChange;
  const coolingTolerance =
    tolerances.cooling * saturationScale +
    (luma < 0 ? SHADOW_COOLING_PER_LUMA * lumaChange : 0);
  const warmthTolerance =
    (warmth > 0 ? warmingTolerance : coolingTolerance) +
    textureTolerance +
    (isBrighterColorPaler ? bleaching : 0);
  const tintTolerance =
    tolerances.tint * saturationScale +
    TINT_PER_LUMA * lumaChange +
    TINT_PER_WARMTH * (textureTolerance + bleaching);
  return (
    (luma / lumaTolerance) ** 2 +
    (warmth / warmthTolerance) ** 2 +
    (tint / tintTolerance) ** 2
  );
}
