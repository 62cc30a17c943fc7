import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/tooling/prerequisites';
import { APP_URL } from './test/support/testPorts';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  // Every test resets the one set of emulators.
  workers: 1,
  timeout: 120_000,
  // The first call of each function starts a process in the emulator.
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-HK',
    timezoneId: 'Asia/Hong_Kong',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
