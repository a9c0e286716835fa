import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.measurements.ts',
  timeout: 900_000,
  workers: 1,
});
