import {defineConfig} from '@playwright/test';
import {findChromium} from './test/playwright/chromium';

const SCREENSHOT_TESTS = 'screenshots/*.spec.ts';

export default defineConfig({
  testDir: 'test',
  outputDir: 'out/playwright',
  globalSetup: './test/playwright/startStack.ts',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testMatch: ['acceptance/*.spec.ts', 'e2e/*.spec.ts']},
    {name: 'phone', testMatch: SCREENSHOT_TESTS, use: {deviceScaleFactor: 2}},
    {
      name: 'small-phone',
      testMatch: SCREENSHOT_TESTS,
      grep: /@main/,
      use: {viewport: {width: 320, height: 568}},
    },
    // Chromium applies text-size-adjust only in mobile mode.
    {
      name: 'large-text',
      testMatch: SCREENSHOT_TESTS,
      grep: /@main/,
      use: {isMobile: true},
    },
  ],
});
