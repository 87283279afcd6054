import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startAgency } from '../test/support/agency.js';
import { button, card, enterCredentials, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

const built = (name) => readFileSync(new URL(`../web/${name}`, import.meta.url), 'utf8');
const keepSwitch = (page) => page.getByRole('switch', { name: /Keep me signed in/ });
const isCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

async function signInAt(page, person, { keep }) {
  if (keep) await keepSwitch(page).click();
  await button(page, 'Sign in').click();
  await enterCredentials(page, person.email, 'Sign in');
  await expect(tab(page, 'Jobs')).toBeVisible();
}

async function anotherTab(page) {
  const other = await page.context().newPage();
  await other.goto(new URL('/app', page.url()).href);
  return other;
}

const stored = (page, key) => page.evaluate((name) => localStorage.getItem(name) ?? '', key);

test('a kept sign-in outlasts the browser, which reopens with no signal to the saved jobs', async ({
  agency,
  playwright,
  launchOptions,
  t,
}) => {
  const profile = mkdtempSync(path.join(tmpdir(), 'supply-profile-'));
  t.after(() => rmSync(profile, { recursive: true }));
  async function startBrowser(options) {
    const settings = { ...launchOptions, channel: 'chromium', serviceWorkers: 'allow', ...options };
    const context = await playwright.chromium.launchPersistentContext(profile, settings);
    t.after(() => context.close());
    return context.pages()[0];
  }

  const teacher = await agency.teacher();
  const job = await agency.job({ notes: 'Room 4' });
  const atHome = await startBrowser();
  await atHome.goto(agency.url);
  await signInAt(atHome, teacher, { keep: true });
  await isCached(atHome);
  const devTools = await atHome.context().newCDPSession(atHome);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await expect.poll(() => stored(atHome, 'saved-data')).toContain('Room 4');
  await devTools.send('Network.clearBrowserCache');
  await atHome.context().close();

  const atTheGate = await startBrowser({ offline: true });
  await atTheGate.goto(agency.url);
  await expect(text(atTheGate, 'Offline — showing saved data')).toBeVisible();
  await expect(card(atTheGate, job)).toContainText('Uskside High School');
  await expect(button(atTheGate, 'Accept')).toBeDisabled();
  await lookAt(atTheGate, 'reopened-offline');
  await atTheGate.goto(`${agency.url}/app/job/${job.id}`);
  await expect(text(atTheGate, 'Room 4')).toBeVisible();
});

test('scripts come compressed, and only a coordinator is sent a coordinator’s screens', async ({ agency, open }) => {
  const page = await open(`${agency.url}/health`, { serviceWorkers: 'allow' });
  const scripts = new Map();
  page.context().on('response', (reply) => {
    if (reply.url().includes('/_expo/') && !scripts.has(reply.url())) scripts.set(reply.url(), reply);
  });
  await page.goto(agency.url);
  const [script] = scripts.values();
  expect(await script.allHeaders()).toMatchObject({ 'content-encoding': 'br', vary: 'accept-encoding' });
  expect((await script.request().sizes()).responseBodySize).toBeLessThanOrEqual(650_000);
  expect((await script.text()).match(/No matching jobs yet|Create job|Save school/g)).toEqual(['No matching jobs yet']);
  const older = await fetch(script.url(), { headers: { 'accept-encoding': 'gzip' } });
  expect([older.headers.get('content-encoding'), (await older.text()) === (await script.text())]).toEqual([
    'gzip',
    true,
  ]);

  await signInAt(page, await agency.teacher(), { keep: false });
  await isCached(page);
  expect(scripts.size).toBe(1);

  const desk = await anotherTab(page);
  await signInAt(desk, agency.coordinator, { keep: false });
  await expect(button(desk, 'Post a job')).toBeVisible();
  expect(scripts.size).toBe(2);
  await (await desk.context().newCDPSession(desk)).send('Network.clearBrowserCache');
  await desk.context().setOffline(true);
  await desk.reload();
  await expect(button(desk, 'Post a job')).toBeVisible();
});

test('a coordinator’s open tab outlasts its scripts on the server, and one that lacks them says so', async ({
  agency,
  signIn,
}) => {
  const desk = await signIn(agency.coordinator);
  const isTheirs = (url) => url.includes('/_expo/') && !built('index.html').includes(new URL(url).pathname);
  const fetching = desk.waitForEvent('requestfinished', (request) => isTheirs(request.url()));
  await desk.goto(`${agency.url}/app/settings`);
  await desk.route((await fetching).url(), (call) => call.fulfill({ status: 404 }));
  await tab(desk, 'Schools').click();
  await expect(text(desk, 'Uskside High School')).toBeVisible();

  await desk.reload();
  await expect(text(desk, 'This screen could not be fetched')).toBeVisible();
  await lookAt(desk, 'screen-not-fetched');
  await desk.unrouteAll();
  await button(desk, 'Try again').click();
  await expect(text(desk, 'Uskside High School')).toBeVisible();
});

test('unless it is kept, a sign-in stays in its tab, even beside a kept one', async ({ agency, open }) => {
  const first = await open(agency.url);
  await expect(keepSwitch(first)).not.toBeChecked();
  await lookAt(first, 'welcome-keep');
  await signInAt(first, await agency.teacher(), { keep: false });
  expect(await first.evaluate(() => localStorage.length)).toBe(0);

  const second = await anotherTab(first);
  await signInAt(second, agency.coordinator, { keep: true });
  await first.evaluate(() => sessionStorage.removeItem('keep-signed-in')); // As release 0.1.0 left its tabs.
  await first.reload();
  await expect(tab(first, 'My jobs')).toBeVisible();
  await expect(tab(second, 'Schools')).toBeVisible();
});

test('from the home screen a sign-in is kept without asking', async ({ agency, open }) => {
  const page = await open(agency.url);
  await page.addInitScript(() => (navigator.standalone = true));
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(keepSwitch(page)).toBeHidden();
  await signInAt(page, await agency.teacher(), { keep: false });
  expect(await stored(page, 'credentials')).toContain('refresh_token');
});

test('two tabs share one refresh and their drafts, each hears of a job, and they sign out together', async ({
  agency,
  worked,
  open,
}) => {
  const first = await open(agency.url);
  await signInAt(first, worked.teacher, { keep: true });
  const second = await anotherTab(first);
  const tabs = [first, second];
  await expect(tab(second, 'Jobs')).toBeVisible();

  const refreshes = [];
  first.context().on('request', (request) => request.url().endsWith('/auth/refresh') && refreshes.push(request));
  for (const round of [1, 2]) {
    const reconnected = tabs.map((page) => page.waitForResponse((reply) => reply.url().endsWith('/me') && reply.ok()));
    const before = await stored(first, 'credentials');
    agency.passMinutes(16);
    await expect.poll(() => stored(second, 'credentials')).not.toBe(before);
    await Promise.all(reconnected);
    const job = await agency.job({ slot: round === 1 ? 'am' : 'pm' });
    for (const page of tabs) await expect(card(page, job)).toBeVisible();
    expect(refreshes).toHaveLength(round);
  }

  await first.goto(`${agency.url}/app/timesheet/${worked.job.id}`);
  await field(first, 'Note (optional)').pressSequentially('Stayed for the bus');
  await expect.poll(() => stored(second, `drafts-${worked.teacher.id}`)).toContain('Stayed for the bus');
  await tab(second, 'Settings').click();
  await second.getByRole('button', { name: /Sign out/ }).click();
  await button(second, 'Sign out anyway').click();
  for (const page of tabs) await expect(button(page, 'Apply to join')).toBeVisible();
  expect(await first.evaluate(() => localStorage.length)).toBe(0);
});

test('signing in as someone else takes over from a sign-in that another tab kept meanwhile', async ({
  agency,
  open,
}) => {
  const slow = await open(agency.url);
  await keepSwitch(slow).click();
  await button(slow, 'Sign in').click();
  await expect(slow.getByLabel('Email address')).toBeVisible();
  const quick = await anotherTab(slow);
  await signInAt(quick, agency.coordinator, { keep: true });

  await enterCredentials(slow, (await agency.teacher()).email, 'Sign in');
  for (const page of [slow, quick]) await expect(tab(page, 'My jobs')).toBeVisible();
});

test('a new release is picked up by itself, but not while typed work would be lost', async ({ t, open }) => {
  const release = {};
  const agency = await startAgency(t, {
    startAt: Date.now(),
    onRoute(route) {
      if (route.url !== '/app/*') return;
      route.preHandler = async ({ params }, reply) => {
        const [type, body] = release[params['*']] ?? [];
        if (body) return reply.header('service-worker-allowed', '/').type(type).send(body);
      };
    },
  });
  const page = await open(agency.url, { serviceWorkers: 'allow' });
  await page.clock.install();
  await signInAt(page, await agency.teacher(), { keep: false });
  await isCached(page);
  await tab(page, 'Preferences').click();
  const minutes = field(page, 'Longest journey (minutes)');
  await minutes.fill('55');

  release['index.html'] = ['text/html', built('index.html').replace('<body>', '<body data-release="next">')];
  release['sw.js'] = ['text/javascript', built('sw.js').replace(/(?<=index\.html",revision:")\w+/, 'next')];
  await page.evaluate(() => {
    const changed = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
    window.dispatchEvent(new Event('online'));
    // A page that is busy with the API must not hold the release up.
    const calling = setInterval(() => fetch('/health'), 12);
    return changed.then(() => clearInterval(calling));
  });
  await page.clock.fastForward('02:00');
  await page.clock.runFor(2000);
  await expect(minutes).toHaveValue('55');
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  await button(page, 'Save preferences').click();
  await expect(text(page, 'Preferences saved')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(tab(page, 'My jobs')).toBeVisible();
});

test('a browser without notifications is not told to enable them', async ({ agency, open }) => {
  const page = await open(agency.url, { permissions: [] });
  await page.addInitScript(() => delete window.Notification);
  await signInAt(page, await agency.teacher(), { keep: false });
  await expect(card(page, await agency.job())).toBeVisible();
  await expect(text(page, /Notifications are off|Turn on alerts/)).toBeHidden();
  await tab(page, 'Settings').click();
  await expect(text(page, /^This browser has no notifications/)).toBeVisible();
  await expect(text(page, /Notifications are off|Turn on alerts/)).toBeHidden();
  await lookAt(page, 'settings-no-notifications');
});

test('where only a service worker may raise a notification, it does, and withdraws it', async ({ agency, open }) => {
  const page = await open(agency.url, { serviceWorkers: 'allow' });
  // As Chrome on Android does.
  await page.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  });
  await signInAt(page, await agency.teacher(), { keep: false });
  await isCached(page);
  const titles = () =>
    page.evaluate(async () => (await (await navigator.serviceWorker.ready).getNotifications()).map((one) => one.title));

  const job = await agency.job();
  await expect.poll(titles).toEqual([expect.stringContaining('Maths, Year 9')]);
  await agency.act(job, 'cancel');
  await expect.poll(titles).toEqual([]);
});

