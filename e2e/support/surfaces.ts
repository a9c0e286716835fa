import { join } from 'node:path';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import type { ProductData } from '../../src/domain/records';
import { buildProductData } from '../../src/testing/factories/product';

const WALLPAPER = {
  category: 'wallpaper',
  unit: 'roll',
  rollWidthM: '0.53',
  rollLengthM: '10',
  textureWidthM: '0.53',
} as const;

/** Keyed by the library texture that each product shows. */
const PRODUCTS = {
  'indigo-grasscloth': { ...WALLPAPER, name: 'Indigo weave' },
  'ochre-ginkgo-wallpaper': { ...WALLPAPER, name: 'Ochre leaf' },
  'cognac-leather': {
    name: 'Tan hide',
    category: 'panelFinish',
    unit: 'm2',
    textureWidthM: '0.35',
  },
  'teal-panel-velvet': {
    name: 'Teal plush',
    category: 'panelFinish',
    unit: 'm2',
    textureWidthM: '0.35',
  },
  'nero-marble': {
    name: 'Black stone',
    category: 'tile',
    unit: 'm2',
    textureWidthM: '1.2',
  },
} satisfies Record<string, Partial<ProductData>>;

export function getTexturePath(slug: string): string {
  return join(ROOT_DIRECTORY, `server/library-content/textures/${slug}.jpg`);
}

/** Stores a product with a library texture, and returns its id. */
export async function seedSurfaceProduct(
  account: AccountSeeder,
  slug: keyof typeof PRODUCTS,
): Promise<string> {
  const textureKey = await account.uploadImage(getTexturePath(slug));
  return account.saveRecord(
    'product',
    buildProductData({
      ...PRODUCTS[slug],
      model: null,
      price: '100.00',
      textureKey,
      imageKeys: [textureKey],
    }),
  );
}
