import type { Page } from '@playwright/test';
import type { PhotoPoint } from '../src/domain/records';
import { expect, expectAccessible, test } from './support';
import {
  capturePhotoPixels,
  dragHandle,
  pressControls,
} from './support/editor';
import { fillNameAndPrice } from './support/products';
import { getTexturePath, seedSurfaceProduct } from './support/surfaces';
import { openWhiteRoom } from './support/whiteRoom';

const MIN_TINT = 25;

/** Classifies the colour at each point. The room's own wall is neutral. */
async function readTints(page: Page, points: PhotoPoint[]): Promise<string[]> {
  const pixels = await capturePhotoPixels(page);
  return points.map(point => {
    const [red, , blue] = pixels.getColor(point);
    if (Math.abs(red - blue) < MIN_TINT) {
      return 'neutral';
    }
    return red > blue ? 'warm' : 'cool';
  });
}

async function enterSize(
  page: Page,
  widthM: string,
  heightM: string,
): Promise<void> {
  await page.getByTestId('tool-tab-area').click();
  await page.getByTestId('size-width').fill(widthM);
  await page.getByTestId('size-height').fill(heightM);
}

test('a wall has a draggable join and a cut-out, and counts its rolls', async ({
  page,
  device,
  account,
}) => {
  const weaveId = await seedSurfaceProduct(account, 'indigo-grasscloth');
  await openWhiteRoom(device, account);
  const insideCutout = { x: 0.46, y: 0.42 };
  const besideCutout = { x: 0.62, y: 0.28 };

  await pressControls(
    page,
    'tool-wall',
    `product-option-${weaveId}`,
    'wall-add-band',
  );
  await dragHandle(page, 'wall-join-handle-0', { x: 0.65, y: 0.4 });
  await enterSize(page, '4', '2.6');
  await pressControls(page, 'area-add-cutout');

  expect(await readTints(page, [insideCutout, besideCutout])).toEqual([
    'neutral',
    'cool',
  ]);
  await expect(page.getByTestId('tool-sheet-subtitle')).toHaveText(
    '2 rolls · Indigo weave',
  );
  await expectAccessible(page);
});

test('a combined panel has a finish for each region', async ({
  page,
  device,
  account,
}) => {
  const hideId = await seedSurfaceProduct(account, 'cognac-leather');
  const plushId = await seedSurfaceProduct(account, 'teal-panel-velvet');
  await openWhiteRoom(device, account);

  await page.getByTestId('tool-panel').click();
  await enterSize(page, '3.4', '2');
  await pressControls(
    page,
    'tool-tab-finish',
    `product-option-${hideId}`,
    'panel-add-sides',
    `product-option-${plushId}`,
  );

  const points = [0.34, 0.5, 0.66].map(x => ({ x, y: 0.32 }));
  expect(await readTints(page, points)).toEqual(['cool', 'warm', 'cool']);
  await expect(page.getByTestId('tool-sheet-subtitle')).toHaveText(
    'Combined · 4.0 m² + 2.8 m² · Tan hide · Teal plush',
  );
});

test('"Photo finish" applies a new material photo to the panel', async ({
  page,
  device,
  account,
}) => {
  await openWhiteRoom(device, account);

  await pressControls(
    page,
    'tool-panel',
    'tool-tab-finish',
    'panel-products-add',
  );
  await device.pickFiles(
    page.getByTestId('add-product-choose-photo'),
    getTexturePath('teal-panel-velvet'),
  );
  await page.getByTestId('texture-mode-asShot').click();
  await page.getByTestId('texture-width').fill('0.3');
  await page.getByTestId('texture-submit').click();
  await fillNameAndPrice(page, 'Studio velvet', '80');
  await page.getByTestId('quick-product-submit').click();

  await expect(page.getByTestId('tool-sheet-subtitle')).toContainText(
    'Studio velvet',
  );
  await expect
    .poll(() => readTints(page, [{ x: 0.5, y: 0.32 }]))
    .toEqual(['cool']);
});

test('a tiled floor keeps its layout, size and grout, and counts its waste', async ({
  page,
  device,
  account,
}) => {
  const stoneId = await seedSurfaceProduct(account, 'nero-marble');
  await openWhiteRoom(device, account);

  await pressControls(
    page,
    'tool-hardFinish',
    'hard-finish-kind-tile',
    `product-option-${stoneId}`,
    'tool-tab-layout',
    'hard-finish-layout-diagonal',
    'tool-tab-pieces',
  );
  await page.getByTestId('hard-finish-pieceWidthM').fill('22,5');
  await page.getByTestId('grout-color-white').click();
  await expectAccessible(page);
  await enterSize(page, '5', '2');
  await expect(page.getByTestId('tool-sheet-subtitle')).toHaveText(
    'Diagonal · 11.0 m² · Black stone',
  );
  await page.getByTestId('tool-sheet-done').click();
  await page.getByTestId('editor-back').click();

  await expect
    .poll(async () => (await account.fetchRecords('scheme'))[0].data.layers)
    .toMatchObject([
      {
        kind: 'tile',
        params: {
          layout: 'diagonal',
          pieceWidthM: 0.225,
          groutColor: '#F2F0EB',
        },
      },
    ]);
});
