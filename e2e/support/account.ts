import { expect, type Page } from '@playwright/test';
import type { Credentials } from '../../dev/AccountSeeder';

export async function submitCredentials(
  page: Page,
  form: 'sign-in' | 'create-account',
  { email, password }: Credentials,
): Promise<void> {
  await page.getByTestId(`${form}-email`).fill(email);
  await page.getByTestId(`${form}-password`).fill(password);
  await page.getByTestId(`${form}-submit`).click();
}

/** Opens the Settings tab and waits until its sync card contains `text`. */
export async function waitForSyncState(
  page: Page,
  text = 'Everything is synced',
): Promise<void> {
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('sync-status-card')).toContainText(text);
}

/** Starts and ends on the Settings tab. */
export async function saveBusinessName(
  page: Page,
  businessName: string,
): Promise<void> {
  await page.getByTestId('settings-business').click();
  await page.getByTestId('business-name').fill(businessName);
  await page.getByTestId('business-settings-submit').click();
  await expect(page.getByTestId('business-settings')).toBeHidden();
}

export async function submitAccountDeletion(
  page: Page,
  password: string,
): Promise<void> {
  await page.getByTestId('delete-account-password').fill(password);
  await page.getByTestId('delete-account-submit').click();
}
