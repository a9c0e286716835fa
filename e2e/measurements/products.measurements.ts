import { buildProductData } from '../../src/testing/factories/product';
import { expect, ROOM_PHOTO_PATH, test } from '../support';
import { waitForSyncState } from '../support/account';
import { getProductCards } from '../support/products';
import { printResult } from './printResult';

const PRODUCT_COUNT = 5000;
// A phone shows up to 8 tiles, and the list keeps about one more screen ready for scrolling.
const MAX_MOUNTED_TILE_COUNT = 20;
const THUMBNAIL_EDGE_PX = 512;

test('a grid of 5,000 products', async ({ page, device, account }) => {
  const imageKeys = [await account.uploadImage(ROOM_PHOTO_PATH)];
  await account.saveRecords(
    Array.from({ length: PRODUCT_COUNT }, (_, index) => ({
      type: 'product',
      data: buildProductData({ name: `Linen ${index}`, imageKeys }),
    })),
  );
  await device.launchApp(account);
  await expect(() => waitForSyncState(page)).toPass();
  await page.getByTestId('tab-products').click();
  const cards = getProductCards(page);
  const tileCounts: number[] = [];
  const imageWidths: number[] = [];

  for (const scrollFraction of [0, 0.5, 1]) {
    await page.getByTestId('product-grid').evaluate((grid, fraction) => {
      grid.scrollTop = fraction * grid.scrollHeight;
    }, scrollFraction);
    await page.waitForTimeout(2000);
    await expect(cards.locator('img').first()).toBeAttached();
    tileCounts.push(await cards.count());
    imageWidths.push(
      ...(await cards
        .locator('img')
        .evaluateAll(images => images.map(image => image.naturalWidth))),
    );
  }

  printResult(
    'Mounted tiles in a grid of 5,000 products',
    Math.max(...tileCounts),
    MAX_MOUNTED_TILE_COUNT,
  );
  printResult(
    'Widest image that the grid decodes, px',
    Math.max(...imageWidths),
    THUMBNAIL_EDGE_PX,
  );
});
