import type { SkImage } from '@shopify/react-native-skia';
import type { PixelBuffer } from '../scene';
import { readResizedPixels } from './readResizedPixels';

/** At this size a weave averages out, and a print or a check remains. */
const VARIATION_SIZE = { width: 32, height: 32 };
/** Keeps the chromaticity of black finite, in levels of 255. */
const BLACK_OFFSET = 2;

/** Returns red, green and blue, each from 0 to 1. */
export function calculateMeanColor({
  data,
  width,
  height,
}: PixelBuffer): number[] {
  return [0, 1, 2].map(channel => {
    let sum = 0;
    for (let offset = channel; offset < data.length; offset += 4) {
      sum += data[offset];
    }
    return sum / (255 * width * height);
  });
}

/** Returns each channel's fraction of the sum, which shading does not change. */
function calculateChromaticity(color: number[]): number[] {
  const sum = color[0] + color[1] + color[2] + 3 * BLACK_OFFSET;
  return color.map(level => (level + BLACK_OFFSET) / sum);
}

/** Returns the root mean square distance of broad areas from the swatch's mean chromaticity. */
export function measureColorVariation(swatch: SkImage): number {
  const pixels = readResizedPixels(swatch, VARIATION_SIZE);
  const { data, width, height } = pixels;
  const mean = calculateChromaticity(
    calculateMeanColor(pixels).map(level => 255 * level),
  );
  let squareSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red, green, blue] = calculateChromaticity([
      data[offset],
      data[offset + 1],
      data[offset + 2],
    ]);
    squareSum +=
      (red - mean[0]) ** 2 + (green - mean[1]) ** 2 + (blue - mean[2]) ** 2;
  }
  return Math.sqrt(squareSum / (width * height));
}
