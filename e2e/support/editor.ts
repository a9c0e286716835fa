import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { Point } from '../../src/domain/geometry';
import type { PhotoPoint } from '../../src/domain/records';
import { toScreenPoint } from '../../src/screens/editor/canvas/viewport';

// The first move activates the gesture. Each later one draws a frame, which is slow without a GPU.
const DRAG_STEP_COUNT = 3;
const PINCH_STEP_COUNT = 8;
const LONG_PRESS_DURATION_MS = 500;
const RENDER_TIMEOUT_MS = 60_000;

export interface PhotoPixels {
  /** Returns red, green and blue at a point in fractions of the photo. */
  getColor(point: PhotoPoint): number[];
}

/** Waits until the canvas shows every committed edit and the photo has stopped moving. */
export async function waitForEditorFrame(page: Page): Promise<void> {
  const photo = page.getByTestId('editor-photo');
  let previousBox;
  let box = JSON.stringify(await photo.boundingBox());
  while (box !== previousBox) {
    await expect(photo).toHaveAttribute('aria-busy', 'false', {
      timeout: RENDER_TIMEOUT_MS,
    });
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() =>
            requestAnimationFrame(() => setTimeout(resolve, 50)),
          ),
        ),
    );
    previousBox = box;
    box = JSON.stringify(await photo.boundingBox());
  }
}

async function waitForSchemeImages(page: Page): Promise<void> {
  await waitForEditorFrame(page);
  await expect(
    page.getByTestId(/^editor-(status-missingPhoto|canvas-notice)$/),
  ).toHaveCount(0, { timeout: RENDER_TIMEOUT_MS });
  await waitForEditorFrame(page);
}

/** Opens a stored scheme from the Schemes tab. */
export async function openSchemeInEditor(
  page: Page,
  schemeName: string,
): Promise<void> {
  await page.getByTestId('tab-schemes').click();
  await page
    .getByTestId(/^scheme-(card|option)$/)
    .filter({ hasText: schemeName, visible: true })
    .first()
    .click();
  await page.getByTestId('scheme-open').click();
  await waitForSchemeImages(page);
}

/** Opens the most recently changed scheme from the Design tab. */
export async function openLatestScheme(page: Page): Promise<void> {
  await page.getByTestId('continue-scheme').first().click();
  await waitForSchemeImages(page);
}

/** Presses each control in turn, then waits for the photo and the thumbnails. */
export async function pressControls(
  page: Page,
  ...testIDs: string[]
): Promise<void> {
  for (const testID of testIDs) {
    await page.getByTestId(testID).click();
  }
  await expect(
    page.getByTestId('tool-sheet').locator('[aria-busy="true"]'),
  ).toHaveCount(0, { timeout: RENDER_TIMEOUT_MS });
  await waitForEditorFrame(page);
  await expect(page.getByTestId('editor-canvas-notice')).toHaveCount(0);
}

async function findScreenPoints(
  page: Page,
  points: PhotoPoint[],
): Promise<Point[]> {
  await waitForEditorFrame(page);
  const photoBox = (await page.getByTestId('editor-photo').boundingBox())!;
  return points.map(point => toScreenPoint(point, photoBox));
}

/** Drags a handle to a point of the photo and keeps holding it. */
export async function holdHandleAt(
  page: Page,
  testID: string,
  point: PhotoPoint,
): Promise<void> {
  const [end] = await findScreenPoints(page, [point]);
  await page.getByTestId(testID).hover();
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
}

export async function dragHandle(
  page: Page,
  testID: string,
  point: PhotoPoint,
): Promise<void> {
  await holdHandleAt(page, testID, point);
  await page.mouse.up();
  await waitForEditorFrame(page);
}

/** Long-presses a row of the layers panel, drags it down by `offsetPt` and keeps holding it. */
export async function holdLayerRowAt(
  page: Page,
  layerId: string,
  offsetPt: number,
): Promise<void> {
  const row = page.getByTestId(`sortable-row-${layerId}`);
  const box = (await row.boundingBox())!;
  const [x, y] = [box.x + box.width / 3, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await expect(row).toHaveCSS('z-index', '1');
  await page.mouse.move(x, y + offsetPt, { steps: DRAG_STEP_COUNT });
}

export async function dragOnPhoto(
  page: Page,
  path: PhotoPoint[],
): Promise<void> {
  const [start, ...laterPoints] = await findScreenPoints(page, path);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of laterPoints) {
    await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
  }
  await page.mouse.up();
  await waitForEditorFrame(page);
}

export async function tapPhoto(page: Page, point: PhotoPoint): Promise<void> {
  const [{ x, y }] = await findScreenPoints(page, [point]);
  await page.mouse.click(x, y);
  await waitForEditorFrame(page);
}

/** Captures the screen, including any handles over the photo. */
export async function capturePhotoPixels(page: Page): Promise<PhotoPixels> {
  await waitForEditorFrame(page);
  const photoBox = (await page.getByTestId('editor-photo').boundingBox())!;
  const { data, info } = await sharp(await page.screenshot({ scale: 'css' }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    getColor: point => {
      const { x, y } = toScreenPoint(point, photoBox);
      const offset =
        (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
      return [...data.subarray(offset, offset + 3)];
    },
  };
}

/** Moves two fingers apart or together, above and below `center`. */
export async function pinchPhoto(
  page: Page,
  center: PhotoPoint,
  {
    startRadiusPt,
    endRadiusPt,
  }: { startRadiusPt: number; endRadiusPt: number },
): Promise<void> {
  const [{ x, y }] = await findScreenPoints(page, [center]);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const radius =
      startRadiusPt + ((endRadiusPt - startRadiusPt) * step) / PINCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x, y: y - radius },
        { id: 1, x, y: y + radius },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await waitForEditorFrame(page);
}
