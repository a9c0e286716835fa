import { seedDemoShop } from '../../dev/demo/seedDemoShop';
import { captureScreenshot, expect, test } from '../support';

test('the first customer, added offline', async ({ page, device, account }) => {
  await device.launchApp(account);
  await device.setCondition('offline');
  await page.getByTestId('tab-customers').click();
  await captureScreenshot(page, 'customers-empty');
  await page.getByTestId('customers-empty-add').click();
  await page.getByTestId('customer-form-submit').click();
  await captureScreenshot(page, 'customer-form-invalid');
  await page
    .getByTestId('customer-form-name')
    .fill('Dr Alexandria Featherstonehaugh-Montgomery and family');
  await page.getByTestId('header-back').click();
  await captureScreenshot(page, 'customer-form-discard');
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('customer-form-submit').click();
  await expect(page.getByTestId('customer-screen')).toBeVisible();
  await captureScreenshot(page, 'customer-long-name-pending');
});

test('a shop after a month', async ({ page, device, account }) => {
  await seedDemoShop(account);
  await device.launchApp(account);
  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customers-search').fill('Zed');
  await captureScreenshot(page, 'customers-no-results');
  await page.getByTestId('customers-search-clear').click();
  await captureScreenshot(page, 'customers-list');
  await page
    .getByTestId('customer-row')
    .filter({ hasText: 'Mara Ellis' })
    .click();
  await captureScreenshot(page, 'customer-detail');
  await page.getByTestId('follow-up-entry').last().scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'customer-follow-ups');
  await page.getByTestId('next-contact').click();
  await captureScreenshot(page, 'customer-follow-up-form');
  await page.getByTestId('follow-up-sheet-close').click();
  await page.getByTestId('customer-menu').click();
  await page.getByTestId('customer-delete').click();
  await captureScreenshot(page, 'customer-delete-refused');
  await page.getByTestId('dialog-confirm').click();
  await captureScreenshot(page, 'customer-archived');
});
