import type { Page } from '@playwright/test';
import { buildCurtainLayer } from '../../src/testing/factories/curtainLayer';
import {
  buildCurtainLine,
  buildCurtainPart,
  buildItemLine,
  buildWallLine,
} from '../../src/testing/factories/order';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import { captureScreenshot, ROOM_PHOTO_PATH, test } from '../support';
import { openSchemeInEditor } from '../support/editor';
import {
  openOrder,
  openOrderList,
  openQuote,
  seedOrder,
} from '../support/orders';
import { seedSettings, uploadSampleRoom } from './orderSamples';

/** Opens a sheet with the first control of `controlId`, captures it and closes it. */
async function captureSheet(
  page: Page,
  controlId: string,
  sheetId: string,
): Promise<void> {
  await page.getByTestId(controlId).first().click();
  await captureScreenshot(page, `order-${sheetId}`);
  await page.getByTestId(`${sheetId}-close`).click();
}

test('a first order', async ({ page, device, account }) => {
  await device.launchApp(account);
  await openOrderList(page);
  await captureScreenshot(page, 'orders-empty');
  await page.getByTestId('orders-empty-add').click();
  await page.getByTestId('customer-picker-search').fill('Mara Ellis');
  await page.getByTestId('customer-picker-create').click();
  await captureScreenshot(page, 'order-empty');

  await page.getByTestId('space-add-curtain').click();
  await page.getByTestId('line-width').fill('3');
  await page.getByTestId('line-height').fill('270');
  await captureScreenshot(page, 'order-invalid-size');
  await captureSheet(page, 'line-add-charge', 'charge-sheet');
  await captureSheet(page, 'row-main', 'product-picker');
});

test('the order editor and its sheets', async ({ page, device, account }) => {
  const { buildRoom } = await uploadSampleRoom(account);
  await seedSettings(account);
  await seedOrder(account, {
    spaces: [buildRoom()],
    discount: '85.30',
    status: 'confirmed',
    paymentAmounts: ['850'],
  });
  await device.launchApp(account);
  await openOrder(page);
  await captureScreenshot(page, 'order');

  await captureSheet(page, 'order-menu-button', 'order-menu');
  await captureSheet(page, 'space-menu-button', 'space-menu');
  await captureSheet(page, 'line-menu-button', 'line-menu');
  await captureSheet(page, 'line-title', 'line-details');
  await captureSheet(page, 'row-sheer', 'material-sheet');
  await page.getByTestId('line-charges').click();
  await captureScreenshot(page, 'order-charges');
  await captureSheet(page, 'space-add-item', 'item-sheet');
  await captureSheet(page, 'order-add-payment', 'payment-sheet');

  await page.getByTestId('order-discount').click();
  await page.getByTestId('discount-amount').fill('1000');
  await page.getByTestId('discount-sheet-submit').click();
  await captureScreenshot(page, 'order-below-paid');
  await page.getByTestId('dialog-confirm').click();
  await captureScreenshot(page, 'order-payments');
});

test('lines that need attention', async ({ page, device, account }) => {
  const { buildRoom, linen, voile, wallpaper } = await uploadSampleRoom(
    account,
  );
  const parts = [
    buildCurtainPart({ product: { ...linen, rollWidthM: null } }),
    buildCurtainPart({ product: voile, role: 'sheer' }),
  ];
  const space = buildRoom({
    curtainLines: [
      buildCurtainLine({ dropM: '3', isSizeEstimated: true, parts }),
    ],
    wallLines: [
      buildWallLine({ product: wallpaper, wallHeightM: '2.5' }),
      buildWallLine({
        name: 'Stairwell',
        product: wallpaper,
        wallHeightM: '11',
      }),
    ],
    itemLines: [
      buildItemLine({
        name: 'Natural oak',
        unit: 'm2',
        quantity: '24.2',
        isSizeEstimated: true,
      }),
    ],
  });
  await seedSettings(account, { taxRate: '0.2' });
  await seedOrder(account, { spaces: [space] });
  await device.launchApp(account);
  await openOrder(page);
  await captureScreenshot(page, 'order-curtain-notices');
  await page.getByTestId('row-item').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'order-wall-notices');

  await openQuote(page);
  await captureScreenshot(page, 'quote-incomplete');
  await page.getByTestId('quote-share').click();
  await captureScreenshot(page, 'order-line-check');
  await page.getByTestId('dialog-confirm').click();
  await captureScreenshot(page, 'order-incomplete-line');
});

