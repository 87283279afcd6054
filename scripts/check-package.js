import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { PASSWORD } from '../test/support/people.js';
import { until } from '../test/support/phone.js';
import { linkIn, postForm, signInAs, visitSignIn } from '../test/support/sign-in.js';
import { ROOT, step } from './steps.js';

// Installs the package outside the checkout and runs it, from each source or those named:
// npm run check:package -- tarball

const NAME = 'supply-teacher-jobs';

const npm = (title, args, cwd) =>
  assert.ok(step(title, [process.env.npm_execpath, ...args], { cwd }), `${title} failed`);
const filesIn = (folder) => readdirSync(folder, { recursive: true }).sort();

const SOURCES = {
  tarball(folder) {
    npm('Packing', ['pack', '--loglevel=warn', '--pack-destination', folder], ROOT);
    return path.join(folder, readdirSync(folder)[0]);
  },
  // This installs the last commit, not the files as they are now.
  git: () => `git+${pathToFileURL(path.resolve(ROOT))}`,
};

/** Runs the installed command, gives `check` its address and output, and stops it. */
async function running(project, command, check) {
  const env = { PATH: process.env.PATH, HOME: path.join(project, 'home'), PORT: '0' };
  const child = spawn(path.join(project, 'node_modules/.bin', NAME), [command], { env, stdio: ['ignore', 'pipe', 2] });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  try {
    const [, url] = await until(() => /is at (\S+)\/app\n/.exec(output), 60_000);
    await checkWebApp(url);
    await check(url, output);
  } finally {
    child.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

async function textAt(address) {
  const response = await fetch(address);
  assert.equal(response.status, 200, address);
  return response.text();
}

/** The page, its scripts, and each font and picture that they name. */
async function checkWebApp(url) {
  const scripts = (await textAt(`${url}/app`)).match(/\/app\/_expo\/[^"]+\.js/g);
  assert.ok(scripts, 'The page names no script');
  for (const script of scripts) {
    const assets = (await textAt(url + script)).match(/(?<=")\/app\/assets\/[^"]+\.\w+(?=")/g) ?? [];
    for (const asset of assets) await textAt(url + asset);
  }
}

async function checkDemo(url) {
  const page = await textAt(visitSignIn(url).address);
  const [email, password] = ['email', 'password'].map(
    (name) => new RegExp(`name="${name}" value="([^"]+)"`).exec(page)[1],
  );
  const coordinator = await signInAs(url, { email, password });
  assert.ok((await coordinator.list('/coordinator/jobs')).length);
  assert.ok((await coordinator.get('/places?search=Newport')).items.length);
}

async function checkServe(url, output) {
  const form = { email: 'desk@agency.example', password: PASSWORD };
  await postForm(linkIn(output), form);
  assert.equal((await (await signInAs(url, form)).get('/me')).role, 'coordinator');
}

async function checkFrom(source, folder) {
  const spec = SOURCES[source](folder);
  const project = path.join(folder, 'agency');
  mkdirSync(path.join(project, 'home'), { recursive: true });
  writeFileSync(path.join(project, 'package.json'), '{}');
  npm(`Installing ${spec}`, ['install', '--no-audit', '--no-fund', spec], project);

  const packages = Object.keys(JSON.parse(readFileSync(path.join(project, 'package-lock.json'))).packages);
  assert.deepEqual(
    packages.filter((name) => /node_modules\/@?(expo|react|metro)\b/.test(name)),
    [],
  );

  const installed = path.join(project, 'node_modules', NAME);
  const files = filesIn(installed);
  await running(project, 'demo', checkDemo);
  assert.deepEqual(filesIn(path.join(project, 'home')), []);
  await running(project, 'serve', checkServe);
  assert.ok(filesIn(path.join(project, 'home', `.${NAME}`)).includes('database.sqlite'));
  assert.deepEqual(filesIn(installed), files);
  console.log(`From ${source}: demo and serve work with the web app, among ${packages.length} packages and no Expo`);
}

for (const source of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  if (!Object.hasOwn(SOURCES, source)) throw new Error(`Choose from: ${Object.keys(SOURCES)}`);
  const folder = mkdtempSync(path.join(tmpdir(), 'supply-package-'));
  await checkFrom(source, folder).finally(() => rmSync(folder, { recursive: true }));
}
