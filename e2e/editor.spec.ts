import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  createHomography,
  createRectangleQuad,
  projectPoint,
  type Quad,
} from '../src/domain/geometry';
import { buildCurtainLayer } from '../src/testing/factories/curtainLayer';
import { buildProductSnapshot } from '../src/testing/factories/product';
import { buildSchemeData } from '../src/testing/factories/scheme';
import { expect, expectAccessible, test } from './support';
import type { Device } from './support/Device';
import {
  capturePhotoPixels,
  dragHandle,
  dragOnPhoto,
  holdLayerRowAt,
  openLatestScheme,
  pinchPhoto,
  tapPhoto,
  type PhotoPixels,
} from './support/editor';
import { seedFabric } from './support/seedEditorRoom';

const LEFT_CURTAIN = buildCurtainLayer({
  name: 'Left window',
  corners: createRectangleQuad({ x: 0.1, y: 0.2, width: 0.3, height: 0.6 }),
  productSnapshots: [buildProductSnapshot()],
});
const RIGHT_CURTAIN = buildCurtainLayer({
  name: 'Right window',
  z: 1,
  corners: createRectangleQuad({ x: 0.6, y: 0.2, width: 0.3, height: 0.6 }),
});

function renderSvg(
  width: number,
  height: number,
  shapes: string,
): Promise<Buffer> {
  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`),
  )
    .png()
    .toBuffer();
}

function createGreyPhoto(): Promise<Buffer> {
  return renderSvg(600, 400, '<rect width="600" height="400" fill="#bbb"/>');
}

function classifyColor([red, green, blue]: number[]): 'red' | 'blue' | 'grey' {
  if (Math.max(red, blue) - green < 25) {
    return 'grey';
  }
  return red > blue ? 'red' : 'blue';
}

/** Returns where the stripe changes down one line of `quad`, as fractions of the quad's height. */
function findStripeEdges(pixels: PhotoPixels, quad: Quad, x: number): number[] {
  const fractions = Array.from(
    { length: 85 },
    (_item, index) => 0.08 + index / 100,
  );
  const stripes = fractions.map(y =>
    classifyColor(
      pixels.getColor(projectPoint(createHomography(quad), { x, y })),
    ),
  );
  expect(stripes).not.toContain('grey');
  return fractions.filter(
    (_y, index) => index > 0 && stripes[index] !== stripes[index - 1],
  );
}

async function hasStoredDraft(page: Page): Promise<boolean> {
  const storage = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(storage).includes('draft:');
}

async function startDesignOnGreyPhoto(device: Device): Promise<void> {
  await device.pickFiles(device.page.getByTestId('design-choose-photo'), {
    name: 'room.png',
    mimeType: 'image/png',
    buffer: await createGreyPhoto(),
  });
}

test('acceptance 3: a striped fabric follows the dragged quad, and the saved scheme is listed with a thumbnail', async ({
  page,
  device,
  account,
}) => {
  const quad: Quad = [
    { x: 0.12, y: 0.08 },
    { x: 0.62, y: 0.3 },
    { x: 0.62, y: 0.76 },
    { x: 0.12, y: 0.92 },
  ];
  const stripes = await renderSvg(
    64,
    64,
    '<rect width="64" height="64" fill="#00f"/><rect width="64" height="32" fill="#f00"/>',
  );
  const fabric = await seedFabric(account, stripes, {
    textureWidthM: '1',
    textureHeightM: '1',
  });
  await device.launchApp(account);
  await startDesignOnGreyPhoto(device);

  await page.getByTestId('tool-curtain').click();
  for (const [index, corner] of quad.entries()) {
    await dragHandle(page, `corner-handle-${index}`, corner);
  }
  await page.getByTestId('tool-tab-fabric').click();
  await page.getByTestId(`product-option-${fabric.productId}`).click();
  await page.getByTestId('tool-sheet-done').click();

  // Stripes of 0.5 m divide the estimated 2.5 m drop into fifths, at the near and the far edge.
  const expectedEdges = [0.2, 0.4, 0.6, 0.8].map(edge =>
    expect.closeTo(edge, 1),
  );
  await expect(page.getByTestId('editor-canvas-notice')).toBeHidden();
  const pixels = await capturePhotoPixels(page);
  expect(findStripeEdges(pixels, quad, 0.12)).toEqual(expectedEdges);
  expect(findStripeEdges(pixels, quad, 0.92)).toEqual(expectedEdges);
  expect(classifyColor(pixels.getColor({ x: 0.6, y: 0.2 }))).toBe('grey');

  await page.getByTestId('editor-save').click();
  await page.getByTestId('save-scheme-name').fill('Striped study');
  await page.getByTestId('save-scheme-submit').click();
  await page.getByTestId('editor-back').click();
  await page.getByTestId('tab-schemes').click();

  const thumbnail = page
    .getByTestId('scheme-card')
    .filter({ hasText: 'Striped study' })
    .getByTestId('scheme-thumbnail');
  await expect(thumbnail.getByTestId('scheme-thumbnail-canvas')).toHaveCount(0);
  await expect(async () => {
    const bytes = await sharp(await thumbnail.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer();
    const colors = Array.from({ length: bytes.length / 3 }, (_item, index) =>
      classifyColor([...bytes.subarray(index * 3, index * 3 + 3)]),
    );
    expect(
      colors.filter(color => color === 'blue').length / colors.length,
    ).toBeGreaterThan(0.02);
  }).toPass();
});

test('a photo that is opened and left leaves no scheme and no draft', async ({
  page,
  device,
  account,
}) => {
  await device.launchApp(account);
  await startDesignOnGreyPhoto(device);

  await page.getByTestId('editor-back').click();

  await expect(page.getByTestId('continue-scheme')).toHaveCount(0);
  await page.getByTestId('tab-schemes').click();
  await expect(page.getByTestId('schemes-empty')).toBeVisible();
});

test.describe('with a saved scheme open', () => {
  test.beforeEach(async ({ page, device, account }) => {
    const photoKey = await account.uploadImage(await createGreyPhoto());
    const scheme = buildSchemeData({
      photoKey,
      photoWidthPx: 600,
      photoHeightPx: 400,
      thumbKey: photoKey,
      layers: [LEFT_CURTAIN, RIGHT_CURTAIN],
    });
    await account.saveRecord('scheme', scheme);
    await device.launchApp(account);
    await openLatestScheme(page);
  });

  test('a reload in the middle of editing continues from the autosaved draft', async ({
    page,
    device,
  }) => {
    await tapPhoto(page, { x: 0.25, y: 0.5 });
    await page.getByTestId('size-label-width').click();
    await page.getByTestId('size-width').fill('2,1');
    await expect(page.getByTestId('editor-estimate')).toHaveText('$432.00');
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await expect.poll(() => hasStoredDraft(page)).toBe(true);

    await device.launchApp();
    await page.getByTestId('continue-scheme').click();

    await expect(page.getByTestId('editor-to-order')).toContainText('$432.00');
  });

  test('a long press and a drag reorder the layers panel', async ({ page }) => {
    await page.getByTestId('editor-layers').click();

    await holdLayerRowAt(page, LEFT_CURTAIN.id, -40);
    await page.mouse.up();

    await expect(page.getByTestId('layer-row')).toHaveText([
      'Left window',
      'Right window',
    ]);
    await expectAccessible(page);
  });

  test('leaving saves a dragged layer and a corner snapped to its neighbour', async ({
    page,
    account,
  }) => {
    await tapPhoto(page, { x: 0.25, y: 0.5 });
    await dragOnPhoto(page, [
      { x: 0.2, y: 0.5 },
      { x: 0.3, y: 0.5 },
    ]);
    await dragHandle(page, 'corner-handle-1', { x: 0.585, y: 0.21 });

    await page.getByTestId('editor-back').click();

    await expect
      .poll(async () =>
        (
          await account.fetchRecords('scheme')
        )[0].data.layers[0].corners.slice(0, 2),
      )
      .toEqual([
        { x: expect.closeTo(0.2), y: expect.closeTo(0.2) },
        RIGHT_CURTAIN.corners[0],
      ]);
  });

  test('a pinch zooms the photo without editing the selected layer', async ({
    page,
  }) => {
    await tapPhoto(page, { x: 0.25, y: 0.5 });

    await pinchPhoto(
      page,
      { x: 0.25, y: 0.5 },
      { startRadiusPt: 15, endRadiusPt: 80 },
    );

    expect(
      (await page.getByTestId('editor-photo').boundingBox())!.width,
    ).toBeGreaterThan(1.5 * page.viewportSize()!.width);
    await expect(page.getByTestId('editor-undo')).toBeDisabled();
  });
});
