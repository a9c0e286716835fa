import type { SkImage, Uniforms } from '@shopify/react-native-skia';
import { clamp } from '../../../domain/geometry';
import type { SurfaceLayer } from '../../../domain/records';
import { SURFACE_ORIENTATIONS } from '../../../domain/surface/createSurfaceLayers';
import { getImageSize, readImagePixels, type LayerContext } from '../../scene';
import { CHANNEL_OFFSET, type LinearColor } from '../../linearColor';
import { renderCoverage } from './coverage';
import { applyBounceLight, estimateLight } from './estimateLight';
import {
  createShadingMap,
  measureMedianShading,
  selectSmoothing,
} from './shadingMap';
import { measureSurface } from './surfaceStatistics';

interface LightingInput {
  layer: SurfaceLayer;
  foregroundMask: SkImage | null;
  newAlbedo: number;
}

interface Lighting {
  shadingMap: SkImage;
  lightSide: number;
  /** The uniforms of `RELIGHT_SHADER` that no gesture changes. */
  uniforms: Uniforms;
}

/** In pixels of the shading map. */
const SHARPENING_RADIUS = 1.5;
/** Most colour variation on a floor is its own grain. */
const FLOOR_WARMTH_SHARE = 0.3;
/** The darker an old floor, the more of its highlights are reflections of the windows. */
const MAX_SHEEN_SHARE = 0.85;
const FULL_SHEEN_ALBEDO = 0.15;
const NO_SHEEN_ALBEDO = 0.22;

/** A saturated old colour has a channel too dark to show the colour of the light. */
function getNeutrality(color: LinearColor): number {
  return Math.min(
    1,
    (4 * Math.min(...color)) / Math.max(...color, CHANNEL_OFFSET),
  );
}

function getFloorSheenShare(oldAlbedo: number): number {
  const darkness =
    (NO_SHEEN_ALBEDO - oldAlbedo) / (NO_SHEEN_ALBEDO - FULL_SHEEN_ALBEDO);
  return MAX_SHEEN_SHARE * clamp(darkness, 0, 1);
}

/** Analyses the photo under the layer. The analysis is cached, and does not depend on the product. */
export async function prepareLighting(
  { layer, foregroundMask, newAlbedo }: LightingInput,
  context: LayerContext,
): Promise<Lighting> {
  const { smallPhoto, smallPhotoPixels, photoSize } = context;
  const { cutouts, oldSurface } = layer.params;
  const orientation = SURFACE_ORIENTATIONS[layer.kind];
  const areaKey = [layer.points, cutouts, foregroundMask && layer.maskKey];

  const coverage = await context.deriveImage(['surfaceCoverage', areaKey], () =>
    renderCoverage(layer, foregroundMask, getImageSize(smallPhoto)),
  );
  const statistics = await context.deriveValue(
    ['surfaceStatistics', areaKey],
    () =>
      measureSurface(smallPhotoPixels, readImagePixels(coverage), layer.points),
  );
  const { surfaceColor, patternEnergy, lightSide } = statistics;
  const smoothing = selectSmoothing(patternEnergy, orientation, oldSurface);
  const shadingKey = ['surfaceShading', areaKey, smoothing];
  const shadingMap = await context.deriveImage(shadingKey, () =>
    createShadingMap({ photo: smallPhoto, coverage, surfaceColor, smoothing }),
  );
  const medianShading = await context.deriveValue(shadingKey, () =>
    measureMedianShading(
      readImagePixels(shadingMap),
      readImagePixels(coverage),
    ),
  );

  const light = estimateLight(statistics, orientation, oldSurface);
  const isFloor = orientation === 'floor';
  const mapPixelSize = photoSize.width / smallPhoto.width();
  return {
    shadingMap,
    lightSide,
    uniforms: {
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
    },
  };
}
