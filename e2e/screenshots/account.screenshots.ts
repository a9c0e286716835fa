import { buildProductData } from '../../src/testing/factories/product';
import { buildSettings } from '../../src/testing/factories/settings';
import { captureScreenshot, ROOM_PHOTO_PATH, test } from '../support';
import {
  saveBusinessName,
  submitAccountDeletion,
  submitCredentials,
  waitForSyncState,
} from '../support/account';

test('sign-in, sign-up and password reset', async ({
  page,
  device,
  credentials,
}) => {
  await device.launchApp();
  await captureScreenshot(page, 'auth-sign-in');
  await submitCredentials(page, 'sign-in', credentials);
  await page.getByTestId('sign-in-error').waitFor();
  await captureScreenshot(page, 'auth-sign-in-error');

  await page.getByTestId('open-create-account').click();
  await captureScreenshot(page, 'auth-create-account');
  await submitCredentials(page, 'create-account', {
    email: 'studio@example',
    password: 'short',
  });
  await captureScreenshot(page, 'auth-create-account-invalid');
  await page.getByTestId('back-to-sign-in').click();

  await page.getByTestId('forgot-password').click();
  await captureScreenshot(page, 'auth-forgot-password');
  await page.getByTestId('forgot-password-submit').click();
  await page.getByTestId('reset-password-screen').waitFor();
  await captureScreenshot(page, 'auth-reset-password');
});

test('sync status', async ({ page, device, account }) => {
  await device.launchApp(account);
  await waitForSyncState(page);
  await device.setCondition('offline');
  await saveBusinessName(page, 'Alder & Loom');
  await captureScreenshot(page, 'sync-settings-offline');
  await page.getByTestId('sign-out').click();
  await captureScreenshot(page, 'account-sign-out-pending');
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('sync-status-card').click();
  await captureScreenshot(page, 'sync-status-offline');

  const rejection = {
    status: 'rejected',
    code: 'recordInvalid',
    message: 'data.taxRate: must be between 0 and 1',
  };
  await page.route('**/sync/push', route =>
    route.fulfill({ json: { results: [rejection], serverTime: new Date() } }),
  );
  await device.setCondition('offline', false);
  await page.getByTestId('rejected-record').waitFor();
  await captureScreenshot(page, 'sync-status-rejected');

  await page.unrouteAll();
  await account.saveRecord(
    'settings',
    buildSettings({ businessName: 'Alder Interiors' }),
    account.userId,
  );
  await page.getByTestId('sync-now').click();
  await page.getByTestId('superseded-edit').waitFor();
  await captureScreenshot(page, 'sync-status-replaced-edit');
});

test('first download', async ({ page, device, account }) => {
  const imageKeys = [await account.uploadImage(ROOM_PHOTO_PATH)];
  await account.saveRecord('product', buildProductData({ imageKeys }));
  await page.route(`**/media/${imageKeys[0]}`, () => {});
  await device.launchApp(account);
  await page.getByText('Downloading 1 photo').waitFor();
  await captureScreenshot(page, 'sync-first-download');
});

test('account deletion', async ({ page, device, secondDevice, account }) => {
  await secondDevice.launchApp(account);
  await device.launchApp(account);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('delete-account').click();
  await submitAccountDeletion(page, 'wrong-password');
  await page.getByTestId('delete-account-error').waitFor();
  await captureScreenshot(page, 'account-delete');

  await submitAccountDeletion(page, account.credentials.password);
  await page.getByTestId('sign-in-screen').waitFor();
  await secondDevice.launchApp();
  await secondDevice.page.getByTestId('account-deleted-notice').waitFor();
  await captureScreenshot(secondDevice.page, 'account-deleted-elsewhere');
});
