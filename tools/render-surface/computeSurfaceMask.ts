import sharp from 'sharp';
import { computeForegroundMask } from '../../src/rendering/mask/computeForegroundMask';
import { getImageSize, readImagePixels } from '../../src/rendering/scene';
import { CacheLease } from '../../src/rendering/scene/imageCache';
import { renderCoverage } from '../../src/rendering/surface/lighting/coverage';
import type { GroundTruthScene } from './groundTruthScene';

/** Returns the app's automatic mask as a PNG file that is white on the surface, like a scene's `mask.png`. */
export async function computeSurfaceMask({
  layer,
  photoBytes,
}: GroundTruthScene): Promise<Uint8Array> {
  const lease = new CacheLease();
  try {
    const photo = await lease.loadImage(['photo'], async () => photoBytes);
    const foregroundMask = await lease.loadImage(['foregroundMask'], () =>
      computeForegroundMask({
        layer: { ...layer, isMaskAutomatic: true },
        photo,
      }),
    );
    const coverage = await lease.deriveImage(['coverage'], () =>
      renderCoverage(layer, foregroundMask, getImageSize(photo)),
    );
    const { data, width, height } = readImagePixels(coverage);
    return await sharp(data, { raw: { width, height, channels: 4 } })
      .extractChannel('alpha')
      .png()
      .toBuffer();
  } finally {
    lease.release();
  }
}
