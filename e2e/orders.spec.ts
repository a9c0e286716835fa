import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { AccountSeeder } from '../dev/AccountSeeder';
import { createProductSnapshot } from '../src/domain/layers';
import type { ProductSnapshot, Space } from '../src/domain/records';
import { buildCurtainLayer } from '../src/testing/factories/curtainLayer';
import {
  buildCurtainLine,
  buildCurtainPart,
  buildItemLine,
  buildSpace,
} from '../src/testing/factories/order';
import {
  buildProductData,
  buildProductSnapshot,
} from '../src/testing/factories/product';
import { buildSchemeData } from '../src/testing/factories/scheme';
import { expect, expectAccessible, ROOM_PHOTO_PATH, test } from './support';
import type { Device } from './support/Device';
import { openSchemeInEditor } from './support/editor';
import {
  openOrder,
  openOrderList,
  openQuote,
  seedOrder,
  type OrderSeed,
} from './support/orders';

const SPACES_OF_5000 = [
  buildSpace({
    itemLines: [buildItemLine({ name: 'Sofa', unitPrice: '5000' })],
  }),
];

function buildCurtainSpaces(product: ProductSnapshot): Space[] {
  const line = buildCurtainLine({ parts: [buildCurtainPart({ product })] });
  return [buildSpace({ curtainLines: [line] })];
}

async function launchAtOrder(
  device: Device,
  account: AccountSeeder,
  order: OrderSeed,
): Promise<void> {
  await seedOrder(account, order);
  await device.launchApp(account);
  await openOrder(device.page);
}

async function pickProduct(page: Page, name: string): Promise<void> {
  await page.getByTestId('product-picker').getByText(name).click();
}

async function submitPayment(page: Page, amount: string): Promise<void> {
  await page.getByTestId('order-add-payment').click();
  await page.getByTestId('payment-amount').fill(amount);
  await page.getByTestId('payment-sheet-submit').click();
}

test('acceptance 5: a 3 x 2.7 m curtain takes 5 panels and 15.0 m', async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord(
    'product',
    buildProductData({ name: 'House linen' }),
  );
  await device.launchApp(account);
  await openOrderList(page);
  await page.getByTestId('orders-empty-add').click();
  await page.getByTestId('customer-picker-search').fill('Mara Ellis');
  await page.getByTestId('customer-picker-create').click();

  await page.getByTestId('space-add-curtain').click();
  await page.getByTestId('line-width').fill('3');
  await page.getByTestId('line-height').fill('2.7');
  await page.getByTestId('row-main').click();
  await pickProduct(page, 'House linen');

  await expect(page.getByTestId('row-main')).toContainText(
    '15.0 m · 5 widths of 3.00 m',
  );
  await expect(page.getByTestId('order-total')).toHaveText('$720.00');
  await expectAccessible(page);
});

test('acceptance 6: the same curtain in a fixed-height fabric takes 6.2 m', async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord(
    'product',
    buildProductData({
      name: 'Wide linen',
      rollWidthM: '3',
      fixedHeight: true,
    }),
  );
  await launchAtOrder(device, account, {
    spaces: buildCurtainSpaces(buildProductSnapshot()),
  });

  await page.getByTestId('row-main').click();
  await page.getByTestId('material-change').click();
  await pickProduct(page, 'Wide linen');

  await expect(page.getByTestId('row-main')).toContainText(
    '6.2 m · fixed height',
  );
  await expect
    .poll(async () => (await account.fetchRecords('order'))[0].data)
    .toMatchObject({ spaces: [{ curtainLines: [{ computedMetres: '6.2' }] }] });
});

test('acceptance 7: a 4 x 2.6 m wall takes 8 strips and 3 rolls', async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord(
    'product',
    buildProductData({
      name: 'House paper',
      category: 'wallpaper',
      unit: 'roll',
      price: '120',
      rollWidthM: '0.53',
      rollLengthM: '10',
    }),
  );
  await launchAtOrder(device, account, { spaces: [buildSpace()] });

  await page.getByTestId('space-add-wall').click();
  await page.getByTestId('row-wall').click();
  await pickProduct(page, 'House paper');
  await page.getByTestId('line-width').fill('4');
  await page.getByTestId('line-height').fill('2.6');

  await expect(page.getByTestId('row-wall')).toContainText(
    '3 rolls · 8 strips, 3 per roll',
  );
  await expect(page.getByTestId('order-total')).toHaveText('$360.00');
});

