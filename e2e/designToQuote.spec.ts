import type { Locator } from '@playwright/test';
import { buildCustomerData } from '../src/testing/factories/customer';
import { buildCharge, buildSettings } from '../src/testing/factories/settings';
import { expect, ROOM_PHOTO_PATH, test } from './support';
import { getSwatchPath, seedFabric } from './support/seedEditorRoom';

const MAX_TAP_COUNT = 14;

test(`goes from the Design tab to a shared curtain quote in at most ${MAX_TAP_COUNT} taps`, async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord(
    'settings',
    buildSettings({ charges: [buildCharge()] }),
    account.userId,
  );
  await seedFabric(account, getSwatchPath('linen'), { name: 'House linen' });
  await account.saveRecord('customer', buildCustomerData());
  await device.launchApp(account);

  // One tap opens the system's photo picker and one chooses the photo.
  let tapCount = 2;
  async function tapControl(control: Locator, text?: string): Promise<void> {
    tapCount++;
    await (text ? control.fill(text) : control.click());
  }

  await device.pickFiles(
    page.getByTestId('design-choose-photo'),
    ROOM_PHOTO_PATH,
  );
  await tapControl(page.getByTestId('tool-curtain'));
  await tapControl(page.getByTestId('tool-tab-fabric'));
  await tapControl(page.getByRole('radio', { name: 'House linen' }));
  await tapControl(page.getByTestId('tool-sheet-done'));
  await tapControl(page.getByTestId('editor-to-order'));
  await tapControl(page.getByTestId('customer-picker-row'));
  await tapControl(page.getByTestId('line-width'), '3');
  await tapControl(page.getByTestId('line-height'), '2.7');
  await tapControl(page.getByTestId('order-view-quote'));
  await tapControl(page.getByTestId('quote-share'));

  await device.waitForSystemAction('share');
  await expect(page.getByTestId('quote-page')).toHaveAccessibleName(
    /Total, \$910.00/,
  );
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
