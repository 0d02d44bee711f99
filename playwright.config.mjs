import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/browser.mjs';

export default defineConfig({
  globalSetup: './test/e2e/support/global-setup.mjs',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    contextOptions: PHONE_CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e/specs' },
    {
      name: 'screenshots',
      testDir: 'test/e2e',
      testMatch: 'screenshots.mjs',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
