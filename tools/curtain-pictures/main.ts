/** Draws the app's bundled curtain pictures with its own renderer. */
import { loadSkia } from '../skia/loadSkia';
import { attachSnapshots } from '../../src/domain/layers';
import { renderSceneToFile, type Picture } from '../skia/renderSceneToFile';
import { PRODUCTS_BY_SLUG } from './libraryFabrics';
import { createRoomPictures } from './rooms';
import { createThumbnails } from './thumbnails';

const PICTURE_SETS: Record<string, () => Promise<Picture[]>> = {
  thumbnails: createThumbnails,
  rooms: createRoomPictures,
};

async function main(): Promise<void> {
  const setName = process.argv[2];
  if (!(setName in PICTURE_SETS)) {
    const setNames = Object.keys(PICTURE_SETS).join(' or ');
    throw new Error(`The argument must be ${setNames}, received ${setName}`);
  }
  await loadSkia();
  for (const picture of await PICTURE_SETS[setName]()) {
    const layers = picture.layers.map(layer =>
      attachSnapshots(layer, Object.values(PRODUCTS_BY_SLUG)),
    );
    await renderSceneToFile({ ...picture, layers });
  }
}

main();
