/** Draws the app's bundled curtain pictures with its own renderer. */
import { loadSkia } from '../skia/loadSkia';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { attachSnapshots } from '../../src/domain/layers';
import { renderScene } from '../../src/rendering/scene/renderScene';
import { PRODUCTS_BY_SLUG } from './libraryFabrics';
import type { Picture } from './picture';
import { createRoomPictures } from './rooms';
import { createThumbnails } from './thumbnails';

const JPEG_QUALITY = 88;

const PICTURE_SETS: Record<string, () => Promise<Picture[]>> = {
  thumbnails: createThumbnails,
  rooms: createRoomPictures,
};

async function savePicture(picture: Picture): Promise<void> {
  const { outputPath, photoBytes, longEdgePx } = picture;
  const layers = picture.layers.map(layer =>
    attachSnapshots(layer, Object.values(PRODUCTS_BY_SLUG)),
  );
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
}

async function main(): Promise<void> {
  const setName = process.argv[2];
  if (!(setName in PICTURE_SETS)) {
    const setNames = Object.keys(PICTURE_SETS).join(' or ');
    throw new Error(`The argument must be ${setNames}, received ${setName}`);
  }
  await loadSkia();
  for (const picture of await PICTURE_SETS[setName]()) {
    await savePicture(picture);
    console.log(picture.outputPath);
  }
}

main();
