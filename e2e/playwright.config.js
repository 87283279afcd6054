import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.js';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: '75%',
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from London, so that any use of the browser's own zone shows.
    timezoneId: 'Pacific/Auckland',
    // Requests that pass through a service worker cannot be delayed or lost by a test.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The full browser, since Playwright's own headless shell has no notifications.
    channel: 'chromium',
    launchOptions: launchOptions(),
  },
});
