import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { findChromium } from '../e2e/support/chromium.js';
import { findPostgres, startCluster } from '../test/support/cluster.js';
import { installed, ROOT, step, stepBeside } from './steps.js';

// Runs every suite, or those named: npm test -- sqlite app

// Loading and warming up the server takes seconds, so each process runs several files.
const PARTS = 10;

// The soak imports the app's push service, whose package leaves its module type to Metro.
const QUIET = '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON';

// One more than the cores, since each spends some time waiting.
const inTurn = pLimit(availableParallelism() + 1);
const failures = [];

/** A program's output is shown when it ends or, if it failed, after all the others'. */
async function run(title, args, options) {
  console.log(`▸ Started: ${title}`);
  const { passed, output } = await stepBeside(args, options);
  if (passed) console.log(`▸ Passed: ${title}\n${output}`);
  else failures.push(`${title}\n${output}`);
}

/** A missing program skips its suite on a laptop, and fails the run in CI. */
const missing = (advice) => (process.env.CI ? failures.push(advice) : console.log(`▸ Skipped: ${advice}`));

const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));

function nodeTests(title, folders, cluster) {
  const files = folders.flatMap(filesIn);
  return inTurn.map(Array(PARTS).keys(), async (part) => {
    const env = cluster && { TEST_POSTGRES_URL: (await cluster).url };
    const share = files.filter((_file, index) => index % PARTS === part);
    const args = [QUIET, '--test-reporter=spec', 'test/support/together.js', ...share];
    return run(`${title}, part ${part + 1} of ${PARTS}`, args, { env });
  });
}

// Those that take turns do so in this order, the longest first.
const SUITES = {
  app: () =>
    inTurn(run, 'the app under the iOS and Android presets', [installed('jest/bin/jest')], {
      cwd: path.join(ROOT, 'mobile'),
    }),

  async postgres() {
    if (!findPostgres())
      return missing('PostgreSQL was not found. Install it, with initdb on PATH, to test on it too.');
    const cluster = startCluster();
    await nodeTests('the server on PostgreSQL', ['test', 'test/postgres'], cluster);
    return (await cluster).remove();
  },

  sqlite: () => nodeTests('the rules, and the server on SQLite', ['test/rules', 'test']),

  browser() {
    const playwright = installed('@playwright/test/cli');
    if (!findChromium() && !step('Fetching Chromium', [playwright, 'install', 'chromium'])) {
      return missing('Chromium was not found. Install it (apt install chromium), or set CHROMIUM_PATH to Chrome.');
    }
    return run('the app in Chromium', [playwright, 'test', '--config', 'e2e']);
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
for (const name of names) {
  if (!Object.hasOwn(SUITES, name)) throw new Error(`No suite is called ${name}. Choose from: ${Object.keys(SUITES)}`);
}

// The browsers keep every core busy by themselves.
await Promise.all(names.filter((name) => name !== 'browser').map((name) => SUITES[name]()));
if (names.includes('browser')) await SUITES.browser();
for (const failure of failures) console.log(`▸ Failed: ${failure}`);
process.exitCode = failures.length ? 1 : 0;
