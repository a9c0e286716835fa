import { calculateCenter } from '../src/domain/geometry';
import { getFurnitureBox } from '../src/domain/furniture/furnitureBox';
import { getPhotoSize } from '../src/domain/layers';
import type { FurnitureLayer } from '../src/domain/records';
import { buildSchemeData } from '../src/testing/factories/scheme';
import { expect, expectAccessible, test } from './support';
import {
  capturePhotoPixels,
  dragHandle,
  dragOnPhoto,
  pinchPhoto,
  pressControls,
  waitForEditorFrame,
} from './support/editor';
import { findLibraryItem, seedSofaPhoto } from './support/furniture';
import { openWhiteRoom, saveAndFetchLayers } from './support/whiteRoom';

const PHOTO_SIZE = getPhotoSize(buildSchemeData());
/** Where the first piece of a room starts. */
const FIRST_PIECE = { x: 0.5, y: 0.79 };

function isGreen([red, green]: number[]): boolean {
  return green > red;
}

test('an own photo is cut out, corrected, copied and priced by the number placed', async ({
  page,
  device,
  account,
}) => {
  const sofa = await seedSofaPhoto(account);
  await openWhiteRoom(device, account);
  const aboveSofa = { x: 0.62, y: 0.58 };
  const wallColor = (await capturePhotoPixels(page)).getColor(aboveSofa);

  await pressControls(
    page,
    'tool-furniture',
    `product-option-${sofa.productId}`,
  );
  const pixels = await capturePhotoPixels(page);
  expect(isGreen(pixels.getColor(FIRST_PIECE))).toBe(true);
  expect(Math.abs(pixels.getColor(aboveSofa)[0] - wallColor[0])).toBeLessThan(
    8,
  );
  await expectAccessible(page);

  await pressControls(
    page,
    'tool-tab-options',
    'furniture-edit-cutout',
    'mask-tool-eraser',
  );
  const box = (await page.getByTestId('cutout-picture').boundingBox())!;
  await page.mouse.click(box.x + box.width / 4, box.y + box.height / 2);
  await waitForEditorFrame(page);
  await pressControls(
    page,
    'tool-sheet-done',
    'tool-tab-arrange',
    'furniture-duplicate',
    'furniture-flip',
    'furniture-backward',
  );

  const [copy, original] = (await saveAndFetchLayers(
    page,
    account,
  )) as FurnitureLayer[];
  await expect(page.getByTestId('editor-to-order')).toContainText('$1,800.00');
  expect([copy.params.isFlipped, original.params.isFlipped]).toEqual([
    true,
    false,
  ]);
  expect(copy.params).toMatchObject({
    cutoutKey: expect.stringMatching(/\.png$/),
    cutoutStrokes: [
      {
        tool: 'eraser',
        points: [{ x: expect.closeTo(0.25, 1), y: expect.closeTo(0.5, 1) }],
      },
    ],
  });
});

test('a library piece is moved, pinched and turned', async ({
  page,
  device,
  account,
}) => {
  await openWhiteRoom(device, account);
  await pressControls(
    page,
    'tool-furniture',
    `product-option-${findLibraryItem('forest-velvet-sofa').id}`,
    'tool-tab-arrange',
  );
  const center = { x: 0.5, y: 0.4 };
  const getHandleX = async () =>
    (await page.getByTestId('furniture-scale-handle').boundingBox())!.x;

  await dragOnPhoto(page, [FIRST_PIECE, center]);
  const startX = await getHandleX();
  await pinchPhoto(page, center, { startRadiusPt: 20, endRadiusPt: 50 });
  const pinchedX = await getHandleX();
  await dragHandle(page, 'furniture-scale-handle', { x: 0.68, y: 0.52 });
  const scaledX = await getHandleX();
  await dragHandle(page, 'furniture-rotate-handle', { x: 0.8, y: 0.4 });

  expect(pinchedX).toBeGreaterThan(startX);
  expect(scaledX).toBeLessThan(startX);
  const [sofa] = (await saveAndFetchLayers(page, account)) as FurnitureLayer[];
  expect(calculateCenter(sofa.corners).y).toBeLessThan(0.5);
  expect(getFurnitureBox(sofa, PHOTO_SIZE).rotationRadians).toBeGreaterThan(
    0.2,
  );
});
