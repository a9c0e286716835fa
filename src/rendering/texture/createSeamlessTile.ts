import type { SkImage } from '@shopify/react-native-skia';
import { scaleToLongEdge } from '../../domain/geometry';
import { getImageSize, readImagePixels } from '../scene';
import { renderShaderPass, replaceImage } from '../shaderPass';
import { yieldToEventLoop } from '../yieldToEventLoop';
import {
  findPeriod,
  OVERLAP_FRACTION,
  type Axis,
  type Period,
} from './findPeriod';
import { flattenIllumination } from './flattenIllumination';
import { readResizedPixels } from './readResizedPixels';
import { removeShading } from './removeShading';
import { calculateMeanColor, measureColorVariation } from './swatchColor';

const COARSE_EDGE_PX = 128;
/** Below this correlation on both axes, the swatch has no pattern to preserve. */
const MIN_PATTERN_CORRELATION = 0.5;
/** From this variation, the swatch is a print or a check even if the photo shows no full repeat. */
const MIN_PATTERN_COLOR_VARIATION = 0.025;

// Mixing two unrelated textures lowers their contrast, which the division restores.
const CROSS_FADE_SHADER = `
uniform shader swatch;
uniform float3 meanColor;
uniform float2 direction;
uniform float periodPx;
uniform float overlapPx;
uniform float correlation;

half4 main(float2 position) {
  float weight = smoothstep(0.0, overlapPx, dot(position, direction));
  float3 continuation = swatch.eval(position + direction * periodPx).rgb;
  float3 color = mix(continuation, swatch.eval(position).rgb, weight);
  float contrast = sqrt(1.0 - 2.0 * weight * (1.0 - weight) * (1.0 - correlation));
  return half4(meanColor + (color - meanColor) / contrast, 1.0);
}`;

/** Crops the swatch to one period along `axis`, fading its start into what followed its end. */
function crossFadeEdges(
  swatch: SkImage,
  axis: Axis,
  period: Period,
  meanColor: number[],
): SkImage {
  const size = getImageSize(swatch);
  return renderShaderPass({
    source: CROSS_FADE_SHADER,
    size: { ...size, [axis]: period.lengthPx },
    uniforms: {
      meanColor,
      direction: axis === 'width' ? [1, 0] : [0, 1],
      periodPx: period.lengthPx,
      overlapPx: OVERLAP_FRACTION * size[axis],
      correlation: Math.max(0, period.correlation),
    },
    inputs: [swatch],
  });
}

/** Disposes `swatch`. The caller disposes the result. */
export async function createSeamlessTile(swatch: SkImage): Promise<SkImage> {
  let tile = replaceImage(swatch, flattenIllumination);
  const pixels = readImagePixels(tile);
  const coarsePixels = readResizedPixels(
    tile,
    scaleToLongEdge(pixels, COARSE_EDGE_PX),
  );
  const meanColor = calculateMeanColor(coarsePixels);
  let hasPattern = measureColorVariation(tile) >= MIN_PATTERN_COLOR_VARIATION;
  for (const axis of ['width', 'height'] as const) {
    await yieldToEventLoop();
    const period = await findPeriod(pixels, coarsePixels, axis);
    tile = replaceImage(tile, image =>
      crossFadeEdges(image, axis, period, meanColor),
    );
    hasPattern ||= period.correlation >= MIN_PATTERN_CORRELATION;
  }
  return hasPattern
    ? tile
    : replaceImage(tile, image => removeShading(image, meanColor));
}
