import { getAlpha } from '../rendering/mask/analysisPixels';
import { readImagePixels } from '../rendering/scene';
import { decodeImage } from './decodeImage';

/** One character for each pixel of row `y` of a PNG file: # when mostly opaque, otherwise a full stop. */
export function describeAlphaRow(bytes: Uint8Array, y: number): string {
  const pixels = readImagePixels(decodeImage(bytes));
  return Array.from({ length: pixels.width }, (_value, x) =>
    getAlpha(pixels, y * pixels.width + x) > 0.5 ? '#' : '.',
  ).join('');
}
