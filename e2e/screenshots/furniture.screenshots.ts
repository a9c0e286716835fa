import { captureScreenshot, test } from '../support';
import { openLatestScheme, pressControls } from '../support/editor';
import { findLibraryItem, seedSofaPhoto } from '../support/furniture';
import { seedEditorRoom } from '../support/seedEditorRoom';

test('furniture tool', async ({ page, device, account }) => {
  await seedEditorRoom(account);
  const sofa = await seedSofaPhoto(account);
  await device.launchApp(account);
  await openLatestScheme(page);

  await pressControls(page, 'tool-furniture');
  await captureScreenshot(page, 'furniture-choose');
  await pressControls(page, `product-option-${sofa.productId}`);
  await captureScreenshot(page, 'furniture-arrange');
  await pressControls(page, 'tool-tab-options');
  await captureScreenshot(page, 'furniture-options');
  await pressControls(page, 'furniture-edit-cutout', 'mask-tool-selectObject');
  await captureScreenshot(page, 'furniture-cutout');
  await pressControls(
    page,
    'tool-sheet-done',
    'tool-tab-swap',
    `product-option-${findLibraryItem('forest-velvet-sofa').id}`,
  );
  await captureScreenshot(page, 'furniture-swap');
});
