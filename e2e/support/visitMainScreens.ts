import { expect } from '@playwright/test';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import { seedDemoShop } from '../../dev/demo/seedDemoShop';
import type { Device } from './Device';
import { waitForEditorFrame } from './editor';
import { getProductCards } from './products';

const SYNC_TIMEOUT_MS = 60_000;

/** Opens each main screen of the demo shop on a phone, and calls `onScreen` with its name. */
export async function visitMainScreens(
  device: Device,
  account: AccountSeeder,
  onScreen: (name: string) => Promise<void>,
): Promise<void> {
  const { page } = device;
  async function pressControl(testID: string): Promise<void> {
    await page.getByTestId(testID).filter({ visible: true }).last().click();
  }
  async function openScreen(testID: string, name: string): Promise<void> {
    await pressControl(testID);
    await onScreen(name);
  }

  await seedDemoShop(account);
  await device.launchApp(account);
  await expect(page.getByTestId('sync-status-badge')).toHaveText('Synced', {
    timeout: SYNC_TIMEOUT_MS,
  });
  await onScreen('design');
  await openScreen('tab-settings', 'settings');

  await openScreen('tab-products', 'products');
  await getProductCards(page).first().click();
  await onScreen('product');
  await openScreen('product-edit', 'product-form');
  await pressControl('header-back');
  await pressControl('header-back');

  await openScreen('tab-customers', 'customers');
  await page
    .getByTestId('customer-row')
    .filter({ hasText: 'Mara Ellis' })
    .click();
  await onScreen('customer');
  await openScreen('order-row', 'order');
  await openScreen('order-add-payment', 'payment');
  await pressControl('payment-sheet-close');
  await openScreen('order-view-quote', 'quote');
  await pressControl('header-back');
  await pressControl('header-back');
  await pressControl('header-back');

  await openScreen('tab-schemes', 'schemes');
  await openScreen('scheme-option', 'scheme');
  await pressControl('scheme-open');
  await waitForEditorFrame(page);
  await onScreen('editor');
}
