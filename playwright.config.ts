import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/e2e/results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  // Each worker runs a browser and a server.
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['bench/**', 'screenshots/**'] },
    { name: 'bench', testDir: 'e2e/bench' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
});
