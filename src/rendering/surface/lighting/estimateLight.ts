import { clamp } from '../../../domain/geometry';
import type { SurfaceOrientation } from '../../../domain/surface/createSurfaceLayers';
import type { OldSurface } from '../../../domain/surface/defaults';
import {
  createColor,
  getLuminance,
  scaleColor,
  scaleToLuminance,
  type LinearColor,
} from '../../linearColor';
import { BLACK_LEVEL } from './boundaryContrast';
import { getLinearStep } from './linearStep';
import type { WhiteReference } from './whiteReferences';

export interface LightEvidence {
  orientation: SurfaceOrientation;
  oldSurface: OldSurface;
  /** The median colour of the old surface, without its grain or print. */
  surfaceColor: LinearColor;
  whiteLevel: number;
  roomWarmth: number;
  /** Least accurate first. */
  whiteReferences: WhiteReference[];
}

export interface SurfaceLight {
  /** The colour that a perfectly white surface would have in the old surface's median light. */
  illuminant: LinearColor;
  oldAlbedo: LinearColor;
}

interface ReferenceModel {
  /** The light that the reference receives from the room, as a share of the old surface's light. */
  directShare: number;
  /** The share of the reference's view that the old surface fills, and lights by reflection. */
  viewFactor: number;
  /** A camera's tone curve exaggerates contrast, so a brighter illuminant is not credible. */
  maxLevel: number;
  /** How far the reference moves the estimate's luminance and chroma, from 0 to 1. */
  levelWeight: number;
  chromaWeight: number;
}

const CORNER_MODEL: ReferenceModel = {
  directShare: 0.74,
  viewFactor: 0.4,
  maxLevel: 1,
  levelWeight: 0.9,
  chromaWeight: 0.7,
};

const REFERENCE_MODELS: Record<WhiteReference['kind'], ReferenceModel> = {
  corner: CORNER_MODEL,
  // Matching paint may be a pastel, whose colour must not tint the new covering.
  samePaint: { ...CORNER_MODEL, chromaWeight: 0 },
  // The board lies in the wall's plane, so both receive nearly the same light.
  skirting: {
    directShare: 0.97,
    viewFactor: 0,
    maxLevel: 2,
    levelWeight: 0.85,
    chromaWeight: 0.35,
  },
  floorEdge: {
    directShare: 0.48,
    viewFactor: 0.5,
    maxLevel: 1.15,
    levelWeight: 0.9,
    chromaWeight: 0.35,
  },
};

/** How the log of each channel changes with warmth, along the colour temperatures of lamps. */
export const WARMTH_EXPONENTS: LinearColor = [0.42, 0, -0.58];
const MIN_WARMTH = -0.4;
const MAX_WARMTH = 1.8;
const MIN_LEVEL = 0.005;

const WHITE_PAINT_ALBEDO: LinearColor = [0.82, 0.8, 0.78];
const MAX_ALBEDO = 0.85;

/** The lightest surfaces of a room receive more light than its median. */
const WHITE_LEVEL_GAIN = 0.9;
/** Windows and lamps light a floor more directly than the walls that set the white level. */
const FLOOR_GAIN = 1.3;
/** The rest of the warmth of pale surfaces is their own colour. */
const LIGHT_SHARE_OF_WARMTH = 0.7;

/** At most this share of the light on a reference comes from the old surface. */
const MAX_REFLECTED_SHARE = 0.7;
/** A reference that implies a much lower level than the estimate so far is not white. */
const LEVEL_RATIO_RANGE = { zeroAt: 0.45, oneAt: 0.65 };
/** Nor is one that implies a very different colour, as a log ratio between two channels. */
const CHROMA_DIFFERENCE_RANGE = { zeroAt: 0.8, oneAt: 0.5 };

/** The share of the light on a surface that has already been reflected by that surface once. */
const BOUNCE_SHARE = 0.17;

