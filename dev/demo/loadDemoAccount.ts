import { isAxiosError } from 'axios';
import { AccountSeeder } from '../AccountSeeder';
import { DEMO_CREDENTIALS } from './demoCredentials';
import { seedDemoShop } from './seedDemoShop';

/** Creates the demo account and its data. An existing demo account stays as it is. */
export async function loadDemoAccount(apiUrl: string): Promise<void> {
  try {
    await seedDemoShop(await AccountSeeder.signUp(apiUrl, DEMO_CREDENTIALS));
  } catch (error) {
    if (!isAxiosError(error) || error.response?.data.code !== 'emailTaken') {
      throw error;
    }
  }
}
