import { seedDemoShop } from '../../dev/demo/seedDemoShop';
import { captureScreenshot, expect, test } from '../support';
import { waitForEditorFrame } from '../support/editor';

// The README's picture is these four screens side by side.
test.use({ deviceScaleFactor: 1.5 });

test('the main job in the demo shop', async ({ page, device, account }) => {
  await seedDemoShop(account);
  await device.launchApp(account);
  await expect(page.getByTestId('sync-status-badge')).toHaveText('Synced', {
    timeout: 60_000,
  });
  await captureScreenshot(page, 'main-job-1-design');

  await page.getByTestId('continue-scheme').first().click();
  await waitForEditorFrame(page);
  await page.getByTestId('tool-curtain').click();
  await page.getByTestId('tool-tab-fabric').click();
  await waitForEditorFrame(page);
  await captureScreenshot(page, 'main-job-2-editor');

  await page.getByTestId('editor-back').click();
  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customers-segment-orders').click();
  await page.getByTestId('order-row').first().click();
  await captureScreenshot(page, 'main-job-3-order');

  await page
    .getByTestId(device.isTablet ? 'quote-enlarge' : 'order-view-quote')
    .click();
  await expect(
    page.getByTestId('quote-screen').getByTestId('quote-share'),
  ).toBeEnabled();
  await captureScreenshot(page, 'main-job-4-quote');
});
