import type { Page } from '@playwright/test';
import { captureScreenshot, expect, test } from '../support';
import {
  openLatestScheme,
  pressControls,
  waitForEditorFrame,
} from '../support/editor';
import { seedEditorRoom } from '../support/seedEditorRoom';

async function captureAfter(
  page: Page,
  name: string,
  testIDs: string[],
): Promise<void> {
  await pressControls(page, ...testIDs);
  // The other looks are disabled while one downloads its fabrics.
  await expect(page.getByRole('radio', { disabled: true })).toHaveCount(0);
  await waitForEditorFrame(page);
  await captureScreenshot(page, `curtain-${name}`);
}

test.beforeEach(async ({ page, device, account }) => {
  await seedEditorRoom(account, { layers: [] });
  await device.launchApp(account);
  await openLatestScheme(page);
  await page.getByTestId('tool-curtain').click();
});

test('the Style and Fabric tabs', async ({ page }) => {
  await captureAfter(page, 'new', ['tool-tab-style']);
  await captureAfter(page, 'looks', ['curtain-look-linenAndVoile']);
  await captureAfter(page, 'heading', ['curtain-section-heading']);
  await captureAfter(page, 'hanging', [
    'curtain-section-hanging',
    'curtain-hanging-tiedPair',
  ]);
  await captureAfter(page, 'pole', [
    'curtain-section-rail',
    'curtain-rail-brass',
  ]);
  await captureAfter(page, 'fabric', ['tool-tab-fabric']);
  await captureAfter(page, 'finish', [
    'curtain-part-sheer',
    'curtain-part-sheer',
  ]);
  await captureAfter(page, 'valance', [
    'tool-tab-style',
    'curtain-section-valance',
    'curtain-valance-swag',
  ]);
});

test('the Join and Fit tabs', async ({ page }) => {
  await captureAfter(page, 'join', [
    'tool-tab-join',
    'curtain-join-borderAndHem',
    'curtain-band-0',
    'curtain-section-layout',
  ]);
  await captureAfter(page, 'band', ['curtain-band-0']);
  await captureAfter(page, 'size', ['tool-tab-fit']);
  await captureAfter(page, 'adjust', ['curtain-section-adjust']);
  await captureAfter(page, 'more', ['curtain-section-more']);
  await captureAfter(page, 'shape', [
    'curtain-section-shape',
    'curtain-shape-gable',
  ]);
  await captureAfter(page, 'bay', [
    'curtain-shape-rectangle',
    'curtain-section-bay',
  ]);
  await captureAfter(page, 'bay-side', ['curtain-bay-left']);
});
