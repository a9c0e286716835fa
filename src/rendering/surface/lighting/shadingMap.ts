import { Skia, TileMode, type SkImage } from '@shopify/react-native-skia';
import type { SurfaceOrientation } from '../../../domain/surface/createSurfaceLayers';
import type { OldSurface } from '../../../domain/surface/defaults';
import { getImageSize, renderOffscreen, type PixelBuffer } from '../../scene';
import { createColor, type LinearColor } from '../../linearColor';
import { renderShaderPass, replaceImage } from '../../shaderPass';
import { getSamplePoints, isCovered } from './coverage';
import { getMedian } from '../../percentile';
import { ENCODE_SHADING, SMOOTH_WITHIN_EDGES } from './shadingShaders';

/** How to remove the old surface's own detail while keeping its shadows. */
export interface Smoothing {
  /** The blur that hides the old pattern from the first edge-preserving pass. */
  guideSigmaPx: number;
  passes: { spatialSigmaPx: number; rangeSigma: number }[];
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
/** Extends the shading behind furniture and beyond the outline, where a drag exposes it. */
const FILL_SIGMAS_PX = [40, 8];
const NEUTRAL_SHADING = '#808080';
/** Keeps the unpremultiplied colour, and maps an alpha above 15/255 to 1 and the rest to 0. */
const ALPHA_THRESHOLD_MATRIX = [
  [1, 0, 0, 0, 0],
  [0, 1, 0, 0, 0],
  [0, 0, 1, 0, 0],
  [0, 0, 0, 255, -15],
].flat();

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

/** Averages only the opaque pixels. The result is opaque wherever enough of them contributed. */
function blurWithinCoverage(shading: SkImage, sigmaPx: number): SkImage {
  return renderOffscreen(getImageSize(shading), canvas => {
    const blur = Skia.ImageFilter.MakeBlur(sigmaPx, sigmaPx, TileMode.Decal);
    const threshold = Skia.ColorFilter.MakeMatrix(ALPHA_THRESHOLD_MATRIX);
    const filter = Skia.ImageFilter.MakeColorFilter(threshold, blur);
    const paint = Skia.Paint();
    paint.setImageFilter(filter);
    // A layer is always premultiplied. The CPU backend would blur an unpremultiplied image as it is.
    canvas.saveLayer(paint);
    canvas.drawImage(shading, 0, 0);
    canvas.restore();
    [paint, filter, threshold, blur].forEach(resource => resource.dispose());
  });
}

function smoothWithinEdges(
  shading: SkImage,
  guide: SkImage,
  pass: Smoothing['passes'][number],
): SkImage {
  const smoothAxis = (image: SkImage, direction: number[]) =>
    renderShaderPass({
      source: SMOOTH_WITHIN_EDGES,
      size: getImageSize(image),
      uniforms: { ...pass, direction },
      inputs: [image, guide],
    });
  return replaceImage(smoothAxis(shading, [1, 0]), image =>
    smoothAxis(image, [0, 1]),
  );
}

function removeDetail(
  shading: SkImage,
  { guideSigmaPx, passes, finalSigmaPx }: Smoothing,
): SkImage {
  let result = blurWithinCoverage(shading, guideSigmaPx);
  for (const pass of passes) {
    result = replaceImage(result, guide =>
      smoothWithinEdges(shading, guide, pass),
    );
  }
  return finalSigmaPx
    ? replaceImage(result, image => blurWithinCoverage(image, finalSigmaPx))
    : result;
}

function fillGaps(shading: SkImage): SkImage {
  return renderOffscreen(getImageSize(shading), canvas => {
    canvas.drawColor(Skia.Color(NEUTRAL_SHADING));
    for (const sigmaPx of FILL_SIGMAS_PX) {
      const fill = blurWithinCoverage(shading, sigmaPx);
      canvas.drawImage(fill, 0, 0);
      fill.dispose();
    }
    canvas.drawImage(shading, 0, 0);
  });
}

interface ShadingMapInput {
  photo: SkImage;
  coverage: SkImage;
  surfaceColor: LinearColor;
  smoothing: Smoothing;
}

/** Extracts the room's shadows and sun patches from the old surface. The caller disposes the result. */
export function createShadingMap({
  photo,
  coverage,
  surfaceColor,
  smoothing,
}: ShadingMapInput): SkImage {
  const encoded = renderShaderPass({
    source: ENCODE_SHADING,
    size: getImageSize(photo),
    uniforms: { surfaceColor },
    inputs: [photo, coverage],
  });
  const smoothed = replaceImage(encoded, image =>
    removeDetail(image, smoothing),
  );
  return replaceImage(smoothed, fillGaps);
}

/** Smoothing moves the median of a patterned surface away from 0.5. */
export function measureMedianShading(
  shadingMap: PixelBuffer,
  coverage: PixelBuffer,
): number[] {
  const offsets = getSamplePoints(coverage)
    .filter(point => isCovered(coverage, point))
    .map(({ x, y }) => (y * shadingMap.width + x) * 4);
  return createColor(channel =>
    offsets.length > 0
      ? getMedian(offsets.map(offset => shadingMap.data[offset + channel])) /
        255
      : 0.5,
  );
}
