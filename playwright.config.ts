import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { API_PORT, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

const VITE_OPTIONS = '--config dev/vite.config.mjs';
// Every worker uses the same API process.
const MAX_WORKER_COUNT = 4;

/** Returns undefined, which selects Playwright's own browser, when PATH has no Chromium. */
function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  // The headless shell needs about half the CPU time of the full browser.
  return ['chromium-headless-shell', 'chromium']
    .flatMap(name => directories.map(directory => join(directory, name)))
    .find(existsSync);
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: [
    {
      name: 'API',
      command: 'node_modules/.bin/tsx e2e/support/startTestApi.ts',
      port: API_PORT,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      // A bundle loads several times as fast as the development server's separate modules.
      name: 'Preview',
      command: `node_modules/.bin/vite build ${VITE_OPTIONS} --logLevel error && node_modules/.bin/vite preview ${VITE_OPTIONS} --logLevel silent --port ${PREVIEW_PORT}`,
      env: { API_PORT: String(API_PORT) },
      port: PREVIEW_PORT,
      timeout: 180_000,
    },
  ],
});