test('acceptance 8: the quote shows paid and outstanding, and an overpayment is refused', async ({
  page,
  device,
  account,
}) => {
  await launchAtOrder(device, account, { spaces: SPACES_OF_5000 });

  await submitPayment(page, '2,000');
  await page.getByTestId('order-view-quote').click();
  await page.getByTestId('quote-share').click();

  await expect(page.getByTestId('quote-page')).toHaveAccessibleName(
    /Total, \$5,000.00, Paid, \$2,000.00, Outstanding, \$3,000.00/,
  );
  const { files } = await device.waitForSystemAction('share');
  expect(await sharp(files[0].bytes).metadata()).toMatchObject({
    format: 'png',
    width: 1800,
  });

  await page.getByTestId('quote-screen').getByTestId('header-back').click();
  await submitPayment(page, '4000');

  await expect(page.getByTestId('payment-amount-error')).toHaveText(
    'That’s more than the $3,000.00 outstanding.',
  );
  await expect(page.getByTestId('order-paid')).toHaveText('$2,000.00');
});

test('takes an order from draft to closed with two payments', async ({
  page,
  device,
  account,
}) => {
  await launchAtOrder(device, account, { spaces: SPACES_OF_5000 });

  await page.getByRole('button', { name: 'Confirm order' }).click();
  await page.getByRole('button', { name: 'Mark as purchased' }).click();
  await submitPayment(page, '2500');
  await page.getByRole('button', { name: 'Start production' }).click();
  await page.getByRole('button', { name: 'Mark as installed' }).click();
  await submitPayment(page, '2500');
  await page.getByRole('button', { name: 'Close order' }).click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByTestId('order-read-only')).toBeVisible();
  await expect(page.getByTestId('payment-row')).toHaveCount(2);
  await expect(page.getByTestId('order-outstanding')).toHaveText('$0.00');
  await expect
    .poll(() => account.fetchRecords('orderStatus'))
    .toMatchObject([{ data: { status: 'closed' } }]);
  expect(await account.fetchRecords('customer')).toMatchObject([
    { data: { type: 'purchased' } },
  ]);
});

test('returns to a calculated line after its product gains a roll width', async ({
  page,
  device,
  account,
}) => {
  const data = buildProductData({ rollWidthM: null });
  const id = await account.saveRecord('product', data);
  await launchAtOrder(device, account, {
    spaces: buildCurtainSpaces(createProductSnapshot({ id, data })),
  });

  await page.getByRole('button', { name: 'Edit product' }).click();
  await page.getByRole('textbox', { name: 'Roll width' }).fill('1.4');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('row-main')).toContainText('15.0 m');
});

test('enlarges the quote to twice its width on a phone', async ({
  page,
  device,
  account,
}) => {
  await launchAtOrder(device, account, { spaces: SPACES_OF_5000 });
  await openQuote(page);
  await expect(page.getByTestId('quote-page')).toHaveCSS('width', '358px');

  await page.getByTestId('quote-zoom').click();

  await expect(page.getByTestId('quote-page')).toHaveCSS('width', '720px');
});

test.describe('on a tablet', () => {
  test.use({ deviceName: 'tablet' });

  test('prints the live quote on an A4 page', async ({
    page,
    device,
    account,
  }) => {
    await launchAtOrder(device, account, {
      spaces: buildCurtainSpaces(buildProductSnapshot()),
    });

    await page.getByTestId('line-width').fill('2,1');
    await expect(page.getByTestId('quote-page')).toHaveAccessibleName(
      /9.0 m, 48.00, 432.00/,
    );
    await page.getByTestId('quote-print').click();

    const { files } = await device.waitForSystemAction('print');
    expect(await sharp(files[0].bytes).metadata()).toMatchObject({
      width: 2480,
      height: 3505,
    });
  });
});

test('bills a room once when it is sent to an order twice', async ({
  page,
  device,
  account,
}) => {
  const linen = buildProductSnapshot({ price: null });
  const layers = [
    buildCurtainLayer({
      productSnapshots: [{ ...linen, libraryItemId: linen.productId }],
    }),
  ];
  const photoKey = await account.uploadImage(ROOM_PHOTO_PATH);
  await account.saveRecord('scheme', buildSchemeData({ photoKey, layers }));
  await device.launchApp(account);
  await openSchemeInEditor(page, 'Living room');

  await page.getByTestId('editor-to-order').click();
  await page.getByTestId('customer-picker-search').fill('Mara Ellis');
  await page.getByTestId('customer-picker-create').click();
  await page.getByTestId('library-price-0').fill('10');
  await page.getByTestId('library-prices-submit').click();
  await page.getByTestId('line-width').fill('2.1');
  await page.getByTestId('order-screen').getByTestId('header-back').click();
  await page.getByTestId('editor-to-order').click();
  await page.getByTestId('order-destination-replace-0').click();

  await expect(page.getByTestId('order-total')).toHaveText('$90.00');
  await expect
    .poll(() => account.fetchRecords('order'))
    .toMatchObject([{ data: { spaces: [{ imageKey: expect.any(String) }] } }]);
  expect(await account.fetchRecords('product')).toHaveLength(1);
});
