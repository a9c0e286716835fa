import { buildItemLine, buildSpace } from '../../src/testing/factories/order';
import { captureScreenshot, test } from '../support';
import { openOrder, seedOrder } from '../support/orders';
import { selectOption } from '../support/products';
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
  await seedOrder(account, {
    spaces: [buildSpace({ itemLines: [buildItemLine()] })],
  });
  await device.launchApp(account);
  await page.getByTestId('tab-settings').click();
  await captureScreenshot(page, 'settings');

  for (const name of ['business', 'fullness', 'charges', 'currency']) {
    await page.getByTestId(`settings-${name}`).click();
    await captureScreenshot(page, `settings-${name}`);
    await page.getByTestId('header-back').click();
  }

  await page.getByTestId('settings-currency').click();
  await selectOption(page, 'currency', 'AED');
  await page.getByTestId('currency-settings-submit').click();
  await captureScreenshot(page, 'settings-currency-change');
  await page.getByTestId('dialog-confirm').click();
  await openOrder(page);
  await captureScreenshot(page, 'order-other-currency');
});
