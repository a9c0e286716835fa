import { captureScreenshot, test } from '../support';

test('camera and photo import', async ({ page, device, account }) => {
  await device.launchApp(account);

  await page.getByTestId('design-take-photo').click();
  await page.getByTestId('camera-flash').waitFor();
  await captureScreenshot(page, 'camera-viewfinder');
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('camera-photo').waitFor();
  await captureScreenshot(page, 'camera-review');
  await page.getByTestId('camera-close').click();

  await device.pickFiles(page.getByTestId('design-choose-photo'), __filename);
  await page.getByTestId('dialog').waitFor();
  await captureScreenshot(page, 'photo-unreadable');
  await page.getByTestId('dialog-close').click();

  await device.setCondition('photoLibraryDenied');
  await page.getByTestId('design-choose-photo').click();
  await captureScreenshot(page, 'photo-library-denied');
  await page.getByTestId('dialog-cancel').click();

  await device.setCondition('cameraDenied');
  await page.getByTestId('design-take-photo').click();
  await page.getByTestId('camera-denied').waitFor();
  await captureScreenshot(page, 'camera-denied');
});
