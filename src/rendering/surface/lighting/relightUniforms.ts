import type { Uniforms } from '@shopify/react-native-skia';
import type { SurfaceOrientation } from '../../../domain/surface/createSurfaceLayers';
import {
  CHANNEL_OFFSET,
  getLuminance,
  type LinearColor,
} from '../../linearColor';
import type { SurfaceAnalysis } from './analyzeSurface';
import { applyBounceLight } from './estimateLight';
import { getLinearStep } from './linearStep';

interface RelightInput {
  analysis: SurfaceAnalysis;
  orientation: SurfaceOrientation;
  newAlbedo: LinearColor;
  photoWidthPx: number;
}

/** In pixels of the shading map. */
const SHARPENING_RADIUS = 1.5;
/** A saturated old colour has a channel too dark to show the colour of the light. */
const CHANNEL_RATIO_RANGE = { zeroAt: 0, oneAt: 0.25 };
/** Most colour variation on a floor is its own grain. */
const FLOOR_WARMTH_SHARE = 0.3;
/** The darker an old floor, the more of its highlights are reflections of the windows. */
const MAX_SHEEN_SHARE = 0.85;
const SHEEN_ALBEDO_RANGE = { zeroAt: 0.22, oneAt: 0.15 };
const FLOOR_SPECULAR_ALBEDO = 0.015;

function getNeutrality(color: LinearColor): number {
  const channelRatio = Math.min(...color) / Math.max(...color, CHANNEL_OFFSET);
  return getLinearStep(channelRatio, CHANNEL_RATIO_RANGE);
}

function getFloorSheenShare(oldAlbedo: LinearColor): number {
  return (
    MAX_SHEEN_SHARE * getLinearStep(getLuminance(oldAlbedo), SHEEN_ALBEDO_RANGE)
  );
}

/** Returns the uniforms of `RELIGHT_SHADER` that no gesture changes. */
export function getRelightUniforms({
  analysis: { statistics, smoothing, shadingMap, medianShading, light },
  orientation,
  newAlbedo,
  photoWidthPx,
}: RelightInput): Uniforms {
  const { surfaceColor } = statistics;
  const isFloor = orientation === 'floor';
  const mapPixelSize = photoWidthPx / shadingMap.width();
  return {
    surfaceColor,
    medianShading,
    illuminant: applyBounceLight(light, newAlbedo),
    // Sharpening a blurred map would bring the old pattern back.
    sharpeningRadiusPx: smoothing.finalSigmaPx
      ? 0
      : SHARPENING_RADIUS * mapPixelSize,
    localWarmthShare:
      getNeutrality(surfaceColor) * (isFloor ? FLOOR_WARMTH_SHARE : 1),
    sheenShare: isFloor ? getFloorSheenShare(light.oldAlbedo) : 0,
    specularAlbedo: isFloor ? FLOOR_SPECULAR_ALBEDO : 0,
  };
}
