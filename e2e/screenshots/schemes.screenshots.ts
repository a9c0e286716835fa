import { writeFile } from 'node:fs/promises';
import { seedDemoShop } from '../../dev/demo/seedDemoShop';
import { buildCustomerData } from '../../src/testing/factories/customer';
import { buildProductData } from '../../src/testing/factories/product';
import { captureScreenshot, expect, test } from '../support';
import { seedCurtainScheme } from '../support/schemes';

const RENDER_TIMEOUT_MS = 60_000;

async function waitForPicture(page, testID) {
  await expect(page.getByTestId(`${testID}-canvas`)).toHaveAttribute(
    'aria-busy',
    'false',
    { timeout: RENDER_TIMEOUT_MS },
  );
}

test('a new account', async ({ page, device, account }) => {
  await device.launchApp(account);
  await captureScreenshot(page, 'design-new-account');
  await page.getByTestId('tab-schemes').click();
  await captureScreenshot(page, 'schemes-empty');
  await page.getByTestId('schemes-empty-add').click();
  await captureScreenshot(page, 'schemes-choose-room');
});

test('a shop after a month', async ({ page, device, account }) => {
  await seedDemoShop(account);
  await device.launchApp(account);
  await expect(page.getByTestId('sync-status-badge')).toHaveText('Synced', {
    timeout: RENDER_TIMEOUT_MS,
  });
  await captureScreenshot(page, 'design');
  await page.getByTestId('tab-schemes').click();
  await captureScreenshot(page, 'schemes-recent');
  await page.getByTestId('schemes-view-byCustomer').click();
  await captureScreenshot(page, 'schemes-by-customer');
  await page.getByTestId('schemes-view-deleted').click();
  await captureScreenshot(page, 'schemes-deleted-empty');
  await page.getByTestId('schemes-view-recent').click();
  if (!device.isTablet) {
    await page.getByTestId('schemes-search-toggle').click();
  }
  await page.getByTestId('schemes-search').fill('velvet');
  await captureScreenshot(page, 'schemes-search');
  await page.getByTestId('schemes-search').fill('tartan');
  await captureScreenshot(page, 'schemes-no-results');
  await page.getByTestId('schemes-search').clear();
  await page.getByTestId('schemes-compare').click();
  await page.getByTestId('compare-picker-row').first().click();
  await captureScreenshot(page, 'schemes-compare-picker');
  await page.getByTestId('compare-picker-close').click();
  await page.getByTestId('option-group-compare').click();
  await captureScreenshot(page, 'schemes-compare');
  await page.getByTestId('header-back').click();

  await page.getByTestId('scheme-option').first().click();
  await waitForPicture(page, 'scheme-picture');
  await captureScreenshot(page, 'scheme-detail');
  await page.getByTestId('related-derived').last().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'scheme-detail-related');
  await page.getByTestId('scheme-menu').click();
  await captureScreenshot(page, 'scheme-menu');
  await page.getByTestId('scheme-rename').click();
  await captureScreenshot(page, 'scheme-rename');
  await page.getByTestId('rename-scheme-close').click();

  await page.getByTestId('scheme-present').click();
  await waitForPicture(page, 'presentation-after');
  await captureScreenshot(page, 'scheme-presentation');
  await page.getByTestId('presentation-prices').click();
  await captureScreenshot(page, 'scheme-presentation-no-prices');
  await page
    .getByTestId('presentation-screen')
    .getByTestId('scheme-share')
    .click();
  await captureScreenshot(page, 'scheme-share');
  await page.getByTestId('scheme-share-before-after').click();
  const { files } = await device.waitForSystemAction('share');
  await writeFile(
    `build/screenshots/${test.info().project.name}/scheme-shared-picture.jpg`,
    files[0].bytes,
  );
});

test('a conflict, a changed product and a deleted scheme with a long name', async ({
  page,
  device,
  account,
}) => {
  const name = 'Second-floor drawing room overlooking the walled garden';
  const { data, productId } = await seedCurtainScheme(account, { name });
  await account.saveRecord('scheme', { ...data, name: `${name} (copy)` });
  await account.saveRecord(
    'product',
    buildProductData({ price: '52.00' }),
    productId,
  );
  await device.launchApp(account);
  await page.getByTestId('tab-schemes').click();
  await captureScreenshot(page, 'schemes-conflict');
  await page
    .getByTestId('schemes-screen')
    .getByTestId('conflict-dismiss')
    .click();
  await page.getByTestId('scheme-option').first().click();
  await waitForPicture(page, 'scheme-picture');
  await captureScreenshot(page, 'scheme-product-changed');
  await device.setCondition('offline');
  await page.getByTestId('scheme-menu').click();
  await page.getByTestId('scheme-delete').click();
  await captureScreenshot(page, 'scheme-delete');
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('schemes-view-deleted').click();
  await captureScreenshot(page, 'schemes-deleted-pending');
});

test('a client chooses a scheme that has no customer', async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord('customer', buildCustomerData());
  await seedCurtainScheme(account);
  await device.launchApp(account);
  await page.getByTestId('tab-schemes').click();
  await page.getByTestId('scheme-card').click();
  await page.getByTestId('scheme-present').click();
  await page.getByTestId('presentation-choose').click();
  await captureScreenshot(page, 'scheme-presentation-customer');
});
