import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import type { Layer, ProductData } from '../../src/domain/records';
import { buildProductData } from '../../src/testing/factories/product';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import { waitForEditorFrame } from './editor';

export const SCHEME_NAME = 'Sitting room';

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

/** Stores a scheme on a path-traced room with a white wall and a wooden floor. */
export async function seedRoom(
  account: AccountSeeder,
  layers: Layer[] = [],
): Promise<void> {
  const photoKey = await account.uploadImage(
    join(ROOT_DIRECTORY, 'tools/render-surface/ground-truth/white/before.png'),
  );
  await account.saveRecord(
    'scheme',
    buildSchemeData({ name: SCHEME_NAME, photoKey, layers }),
  );
}

/** Presses each control in turn, then waits for the photo and the thumbnails. */
export async function pressControls(
  page: Page,
  ...testIDs: string[]
): Promise<void> {
  for (const testID of testIDs) {
    await page.getByTestId(testID).click();
  }
  await expect(
    page.getByTestId('tool-sheet').locator('[aria-busy="true"]'),
  ).toHaveCount(0, { timeout: 60_000 });
  await waitForEditorFrame(page);
  await expect(page.getByTestId('editor-canvas-notice')).toHaveCount(0);
}
