import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/browser/launch-browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/global-setup.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromium() } },
});
