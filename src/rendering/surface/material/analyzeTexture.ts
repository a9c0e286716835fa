import {
  getLuminance,
  getMeanColor,
  readLinearColor,
  type LinearColor,
} from '../../linearColor';
import type { PixelBuffer } from '../../scene';

export interface TextureAnalysis {
  meanAlbedo: LinearColor;
  hasVerticalGrain: boolean;
}

/** A texture has a grain when it changes this many times faster across one axis than along it. */
const MIN_GRAIN_RATIO = 1.25;

export function analyzeTexture(tile: PixelBuffer): TextureAnalysis {
  const { width, height } = tile;
  const readLuminance = (x: number, y: number) =>
    getLuminance(readLinearColor(tile, x % width, y % height));

  const colors: LinearColor[] = [];
  let horizontalChange = 0;
  let verticalChange = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = readLinearColor(tile, x, y);
      const luminance = getLuminance(color);
      colors.push(color);
      horizontalChange += Math.abs(readLuminance(x + 1, y) - luminance);
      verticalChange += Math.abs(readLuminance(x, y + 1) - luminance);
    }
  }
  return {
    meanAlbedo: getMeanColor(colors),
    hasVerticalGrain: horizontalChange > MIN_GRAIN_RATIO * verticalChange,
  };
}
