import { randomUUID } from 'node:crypto';
import {
  test as baseTest,
  expect,
  type BrowserContext,
} from '@playwright/test';
import { AccountSeeder, type Credentials } from '../../dev/AccountSeeder';
import { DEVICE_PROFILES, type DeviceName } from '../../dev/preview/devices';
import { createDefaultSettings } from '../../src/domain/settings/createDefaultSettings';
import { Device } from './Device';
import { API_URL } from './environment';

export interface DeviceOptions {
  deviceName: DeviceName;
}

interface Fixtures {
  /** An email address and password that no account has yet. */
  credentials: Credentials;
  /** A new account on the server, with default settings in US dollars. */
  account: AccountSeeder;
  /** The device that owns `page`. */
  device: Device;
  secondDevice: Device;
  /** Console errors and uncaught exceptions. The test fails unless it is empty at the end. */
  consoleErrors: string[];
}

// Chromium logs each failed request, including the offline and 4xx cases that the app handles.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError =>
    errors.push(webError.error().stack || webError.error().message),
  );
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  deviceName: ['phone', { option: true }],
  viewport: ({ deviceName }, use) => use(DEVICE_PROFILES[deviceName].viewport),
  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
  credentials: ({}, use) =>
    use({
      email: `shop-${randomUUID().slice(0, 8)}@example.com`,
      password: 'test-password',
    }),
  account: async ({ credentials }, use) => {
    const account = await AccountSeeder.signUp(API_URL, credentials);
    await account.saveRecord(
      'settings',
      createDefaultSettings('USD'),
      account.userId,
    );
    await use(account);
  },
  device: ({ page, deviceName }, use) => use(new Device(page, deviceName)),
  secondDevice: async ({ browser, deviceName, consoleErrors }, use) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await use(new Device(await context.newPage(), deviceName));
    await context.close();
  },
});
