import type { Page } from '@playwright/test';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import type { SchemeData } from '../../src/domain/records';
import { buildCustomerData } from '../../src/testing/factories/customer';
import { buildEightLayers } from '../../src/testing/factories/eightLayers';
import { buildSettings } from '../../src/testing/factories/settings';
import { expect, ROOM_PHOTO_PATH, test } from '../support';
import {
  holdHandleAt,
  openSchemeInEditor,
  tapPhoto,
  waitForEditorFrame,
} from '../support/editor';
import { seedSofaPhoto } from '../support/furniture';
import {
  getSwatchPath,
  seedEditorRoom,
  seedFabric,
} from '../support/seedEditorRoom';
import { printResult } from './printResult';

const IDLE_DURATION_MS = 3000;
const OPEN_COUNT = 30;
const OPEN_TIMEOUT_MS = 30_000;
const MAX_TAP_COUNT = 14;

/** Runs in the page before the app. It counts through React's DevTools hook, WebGL and the DOM. */
function installCounters(): void {
  const counters = { commits: 0, redraws: 0, taps: 0 };
  const { clear } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.clear = function countClear(mask) {
    counters.redraws++;
    clear.call(this, mask);
  };
  document.addEventListener('pointerdown', () => counters.taps++, true);
  Object.assign(window, {
    counters,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => counters.commits++,
    },
  });
}

/** Runs in the page. It records every image that CanvasKit creates, inside or outside the app's cache. */
function trackSkiaImages(): void {
  window.skiaImages = [];
  for (const [owner, method] of [
    [CanvasKit, 'MakeImage'],
    [CanvasKit, 'MakeImageFromEncoded'],
    [CanvasKit.Surface.prototype, 'makeImageSnapshot'],
  ]) {
    const createImage = owner[method];
    owner[method] = function trackImage(...args) {
      const image = createImage.apply(this, args);
      window.skiaImages.push(image);
      return image;
    };
  }
}

async function countDuring(
  page: Page,
  counter: 'commits' | 'redraws' | 'taps',
  action: () => Promise<unknown>,
): Promise<number> {
  await page.evaluate(name => (window.counters[name] = 0), counter);
  await action();
  return page.evaluate(name => window.counters[name], counter);
}

async function seedFurnishedRoom(account: AccountSeeder): Promise<SchemeData> {
  const layers = buildEightLayers(
    await seedFabric(account, getSwatchPath('linen')),
    await seedSofaPhoto(account),
  );
  return (await seedEditorRoom(account, { layers })).scheme;
}

test.beforeEach(({ page }) => page.addInitScript(installCounters));

test('dragging a corner', async ({ page, device, account }) => {
  const scheme = await seedFurnishedRoom(account);
  await device.launchApp(account);
  await openSchemeInEditor(page, scheme.name);
  // A sync would commit its status badge during the measurement.
  await device.setCondition('offline');
  await page.getByTestId('tool-curtain').click();
  await page.getByTestId('corner-handle-2').hover();
  await waitForEditorFrame(page);
  await page.waitForTimeout(IDLE_DURATION_MS);

  const idleRedrawCount = await countDuring(page, 'redraws', () =>
    page.waitForTimeout(IDLE_DURATION_MS),
  );
  const dragCommitCount = await countDuring(page, 'commits', () =>
    holdHandleAt(page, 'corner-handle-2', { x: 0.9, y: 0.9 }),
  );
  await page.mouse.up();
  await waitForEditorFrame(page);

  const { commits, redraws } = await page.evaluate(() => window.counters);
  expect(
    Math.min(commits, redraws),
    'both counters see the release',
  ).toBeGreaterThan(0);
  printResult('React commits while a corner is dragged', dragCommitCount, 0);
  printResult('Editor redraws while idle', idleRedrawCount, 0);
});

test('dragging furniture', async ({ page, device, account }) => {
  const scheme = await seedFurnishedRoom(account);
  await device.launchApp(account);
  await openSchemeInEditor(page, scheme.name);
  await device.setCondition('offline');
  await tapPhoto(page, { x: 0.5, y: 0.78 });
  await page.waitForTimeout(IDLE_DURATION_MS);
  const handleBox = (await page
    .getByTestId('furniture-rotate-handle')
    .boundingBox())!;

  const commitCount = await countDuring(page, 'commits', async () => {
    await page.mouse.move(handleBox.x - 20, handleBox.y + 50);
    await page.mouse.down();
    await page.mouse.move(handleBox.x - 60, handleBox.y, { steps: 5 });
  });
  await page.mouse.up();

  await expect(page.getByTestId('editor-undo')).toBeEnabled();
  printResult('React commits while furniture is dragged', commitCount, 0);
});

test('opening and closing the editor', async ({ page, device, account }) => {
  test.setTimeout(OPEN_COUNT * OPEN_TIMEOUT_MS);
  const scheme = await seedFurnishedRoom(account);
  await device.launchApp(account);
  await openSchemeInEditor(page, scheme.name);
  await page.getByTestId('editor-back').click();
  await page.evaluate(trackSkiaImages);

  for (let count = 0; count < OPEN_COUNT; count++) {
    await page.getByTestId('scheme-open').click();
    await waitForEditorFrame(page);
    await page.getByTestId('editor-back').click();
  }
  await page.waitForTimeout(IDLE_DURATION_MS);

  const deletedFlags = await page.evaluate(() =>
    window.skiaImages.map(image => image.isDeleted()),
  );
  expect(deletedFlags.length).toBeGreaterThan(OPEN_COUNT);
  printResult(
    `Skia images left after opening the editor ${OPEN_COUNT} times`,
    deletedFlags.filter(isDeleted => !isDeleted).length,
    0,
  );
});

test('from the Design tab to a shared quote', async ({
  page,
  device,
  account,
}) => {
  const fabric = await seedFabric(account, getSwatchPath('linen'));
  await account.saveRecord('customer', buildCustomerData());
  await account.saveRecord(
    'settings',
    buildSettings({ businessName: 'Alder & Loom' }),
    account.userId,
  );
  await device.launchApp(account);

  const tapCount = await countDuring(page, 'taps', async () => {
    await device.pickFiles(
      page.getByTestId('design-choose-photo'),
      ROOM_PHOTO_PATH,
    );
    await page.getByTestId('tool-curtain').click();
    await page.getByTestId('tool-tab-fabric').click();
    await page.getByTestId(`product-option-${fabric.productId}`).click();
    await page.getByTestId('tool-tab-fit').click();
    await page.getByTestId('size-width').click();
    await page.getByTestId('size-width').fill('3');
    await page.getByTestId('size-height').click();
    await page.getByTestId('size-height').fill('2.7');
    await page.getByTestId('tool-sheet-done').click();
    await page.getByTestId('editor-to-order').click();
    await page.getByTestId('customer-picker-row').click();
    await page.getByTestId('order-view-quote').click();
    await page.getByTestId('quote-share').click();
    await device.waitForSystemAction('share');
  });

  // The page does not see the tap that chooses the photo in the system's picker.
  printResult(
    'Taps from the Design tab to a shared curtain quote',
    tapCount + 1,
    MAX_TAP_COUNT,
  );
});
