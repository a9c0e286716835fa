import sharp from 'sharp';
import { buildProductData } from '../src/testing/factories/product';
import { expect, expectAccessible, ROOM_PHOTO_PATH, test } from './support';
import {
  buildCsvFile,
  fillNameAndPrice,
  getLibraryCards,
  getProductCards,
  openAddProductMenu,
  selectOption,
  waitForSyncedProduct,
} from './support/products';
import { getSwatchPath } from './support/seedEditorRoom';

async function launchAtAddMenu(device, account) {
  await device.launchApp(account);
  await openAddProductMenu(device.page);
}

test('acceptance 1: a wallpaper added to an empty account appears in the grid', async ({
  page,
  device,
  account,
}) => {
  await device.launchApp(account);
  await page.getByTestId('tab-products').click();
  await expect(page.getByTestId('products-empty-add')).toHaveText(
    'Add product',
  );

  await page.getByTestId('products-empty-add').click();
  await page.getByTestId('add-product-manual').click();
  await selectOption(page, 'product-category', 'wallpaper');
  await fillNameAndPrice(page, 'Willow bough', '120');
  await expect(page.getByTestId('product-rollWidthM')).toHaveValue('0.53');
  await expect(page.getByTestId('product-rollLengthM')).toHaveValue('10');
  await page.getByTestId('product-form-submit').click();

  await expect(getProductCards(page)).toContainText('Willow bough$120 / roll');
  expect(await waitForSyncedProduct(account, 'Willow bough')).toMatchObject({
    category: 'wallpaper',
    rollWidthM: '0.53',
    rollLengthM: '10',
  });
  await expectAccessible(page);
});

test('a photographed product gets a texture without being straightened', async ({
  page,
  device,
  account,
}) => {
  await launchAtAddMenu(device, account);

  await page.getByTestId('add-product-take-photo').click();
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('camera-use-photo').click();
  await fillNameAndPrice(page, 'Camera linen', '48');
  await page.getByTestId('product-form-submit').click();

  const product = await waitForSyncedProduct(account, 'Camera linen');
  expect(product.imageKeys).toHaveLength(1);
  expect(product.textureKey).toMatch(/\.jpg$/);
  expect(Number(product.textureWidthM)).toBeGreaterThan(0.1);
  expect(Number(product.textureWidthM)).toBeLessThan(0.3);
});

test('furniture from the photo library keeps its PNG and gets a real width', async ({
  page,
  device,
  account,
}) => {
  const buffer = await sharp({
    create: { width: 200, height: 100, channels: 4, background: '#22603f80' },
  })
    .png()
    .toBuffer();
  await launchAtAddMenu(device, account);

  await device.pickFiles(page.getByTestId('add-product-choose-photo'), {
    name: 'sofa.png',
    mimeType: 'image/png',
    buffer,
  });
  await selectOption(page, 'product-category', 'furniture');
  await fillNameAndPrice(page, 'Green sofa', '1280');
  await page.getByTestId('product-cutoutWidthM').fill('2,2');
  await page.getByTestId('product-form-submit').click();

  expect(await waitForSyncedProduct(account, 'Green sofa')).toMatchObject({
    unit: 'piece',
    textureKey: expect.stringMatching(/\.png$/),
    textureWidthM: '2.2',
  });
});

test('a photo dragged to the front becomes the cover', async ({
  page,
  device,
  account,
}) => {
  const cover = page.getByTestId('product-image-0');
  const secondPhoto = page.getByTestId('product-image-1');
  await launchAtAddMenu(device, account);
  await device.pickFiles(page.getByTestId('add-product-choose-photo'), [
    getSwatchPath('check'),
    getSwatchPath('linen'),
  ]);
  const secondPhotoUri = await secondPhoto.locator('img').getAttribute('src');
  const { x, y } = (await cover.boundingBox())!;

  await secondPhoto.hover();
  await page.mouse.down();
  // A long press raises the photo above the others.
  await expect(page.getByTestId('draggable-cell').last()).toHaveCSS(
    'z-index',
    '1',
  );
  await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();

  await expect(cover.locator('img')).toHaveAttribute('src', secondPhotoUri!);
});

test('a library item found by its tag is added with a price', async ({
  page,
  device,
  account,
}) => {
  await launchAtAddMenu(device, account);

  await page.getByTestId('add-product-library').click();
  await page.getByTestId('products-search-toggle').click();
  await page.getByTestId('products-search').fill('beige oatmeal');
  await getLibraryCards(page).filter({ hasText: 'Oatmeal linen' }).click();
  await page.getByTestId('library-item-add').click();
  await page.getByTestId('add-library-item-price').fill('48');
  await page.getByTestId('add-library-item-submit').click();

  await expect(page.getByTestId('library-item-open-copy')).toBeVisible();
  expect(await waitForSyncedProduct(account, 'Oatmeal linen')).toMatchObject({
    price: '48',
    rollWidthM: '1.4',
    libraryItemId: expect.any(String),
  });
});

