import {defineConfig} from '@playwright/test';

import {CHROMIUM_ARGUMENTS, findChromium} from './test/e2e/support/chromium';

// Playwright empties its output directory at start, so concurrent runs each need their own.
// Workers inherit the variable from the main process.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: './test/e2e/support/servePreview.ts',
  reporter: [['list'], ['./test/screenshots/support/ContactSheetReporter.ts']],
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    launchOptions: {executablePath: findChromium(), args: CHROMIUM_ARGUMENTS},
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    permissions: ['microphone', 'camera'],
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screens.ts',
      fullyParallel: true,
      use: {deviceScaleFactor: 2},
    },
  ],
});
