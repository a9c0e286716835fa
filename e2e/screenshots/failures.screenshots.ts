import type { Page } from '@playwright/test';
import { seedDemoShop } from '../../dev/demo/seedDemoShop';
import { buildCustomerData } from '../../src/testing/factories/customer';
import { captureScreenshot, expect, ROOM_PHOTO_PATH, test } from '../support';
import { waitForSyncState } from '../support/account';
import { openOrder, openQuote, seedOrder } from '../support/orders';
import { getProductCards } from '../support/products';
import { seedCurtainScheme } from '../support/schemes';

/** Alters pulled records, to deliver values that the server refuses to store. */
async function replaceInPullResponses(
  page: Page,
  searchText: string,
  replacementText: string,
): Promise<void> {
  await page.route(/\/sync\?/, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(searchText, replacementText);
    await route.fulfill({ response, body });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a render error', async ({ page, device, account, consoleErrors }) => {
  await account.saveRecord('customer', buildCustomerData({ name: 'Mara' }));
  await replaceInPullResponses(page, '"Mara"', '{}');
  await device.launchApp(account);
  await page.getByTestId('tab-customers').click();
  await page.getByTestId('recovery-screen').waitFor();
  await captureScreenshot(page, 'failure-recovery');
  expect(consoleErrors.splice(0)).not.toEqual([]);
});

test('full storage and an expired session', async ({
  page,
  device,
  account,
}) => {
  await device.launchApp(account);
  await waitForSyncState(page);
  await device.setCondition('diskFull');
  await page.getByTestId('tab-design').click();
  await device.pickFiles(
    page.getByTestId('design-choose-photo'),
    ROOM_PHOTO_PATH,
  );
  await page.getByTestId('dialog-close').waitFor();
  await captureScreenshot(page, 'failure-storage-full-photo');
  await page.getByTestId('dialog-close').click();
  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customers-empty-add').click();
  await page.getByTestId('customer-form-name').fill('Mara Ellis');
  await page.getByTestId('customer-form-submit').click();
  await captureScreenshot(page, 'failure-storage-full-form');

  await device.setCondition('diskFull', false);
  await page.route('**/auth/refresh', route =>
    route.continue({ postData: { refreshToken: 'expired-token' } }),
  );
  await device.launchApp();
  await page.getByTestId('session-expired-notice').waitFor();
  await captureScreenshot(page, 'failure-session-expired');
});

test('images that are not downloaded', async ({ page, device, account }) => {
  await seedDemoShop(account);
  await page.route('**/media/*', route => route.abort());
  await device.launchApp(account);
  await page.getByTestId('tab-products').click();
  await getProductCards(page).first().waitFor();
  await captureScreenshot(page, 'failure-images-products');
  await page.getByTestId('tab-schemes').click();
  await captureScreenshot(page, 'failure-images-schemes');
  await page.getByTestId('scheme-option').first().click();
  await captureScreenshot(page, 'failure-images-scheme');
  await page.getByTestId('header-back').click();
  await openOrder(page);
  await openQuote(page);
  await captureScreenshot(page, 'failure-images-quote');
});

test('a quote whose fonts fail to load', async ({
  page,
  device,
  account,
  consoleErrors,
}) => {
  await seedOrder(account, {});
  await device.launchApp(account);
  await page.route('**/*.ttf', route => route.abort());
  await openOrder(page);
  if (!device.isTablet) {
    await page.getByTestId('order-view-quote').click();
  }
  await page.getByTestId('quote-error').waitFor();
  await captureScreenshot(page, 'failure-quote');
  expect(consoleErrors.splice(0)).not.toEqual([]);
});

test('a read-only customer and a scheme deleted on another device', async ({
  page,
  device,
  account,
}) => {
  const { schemeId, data } = await seedCurtainScheme(account);
  await account.saveRecord('customer', buildCustomerData({ type: 'key' }));
  await replaceInPullResponses(page, '"type":"key"', '"type":"trade"');
  await device.launchApp(account);
  await page.getByTestId('tab-schemes').click();
  await page.getByTestId('schemes-screen').getByTestId('scheme-card').click();
  await account.saveRecords([
    { type: 'scheme', id: schemeId, data, deleted: true },
  ]);
  await page.getByTestId('scheme-missing').waitFor();
  await captureScreenshot(page, 'failure-missing-scheme');
  await page.getByTestId('header-back').click();

  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customer-row').click();
  await page.getByTestId('read-only-banner').waitFor();
  await captureScreenshot(page, 'failure-read-only-customer');
});
