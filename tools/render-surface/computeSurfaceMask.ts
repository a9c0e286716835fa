import sharp from 'sharp';
import { readImagePixels } from '../../src/rendering/scene';
import { renderCoverage } from '../../src/rendering/surface/lighting/coverage';
import type { GroundTruthScene } from './groundTruthScene';

/** Returns a PNG file of the photo's size that is white on the surface, like a scene's `mask.png`. */
export async function computeSurfaceMask({
  layer,
  photoBytes,
}: GroundTruthScene): Promise<Uint8Array> {
  const { width, height } = await sharp(photoBytes).metadata();
  const coverage = renderCoverage(layer, null, { width, height });
  const { data } = readImagePixels(coverage);
  coverage.dispose();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .extractChannel('alpha')
    .png()
    .toBuffer();
}
