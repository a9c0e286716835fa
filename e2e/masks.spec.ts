import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createRectangleQuad } from '../src/domain/geometry';
import type { PhotoPoint } from '../src/domain/records';
import { buildCurtainLayer } from '../src/testing/factories/curtainLayer';
import { buildWallLayer } from '../src/testing/factories/surfaceLayers';
import { expect, expectAccessible, test } from './support';
import {
  capturePhotoPixels,
  dragHandle,
  dragOnPhoto,
  openLatestScheme,
  pressControls,
  tapPhoto,
} from './support/editor';
import { seedFabric } from './support/seedEditorRoom';
import { openWhiteRoom, saveAndFetchLayers } from './support/whiteRoom';

// Points of the seeded room, in which nothing is blue.
const WALL = { x: 0.62, y: 0.33 };
const ABOVE_LAMP = { x: 0.83, y: 0.28 };
const SOFA = { x: 0.54, y: 0.64 };
const LAMPSHADE = { x: 0.82, y: 0.43 };

function createBlueSwatch(): Promise<Buffer> {
  return sharp({
    create: { width: 32, height: 32, channels: 3, background: '#1030E0' },
  })
    .png()
    .toBuffer();
}

/** Returns whether the blue layer shows at each point. */
async function readCoverage(
  page: Page,
  points: PhotoPoint[],
): Promise<boolean[]> {
  const pixels = await capturePhotoPixels(page);
  return points.map(point => {
    const [red, , blue] = pixels.getColor(point);
    return blue > 1.15 * red;
  });
}

test('a wall that is dragged over a lamp keeps the furniture in front automatically', async ({
  page,
  device,
  account,
}) => {
  const productSnapshots = [
    await seedFabric(account, await createBlueSwatch()),
  ];
  await openWhiteRoom(device, account, [
    buildWallLayer({ productSnapshots, isMaskAutomatic: true }),
  ]);

  await pressControls(page, 'tool-wall');
  await dragHandle(page, 'corner-handle-1', { x: 0.92, y: 0.18 });

  expect(await readCoverage(page, [WALL, ABOVE_LAMP, SOFA, LAMPSHADE])).toEqual(
    [true, true, false, false],
  );
});

test('a rough stroke, a brush, an eraser and a shape correct a curtain’s mask, which syncs', async ({
  page,
  device,
  secondDevice,
  account,
}) => {
  await openWhiteRoom(device, account, [
    buildCurtainLayer({
      corners: createRectangleQuad({
        x: 0.3,
        y: 0.15,
        width: 0.6,
        height: 0.7,
      }),
      productSnapshots: [await seedFabric(account, await createBlueSwatch())],
      params: { opening: 0 },
    }),
  ]);
  await pressControls(
    page,
    'tool-curtain',
    'tool-sheet-menu',
    'layer-menu-keep-in-front',
  );
  await expectAccessible(page);

  await dragOnPhoto(page, [
    { x: 0.44, y: 0.66 },
    { x: 0.62, y: 0.78 },
  ]);
  expect(await readCoverage(page, [WALL, SOFA])).toEqual([true, false]);

  await pressControls(page, 'mask-tool-brush');
  await dragOnPhoto(page, [
    { x: 0.4, y: WALL.y },
    { x: 0.7, y: WALL.y },
  ]);
  await pressControls(page, 'mask-tool-eraser');
  await tapPhoto(page, WALL);
  expect(await readCoverage(page, [WALL])).toEqual([true]);
  await pressControls(page, 'editor-undo');
  expect(await readCoverage(page, [WALL])).toEqual([false]);

  await pressControls(page, 'mask-tool-polygon');
  await tapPhoto(page, { x: 0.82, y: 0.3 });
  await tapPhoto(page, { x: 0.89, y: 0.5 });
  await tapPhoto(page, { x: 0.74, y: 0.5 });
  await pressControls(page, 'mask-close-polygon', 'tool-sheet-done');
  const [curtain] = await saveAndFetchLayers(page, account);
  expect(curtain.maskStrokes.map(({ tool }) => tool)).toEqual([
    'selectObject',
    'brush',
    'polygon',
  ]);

  await secondDevice.launchApp(account);
  await openLatestScheme(secondDevice.page);
  const uncorrected = { x: 0.4, y: 0.47 };
  expect(
    await readCoverage(secondDevice.page, [SOFA, WALL, LAMPSHADE, uncorrected]),
  ).toEqual([false, false, false, true]);
});
