import sharp from 'sharp';
import { expect, expectAccessible, ROOM_PHOTO_PATH, test } from './support';

test.beforeEach(({ device, account }) => device.launchApp(account));

for (const { condition, testID, message } of [
  {
    condition: 'photoLibraryDenied',
    testID: 'design-choose-photo',
    message: 'Allow access to your photos',
  },
  {
    condition: 'cameraDenied',
    testID: 'design-take-photo',
    message: 'Allow the camera',
  },
] as const) {
  test(`acceptance 2: ${condition} shows a message and a link to the system settings`, async ({
    page,
    device,
  }) => {
    await device.setCondition(condition);

    await page.getByTestId(testID).click();

    await expect(page.getByText(message)).toBeVisible();
    await page.getByRole('button', { name: 'Open settings' }).click();
    await device.waitForSystemAction('settings');
  });
}

test('a camera photo opens in the editor', async ({ page }) => {
  await page.getByTestId('design-take-photo').click();
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('camera-photo').waitFor();
  await expectAccessible(page);

  await page.getByTestId('camera-use-photo').click();

  await expect(page.getByTestId('editor-photo')).toBeVisible();
});

test('an unreadable image shows the cause', async ({ page, device }) => {
  await device.pickFiles(page.getByTestId('design-choose-photo'), {
    name: 'room.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });

  await expect(page.getByTestId('dialog')).toContainText('The file is damaged');
});

test('a rotated 4000 x 3000 photo is stored as 1800 x 2400 without metadata', async ({
  page,
  device,
}) => {
  const buffer = await sharp(ROOM_PHOTO_PATH)
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .toBuffer();

  await device.pickFiles(page.getByTestId('design-choose-photo'), {
    name: 'room.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  await page.getByTestId('editor-photo').waitFor();
  const storedImages = await Promise.all(
    (await device.readDocumentFiles()).map(bytes => sharp(bytes).metadata()),
  );
  expect(
    storedImages.map(({ width, height, exif }) => ({
      width,
      height,
      hasExif: Boolean(exif),
    })),
  ).toContainEqual({ width: 1800, height: 2400, hasExif: false });
});
