import { doubleTap, nudge, poised, spotOf, tapOnArrival } from './support/fingers.js';
import { button, card, dismiss, expect, field, tab, test, text } from './support/fixtures.js';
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

test('of two teachers waiting on an empty list, the one who taps first has the job', async ({ agency, signIn }) => {
  const teachers = [await agency.teacher(), await agency.teacher()];
  // An earlier job shows where Accept will be.
  const earlier = await agency.job({ notes: 'Room 4' });
  const [quick, slow] = await Promise.all(teachers.map((teacher) => signIn(teacher)));
  const spot = await spotOf(accept(quick, earlier));
  await agency.act(earlier, 'cancel');
  for (const phone of [quick, slow]) await expect(text(phone, 'No matching jobs yet')).toBeVisible();

  const taps = [tapOnArrival(quick, spot, 'Accept'), tapOnArrival(slow, spot, 'Accept', 700)];
  // On a busy machine, the job may be taken before the slow one has drawn its Accept.
  taps[1].catch(() => {});
  await Promise.all([quick, slow].map(poised));
  const job = await agency.job({ notes: 'Room 5' });
  expect(await taps[0]).toBe('pressed');
  await Promise.all([
    expect(text(quick, 'Job is yours')).toBeVisible(),
    expect(card(slow, job)).toContainText('Taken by another teacher'),
  ]);
  expect((await agency.coordinator.get(`/jobs/${job.id}`)).assigned_to).toBe(teachers[0].id);
});

test('a job or a sheet that was opened takes the first tap', async ({ agency, signIn }) => {
  const { jobs, phone, accepts } = await offered({ agency, signIn }, 2);
  async function tapsAtOnce(name, spot, open, result) {
    const tapped = tapOnArrival(phone, spot, name);
    await open();
    expect(await tapped).toBe('pressed');
    await expect(text(phone, result)).toBeVisible();
  }
  const openCard = (job) => card(phone, job).getByRole('link').click();

  await openCard(jobs[1]);
  const acceptAt = await spotOf(button(phone, 'Accept'));
  await button(phone, 'Reject').click();
  const rejectAt = await spotOf(button(phone, 'Reject job'));
  await button(phone, 'Close').click();
  await tapsAtOnce('Reject job', rejectAt, () => button(phone, 'Reject').click(), 'Job rejected');
  await tapsAtOnce('Accept', acceptAt, () => openCard(jobs[0]), 'You have this job');

  await dismiss(phone);
  await agency.job({ slot: 'am' });
  await tapsAtOnce(
    'Accept',
    acceptAt,
    () => phone.getByRole('button', { name: /08:30–12:00/ }).click(),
    'Job is yours',
  );
  expect(accepts).toHaveLength(2);
});

test('nothing moves under a finger: not for a card that comes or goes, a notice, or the offline bar', async ({
  agency,
  signIn,
}) => {
  const { teacher, jobs, phone } = await offered({ agency, signIn }, 2, { hasTouch: true });
  await phone.clock.install();
  const place = () => accept(phone, jobs[1]).boundingBox();
  const before = await place();
  const screen = await phone.context().newCDPSession(phone);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 22, y: before.y }] });

  const sooner = await agency.job();
  await agency.act(jobs[0], 'cancel');
  await expect(card(phone, jobs[0])).toContainText('This job was cancelled');
  const told = phone.waitForResponse(
    async (reply) => /\/live$/.test(reply.url()) && (await reply.json()).items.length > 0,
  );
  await agency.job({ date: agency.day(9), book_user_id: teacher.id });
  await told;
  await phone.clock.runFor(3000);
  await phone.context().setOffline(true);
  await expect(text(phone, 'Offline — showing saved data')).toBeVisible();
  expect(await place()).toEqual(before);

  await screen.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect(card(phone, sooner)).toBeVisible();
  await expect(card(phone, jobs[0])).toBeHidden();
  await expect(button(phone, 'I have seen this')).toBeVisible();
});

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
    await poised(phone);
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
