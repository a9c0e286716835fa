import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Layer } from '../../src/domain/records';
import { renderScene } from '../../src/rendering/scene/renderScene';

const JPEG_QUALITY = 88;

/** Layers on a photo. Each media key in the layers is the path of its file. */
export interface Picture {
  outputPath: string;
  photoBytes: Uint8Array;
  layers: Layer[];
  longEdgePx: number;
}

/** Draws a picture with the app's renderer and saves it as a JPEG file. */
export async function renderSceneToFile({
  outputPath,
  photoBytes,
  layers,
  longEdgePx,
}: Picture): Promise<void> {
  const { image } = await renderScene({
    scene: { photoKey: outputPath, layers },
    longEdgePx,
    files: {
      hasMedia: () => true,
      readMedia: async key => (key === outputPath ? photoBytes : readFile(key)),
      readAsset: asset => readFile((asset as unknown as { uri: string }).uri),
    },
  });
  await sharp(image.encodeToBytes())
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toFile(outputPath);
  image.dispose();
  console.log(outputPath);
}
