import { captureScreenshot, test } from '../support';
import { seedSettings } from './orderSamples';

test('the settings of a new account', async ({ page, device, account }) => {
  await device.launchApp(account);
  await page.getByTestId('tab-settings').click();
  await captureScreenshot(page, 'settings-new-account');
  await page.getByTestId('settings-charges').click();
  await captureScreenshot(page, 'settings-charges-empty');
  await page.getByTestId('charges-add').click();
  await page.getByTestId('charge-preset-making').click();
  await page.getByTestId('charge-sheet-submit').click();
  await captureScreenshot(page, 'settings-charge-invalid');
});

test('the settings screens', async ({ page, device, account }) => {
  await seedSettings(account);
  await device.launchApp(account);
  await page.getByTestId('tab-settings').click();
  await captureScreenshot(page, 'settings');

  for (const name of ['business', 'fullness', 'charges', 'currency']) {
    await page.getByTestId(`settings-${name}`).click();
    await captureScreenshot(page, `settings-${name}`);
    await page.getByTestId('header-back').click();
  }
});
