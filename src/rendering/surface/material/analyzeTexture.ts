import { getLuminance, readLinearColor } from '../../linearColor';
import type { PixelBuffer } from '../../scene';

export interface TextureAnalysis {
  meanAlbedo: number;
  hasVerticalGrain: boolean;
}

/** A texture has a grain when it changes this many times faster across one axis than along it. */
const MIN_GRAIN_RATIO = 1.25;

export function analyzeTexture(tile: PixelBuffer): TextureAnalysis {
  const { width, height } = tile;
  const readLuminance = (x: number, y: number) =>
    getLuminance(readLinearColor(tile, x % width, y % height));

  let luminanceSum = 0;
  let horizontalChange = 0;
  let verticalChange = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const luminance = readLuminance(x, y);
      luminanceSum += luminance;
      horizontalChange += Math.abs(readLuminance(x + 1, y) - luminance);
      verticalChange += Math.abs(readLuminance(x, y + 1) - luminance);
    }
  }
  return {
    meanAlbedo: luminanceSum / (width * height),
    hasVerticalGrain: horizontalChange > MIN_GRAIN_RATIO * verticalChange,
  };
}
