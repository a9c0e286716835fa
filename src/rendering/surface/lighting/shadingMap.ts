import { Skia, TileMode, type SkImage } from '@shopify/react-native-skia';
import type { LinearColor } from '../../linearColor';
import { getImageSize, renderOffscreen } from '../../scene';
import { renderShaderPass, replaceImage } from '../../shaderPass';
import { ENCODE_SHADING, SMOOTH_WITHIN_EDGES } from './shadingShaders';
import type { BilateralPass, Smoothing } from './smoothing';

/** Extends the shading behind furniture and beyond the outline, where a drag exposes it. */
const FILL_SIGMAS_PX = [40, 8];
const NEUTRAL_SHADING_COLOR = '#808080';
/** Keeps the unpremultiplied colour, and maps an alpha above 15/255 to 1 and the rest to 0. */
const ALPHA_THRESHOLD_MATRIX = [
  [1, 0, 0, 0, 0],
  [0, 1, 0, 0, 0],
  [0, 0, 1, 0, 0],
  [0, 0, 0, 255, -15],
].flat();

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
  pass: BilateralPass,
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
    canvas.drawColor(Skia.Color(NEUTRAL_SHADING_COLOR));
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
