import sharp from 'sharp';
import { buildCustomerData } from '../src/testing/factories/customer';
import { buildProductData } from '../src/testing/factories/product';
import { expect, ROOM_PHOTO_PATH, test } from './support';
import { dragHandle, waitForEditorFrame } from './support/editor';
import { seedCurtainScheme } from './support/schemes';

async function launchAtScheme(device, account) {
  const { page } = device;
  await device.launchApp(account);
  await page.getByTestId('tab-schemes').click();
  await page.getByTestId('scheme-card').click();
}

async function chooseMenuAction(page, testID) {
  await page.getByTestId('scheme-menu').click();
  await page.getByTestId(testID).click();
}

async function renameScheme(page, name) {
  await chooseMenuAction(page, 'scheme-rename');
  await page.getByTestId('rename-scheme-name').fill(name);
  await page.getByTestId('rename-scheme-submit').click();
  await expect(page.getByTestId('scheme-name')).toHaveText(name);
}

async function fetchSchemeData(account, name) {
  const schemes = await account.fetchRecords('scheme');
  return schemes.find(scheme => scheme.data.name === name)?.data;
}

test('acceptance 4: editing a duplicate leaves its parent unchanged', async ({
  page,
  device,
  account,
}) => {
  const { schemeId, data } = await seedCurtainScheme(account);
  await launchAtScheme(device, account);

  await chooseMenuAction(page, 'scheme-duplicate');
  await expect(page.getByTestId('related-parent')).toContainText('Living room');
  await page.getByTestId('scheme-open').click();
  await waitForEditorFrame(page);
  await page.getByTestId('tool-curtain').click();
  await dragHandle(page, 'corner-handle-0', { x: 0.35, y: 0.25 });
  await page.getByTestId('editor-back').click();

  await expect
    .poll(() => fetchSchemeData(account, 'Living room 2'))
    .toMatchObject({
      parentSchemeId: schemeId,
      layers: [
        {
          corners: expect.arrayContaining([
            { x: expect.closeTo(0.35, 1), y: expect.closeTo(0.25, 1) },
          ]),
        },
      ],
    });
  expect(await fetchSchemeData(account, 'Living room')).toEqual(data);
});

test('edits on two devices are both kept and can be compared', async ({
  page,
  device,
  secondDevice,
  account,
}) => {
  await seedCurtainScheme(account);
  await launchAtScheme(device, account);
  await launchAtScheme(secondDevice, account);
  await device.setCondition('offline');
  await renameScheme(secondDevice.page, 'Linen');
  await expect.poll(() => fetchSchemeData(account, 'Linen')).toBeDefined();
  await renameScheme(page, 'Velvet');

  await device.setCondition('offline', false);
  await page
    .getByTestId('scheme-detail')
    .getByTestId('conflict-compare')
    .click();

  await expect(
    page.getByTestId('comparison-card').getByRole('heading'),
  ).toHaveText(['Linen', 'Velvet (copy)']);
});

test('a new device draws and prices a scheme whose product was deleted', async ({
  page,
  device,
  account,
}) => {
  const { productId } = await seedCurtainScheme(account);
  await account.saveRecords([
    { type: 'product', id: productId, deleted: true, data: buildProductData() },
  ]);

  await launchAtScheme(device, account);

  const canvas = page.getByTestId('scheme-picture-canvas');
  await expect(page.getByTestId('product-changes')).toContainText(
    'Oatmeal linen was removed',
  );
  await expect(page.getByTestId('scheme-estimate')).toHaveText('$720.00');
  await expect(canvas.locator('img')).toHaveAttribute('src', /^data:image/);
  await expect(canvas.locator('svg')).toHaveCount(0);
});

test('"Use in another room" carries the products to a new photo', async ({
  page,
  device,
  account,
}) => {
  const { schemeId, productId } = await seedCurtainScheme(account);
  await launchAtScheme(device, account);

  await chooseMenuAction(page, 'scheme-reuse');
  await page.getByTestId('room-source-sample-bedroom').click();
  await waitForEditorFrame(page);
  await page.getByTestId('editor-back').click();

  await expect
    .poll(() => fetchSchemeData(account, 'Bedroom'))
    .toMatchObject({
      parentSchemeId: schemeId,
      layers: [{ productIds: [productId], isWidthMeasured: false }],
    });
});

test('"Choose this" orders the presented option', async ({
  page,
  device,
  account,
}) => {
  const customerId = await account.saveRecord('customer', buildCustomerData());
  const { schemeId, data } = await seedCurtainScheme(account, { customerId });
  const optionId = await account.saveRecord('scheme', {
    ...data,
    name: 'Velvet',
    parentSchemeId: schemeId,
    createdAt: '2027-01-05T10:00:00.000Z',
  });
  await device.launchApp(account);
  await page.getByTestId('tab-schemes').click();
  await page.getByTestId('scheme-option').first().click();
  await page.getByTestId('scheme-present').click();

  await page
    .getByTestId('presentation-option')
    .filter({ hasText: 'Velvet' })
    .click();
  await page.getByTestId('presentation-choose').click();
  // The order's picture is rendered first, which is slow without a GPU.
  await page.getByTestId('order-screen').waitFor({ timeout: 60_000 });

  await expect
    .poll(() => account.fetchRecords('order'))
    .toMatchObject([
      { data: { customerId, spaces: [{ schemeId: optionId }] } },
    ]);
});

test('a before and after picture holds the photo twice at full resolution', async ({
  page,
  device,
  account,
}) => {
  await seedCurtainScheme(account);
  await launchAtScheme(device, account);

  await page.getByTestId('scheme-share').click();
  await page.getByTestId('scheme-share-before-after').click();

  const { files } = await device.waitForSystemAction('share');
  const { width, height } = await sharp(ROOM_PHOTO_PATH).metadata();
  expect(await sharp(files[0].bytes).metadata()).toMatchObject({
    width,
    height: 2 * height,
  });
});

test('a list of 200 schemes mounts only the visible rows', async ({
  page,
  device,
  account,
}) => {
  const { data } = await seedCurtainScheme(account, { layers: [] });
  await account.saveRecords(
    Array.from({ length: 199 }, (_, index) => ({
      type: 'scheme',
      data: {
        ...data,
        name: `Room ${index}`,
        createdAt: new Date(index).toISOString(),
      },
    })),
  );
  await device.launchApp(account);
  await expect(page.getByTestId('sync-status-badge')).toHaveText('Synced');

  await page.getByTestId('tab-schemes').click();

  await expect(page.getByTestId('scheme-card').first()).toBeVisible();
  expect(await page.getByTestId('scheme-card').count()).toBeLessThan(30);
});
