import { clamp } from '../../../domain/geometry';
import type { SurfaceOrientation } from '../../../domain/surface/createSurfaceLayers';
import type { OldSurface } from '../../../domain/surface/defaults';
import {
  createColor,
  getLuminance,
  getWarmth,
  type LinearColor,
} from '../../linearColor';
import { BLACK_LEVEL, type SurfaceStatistics } from './surfaceStatistics';

interface Light {
  /** The luminance that a perfectly white surface would have. */
  level: number;
  warmth: number;
}

export interface SurfaceLight {
  /** The colour that a perfectly white surface would have in the old surface's median light. */
  illuminant: LinearColor;
  oldAlbedo: number;
}

/** How the log of each channel changes with warmth, along the colour temperatures of lamps. */
export const WARMTH_EXPONENTS: LinearColor = [0.42, 0, -0.58];
const MIN_WARMTH = -0.4;
const MAX_WARMTH = 1.8;
const MIN_LEVEL = 0.005;

const WHITE_PAINT_ALBEDO: LinearColor = [0.87, 0.86, 0.82];
const MAX_ALBEDO = 0.85;

/** The lightest surfaces of a room receive more light than its median. */
const WHITE_LEVEL_GAIN = 0.9;
/** Windows and lamps light a floor more directly than the walls that set the white level. */
const FLOOR_GAIN = 1.4;
/** The rest of the warmth of pale surfaces is their own colour. */
const LIGHT_SHARE_OF_WARMTH = 0.7;

/** The share of its light that a surface at a corner receives from the adjacent surface. */
const CORNER_VIEW_FACTOR = 0.4;
const EDGE_WEIGHT = 0.9;
/** A camera's tone curve exaggerates contrast, so an edge level above the room's counts for less. */
const BRIGHT_EDGE_WEIGHT = 0.6;
/** An edge level this far below the room's shows that the adjacent surface is not white. */
const EDGE_REJECTION_RATIO = 0.5;
const EDGE_ACCEPTANCE_RATIO = 0.7;
/** So does an edge warmth this far from the room's. */
const EDGE_REJECTION_WARMTH = 0.7;
/** A camera exposes so that white paint in the room's general light does not clip. */
const MAX_EDGE_LEVEL = 1.2;
/** A larger difference from the room's warmth is the adjacent surface's own colour. */
const MIN_EDGE_WARMTH_CHANGE = -0.05;
const MAX_EDGE_WARMTH_CHANGE = 0.35;

/** The share of the light on a surface that has already been reflected by that surface once. */
const BOUNCE_SHARE = 0.15;

/** Assumes that the lightest surfaces in the photo are white. */
function estimateFromRoom(
  { whiteLevel, roomWarmth }: SurfaceStatistics,
  orientation: SurfaceOrientation,
): Light {
  const gain = WHITE_LEVEL_GAIN * (orientation === 'floor' ? FLOOR_GAIN : 1);
  return {
    level: Math.max(gain * whiteLevel, MIN_LEVEL),
    warmth: LIGHT_SHARE_OF_WARMTH * clamp(roomWarmth, MIN_WARMTH, MAX_WARMTH),
  };
}

/**
 * Assumes that the ceiling or the side walls are white. Two surfaces that meet at a corner receive
 * the same light, apart from what they reflect onto each other, so their contrast gives the albedo.
 */
function estimateFromEdge(
  surfaceColor: LinearColor,
  edgeContrast: LinearColor,
): Light {
  const illuminant = createColor(channel => {
    const directReflection =
      (1 - CORNER_VIEW_FACTOR) * WHITE_PAINT_ALBEDO[channel];
    const mutualReflection = CORNER_VIEW_FACTOR * WHITE_PAINT_ALBEDO[channel];
    const surfaceIrradiance = 1 - CORNER_VIEW_FACTOR + mutualReflection;
    const inverseAlbedo =
      (edgeContrast[channel] * surfaceIrradiance - mutualReflection) /
      directReflection;
    return (surfaceColor[channel] + BLACK_LEVEL) * Math.max(1, inverseAlbedo);
  });
  return {
    level: Math.min(getLuminance(illuminant), MAX_EDGE_LEVEL),
    warmth: getWarmth(illuminant),
  };
}

function combineEstimates(room: Light, edge: Light): Light {
  if (Math.abs(edge.warmth - room.warmth) > EDGE_REJECTION_WARMTH) {
    return room;
  }
  const agreement =
    (edge.level / room.level - EDGE_REJECTION_RATIO) /
    (EDGE_ACCEPTANCE_RATIO - EDGE_REJECTION_RATIO);
  const confidence = clamp(agreement, 0, 1);
  const levelWeight =
    edge.level > room.level ? BRIGHT_EDGE_WEIGHT : EDGE_WEIGHT;
  const warmthChange = clamp(
    edge.warmth - room.warmth,
    MIN_EDGE_WARMTH_CHANGE,
    MAX_EDGE_WARMTH_CHANGE,
  );
  return {
    level: room.level * (edge.level / room.level) ** (confidence * levelWeight),
    warmth: room.warmth + confidence * EDGE_WEIGHT * warmthChange,
  };
}

/** Returns the colour of luminance 1 with this warmth. */
function createTint(warmth: number): LinearColor {
  const color = createColor(channel =>
    Math.exp(WARMTH_EXPONENTS[channel] * warmth),
  );
  return createColor(channel => color[channel] / getLuminance(color));
}

/** Separates the old surface's colour in the photo into its albedo and the light on it. */
export function estimateLight(
  statistics: SurfaceStatistics,
  orientation: SurfaceOrientation,
  oldSurface: OldSurface,
): SurfaceLight {
  const { surfaceColor, edgeContrast } = statistics;
  const room = estimateFromRoom(statistics, orientation);
  // A floor's edge is mostly furniture and skirting in shadow, which say little about its light.
  const light =
    edgeContrast && orientation !== 'floor'
      ? combineEstimates(room, estimateFromEdge(surfaceColor, edgeContrast))
      : room;

  const tint = createTint(light.warmth);
  const paleLevel = Math.max(
    ...createColor(
      channel => surfaceColor[channel] / tint[channel] / MAX_ALBEDO,
    ),
    MIN_LEVEL,
  );
  const level =
    oldSurface === 'pale' ? paleLevel : Math.max(paleLevel, light.level);
  return {
    illuminant: createColor(channel => level * tint[channel]),
    oldAlbedo: getLuminance(surfaceColor) / level,
  };
}

/** A paler covering reflects more light into the room, and some of it returns. */
export function applyBounceLight(
  { illuminant, oldAlbedo }: SurfaceLight,
  newAlbedo: number,
): LinearColor {
  const gain = (1 - BOUNCE_SHARE * oldAlbedo) / (1 - BOUNCE_SHARE * newAlbedo);
  return createColor(channel => gain * illuminant[channel]);
}
