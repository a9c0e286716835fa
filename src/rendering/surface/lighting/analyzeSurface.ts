import type { SkImage } from '@shopify/react-native-skia';
import type { Point } from '../../../domain/geometry';
import type { SurfaceLayer } from '../../../domain/records';
import { SURFACE_ORIENTATIONS } from '../../../domain/surface/createSurfaceLayers';
import { getImageSize, readImagePixels, type LayerContext } from '../../scene';
import { findBoundary } from './boundary';
import { renderCoverage } from './coverage';
import { estimateLight, type SurfaceLight } from './estimateLight';
import { createShadingMap } from './shadingMap';
import {
  decodeShading,
  measureMedianShading,
  readShading,
} from './shadingPixels';
import { selectSmoothing, type Smoothing } from './smoothing';
import { measureSurface, type SurfaceStatistics } from './surfaceStatistics';
import { findWhiteReferences } from './whiteReferences';

export interface SurfaceAnalysis {
  statistics: SurfaceStatistics;
  smoothing: Smoothing;
  shadingMap: SkImage;
  medianShading: number[];
  light: SurfaceLight;
}

/** Analyses the photo under the layer. Each step is cached, and none depends on the product. */
export async function analyzeSurface(
  layer: SurfaceLayer,
  foregroundMask: SkImage | null,
  context: LayerContext,
): Promise<SurfaceAnalysis> {
  const { smallPhoto, smallPhotoPixels } = context;
  const { cutouts, oldSurface } = layer.params;
  const orientation = SURFACE_ORIENTATIONS[layer.kind];
  const areaKey = [layer.points, cutouts, foregroundMask && layer.maskKey];

  const coverage = await context.deriveImage(['surfaceCoverage', areaKey], () =>
    renderCoverage(layer, foregroundMask, getImageSize(smallPhoto)),
  );
  const statistics = await context.deriveValue(
    ['surfaceStatistics', areaKey],
    () => measureSurface(smallPhotoPixels, readImagePixels(coverage)),
  );
  const { surfaceColor, patternEnergy, whiteLevel, roomWarmth } = statistics;
  const smoothing = selectSmoothing(patternEnergy, orientation, oldSurface);
  const shadingMap = await context.deriveImage(
    ['surfaceShading', areaKey, smoothing],
    () =>
      createShadingMap({
        photo: smallPhoto,
        coverage,
        surfaceColor,
        smoothing,
      }),
  );

  function measureLight(): Pick<SurfaceAnalysis, 'medianShading' | 'light'> {
    const shadingPixels = readImagePixels(shadingMap);
    const coveragePixels = readImagePixels(coverage);
    const medianShading = measureMedianShading(shadingPixels, coveragePixels);
    const readSurfaceColor = (pixel: Point) =>
      decodeShading(readShading(shadingPixels, pixel), surfaceColor);
    const light = estimateLight({
      orientation,
      oldSurface,
      surfaceColor: decodeShading(medianShading, surfaceColor),
      whiteLevel,
      roomWarmth,
      whiteReferences: findWhiteReferences(
        { photo: smallPhotoPixels, readSurfaceColor },
        findBoundary(coveragePixels, layer.points),
        orientation,
      ),
    });
    return { medianShading, light };
  }

  const { medianShading, light } = await context.deriveValue(
    ['surfaceLight', areaKey, orientation, oldSurface],
    measureLight,
  );
  return { statistics, smoothing, shadingMap, medianShading, light };
}
