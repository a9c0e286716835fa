import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { AccountSeeder } from '../dev/AccountSeeder';
import type {
  CurtainLayer,
  PhotoPoint,
  ProductSnapshot,
} from '../src/domain/records';
import { buildCurtainLayer } from '../src/testing/factories/curtainLayer';
import { buildSchemeData } from '../src/testing/factories/scheme';
import { expect, expectAccessible, test } from './support';
import {
  capturePhotoPixels,
  dragHandle,
  openSchemeInEditor,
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

async function expectSavedLayers(
  page: Page,
  account: AccountSeeder,
  expectedLayers: object[],
): Promise<void> {
  await page.getByTestId('tool-sheet-done').click();
  await page.getByTestId('editor-back').click();
  await expect
    .poll(async () => (await account.fetchRecords('scheme'))[0].data.layers)
    .toMatchObject(expectedLayers);
}

/** The library downloads in the background after sign-in. */
async function waitForLibrary(page: Page): Promise<void> {
  await page.getByTestId('tool-tab-fabric').click();
  await expect(page.getByTestId('curtain-fabrics')).toContainText('Oatmeal');
  await page.getByTestId('tool-tab-style').click();
}

let curtain: CurtainLayer;
let blueFabric: ProductSnapshot;

// One closed red panel covers x from 0.2 to 0.8 and y from 0.15 to 0.85; its leading edge is on the left.
test.beforeEach(async ({ page, device, account }) => {
  blueFabric = await seedPlainFabric(account, 'blue');
  curtain = buildCurtainLayer({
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
  await openSchemeInEditor(page, scheme.name);
  await page.getByTestId('tool-curtain').click();
});

test('a look sets the style and library fabrics in one tap', async ({
  page,
  account,
}) => {
  await waitForLibrary(page);

  await page.getByTestId('curtain-look-velvetSwag').click();

  await expect(page.getByTestId('tool-sheet-subtitle')).toContainText('sheer');
  await expectAccessible(page);
  await expectSavedLayers(page, account, [
    {
      params: {
        isTiedBack: true,
        main: { finish: 'velvet' },
        valance: { style: 'swag' },
      },
      productSnapshots: expect.arrayContaining([
        expect.objectContaining({ name: 'Forest velvet' }),
      ]),
    },
  ]);
});

test('the curtain opens while its slider is held', async ({ page }) => {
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
  await page.getByTestId('tool-tab-join').click();
  await page.getByTestId('curtain-join-border').click();
  await page.getByTestId('curtain-band-0').click();
  await page.getByTestId(`product-option-${blueFabric.productId}`).click();

  await dragHandle(page, 'curtain-join-handle-0', { x: 0.5, y: 0.3 });

  expect(
    await captureHues(page, [
      { x: 0.46, y: 0.6 },
      { x: 0.54, y: 0.6 },
    ]),
  ).toEqual(['blue', 'red']);
});

test('cloth follows points that are added to and removed from the outline', async ({
  page,
}) => {
  await page.getByTestId('tool-tab-fit').click();
  await page.getByTestId('curtain-section-shape').click();
  await page.getByTestId('curtain-shape-gable').click();

  await page.getByTestId('curtain-outline-point-0').click();
  await expect(page.getByTestId(/^curtain-outline-point/)).toHaveCount(4);
  await dragHandle(page, 'curtain-outline-add-0', { x: 0.78, y: 0.15 });

  expect(
    await captureHues(page, [
      { x: 0.25, y: 0.42 },
      { x: 0.7, y: 0.24 },
    ]),
  ).toEqual(['grey', 'red']);
});

test('a bay side shares its corners and its track with the centre', async ({
  page,
  account,
}) => {
  await page.getByTestId('tool-tab-fit').click();
  await page.getByTestId('curtain-section-bay').click();

  await page.getByTestId('curtain-bay-left').click();

  await expect(page.getByTestId('tool-sheet-title')).toHaveText('Bay left');
  const [topLeft, , , bottomLeft] = curtain.corners;
  await expectSavedLayers(page, account, [
    { params: { hardware: 'track' } },
    { params: { hardware: 'track' }, corners: [{}, topLeft, bottomLeft, {}] },
  ]);
});
