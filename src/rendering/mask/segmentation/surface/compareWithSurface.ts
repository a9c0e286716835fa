import { clamp } from '../../../../domain/geometry';
import { averageBy, sampleItems, sumBy } from '../statistics';
import {
  measureColorChange,
  measureLightDeviation,
  type ColorChange,
  type ColorPair,
} from './lightChange';
import type { Contact, Patch } from './patches';
import { measureReferenceDistance, type SurfaceModel } from './surfaceModel';

/** A patch is adjacent to the surface if it touches it along this share of its perimeter. */
const MIN_ADJACENT_SHARE = 0.15;
const MAX_SAMPLE_COUNT = 8;
/** References within this distance count about equally. */
const NEAR_DISTANCE_PX = 5;
/** Beyond an object, another object is more likely than a gap that shows the surface. */
const DETACHED_DEVIATION = 0.27;
// On a plain wall, the gaps in shelves and plants are thinner than cushions.
const GAP_THICKNESS_TOLERANCE_PX = 11;
const MAX_GAP_DEVIATION = 0.45;
/** A gap is rarely brighter than the surface in the open. */
const DETACHED_BRIGHTENING_TOLERANCE = 0.35;

const GRAIN_TOLERANCE = 0.5;
/** The outline of an adjacent patch is better evidence than its grain. */
const ADJACENT_GRAIN_TOLERANCE = 1.2;
/** The camera removes the grain of a brighter patch. */
const MIN_CLIPPED_LUMA = -0.5;
/** Dappled light adds this much grain to a plain wall. */
const MAX_DAPPLE_GRAIN = 1.1;
const MAX_DAPPLE_SHARPNESS = 0.9;
/** The shadows of books and leaves add this much grain to a shaded gap. */
const MAX_SHADED_GAP_GRAIN = 1.45;
/** A gap is shaded up to this much above the luma of the wall's darkest parts. */
const SHADE_LUMA_MARGIN = 0.15;
// A detached patch that is brighter and rougher than this is usually a picture's mount.
const MIN_MOUNT_LUMA = -1.2;
const MIN_MOUNT_GRAIN = 0.7;
/** The grain of a thinner patch is that of its outline. */
const MIN_GRAINY_THICKNESS_PX = 1.5;

export interface Comparison {
  /** Less than 1 if the patch looks like the surface under other light. */
  deviation: number;
  /** To the part of the surface that the patch was compared with. 0 for an adjacent patch. */
  distancePx: number;
}

/** Upholstery is smoother than a wooden floor or a wallpaper. */
function measureSmoothnessDeviation(
  patch: Patch,
  model: SurfaceModel,
  tolerance: number,
): number {
  return (Math.max(0, model.grain - patch.grain) / tolerance) ** 2;
}

/** A picture or the view from a window is rougher than paint. */
function measureRoughnessDeviation(
  patch: Patch,
  model: SurfaceModel,
  maxLightGrain: number,
): number {
  if (!model.isPlainWall) {
    return 0;
  }
  const excess = Math.max(0, patch.grain - model.grain - maxLightGrain);
  const reliability = clamp(patch.thicknessPx - MIN_GRAINY_THICKNESS_PX, 0, 1);
  return ((reliability * excess) / GRAIN_TOLERANCE) ** 2;
}

function compareAdjacentPatch(
  patch: Patch,
  contacts: readonly Contact[],
  model: SurfaceModel,
): Comparison {
  const change = measureColorChange(
    contacts.flatMap(contact => contact.colorPairs),
  );
  const smoothnessDeviation =
    patch.color.luma > MIN_CLIPPED_LUMA
      ? 0
      : measureSmoothnessDeviation(patch, model, ADJACENT_GRAIN_TOLERANCE);
  const sharpness = averageBy(
    contacts,
    contact => contact.sharpness,
    contact => contact.lengthPx,
  );
  const roughnessDeviation =
    sharpness > MAX_DAPPLE_SHARPNESS
      ? measureRoughnessDeviation(patch, model, MAX_DAPPLE_GRAIN)
      : 0;
  return {
    deviation:
      measureLightDeviation(change, model, true) +
      smoothnessDeviation +
      roughnessDeviation,
    distancePx: 0,
  };
}

/** The wall beside an object is often in warm shadow, so only cooling below the wall's median warmth counts. */
function limitCooling(
  change: ColorChange,
  patch: Patch,
  model: SurfaceModel,
): ColorChange {
  if (model.isFloor) {
    return change;
  }
  const minWarmth = Math.min(0, patch.color.warmth - model.medianWarmth);
  return { ...change, warmth: Math.max(change.warmth, minWarmth) };
}

/** Returns how unlikely a detached patch is to be a gap in an object, whatever its colour. */
function measureGapDeviation(patch: Patch, model: SurfaceModel): number {
  if (!model.isPlainWall) {
    return DETACHED_DEVIATION;
  }
  return Math.min(
    MAX_GAP_DEVIATION,
    (patch.thicknessPx / GAP_THICKNESS_TOLERANCE_PX) ** 2,
  );
}

function getMaxGapGrain({ color }: Patch, model: SurfaceModel): number {
  if (color.luma < model.lowLuma + SHADE_LUMA_MARGIN) {
    return MAX_SHADED_GAP_GRAIN;
  }
  return color.luma > MIN_MOUNT_LUMA ? MIN_MOUNT_GRAIN : MAX_DAPPLE_GRAIN;
}

function compareDetachedPatch(patch: Patch, model: SurfaceModel): Comparison {
  const pairs: ColorPair[] = [];
  for (const superpixel of sampleItems(patch.superpixels, MAX_SAMPLE_COUNT)) {
    const reference = model.nearestReferences[superpixel.id];
    if (reference) {
      const distancePx = measureReferenceDistance(model, superpixel);
      pairs.push({
        superpixel,
        reference,
        weight: 1 / (NEAR_DISTANCE_PX ** 2 + distancePx ** 2),
      });
    }
  }
  const change = limitCooling(measureColorChange(pairs), patch, model);
  const brightening = Math.max(
    0,
    Math.min(change.luma, patch.color.luma - model.highLuma),
  );
  return {
    deviation:
      measureGapDeviation(patch, model) +
      measureLightDeviation(change, model, false) +
      measureSmoothnessDeviation(patch, model, GRAIN_TOLERANCE) +
      measureRoughnessDeviation(patch, model, getMaxGapGrain(patch, model)) +
      (brightening / DETACHED_BRIGHTENING_TOLERANCE) ** 2,
    distancePx: averageBy(
      pairs,
      pair => measureReferenceDistance(model, pair.superpixel),
      pair => pair.weight,
    ),
  };
}

/** Compares the colour and grain of `patch` with the nearest part of the surface. */
export function compareWithSurface(
  patch: Patch,
  model: SurfaceModel,
): Comparison {
  const contacts = patch.contacts.filter(({ neighbor }) =>
    model.references.has(neighbor),
  );
  return sumBy(contacts, contact => contact.lengthPx) >
    MIN_ADJACENT_SHARE * patch.perimeterPx
    ? compareAdjacentPatch(patch, contacts, model)
    : compareDetachedPatch(patch, model);
}
