import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import { buildItemLine, buildSpace } from '../../src/testing/factories/order';
import { buildProductSnapshot } from '../../src/testing/factories/product';
import { captureScreenshot, test } from '../support';
import type { Device } from '../support/Device';
import { BUILD_DIRECTORY } from '../../dev/scripts/environment';
import {
  openOrder,
  openQuote,
  seedOrder,
  type OrderSeed,
} from '../support/orders';
import { seedSettings, uploadLogo, uploadSampleRoom } from './orderSamples';

const TERMS =
  'A 50% deposit confirms your order, with the balance due on fitting. Made-to-measure goods take four to six weeks. This quote is valid for 30 days.';
const ROWS_PER_ROOM = 6;
// Software WebGL takes seconds for each page.
const EXPORT_TIMEOUT_MS = 100_000;

/** Captures the quote on screen, and writes each shared page beside that screenshot. */
async function captureQuote(
  device: Device,
  account: AccountSeeder,
  name: string,
  order: OrderSeed,
): Promise<void> {
  const { page } = device;
  await seedOrder(account, order);
  await device.launchApp(account);
  await openOrder(page, order.customerName);
  await openQuote(page);
  await page.getByTestId('quote-missing-images').waitFor({ state: 'detached' });
  await captureScreenshot(page, name);

  page.setDefaultTimeout(EXPORT_TIMEOUT_MS);
  await page.getByTestId('quote-share').click();
  const { files } = await device.waitForSystemAction('share');
  const outputDirectory = join(
    BUILD_DIRECTORY,
    'screenshots',
    test.info().project.name,
  );
  for (const [index, { bytes }] of files.entries()) {
    await writeFile(
      join(outputDirectory, `${name}-shared-${index + 1}.png`),
      bytes,
    );
  }
}

for (const rowCount of [1, 12, 80]) {
  for (const hasImages of [true, false]) {
    const name = `quote-${rowCount}-rows-${
      hasImages ? 'with' : 'without'
    }-images`;
    test(name, async ({ device, account }) => {
      const { buildRoom } = await uploadSampleRoom(account);
      const picture = hasImages ? {} : { imageKey: null };
      const spaces = Array.from(
        { length: Math.floor(rowCount / ROWS_PER_ROOM) },
        (_value, index) =>
          buildRoom({ ...picture, name: `Bedroom ${index + 1}` }),
      );
      const itemLines = Array.from({ length: rowCount % ROWS_PER_ROOM }, () =>
        buildItemLine(),
      );
      spaces.push(
        buildRoom({ ...picture, curtainLines: [], wallLines: [], itemLines }),
      );
      await seedSettings(account, {
        terms: TERMS,
        logoKey: hasImages ? await uploadLogo(account) : null,
      });

      await captureQuote(device, account, name, {
        spaces,
        discount: '10',
        taxRate: '0.21',
        paymentAmounts: ['50'],
      });
    });
  }
}

test('a quote with long names, markup characters and Chinese', async ({
  device,
  account,
}) => {
  const product = buildProductSnapshot({
    model: 'HW-2027/0114-OAT-DOUBLE-WIDTH',
  });
  const itemLines = [
    buildItemLine({
      name: 'Hand-woven Belgian linen with an embroidered leading edge',
      product,
      unit: 'm',
      quantity: '1250.5',
      unitPrice: '12999.99',
      note: 'Delivered in two batches from one dye lot.',
    }),
    buildItemLine({ name: '亚麻窗帘 <b>&', unit: 'set', quantity: '2' }),
  ];
  await seedSettings(account, {
    businessName: 'Featherstonehaugh & Daughters <b> Fine Soft Furnishings Ltd',
    contact:
      '14 Orchard Lane, Little Missenden\nstudio@example.com · 01494 555 0142',
    logoKey: await uploadLogo(account),
    terms: Array(9).fill(TERMS).join('\n'),
  });

  await captureQuote(device, account, 'quote-long-names', {
    customerName: '王芳 <b>& Alexandria Featherstonehaugh-Cholmondeley',
    spaces: [
      buildSpace({
        name: '客厅 and the long south-facing gallery on the second floor',
        itemLines,
      }),
    ],
  });
});

test('a zoomed quote', async ({ page, device, account }) => {
  test.skip(device.isTablet, 'A tablet shows the quote at its full width');
  const { buildRoom } = await uploadSampleRoom(account);
  await seedSettings(account, { terms: TERMS });
  await seedOrder(account, { spaces: [buildRoom({ name: 'New room' })] });
  await device.launchApp(account);
  await openOrder(page);
  await openQuote(page);
  await page.getByTestId('quote-missing-images').waitFor({ state: 'detached' });
  await captureScreenshot(page, 'quote-unnamed-room');

  await page.getByTestId('quote-zoom').click();
  await page.getByTestId('quote-screen').hover();
  await page.mouse.wheel(0, 400);
  await page.mouse.wheel(400, 0);
  await captureScreenshot(page, 'quote-zoomed');
});
