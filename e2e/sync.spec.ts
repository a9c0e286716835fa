import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { buildCustomerData } from '../src/testing/factories/customer';
import { buildOrderData, buildSpace } from '../src/testing/factories/order';
import { buildProductData } from '../src/testing/factories/product';
import { buildSchemeData } from '../src/testing/factories/scheme';
import { buildSettings } from '../src/testing/factories/settings';
import { expect, expectAccessible, ROOM_PHOTO_PATH, test } from './support';
import {
  saveBusinessName,
  submitCredentials,
  waitForSyncState,
} from './support/account';
import { getProductCards } from './support/products';

async function expectDecodedImage(container: Locator): Promise<void> {
  const image = container.locator('img').first();
  await expect(image).toBeAttached();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test('acceptance 9: a customer and an order saved offline sync on reconnect', async ({
  page,
  device,
  secondDevice,
  account,
}) => {
  await secondDevice.launchApp(account);
  await secondDevice.page.getByTestId('tab-customers').click();
  await device.launchApp(account);
  await waitForSyncState(page);
  await device.setCondition('offline');

  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customers-add').click();
  await page.getByTestId('customer-form-name').fill('Mara Ellis');
  await page.getByTestId('customer-form-submit').click();
  await page.getByTestId('customer-add-order').click();
  await expect(page.getByTestId('order-screen')).toBeVisible();

  await device.launchApp();
  await page.getByTestId('tab-customers').click();
  await expect(
    page.getByTestId('customer-row').getByTestId('pending-badge'),
  ).toBeVisible();
  await page.getByTestId('customers-segment-orders').click();
  await expect(
    page.getByTestId('order-row').getByTestId('pending-badge'),
  ).toBeVisible();
  expect(await account.fetchRecords('order')).toEqual([]);

  await device.setCondition('offline', false);

  await expect(page.getByTestId('pending-badge')).toHaveCount(0);
  expect(await account.fetchRecords('order')).toHaveLength(1);
  await expect(secondDevice.page.getByTestId('customer-row')).toContainText(
    'Mara Ellis',
  );
});

test('acceptance 10: a second device shows products, schemes and orders with images', async ({
  secondDevice,
  account,
}) => {
  const photoKey = await account.uploadImage(ROOM_PHOTO_PATH);
  const imageKeys = [
    await account.uploadImage(
      await sharp(ROOM_PHOTO_PATH).resize(200, 200).toBuffer(),
    ),
  ];
  const customerId = await account.saveRecord(
    'customer',
    buildCustomerData({ name: 'Mara Ellis' }),
  );
  await account.saveRecords([
    {
      type: 'product',
      data: buildProductData({
        name: 'Mustard sofa',
        category: 'furniture',
        unit: 'piece',
        imageKeys,
      }),
    },
    {
      type: 'scheme',
      data: buildSchemeData({
        name: 'Linen lounge',
        photoKey,
        thumbKey: photoKey,
      }),
    },
    {
      type: 'order',
      data: buildOrderData({ customerId, spaces: [buildSpace()] }),
    },
  ]);
  const { page } = secondDevice;

  await secondDevice.launchApp();
  await submitCredentials(page, 'sign-in', account.credentials);
  await waitForSyncState(page);
  // Images that no screen has shown yet must be on the device too.
  await secondDevice.setCondition('offline');

  await page.getByTestId('tab-schemes').click();
  await expect(page.getByTestId('scheme-card')).toContainText('Linen lounge');
  await expectDecodedImage(page.getByTestId('scheme-card'));
  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customers-segment-orders').click();
  await expect(page.getByTestId('order-row')).toContainText('Mara Ellis');
  await page.getByTestId('tab-products').click();
  await expect(getProductCards(page)).toContainText('Mustard sofa');
  await expectDecodedImage(getProductCards(page));
});

test('an edit and its image appear on another device with no refresh', async ({
  page,
  device,
  secondDevice,
  account,
}) => {
  await secondDevice.launchApp(account);
  await waitForSyncState(secondDevice.page);
  await device.launchApp(account);
  await waitForSyncState(page);

  await page.getByTestId('settings-business').click();
  await page.getByTestId('business-name').fill('Alder & Loom');
  await device.pickFiles(
    page.getByTestId('business-choose-logo'),
    ROOM_PHOTO_PATH,
  );
  await expect(page.getByTestId('business-remove-logo')).toBeVisible();
  await page.getByTestId('business-settings-submit').click();

  const businessRow = secondDevice.page.getByTestId('settings-business');
  await expect(businessRow).toContainText('Alder & Loom');
  await expectDecodedImage(businessRow);
});

test('an edit that a newer one replaced is restored from Sync status', async ({
  page,
  device,
  account,
}) => {
  await device.launchApp(account);
  await waitForSyncState(page);
  await device.setCondition('offline');
  await saveBusinessName(page, 'Earlier name');
  await account.saveRecord(
    'settings',
    buildSettings({ businessName: 'Later name' }),
    account.userId,
  );
  await device.setCondition('offline', false);
  await page.getByTestId('superseded-edits-notice').click();
  await expect(page.getByTestId('superseded-edit')).toContainText(
    'Earlier name',
  );
  await expectAccessible(page);

  await page.getByTestId('restore-edit').click();
  await page.getByTestId('dialog-confirm').click();

  await expect
    .poll(() => account.fetchRecords('settings'))
    .toMatchObject([{ data: { businessName: 'Earlier name' } }]);
});