test('Welcome names the agency, and over plain HTTP says that signing in needs HTTPS', async ({ t, page }) => {
  const agency = await startAgency(t, { env: { AGENCY_NAME: 'Sample Valleys Supply Teaching Co-operative' } });
  const plain = 'http://jobs.sample.example';
  await page.route('**', async (route) =>
    route.fulfill({ response: await route.fetch({ url: route.request().url().replace(plain, agency.url) }) }),
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`${plain}/app`);
  await expect(text(page, 'Sample Valleys Supply Teaching Co-operative')).toBeVisible();
  await expect(text(page, 'Signing in needs HTTPS')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
  await lookAt(page, 'welcome-plain-http');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the browser asks before a reload that would lose typed work, and not otherwise', async ({ agency, signIn }) => {
  const desk = await signIn(agency.coordinator);
  const asked = [];
  desk.on('dialog', (dialog) => (asked.push(dialog.type()), dialog.dismiss()));
  await button(desk, 'Post a job').click();
  await desk.reload();
  await field(desk, 'Notes (optional)').fill('Room 4');
  await desk.evaluate(() => void setTimeout(() => location.reload()));
  await expect.poll(() => asked).toEqual(['beforeunload']);
  await expect(field(desk, 'Notes (optional)')).toHaveValue('Room 4');
});
