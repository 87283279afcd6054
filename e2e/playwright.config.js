import { defineConfig } from '@playwright/test';
import { findShell, launchOptions } from './support/chromium.js';

// These test notifications, installing, and what else only the whole browser does.
const NEED_BROWSER = ['acceptance', 'browser', 'iphone', 'push'].map((name) => `${name}.spec.js`);

// A test's pages are closed too soon to gain from an optimising compiler.
const SHORT_LIVED = ['--js-flags=--no-turbofan --no-maglev --single-threaded-gc', '--disable-gpu'];

const { executablePath, args } = launchOptions();
const launching = (program = executablePath) => ({
  launchOptions: { executablePath: program, args: [...args, ...SHORT_LIVED] },
});

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: '125%',
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // It is plain JavaScript, so nothing needs compiling.
  build: { external: ['**/server/**', '**/rules/**', '**/test/support/**'] },
  projects: [
    { name: 'shell', testIgnore: NEED_BROWSER, use: launching(findShell()) },
    { name: 'browser', testMatch: NEED_BROWSER, use: launching() },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from London, so that any use of the browser's own zone shows.
    timezoneId: 'Pacific/Auckland',
    // Requests that pass through a service worker cannot be delayed or lost by a test.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Of those that Playwright fetches, the whole browser.
    channel: 'chromium',
  },
});
