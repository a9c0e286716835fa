import { captureScreenshot, test } from '../support';
import { pressControls } from '../support/editor';
import { seedSurfaceProduct } from '../support/surfaces';
import { openWhiteRoom } from '../support/whiteRoom';

test('wall tool', async ({ page, device, account }) => {
  const leafId = await seedSurfaceProduct(account, 'ochre-ginkgo-wallpaper');
  const weaveId = await seedSurfaceProduct(account, 'indigo-grasscloth');
  await openWhiteRoom(device, account);

  await pressControls(page, 'tool-wall');
  await captureScreenshot(page, 'wall-paper');
  await pressControls(page, `product-option-${leafId}`, 'tool-tab-pattern');
  await captureScreenshot(page, 'wall-pattern');
  await pressControls(
    page,
    'tool-tab-join',
    'wall-join-horizontal',
    `product-option-${weaveId}`,
    'tool-tab-join',
  );
  await captureScreenshot(page, 'wall-join');
  await pressControls(page, 'tool-tab-blend');
  await captureScreenshot(page, 'wall-blend');
  await pressControls(page, 'tool-tab-area');
  await captureScreenshot(page, 'wall-area');
  await pressControls(page, 'area-target-outline');
  await captureScreenshot(page, 'wall-outline');
  await pressControls(page, 'area-add-cutout');
  await captureScreenshot(page, 'wall-cutout');
});

test('panel tool', async ({ page, device, account }) => {
  const hideId = await seedSurfaceProduct(account, 'cognac-leather');
  const plushId = await seedSurfaceProduct(account, 'teal-panel-velvet');
  await openWhiteRoom(device, account);

  await pressControls(page, 'tool-panel');
  await captureScreenshot(page, 'panel-shape');
  await pressControls(
    page,
    'tool-tab-finish',
    `product-option-${hideId}`,
    'panel-add-sides',
    `product-option-${plushId}`,
  );
  await captureScreenshot(page, 'panel-finish');
  await pressControls(page, 'tool-tab-style');
  await captureScreenshot(page, 'panel-style');
  await pressControls(page, 'tool-tab-shape');
  await captureScreenshot(page, 'panel-combined');
});

test('hard finish tool', async ({ page, device, account }) => {
  const stoneId = await seedSurfaceProduct(account, 'nero-marble');
  await openWhiteRoom(device, account);

  await pressControls(page, 'tool-hardFinish');
  await captureScreenshot(page, 'hard-finish-kinds');
  await pressControls(
    page,
    'hard-finish-kind-floor',
    'tool-tab-layout',
    'hard-finish-layout-herringbone',
  );
  await captureScreenshot(page, 'hard-finish-floor-layout');
  await pressControls(page, 'tool-tab-pieces');
  await captureScreenshot(page, 'hard-finish-boards');
  await pressControls(
    page,
    'editor-undo',
    'editor-undo',
    'tool-hardFinish',
    'hard-finish-kind-tile',
    `product-option-${stoneId}`,
  );
  await captureScreenshot(page, 'hard-finish-finish');
  await pressControls(page, 'tool-tab-layout', 'hard-finish-layout-diagonal');
  await captureScreenshot(page, 'hard-finish-tile-layout');
  await pressControls(page, 'tool-tab-pieces');
  await captureScreenshot(page, 'hard-finish-tiles');
  await pressControls(page, 'tool-sheet-done', 'tool-hardFinish');
  await captureScreenshot(page, 'hard-finish-existing');
  await pressControls(page, 'hard-finish-kind-ceiling');
  await captureScreenshot(page, 'hard-finish-ceiling');
  await pressControls(
    page,
    'editor-undo',
    'tool-hardFinish',
    'hard-finish-kind-featureWall',
  );
  await captureScreenshot(page, 'hard-finish-feature-wall');
});