/** Assumes that the lightest surfaces in the photo are white. */
function estimateFromRoom({
  whiteLevel,
  roomWarmth,
  orientation,
}: LightEvidence): LinearColor {
  const gain = WHITE_LEVEL_GAIN * (orientation === 'floor' ? FLOOR_GAIN : 1);
  const warmth =
    LIGHT_SHARE_OF_WARMTH * clamp(roomWarmth, MIN_WARMTH, MAX_WARMTH);
  return scaleToLuminance(
    createColor(channel => Math.exp(WARMTH_EXPONENTS[channel] * warmth)),
    Math.max(gain * whiteLevel, MIN_LEVEL),
  );
}

/** Solves `referenceColor = WHITE_PAINT_ALBEDO * (directShare * illuminant + viewFactor * surfaceColor)`. */
function estimateFromReference(
  { kind, ratio }: WhiteReference,
  surfaceColor: LinearColor,
): LinearColor {
  const { directShare, viewFactor, maxLevel } = REFERENCE_MODELS[kind];
  const illuminant = createColor(channel => {
    const referenceColor =
      ratio[channel] * (surfaceColor[channel] + BLACK_LEVEL);
    const totalLight = referenceColor / WHITE_PAINT_ALBEDO[channel];
    const reflectedLight = Math.min(
      viewFactor * surfaceColor[channel],
      MAX_REFLECTED_SHARE * totalLight,
    );
    return (totalLight - reflectedLight) / directShare;
  });
  return scaleToLuminance(
    illuminant,
    Math.min(getLuminance(illuminant), maxLevel),
  );
}

/** Moves `illuminant` towards the one that `reference` implies, as far as the reference can be white. */
function refineIlluminant(
  illuminant: LinearColor,
  reference: WhiteReference,
  surfaceColor: LinearColor,
): LinearColor {
  const { levelWeight, chromaWeight } = REFERENCE_MODELS[reference.kind];
  const implied = estimateFromReference(reference, surfaceColor);
  const gains = createColor(channel => implied[channel] / illuminant[channel]);
  const levelRatio = getLuminance(implied) / getLuminance(illuminant);
  const chromaDifference = Math.log(Math.max(...gains) / Math.min(...gains));
  const confidence =
    getLinearStep(levelRatio, LEVEL_RATIO_RANGE) *
    getLinearStep(chromaDifference, CHROMA_DIFFERENCE_RANGE);
  return scaleToLuminance(
    createColor(
      channel =>
        illuminant[channel] * gains[channel] ** (confidence * chromaWeight),
    ),
    getLuminance(illuminant) * levelRatio ** (confidence * levelWeight),
  );
}

/** Separates the old surface's colour in the photo into its albedo and the light on it. */
export function estimateLight(evidence: LightEvidence): SurfaceLight {
  const { surfaceColor, whiteReferences, oldSurface } = evidence;
  let estimate = estimateFromRoom(evidence);
  for (const reference of whiteReferences) {
    estimate = refineIlluminant(estimate, reference, surfaceColor);
  }

  const tint = scaleToLuminance(estimate, 1);
  // Under less light than this, the old surface would be paler than any paint.
  const paleLevel = Math.max(
    ...createColor(
      channel => surfaceColor[channel] / tint[channel] / MAX_ALBEDO,
    ),
    MIN_LEVEL,
  );
  const level =
    oldSurface === 'pale'
      ? paleLevel
      : Math.max(paleLevel, getLuminance(estimate));
  const illuminant = scaleColor(tint, level);
  return {
    illuminant,
    oldAlbedo: createColor(
      channel => surfaceColor[channel] / illuminant[channel],
    ),
  };
}

/** Some of the light that a surface reflects returns to it, in the new colour instead of the old. */
export function applyBounceLight(
  { illuminant, oldAlbedo }: SurfaceLight,
  newAlbedo: LinearColor,
): LinearColor {
  return createColor(
    channel =>
      (illuminant[channel] * (1 - BOUNCE_SHARE * oldAlbedo[channel])) /
      (1 - BOUNCE_SHARE * newAlbedo[channel]),
  );
}
