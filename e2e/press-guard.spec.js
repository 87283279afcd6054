import { doubleTap, nudge, spotOf, tapOnArrival } from './support/fingers.js';
import { button, card, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency } from './support/signal.js';

const accept = (page, job) => card(page, job).getByRole('button', { name: 'Accept' });

/** A teacher, on a slow link, who is offered a job on each of the next `count` days. */
async function offered({ agency, signIn }, count, options) {
  const dates = Array.from({ length: count + 1 }, (_, index) => agency.day(index + 1));
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  const jobs = [];
  for (const date of dates.slice(1)) jobs.push(await agency.job({ date }));
  const phone = await signIn(teacher, options);
  await addLatency(phone, 40);
  const accepts = [];
  phone.on('request', (request) => request.url().endsWith('/accept') && accepts.push(request.url()));
  return { teacher, jobs, phone, accepts };
}

/** Scrolls the list until `control` lies at the height of `spot`. */
const scrollUnder = (control, spot) =>
  control.evaluate((node, { y }) => {
    let list = node;
    while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement;
    const { top, height } = node.getBoundingClientRect();
    list.scrollTop += top + height / 2 - y;
  }, spot);

test('a double tap on Save preferences books nothing on the screen that follows', async ({ agency, signIn }) => {
  const { jobs, phone, accepts } = await offered({ agency, signIn }, 6);
  const edit = async (minutes) => {
    await tab(phone, 'Preferences').click();
    await field(phone, 'Longest journey (minutes)').fill(String(minutes));
  };
  await edit(31);
  const spot = await spotOf(button(phone, 'Save preferences'));
  await tab(phone, 'Jobs').click();
  await scrollUnder(accept(phone, jobs[3]), spot);

  for (const gap of [120, 280, 450]) {
    await edit(30 + Math.round(gap / 10));
    await doubleTap(button(phone, 'Save preferences'), gap);
    await expect(accept(phone, jobs[3])).toBeEnabled();
  }

  // However late the screen changes, the tap that meets it is not an accept.
  await edit(90);
  const tapped = tapOnArrival(phone, spot, 'Accept');
  await button(phone, 'Save preferences').press('Enter');
  expect(await tapped).toBe('nudged');
  expect(accepts).toEqual([]);

  await accept(phone, jobs[3]).click();
  await expect(text(phone, 'Job is yours')).toBeVisible();
});

test('a card that slides under the finger is not accepted, whichever way the list shifts', async ({
  agency,
  signIn,
}) => {
  const { jobs, phone, accepts } = await offered({ agency, signIn }, 6);
  const spot = await spotOf(accept(phone, jobs[0]));
  let newJob;
  const shifts = [async () => (newJob = await agency.job()), () => agency.act(newJob, 'cancel')];
  for (const shift of shifts) {
    const tapped = tapOnArrival(phone, spot, 'Accept');
    await shift();
    expect(await tapped).toBe('nudged');
    await lookAt(phone, 'nudge', { axe: false });
    await expect(nudge(phone)).toBeHidden();
  }

  // At the end of a scrolled list, losing the last card pulls the others down.
  await scrollUnder(accept(phone, jobs[5]), { y: 0 });
  const tapped = tapOnArrival(phone, await spotOf(accept(phone, jobs[5])), 'Accept');
  await agency.act(jobs[5], 'cancel');
  expect(await tapped).toBe('nudged');
  expect(accepts).toEqual([]);
});

test('a banner guards only the Accept that it covers, and scrolling guards none', async ({ agency, signIn }) => {
  const { jobs, phone, accepts } = await offered({ agency, signIn }, 6, { viewport: { width: 320, height: 700 } });
  await accept(phone, jobs[5]).click({ trial: true });
  await scrollUnder(accept(phone, jobs[1]), { y: 92 });
  await expect(accept(phone, jobs[2])).toBeEnabled();
  const covered = { x: 160, y: 74 };
  await accept(phone, jobs[2]).evaluate((node) => {
    window.wary = 0;
    new MutationObserver(() => window.wary++).observe(node, { attributeFilter: ['aria-disabled'] });
  });
  await scrollUnder(accept(phone, jobs[1]), { y: 140 });
  await scrollUnder(accept(phone, jobs[1]), { y: 92 });

  // These go to the end of the list, so only their banners reach this part of it.
  await agency.job({ date: jobs[5].date, slot: 'pm' });
  await expect(button(phone, 'Dismiss')).toBeVisible();
  expect(await tapOnArrival(phone, covered, 'Accept')).toBe('nudged');

  await agency.job({ date: jobs[5].date, slot: 'pm' });
  await doubleTap(button(phone, 'Dismiss'), 200);
  await expect(phone).toHaveURL(/\/jobs$/);
  expect(accepts).toEqual([]);
  expect(await phone.evaluate(() => window.wary)).toBe(0);
});

test('a double tap opens one screen, and goes back by one', async ({ agency, signIn }) => {
  const job = await agency.job();
  const desk = await signIn(agency.coordinator);
  await addLatency(desk, 40);
  await card(desk, job).getByRole('link').click();
  const title = desk.getByRole('heading', { level: 1 });
  const jobTitle = await button(desk, 'Duplicate')
    .waitFor()
    .then(() => title.textContent());

  await button(desk, 'Duplicate').dblclick();
  await expect(title).toHaveText('Post a job');
  await button(desk, 'Back').dblclick();
  await expect(title).toHaveText(jobTitle);

  for (const gap of [0, 150, 450]) {
    await doubleTap(button(desk, 'Duplicate'), gap);
    await expect(title).toHaveText('Post a job');
    await button(desk, 'Back').click();
    await expect(title).toHaveText(jobTitle);
  }
});
