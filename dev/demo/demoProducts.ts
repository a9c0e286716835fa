import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import manifest from '../../server/library-content/manifest.json';
import type { MediaKey, ProductData } from '../../src/domain/records';
import { ROOT_DIRECTORY } from '../scripts/environment';

const LIBRARY_DIRECTORY = join(ROOT_DIRECTORY, 'server/library-content');

/** Stores the image file at `path` and resolves the key that records use for it. */
export type StoreImage = (path: string) => Promise<MediaKey>;

export interface DemoProduct {
  id: string;
  slug: string;
  data: ProductData;
}

/** The library items that the shop stocks. */
const PRICE_BY_SLUG: Record<string, string> = {
  'oatmeal-linen': '48.00',
  'midnight-garden-print': '96.00',
  'sage-check': '54.00',
  'rust-velvet': '72.00',
  'ivory-linen': '46.00',
  'forest-velvet': '72.00',
  'indigo-ticking': '39.00',
  'willow-print': '84.00',
  'charcoal-linen': '48.00',
  'faded-peony-print': '88.00',
  'champagne-silk': '112.00',
  'ivory-sateen-lining': '9.50',
  'pearl-blackout-lining': '14.00',
  'white-voile': '22.00',
  'ivory-linen-voile': '29.00',
  'chalk-stripe-voile': '31.00',
  'sage-willow-wallpaper': '120.00',
  'chalk-fan-wallpaper': '98.00',
  'natural-grasscloth': '42.00',
  'cognac-leather': '240.00',
  'chalk-panel-boucle': '165.00',
  'smoked-oak': '89.00',
  'calacatta-marble': '135.00',
  'oak-slats': '118.00',
  'forest-velvet-sofa': '2280.00',
  'boucle-barrel-chair': '840.00',
  'walnut-tripod-lamp': '265.00',
  'round-brass-mirror': '310.00',
};

export function createDemoProducts(
  storeImage: StoreImage,
): Promise<DemoProduct[]> {
  const items = manifest.items.filter(item => item.slug in PRICE_BY_SLUG);
  return Promise.all(
    items.map(
      async ({
        id,
        slug,
        tags: _tags,
        imageFile,
        textureFile,
        ...material
      }) => {
        const data = {
          ...material,
          price: PRICE_BY_SLUG[slug],
          libraryItemId: id,
          imageKeys: [await storeImage(join(LIBRARY_DIRECTORY, imageFile))],
          textureKey: await storeImage(join(LIBRARY_DIRECTORY, textureFile)),
        };
        return { id: randomUUID(), slug, data: data as ProductData };
      },
    ),
  );
}
