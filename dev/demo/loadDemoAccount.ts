import { isAxiosError } from 'axios';
import { createDefaultSettings } from '../../src/domain/settings/createDefaultSettings';
import { AccountSeeder } from '../AccountSeeder';
import { DEMO_CREDENTIALS } from './demoCredentials';

async function seedDemoData(account: AccountSeeder): Promise<void> {
  await account.saveRecord(
    'settings',
    { ...createDefaultSettings('GBP'), businessName: 'Alder & Loom' },
    account.userId,
  );
}

/** Creates the demo account and its data. An existing demo account stays as it is. */
export async function loadDemoAccount(apiUrl: string): Promise<void> {
  try {
    await seedDemoData(await AccountSeeder.signUp(apiUrl, DEMO_CREDENTIALS));
  } catch (error) {
    if (!isAxiosError(error) || error.response?.data.code !== 'emailTaken') {
      throw error;
    }
  }
}
