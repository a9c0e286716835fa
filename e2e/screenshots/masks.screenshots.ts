import { captureScreenshot, test } from '../support';
import {
  dragHandle,
  dragOnPhoto,
  pressControls,
  tapPhoto,
} from '../support/editor';
import { seedSurfaceProduct } from '../support/surfaces';
import { openWhiteRoom } from '../support/whiteRoom';

test('keep in front', async ({ page, device, account }) => {
  const weaveId = await seedSurfaceProduct(account, 'indigo-grasscloth');
  await openWhiteRoom(device, account);

  await pressControls(page, 'tool-wall', `product-option-${weaveId}`);
  await dragHandle(page, 'corner-handle-1', { x: 0.92, y: 0.14 });
  await pressControls(page, 'tool-tab-area', 'layer-keep-in-front');
  await captureScreenshot(page, 'mask-automatic');
  await pressControls(page, 'mask-tool-brush');
  await dragOnPhoto(page, [
    { x: 0.3, y: 0.35 },
    { x: 0.45, y: 0.3 },
  ]);
  await captureScreenshot(page, 'mask-brush');
  await pressControls(page, 'mask-tool-polygon');
  await tapPhoto(page, { x: 0.55, y: 0.25 });
  await tapPhoto(page, { x: 0.7, y: 0.25 });
  await tapPhoto(page, { x: 0.7, y: 0.45 });
  await captureScreenshot(page, 'mask-shape');
});
