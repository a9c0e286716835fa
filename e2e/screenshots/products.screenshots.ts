import { seedDemoShop } from '../../dev/demo/seedDemoShop';
import { buildProductData } from '../../src/testing/factories/product';
import { captureScreenshot, expect, ROOM_PHOTO_PATH, test } from '../support';
import { waitForEditorFrame } from '../support/editor';
import {
  buildCsvFile,
  fillNameAndPrice,
  getLibraryCards,
  getProductCards,
  openAddProductMenu,
  selectOption,
} from '../support/products';
import { getSwatchPath } from '../support/seedEditorRoom';

const SYNC_TIMEOUT_MS = 60_000;

async function pressAndCapture(page, testID, name) {
  await page.getByTestId(testID).click();
  await captureScreenshot(page, name);
}

async function captureGrid(page, name) {
  const grid = page.getByTestId('product-grid').last();
  await expect(grid.locator('img').first()).toBeAttached();
  await expect(
    grid.getByTestId('media-image').filter({ hasNot: page.locator('img') }),
  ).toHaveCount(0);
  await captureScreenshot(page, name);
}

async function goBack(page) {
  await page.getByTestId('header-back').filter({ visible: true }).click();
}

test('a first product', async ({ page, device, account }) => {
  await device.launchApp(account);
  await pressAndCapture(page, 'tab-products', 'products-empty');
  await page.getByTestId('products-empty-add').click();
  await device.pickFiles(page.getByTestId('add-product-choose-photo'), [
    getSwatchPath('botanical'),
    ROOM_PHOTO_PATH,
  ]);
  await selectOption(page, 'product-category', 'wallpaper');
  await page.getByTestId('product-texture').click();
  await expect(page.getByTestId('texture-submit')).toBeEnabled();
  await captureScreenshot(page, 'product-texture');
  await page.getByTestId('texture-mode-asShot').click();
  await page.getByTestId('crop-handle-0').hover();
  await page.mouse.down();
  const photo = (await page.getByTestId('crop-photo').boundingBox())!;
  await page.mouse.move(photo.x + 70, photo.y + 50, { steps: 3 });
  await captureScreenshot(page, 'product-texture-dragging');
  await page.mouse.up();
  await page.getByTestId('texture-submit').click();
  await fillNameAndPrice(
    page,
    'Midnight garden hand-blocked paper with a matching border',
    '1,240.50',
  );
  await page.getByTestId('product-model').fill('MG-2027-INDIGO-WIDE');
  await captureScreenshot(page, 'product-form');
  await pressAndCapture(page, 'product-image-1', 'product-form-image-menu');
  await page.getByTestId('image-make-cover').click();
  await page.getByTestId('product-rollWidthM').fill('53');
  await pressAndCapture(page, 'product-form-submit', 'product-form-invalid');
  await page.getByTestId('product-rollWidthM').fill('0.53');
  await device.setCondition('offline');
  await pressAndCapture(page, 'product-form-submit', 'products-pending');
  await getProductCards(page).click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await pressAndCapture(page, 'gallery-thumbnail-2', 'product-detail-gallery');
  await pressAndCapture(page, 'gallery-image-2', 'product-images');
  await pressAndCapture(page, 'product-images-zoom', 'product-images-zoomed');
  await goBack(page);
  await page.getByTestId('product-menu').click();
  await pressAndCapture(page, 'product-delete', 'product-delete');
});

