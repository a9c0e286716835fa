import sharp from 'sharp';
import { renderScenePixels } from '../../src/testing/renderScenePixels';
import {
  PHOTO_KEY,
  TEXTURE_KEY,
  type GroundTruthScene,
} from './groundTruthScene';

const MASK_KEY = 'foreground.png';

/** A scene's mask is white on the surface. A layer's mask is opaque where the photo is in front. */
async function convertToForegroundMask(
  surfaceMask: Uint8Array,
): Promise<Uint8Array> {
  const { data, info } = await sharp(surfaceMask)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.length * 4);
  data.forEach((value, index) => (pixels[index * 4 + 3] = 255 - value));
  return sharp(pixels, {
    raw: { width: info.width, height: info.height, channels: 4 },
  })
    .png()
    .toBuffer();
}

/** Draws the scene with the app's renderer. `surfaceMask` and the result are PNG files. */
export async function renderGroundTruthScene(
  { layer, photoBytes, textureBytes }: GroundTruthScene,
  surfaceMask: Uint8Array,
): Promise<Uint8Array> {
  const { data, width, height } = await renderScenePixels(
    { photoKey: PHOTO_KEY, layers: [{ ...layer, maskKey: MASK_KEY }] },
    {
      [PHOTO_KEY]: photoBytes,
      [TEXTURE_KEY]: textureBytes,
      [MASK_KEY]: await convertToForegroundMask(surfaceMask),
    },
  );
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png()
    .toBuffer();
}
