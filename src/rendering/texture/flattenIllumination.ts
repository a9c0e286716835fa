import type { SkImage } from '@shopify/react-native-skia';
import { getImageSize, type PixelBuffer } from '../scene';
import { renderShaderPass } from '../shaderPass';
import { readResizedPixels } from './readResizedPixels';

const ANALYSIS_SIZE = { width: 32, height: 32 };
const TERM_COUNT = 5;
/** Keeps the logarithm of black finite, in levels of 255. */
const BLACK_OFFSET = 2;

const FLATTEN_SHADER = `
uniform shader swatch;
uniform float2 size;
uniform float3 weights[${TERM_COUNT}];

half4 main(float2 position) {
  float2 centered = 2.0 * position / size - 1.0;
  float2 squared = centered * centered - 1.0 / 3.0;
  float3 logLight = weights[0] * centered.x
    + weights[1] * centered.y
    + weights[2] * centered.x * centered.y
    + weights[3] * squared.x
    + weights[4] * squared.y;
  return half4(swatch.eval(position).rgb / exp(logLight), 1.0);
}`;

/** Projects each log channel on the orthogonal terms of `FLATTEN_SHADER`. Returns RGB weights per term. */
function fitIllumination({ data, width, height }: PixelBuffer): number[] {
  const sums = new Array<number>(3 * TERM_COUNT).fill(0);
  const squaredNorms = new Array<number>(TERM_COUNT).fill(0);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const x = (2 * (pixelIndex % width) + 1) / width - 1;
    const y = (2 * Math.floor(pixelIndex / width) + 1) / height - 1;
    const logColor = [0, 1, 2].map(channel =>
      Math.log((data[4 * pixelIndex + channel] + BLACK_OFFSET) / 128),
    );
    const terms = [x, y, x * y, x * x - 1 / 3, y * y - 1 / 3];
    terms.forEach((term, termIndex) => {
      squaredNorms[termIndex] += term * term;
      logColor.forEach((logValue, channel) => {
        sums[3 * termIndex + channel] += term * logValue;
      });
    });
  }
  return sums.map((sum, index) => sum / squaredNorms[Math.floor(index / 3)]);
}

/** Divides out light that changes smoothly across the swatch. The caller disposes the result. */
export function flattenIllumination(swatch: SkImage): SkImage {
  const size = getImageSize(swatch);
  return renderShaderPass({
    source: FLATTEN_SHADER,
    size,
    uniforms: {
      size: [size.width, size.height],
      weights: fitIllumination(readResizedPixels(swatch, ANALYSIS_SIZE)),
    },
    inputs: [swatch],
  });
}
