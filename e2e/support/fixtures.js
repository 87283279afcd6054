import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { londonDate, londonTime } from '../../rules/time.js';
import { startAgency } from '../../test/support/agency.js';
import { PASSWORD } from '../../test/support/people.js';
import { signInAs } from '../../test/support/sign-in.js';

export { expect };

/** Screens that are open behind the one in front are still in the page, hidden. */
export const text = (page, words, options) => page.getByText(words, options).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const card = (page, job) => page.getByTestId(`job-${job.id}`).filter({ visible: true });

/** Closes the banner, unless it has already gone by itself. */
export const dismiss = (page) =>
  button(page, 'Dismiss').evaluateAll((buttons) => buttons.forEach((each) => each.click()));

export async function pick(page, label, ...choices) {
  await page.getByRole('button', { name: `${label}:` }).click();
  for (const choice of choices) await page.getByRole('dialog').getByText(choice, { exact: true }).click();
}

export async function attach(page, name, file) {
  await expect(button(page, name)).toHaveAttribute('aria-busy', 'false');
  const choosing = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await choosing).setFiles(file);
}

export async function enterCredentials(page, email, action) {
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel(/password/i).fill(PASSWORD);
  await button(page, action).click();
}

/** Gives a check that the app has drawn a screen, made the fetches that follow its socket's connecting, and is idle. */
function watchStartUp(page) {
  const waiting = new Set();
  // The app asks who is signed in as it starts, and again with everything else once its socket has connected.
  let askedWho = 0;
  page.on('request', (request) => {
    if (request.resourceType() !== 'xhr') return;
    waiting.add(request);
    if (request.method() === 'GET' && request.url().endsWith('/me')) askedWho++;
  });
  for (const ending of ['requestfinished', 'requestfailed']) page.on(ending, (request) => waiting.delete(request));
  return async () => {
    if (askedWho < 2 || waiting.size) return false;
    const [screens, spinners] = await Promise.all(['main', 'progressbar'].map((role) => page.getByRole(role).count()));
    return screens > 0 && spinners === 0 && waiting.size === 0;
  };
}

export const test = base.extend({
  /** Takes the functions to call when the test ends, as Node's test context does. */
  // eslint-disable-next-line no-empty-pattern
  async t({}, use) {
    const endings = [];
    await use({ after: (ending) => endings.unshift(ending) });
    for (const ending of endings) await ending();
  },

  /** The real server, at the real time, which the browser shares. */
  agency: async ({ t }, use) =>
    use(await startAgency(t, { startAt: Date.now(), env: { AGENCY_PHONE: '01632 960000' } })),

  /** A teacher who worked a job two days ago. */
  async worked({ agency }, use) {
    const date = agency.day(-2);
    agency.setClock(date, '06:45');
    const teacher = await agency.teacher({ days: { [date]: 'full', [agency.day(1)]: 'full' } });
    const job = await agency.job({ date });
    await teacher.accept(job);
    agency.setClock(londonDate(Date.now()), londonTime(Date.now()));
    await use({ teacher, job });
  },

  /** Gives `open(url)`, a browser of its own at that address. An error or another host in any of them fails the test. */
  async open({ browser, t }, use, { project }) {
    const faults = [];
    await use(async (url, { permissions = ['notifications'], ...options } = {}) => {
      const context = await browser.newContext({ permissions, ...options });
      t.after(() => context.close());
      // The shell says "denied" whatever was granted.
      if (project.name === 'shell' && permissions.includes('notifications'))
        await context.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'granted' }));
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on(
        'request',
        (request) => /^https?:\/\/(?!localhost[:/])/.test(request.url()) && faults.push(request.url()),
      );
      await page.goto(url);
      return page;
    });
    expect(faults).toEqual([]);
  },

  /**
   * Gives `signIn(person)`, a browser that holds a new sign-in of theirs, with the app at rest. The sign-in is made over
   * HTTP, so that the app is loaded only once.
   */
  signIn: ({ open }, use) =>
    use(async ({ url, email }, options) => {
      const [page, client] = await Promise.all([
        open(`${url}/health`, options),
        signInAs(url, { email, password: PASSWORD }),
      ]);
      const credentials = { ...client.tokens, user_id: (await client.get('/me')).id, device_id: randomUUID() };
      await page.evaluate((held) => Object.assign(sessionStorage, held), {
        'keep-signed-in': 'false',
        credentials: JSON.stringify(credentials),
      });
      const atRest = watchStartUp(page);
      await page.goto(`${url}/app`);
      await expect.poll(atRest, { intervals: [50], timeout: 60_000 }).toBe(true);
      return page;
    }),
});