test('the library opens after an offline restart', async ({
  page,
  device,
  account,
}) => {
  const firstImage = getLibraryCards(page).first().locator('img');
  await device.launchApp(account);
  await page.getByTestId('tab-products').click();
  await page.getByTestId('products-empty-browse').click();
  await expect(firstImage).toBeAttached();

  await device.setCondition('offline');
  await device.launchApp();
  await page.getByTestId('tab-products').click();
  await page.getByTestId('products-empty-browse').click();

  await expect(firstImage).toBeAttached();
});

test('a price list adds, updates and refuses rows after a column is corrected', async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord('product', buildProductData({ model: 'LN-204' }));
  await launchAtAddMenu(device, account);
  await expect(getProductCards(page)).toHaveCount(1);

  await page.getByTestId('add-product-price-list').click();
  await device.pickFiles(
    page.getByTestId('import-choose'),
    buildCsvFile([
      'Spring prices',
      'Name;SKU;Trade',
      'Oatmeal linen;LN-204;52,50 $',
      'Bouclé;BC-1;74,00 $',
      'Damask;DM-2;POA',
    ]),
  );
  await expect(page.getByTestId('import-submit')).toHaveText(
    'Nothing to import',
  );
  await selectOption(page, 'import-column-price', '2');
  await expect(page.getByTestId('import-refused-row')).toHaveText([
    'Row 5 · DamaskPrice “POA”: Enter a number.',
  ]);
  await page.getByTestId('import-submit').click();

  await expect(getProductCards(page)).toHaveCount(2);
  await expect(
    getProductCards(page).filter({ hasText: 'Oatmeal linen' }),
  ).toContainText('$52.50');
  await expect(
    getProductCards(page).filter({ hasText: 'Bouclé' }),
  ).toContainText('$74 / m');
});

test('"Add new" in the editor straightens a photo and selects the new product', async ({
  page,
  device,
  account,
}) => {
  const productId = await account.saveRecord('product', buildProductData());
  await device.launchApp(account);
  await page.getByTestId('tab-products').click();
  await page.getByTestId(`product-card-${productId}`).click();
  await page.getByTestId('showroom-try').click();
  await device.pickFiles(
    page.getByTestId('room-source-choose-photo'),
    ROOM_PHOTO_PATH,
  );
  await page.getByTestId('tool-tab-fabric').click();
  await expect(page.getByTestId(`product-option-${productId}`)).toBeChecked();

  await page.getByTestId('curtain-fabrics-add').click();
  await device.pickFiles(
    page.getByTestId('add-product-choose-photo'),
    getSwatchPath('check'),
  );
  await page.getByTestId('texture-mode-asShot').click();
  await page.getByTestId('texture-width').fill('0.25');
  await page.getByTestId('texture-submit').click();
  await fillNameAndPrice(page, 'Studio check', '54');
  await page.getByTestId('quick-product-submit').click();

  await expect(
    page.getByRole('radio', { name: /^Studio check/ }),
  ).toBeChecked();
  expect(await waitForSyncedProduct(account, 'Studio check')).toMatchObject({
    textureWidthM: '0.25',
  });
});

test('the grid mounts few tiles after an import on the screen above it', async ({
  page,
  device,
  account,
}) => {
  const lines = Array.from({ length: 100 }, (_, index) => `Linen ${index},48`);
  await account.saveRecord('product', buildProductData());
  await launchAtAddMenu(device, account);
  await expect(getProductCards(page)).toHaveCount(1);

  await page.getByTestId('add-product-price-list').click();
  await device.pickFiles(
    page.getByTestId('import-choose'),
    buildCsvFile(['Name,Price', ...lines]),
  );
  await page.getByTestId('import-submit').click();

  await expect(getProductCards(page).nth(3)).toBeVisible();
  expect(await getProductCards(page).count()).toBeLessThan(30);
});

test('a refused save scrolls to the invalid field', async ({
  page,
  device,
  account,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchAtAddMenu(device, account);
  await page.getByTestId('add-product-manual').click();
  await page.getByTestId('product-name').fill('Oatmeal linen');
  await expect(page.getByTestId('product-price')).not.toBeInViewport();

  await page.getByTestId('product-form-submit').click();

  await expect(page.getByTestId('product-price-error')).toBeInViewport();
});