test('an edited quantity, and a deletion by another device', async ({
  page,
  device,
  account,
}) => {
  const { buildRoom, linen } = await uploadSampleRoom(account);
  const parts = [buildCurtainPart({ product: linen, quantityOverride: '12' })];
  await seedSettings(account);
  await seedOrder(account, {
    spaces: [buildRoom({ curtainLines: [buildCurtainLine({ parts })] })],
  });
  await device.launchApp(account);
  await openOrder(page);
  await captureScreenshot(page, 'order-edited-quantity');

  const [order] = await account.fetchRecords('order');
  await account.saveRecords([{ ...order, type: 'order', deleted: true }]);
  await page.getByTestId('missing-order').waitFor();
  await captureScreenshot(page, 'order-missing');
});

test('the order list and final states', async ({ page, device, account }) => {
  const { buildRoom } = await uploadSampleRoom(account);
  await seedSettings(account);
  await seedOrder(account, {
    customerName: 'Tom Reed',
    spaces: [buildRoom({ name: 'Study' })],
    status: 'cancelled',
  });
  await seedOrder(account, {
    customerName: 'Ines Costa',
    spaces: [buildRoom()],
    status: 'closed',
    paymentAmounts: ['1000', '1000'],
  });
  await seedOrder(account, {
    customerName: 'Owen Park',
    spaces: [buildRoom({ name: 'Guest room' })],
    status: 'installed',
    paymentAmounts: ['1785.30'],
  });
  await seedOrder(account, {
    customerName: '王芳',
    spaces: [buildRoom(), buildRoom({ name: 'Bedroom' })],
    status: 'inProduction',
  });
  await seedOrder(account, {
    spaces: [buildRoom()],
    status: 'confirmed',
    paymentAmounts: ['850'],
  });
  await seedOrder(account, {
    customerName: 'Alexandria Featherstonehaugh-Cholmondeley',
    spaces: [buildRoom()],
  });
  await device.launchApp(account);
  await openOrderList(page);
  await captureScreenshot(page, 'orders');
  await page.getByTestId('orders-search').fill('Zed');
  await captureScreenshot(page, 'orders-no-results');
  await page.getByTestId('orders-search').clear();

  await openOrder(page, 'Ines Costa');
  await captureScreenshot(page, 'order-closed-overpaid');
  await page.getByTestId('order-screen').getByTestId('header-back').click();
  await openOrder(page, 'Tom Reed');
  await captureScreenshot(page, 'order-cancelled');
});

test('from a scheme to an order', async ({ page, device, account }) => {
  const { linen } = await uploadSampleRoom(account);
  const libraryLinen = {
    ...linen,
    libraryItemId: linen.productId,
    price: null,
  };
  const layers = [buildCurtainLayer({ productSnapshots: [libraryLinen] })];
  await seedSettings(account);
  await account.saveRecord(
    'scheme',
    buildSchemeData({
      photoKey: await account.uploadImage(ROOM_PHOTO_PATH),
      layers,
    }),
  );
  await device.launchApp(account);
  await openSchemeInEditor(page, 'Living room');

  await page.getByTestId('editor-to-order').click();
  await page.getByTestId('customer-picker-search').fill('Mara Ellis');
  await page.getByTestId('customer-picker-create').click();
  await page.getByTestId('library-price-0').fill('48');
  await captureScreenshot(page, 'order-library-prices');
  await page.getByTestId('library-prices-submit').click();
  await page.getByTestId('curtain-line').waitFor();
  await captureScreenshot(page, 'order-from-scheme');
  await page.getByTestId('order-screen').getByTestId('header-back').click();
  await page.getByTestId('editor-to-order').click();
  await page.getByTestId('order-destination-replace-0').waitFor();
  await captureScreenshot(page, 'order-destination');
});
