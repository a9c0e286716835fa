import { defineConfig } from '@playwright/test';
import type { DeviceName } from './dev/preview/devices';
import type { DeviceOptions } from './e2e/support/fixtures';
import baseConfig from './playwright.config';

const deviceNames = (process.env.DEVICES ?? 'phone,tablet').split(
  ',',
) as DeviceName[];

export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  timeout: 300_000,
  // On a busy machine, a screen that is still loading can give two equal captures.
  workers: 1,
  projects: deviceNames.map(deviceName => ({
    name: deviceName,
    use: { deviceName },
  })),
});