test('the catalogue of a shop', async ({ page, device, account }) => {
  await seedDemoShop(account);
  await device.launchApp(account);
  await expect(page.getByTestId('sync-status-badge')).toHaveText('Synced', {
    timeout: SYNC_TIMEOUT_MS,
  });
  await page.getByTestId('tab-products').click();
  await captureGrid(page, 'products');
  await pressAndCapture(page, 'products-add', 'products-add');
  await pressAndCapture(page, 'add-product-duplicate', 'products-duplicate');
  await page.getByTestId('duplicate-picker-close').click();
  await pressAndCapture(page, 'products-sort', 'products-sort');
  await page.getByTestId('products-sort-name').click();
  if (!device.isTablet) {
    await page.getByTestId('products-search-toggle').click();
  }
  await page.getByTestId('products-search').fill('tartan');
  await captureScreenshot(page, 'products-no-results');
  await page.getByTestId('products-search').fill('oatmeal');
  await getProductCards(page).first().click();
  await captureScreenshot(page, 'product-detail');
});

test('the public library', async ({ page, device, account }) => {
  const libraryUrl = /\/library\?/;
  await page.route(libraryUrl, route => route.abort());
  await device.launchApp(account);
  await page.getByTestId('tab-products').click();
  await pressAndCapture(page, 'products-source-library', 'library-failed');
  await device.setCondition('offline');
  await expect(page.getByTestId('library-offline')).toBeVisible();
  await captureScreenshot(page, 'library-offline');
  let isDelayed = true;
  await page.route(libraryUrl, async route => {
    await expect.poll(() => isDelayed).toBe(false);
    await route.continue();
  });
  await device.setCondition('offline', false);
  await expect(page.getByTestId('library-loading')).toBeVisible();
  await captureScreenshot(page, 'library-loading');
  isDelayed = false;
  await captureGrid(page, 'library');
  await page.getByTestId('products-category-furniture').click();
  await captureGrid(page, 'library-furniture');
  await getLibraryCards(page).first().click();
  await captureScreenshot(page, 'library-item');
  await pressAndCapture(page, 'library-item-add', 'library-item-add');
  await page.getByTestId('add-library-item-close').click();
  await goBack(page);

  await page.getByTestId('products-category-curtainFabric').click();
  await getLibraryCards(page).first().click();
  await pressAndCapture(page, 'showroom-try', 'library-item-try');
  await device.pickFiles(
    page.getByTestId('room-source-choose-photo'),
    ROOM_PHOTO_PATH,
  );
  await waitForEditorFrame(page);
  await pressAndCapture(page, 'tool-tab-fabric', 'product-strip');
  await page.getByTestId('curtain-fabrics-search').click();
  await captureGrid(page, 'product-strip-search');
  await page.getByTestId('product-picker-add').click();
  await pressAndCapture(page, 'add-product-manual', 'product-strip-add');
});

test('a price list', async ({ page, device, account }) => {
  const lines = [
    'Name,Code,Type,Price,Width (cm)',
    'Oatmeal linen,LN-204,Fabric,$52.00,140',
    'Ivory bouclé,BC-410,Fabric,$74.00,137',
    'Mist voile,VL-011,Sheer,$22.50,300',
    'Willow bough,WP-730,Wallpaper,$120.00,53',
    'Silk damask,DM-002,Fabric,POA,130',
    'Ivory bouclé,BC-410,Fabric,$76.00,137',
  ];
  await account.saveRecord('product', buildProductData());
  await device.launchApp(account);
  await openAddProductMenu(page);
  await pressAndCapture(page, 'add-product-price-list', 'import');
  await device.pickFiles(
    page.getByTestId('import-choose'),
    buildCsvFile(lines, 'latin1'),
  );
  await captureScreenshot(page, 'import-unreadable');
  await device.pickFiles(
    page.getByTestId('import-choose'),
    buildCsvFile(lines),
  );
  await expect(page.getByTestId('import-submit')).toBeEnabled();
  await captureScreenshot(page, 'import-review');
  await page.getByTestId('import-column-notes').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'import-columns');
  await pressAndCapture(page, 'import-preview-all', 'import-all-rows');
  await page.getByTestId('import-preview-sheet-close').click();
  await page.getByTestId('import-submit').click();
  await getProductCards(page).first().click();
  await captureScreenshot(page, 'product-without-photo');
});
