import type { Page } from '@playwright/test';
import { buildCustomerData } from '../../src/testing/factories/customer';
import { captureScreenshot, expect, ROOM_PHOTO_PATH, test } from '../support';
import {
  holdHandleAt,
  holdLayerRowAt,
  openSchemeInEditor,
  waitForEditorFrame,
} from '../support/editor';
import {
  getSwatchPath,
  seedEditorRoom,
  seedFabric,
} from '../support/seedEditorRoom';

async function pressAndCapture(
  page: Page,
  testID: string,
  name: string,
): Promise<void> {
  await page.getByTestId(testID).click();
  await waitForEditorFrame(page);
  await captureScreenshot(page, `editor-${name}`);
}

test('editing a scheme', async ({ page, device, account }) => {
  const customerId = await account.saveRecord('customer', buildCustomerData());
  const { schemeId, scheme, curtain } = await seedEditorRoom(account, {
    customerId,
  });
  await seedFabric(account, getSwatchPath('check'), {
    name: 'Sage check',
    price: '54',
  });
  await seedFabric(account, getSwatchPath('botanical'), {
    name: 'Garden',
    price: '96',
  });
  await device.launchApp(account);
  await openSchemeInEditor(page, scheme.name);
  await account.saveRecord('scheme', {
    ...scheme,
    name: 'Second option',
    parentSchemeId: schemeId,
  });
  await captureScreenshot(page, 'editor-overview');

  await pressAndCapture(page, 'editor-before-after', 'before');
  await page.getByTestId('tool-curtain').click();
  await pressAndCapture(page, 'tool-tab-fabric', 'sheet');
  await holdHandleAt(page, 'corner-handle-2', { x: 0.78, y: 0.84 });
  await captureScreenshot(page, 'editor-magnifier');
  await page.mouse.up();
  await page
    .getByTestId('tool-sheet-collapse')
    .click({ position: { x: 100, y: 8 } });
  await captureScreenshot(page, 'editor-sheet-collapsed');

  await page.getByTestId('size-label-width').click();
  await page.getByTestId('size-width').fill('3.3');
  await page.getByTestId('size-height').fill('242');
  await pressAndCapture(page, 'size-width', 'sizes');
  await page.getByTestId('tool-sheet-done').click();

  await pressAndCapture(page, 'tool-sheet-menu', 'layer-menu');
  await pressAndCapture(page, 'layer-rename', 'layer-rename');
  await page
    .getByTestId('layer-name')
    .fill('Picture window by the garden door');
  await page.getByTestId('layer-rename-sheet-submit').click();
  await page.getByTestId('tool-sheet-done').click();
  await page.getByTestId('tool-wall').click();
  await page.getByTestId('tool-sheet-done').click();
  if (!(await page.getByTestId('layers-panel').isVisible())) {
    await page.getByTestId('editor-layers').click();
  }
  await pressAndCapture(page, `layer-visibility-${curtain.id}`, 'layers');
  await page.getByTestId('editor-undo').click();
  await holdLayerRowAt(page, curtain.id, 36);
  await captureScreenshot(page, 'editor-layers-drag');
  await page.mouse.up();
  await expect(page.getByTestId('layer-row').first()).toHaveText('Wall');
  await page.getByTestId('editor-undo').click();

  await pressAndCapture(page, 'editor-menu', 'menu');
  await pressAndCapture(page, 'editor-menu-discard', 'discard');
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('editor-menu').click();
  await pressAndCapture(page, 'editor-menu-new-option', 'new-option');
});

test('the other orientation', async ({ page, device, account }) => {
  const { scheme } = await seedEditorRoom(account);
  await device.launchApp(account);
  await openSchemeInEditor(page, scheme.name);
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });

  await pressAndCapture(page, 'tool-curtain', 'rotated-sheet');
  await pressAndCapture(page, 'tool-sheet-done', 'rotated');
  await expect(page.getByTestId('tool-wall')).toBeVisible();
});

test('a new design', async ({ page, device, account }) => {
  await account.saveRecord('customer', buildCustomerData());
  await device.launchApp(account);
  await device.pickFiles(
    page.getByTestId('design-choose-photo'),
    ROOM_PHOTO_PATH,
  );
  await waitForEditorFrame(page);
  await captureScreenshot(page, 'editor-empty');

  await page.getByTestId('tool-curtain').click();
  await pressAndCapture(page, 'tool-tab-fit', 'estimated-sizes');
  await page.getByTestId('tool-sheet-done').click();
  await device.setCondition('diskFull');
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('dialog-cancel')).toBeVisible();
  await captureScreenshot(page, 'editor-save-failed');
  await page.getByTestId('dialog-cancel').click();

  await page.getByTestId('editor-save').click();
  await page.getByTestId('save-scheme-customer').click();
  await pressAndCapture(page, 'customer-picker-row', 'save');
});

test('a missing photo and a conflict', async ({ page, device, account }) => {
  const { schemeId, scheme } = await seedEditorRoom(account, {
    photoKey: `${'0'.repeat(64)}.jpg`,
  });
  await device.launchApp(account);
  await page.getByTestId('continue-scheme').click();
  await expect(page.getByTestId('editor-status-missingPhoto')).toBeVisible();
  await captureScreenshot(page, 'editor-missing-photo');

  await page.getByTestId('tool-wall').click();
  await page.getByTestId('tool-sheet-done').click();
  await account.saveRecord('scheme', { ...scheme, layers: [] }, schemeId);
  await page.getByTestId('editor-save').click();
  await expect(page.getByTestId('dialog-compare')).toBeVisible();
  await captureScreenshot(page, 'editor-conflict');
});

test('a mask that is not downloaded', async ({ page, device, account }) => {
  const { schemeId, scheme, curtain } = await seedEditorRoom(account);
  const maskStrokes = [
    { tool: 'brush' as const, points: [{ x: 0.7, y: 0.7 }], radius: 0.02 },
  ];
  await account.saveRecord(
    'scheme',
    {
      ...scheme,
      layers: [{ ...curtain, maskStrokes, maskKey: `${'0'.repeat(64)}.png` }],
    },
    schemeId,
  );
  await device.launchApp(account);
  await page.getByTestId('continue-scheme').click();

  await expect(page.getByTestId('editor-canvas-notice')).toBeVisible();
  await waitForEditorFrame(page);
  await captureScreenshot(page, 'editor-missing-images');
});
