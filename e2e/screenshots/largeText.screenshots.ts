import { captureScreenshot, test } from '../support';
import { visitMainScreens } from '../support/visitMainScreens';

test.use({ deviceName: 'large-text-phone' });

test('the main screens at 200% text size', async ({
  page,
  device,
  account,
}) => {
  test.skip(test.info().project.name !== 'phone', 'The device is fixed');
  await visitMainScreens(device, account, name =>
    captureScreenshot(page, `large-text-${name}`),
  );
});
