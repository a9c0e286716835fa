/** Draws the demo account's thumbnails and masks: all of them, or those of the slugs given. */
import { loadSkia } from '../skia/loadSkia';
import { readFile, writeFile } from 'node:fs/promises';
import {
  createDemoLayers,
  DEMO_DESIGNS,
  getThumbnailPath,
  type DemoDesign,
} from '../../dev/demo/demoDesigns';
import { getRoomPhotoPath } from '../../dev/demo/demoPlacement';
import {
  createDemoProducts,
  type StoreImage,
} from '../../dev/demo/demoProducts';
import { computeForegroundMask } from '../../src/rendering/mask/computeForegroundMask';
import { CacheLease } from '../../src/rendering/scene/imageCache';
import { renderSceneToFile } from '../skia/renderSceneToFile';

const THUMBNAIL_LONG_EDGE_PX = 800;

const getPathAsKey: StoreImage = async path => path;

async function renderDesign(design: DemoDesign): Promise<void> {
  const products = await createDemoProducts(getPathAsKey);
  const layers = await createDemoLayers(design, products, getPathAsKey);
  const photoBytes = await readFile(getRoomPhotoPath(design.room));

  const lease = new CacheLease();
  const photo = await lease.loadImage([design.room.id], async () => photoBytes);
  for (const layer of layers) {
    if (layer.maskKey) {
      await writeFile(
        layer.maskKey,
        await computeForegroundMask({ layer, photo }),
      );
    }
  }
  lease.release();

  await renderSceneToFile({
    outputPath: getThumbnailPath(design),
    photoBytes,
    layers,
    longEdgePx: THUMBNAIL_LONG_EDGE_PX,
  });
}

async function main(): Promise<void> {
  const slugs = process.argv.slice(2);
  await loadSkia();
  for (const design of DEMO_DESIGNS) {
    if (slugs.length === 0 || slugs.includes(design.slug)) {
      await renderDesign(design);
    }
  }
}

main();
