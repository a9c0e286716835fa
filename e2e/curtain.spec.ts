import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { AccountSeeder } from '../dev/AccountSeeder';
import type { PhotoPoint, ProductSnapshot } from '../src/domain/records';
import { buildCurtainLayer } from '../src/testing/factories/curtainLayer';
import { buildSchemeData } from '../src/testing/factories/scheme';
import { expect, expectAccessible, test } from './support';
import {
  capturePhotoPixels,
  dragHandle,
  openLatestScheme,
  pressControls,
} from './support/editor';
import { seedFabric } from './support/seedEditorRoom';

const PHOTO_SIZE = { width: 480, height: 360 };

function createPlainImage(background: string): Promise<Buffer> {
  return sharp({ create: { ...PHOTO_SIZE, channels: 3, background } })
    .png()
    .toBuffer();
}

async function seedPlainFabric(
  account: AccountSeeder,
  color: string,
): Promise<ProductSnapshot> {
  return seedFabric(account, await createPlainImage(color), { name: color });
}

async function captureHues(
  page: Page,
  points: PhotoPoint[],
): Promise<string[]> {
  const { getColor } = await capturePhotoPixels(page);
  return points.map(getColor).map(([red, , blue]) => {
    if (Math.abs(red - blue) < 30) {
      return 'grey';
    }
    return red > blue ? 'red' : 'blue';
  });
}

/** The library downloads in the background after sign-in. */
async function waitForLibrary(page: Page): Promise<void> {
  await pressControls(page, 'tool-tab-fabric');
  await expect(page.getByTestId('curtain-fabrics')).toContainText('Oatmeal');
}

let blueFabric: ProductSnapshot;

// One closed red panel covers x from 0.2 to 0.8 and y from 0.15 to 0.85; its leading edge is on the left.
test.beforeEach(async ({ page, device, account }) => {
  blueFabric = await seedPlainFabric(account, 'blue');
  const curtain = buildCurtainLayer({
    productSnapshots: [await seedPlainFabric(account, 'red')],
    params: { arrangement: 'right', opening: 0 },
  });
  const scheme = buildSchemeData({
    photoKey: await account.uploadImage(await createPlainImage('#aaa')),
    photoWidthPx: PHOTO_SIZE.width,
    photoHeightPx: PHOTO_SIZE.height,
    layers: [curtain],
  });
  await account.saveRecord('scheme', scheme);
  await device.launchApp(account);
  await openLatestScheme(page);
  await pressControls(page, 'tool-curtain');
});

test('a look dresses the window in library fabrics in one tap', async ({
  page,
}) => {
  await waitForLibrary(page);

  await pressControls(page, 'tool-tab-style', 'curtain-look-hotelBorder');

  await expect(page.getByTestId('tool-sheet-subtitle')).toHaveText(
    /^Wave.+m main.+m sheer$/,
  );
  await expectAccessible(page);
});

test('the curtain opens while its slider is held', async ({ page }) => {
  await pressControls(page, 'curtain-section-hanging');
  const slider = page.getByTestId('curtain-opening');
  await slider.hover({ position: { x: 12, y: 20 } });
  const { x, y, width } = (await slider.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width, y + 20, { steps: 3 });

  await expect
    .poll(() =>
      captureHues(page, [
        { x: 0.5, y: 0.7 },
        { x: 0.72, y: 0.7 },
      ]),
    )
    .toEqual(['grey', 'red']);
});

test('a dragged join widens the border', async ({ page }) => {
  await pressControls(
    page,
    'tool-tab-join',
    'curtain-join-border',
    'curtain-band-0',
    `product-option-${blueFabric.productId}`,
  );

  await dragHandle(page, 'curtain-join-handle-0', { x: 0.5, y: 0.3 });

  expect(
    await captureHues(page, [
      { x: 0.46, y: 0.6 },
      { x: 0.54, y: 0.6 },
    ]),
  ).toEqual(['blue', 'red']);
});

test('cloth follows an edited outline', async ({ page }) => {
  await pressControls(
    page,
    'tool-tab-fit',
    'curtain-section-shape',
    'curtain-shape-gable',
  );

  await pressControls(page, 'curtain-outline-point-0');
  await dragHandle(page, 'curtain-outline-add-0', { x: 0.78, y: 0.15 });

  expect(
    await captureHues(page, [
      { x: 0.25, y: 0.42 },
      { x: 0.7, y: 0.24 },
    ]),
  ).toEqual(['grey', 'red']);
});
