import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testMatch: /e2e[\\/][^\\/]+\.spec\.js/},
    {name: 'acceptance', testDir: 'e2e/acceptance'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
});
