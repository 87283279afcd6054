import { readdirSync } from 'node:fs';
import path from 'node:path';
import { findChromium } from '../e2e/support/chromium.js';
import { findPostgres, startCluster } from '../test/support/cluster.js';
import { installed, ROOT, step, stepBeside } from './steps.js';

// Runs every suite, or those named: npm test -- sqlite app

const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));

// The soak imports the app's push service, whose package leaves its module type to Metro.
const QUIET = '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON';

const nodeTests = (run, title, folders, env) =>
  run(title, [QUIET, '--test', '--test-reporter=spec', ...folders.flatMap(filesIn)], { env });

/** A missing program skips its suite on a laptop, and fails the run in CI. */
function missing(advice) {
  console.error(`\n▸ ${process.env.CI ? 'Failed' : 'Skipped'}: ${advice}`);
  return !process.env.CI;
}

const SUITES = {
  sqlite: (run) => nodeTests(run, 'Rules, and the server on SQLite', ['test/rules', 'test']),

  async postgres(run) {
    if (!findPostgres())
      return missing('PostgreSQL was not found. Install it, with initdb on PATH, to test on it too.');
    const cluster = await startCluster();
    try {
      return await nodeTests(run, 'The server on PostgreSQL', ['test', 'test/postgres'], {
        TEST_POSTGRES_URL: cluster.url,
      });
    } finally {
      cluster.remove();
    }
  },

  app: (run) =>
    run('The app under the iOS and Android presets', [installed('jest/bin/jest')], { cwd: path.join(ROOT, 'mobile') }),

  browser(run) {
    const playwright = installed('@playwright/test/cli');
    if (!findChromium() && !step('Fetching Chromium', [playwright, 'install', 'chromium'])) {
      return missing('Chromium was not found. Install it (apt install chromium), or set CHROMIUM_PATH to Chrome.');
    }
    return run('The app in Chromium', [playwright, 'test', '--config', 'e2e']);
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
for (const name of names) {
  if (!Object.hasOwn(SUITES, name)) throw new Error(`No suite is called ${name}. Choose from: ${Object.keys(SUITES)}`);
}

// The app's suites run beside the server's.
const lanes = [
  ['app', 'browser'],
  ['sqlite', 'postgres'],
].map((lane) => lane.filter((name) => names.includes(name)));
const run = lanes.every((lane) => lane.length) ? stepBeside : step;
const failed = [];
await Promise.all(
  lanes.map(async (lane) => {
    for (const name of lane) if (!(await SUITES[name](run))) failed.push(name);
  }),
);
if (failed.length) console.error(`\nFailed: ${failed.join(', ')}`);
process.exitCode = failed.length ? 1 : 0;
