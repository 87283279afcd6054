import { button, card, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, loseRequest, stall } from './support/signal.js';

const CANCELLED = 'Your job is cancelled';
const CHANGED = 'Your job has changed';

const notice = (page, words) => page.getByRole('status').filter({ hasText: words, visible: true });
const unreadOf = async (teacher) => (await teacher.get('/notifications/live')).items.map((item) => item.title);

async function holding(agency, ...slots) {
  const teacher = await agency.teacher({ days: { [agency.day(1)]: 'full', [agency.day(20)]: 'full' } });
  const jobs = [];
  for (const slot of slots) jobs.push((await teacher.accept(await agency.job({ slot }))).body);
  return [teacher, ...jobs];
}

test('a cancellation, a change and two new jobs each get a banner, gravest first', async ({ agency, signIn }) => {
  const [teacher, changed, cancelled] = await holding(agency, 'am', 'pm');
  const phone = await signIn(teacher);
  await phone.goto(`${agency.url}/health`);
  await agency.edit(changed, { start_time: '09:00' });
  await agency.act(cancelled, 'cancel');
  for (const slot of ['am', 'pm']) await agency.job({ slot, date: agency.day(20) });

  await phone.goto(`${agency.url}/app/jobs`);
  const banner = phone.getByRole('alert').filter({ has: button(phone, 'Dismiss') });
  for (const words of [CANCELLED, CHANGED]) {
    await expect(banner).toContainText(words);
    await button(phone, 'Dismiss').click();
  }
  await expect(banner).toContainText('2 new jobs match you');
});

test('a notice stays on Jobs and My jobs after a fresh sign-in, until it is read on any device', async ({
  agency,
  signIn,
}) => {
  const [teacher, job] = await holding(agency, 'full');
  await agency.edit(job, { start_time: '09:00' });
  const booked = await agency.job({ date: agency.day(20), book_user_id: teacher.id });
  const [phone, tablet] = [await signIn(teacher), await signIn(teacher)];
  await expect(notice(tablet, CHANGED)).toContainText('09:00–15:30');
  await lookAt(tablet, 'jobs-notices');

  await tab(phone, 'My jobs').click();
  await expect(card(phone, booked)).toBeVisible();
  await notice(phone, CHANGED).getByRole('link', { name: 'See the job' }).click();
  await expect(notice(tablet, CHANGED)).toBeHidden();
  await expect(notice(tablet, 'You are booked')).toBeVisible();
  await expect(notice(phone, CHANGED)).toContainText('Was: ');
  await lookAt(phone, 'job-notice');

  await agency.act(job, 'cancel');
  await expect(text(phone, 'This job was cancelled')).toBeVisible();
  await button(phone, 'I have seen this').click();
  await expect.poll(() => unreadOf(teacher)).toEqual(['You are booked']);
  await expect(text(phone, CANCELLED)).toHaveCount(1);
  await expect(text(phone, CHANGED)).toBeHidden();

  await notice(tablet, 'You are booked').getByRole('button', { name: 'I have seen this' }).click();
  await expect.poll(() => unreadOf(teacher)).toEqual([]);
});

test('a notice that was not on the screen is not marked as read', async ({ agency, signIn }) => {
  const [teacher, job] = await holding(agency, 'full');
  const phone = await signIn(teacher);
  await addLatency(phone);
  const letOpen = await stall(phone, 'POST /jobs/:id/opened');
  const opening = phone.waitForRequest(/\/opened$/);
  await tab(phone, 'My jobs').click();
  await card(phone, job).getByRole('link').click();
  const opened = await opening;

  // The job stays open behind its school's page.
  await phone.getByRole('link', { name: /Uskside High School Secondary/ }).click();
  await agency.act(job, 'cancel');
  letOpen();
  await opened.response();
  await phone.getByRole('button', { name: new RegExp(CANCELLED) }).waitFor();
  await phone.waitForLoadState('networkidle');
  expect(await unreadOf(teacher)).toEqual([CANCELLED]);

  await phone.goBack();
  await button(phone, 'I have seen this').click();
  await expect.poll(() => unreadOf(teacher)).toEqual([]);
});

test('a change that lands on a job left open, or reloaded by itself, is chased until it is tapped', async ({
  agency,
  signIn,
}) => {
  const [teacher, job] = await holding(agency, 'full');
  const chased = async () => (await agency.coordinator.list('/coordinator/unopened')).length;
  const phone = await signIn(teacher);
  const opened = () => phone.waitForResponse(/\/opened$/);
  await Promise.all([opened(), phone.goto(`${agency.url}/app/job/${job.id}`)]);

  const changed = await agency.edit(job, { start_time: '09:00' });
  await expect(button(phone, 'I have seen this')).toBeVisible();
  await lookAt(phone, 'job-notice-unseen');
  await Promise.all([opened(), phone.reload()]);
  await expect(button(phone, 'I have seen this')).toBeVisible();
  expect(await chased()).toBe(1);

  await phone.clock.install();
  await agency.edit(changed, { start_time: '09:15' });
  await expect(notice(phone, CHANGED)).toContainText('09:15');
  await phone.clock.runFor(5000);
  await expect(button(phone, 'I have seen this')).toBeEnabled();
  expect(await chased()).toBe(1);
  await phone.getByRole('button', { name: /09:15/ }).click();
  await expect.poll(chased).toBe(0);
  await expect(notice(phone, CHANGED)).toContainText('09:15');
  await expect(button(phone, 'I have seen this')).toBeHidden();
});

test('a saved notice is not shown once its day is over', async ({ agency, signIn }) => {
  const [teacher, job] = await holding(agency, 'full');
  await agency.edit(job, { start_time: '09:00' });
  await agency.job({ date: undefined, dates: [2, 20].map(agency.day), book_user_id: teacher.id });
  const phone = await signIn(teacher);
  await expect.poll(() => phone.evaluate(() => sessionStorage.getItem('saved-data'))).toContain(CHANGED);

  await loseRequest(phone, '* /*', { times: Infinity });
  await phone.clock.setFixedTime(`${agency.day(3)}T12:00Z`);
  await phone.reload();
  await expect(notice(phone, 'There is news about your booking')).toHaveCount(1);
  await expect(text(phone, new RegExp(`${CHANGED}|2 days`))).toHaveCount(0);
  await lookAt(phone, 'jobs-notice-outworn');
});

test('an offer that has gone is not tagged New', async ({ agency, signIn }) => {
  const [teacher, rival] = [await agency.teacher(), await agency.teacher()];
  await rival.accept(await agency.job({ slot: 'am' }));
  await agency.job({ slot: 'pm' });
  const phone = await signIn(teacher);
  await button(phone, 'Notifications, 2 unread').click();
  await expect(phone.getByRole('button', { name: /Taken by another teacher/ })).not.toContainText('New');
  await expect(text(phone, 'New', { exact: true })).toHaveCount(2);
  await lookAt(phone, 'notifications-gone');
  await button(phone, 'Mark all as read').click();
  await expect(text(phone, 'New', { exact: true })).toHaveCount(0);
});

test('a banner shows over a sheet, and leads away from it unless work would be lost', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const phone = await signIn(teacher);
  await tab(phone, 'Settings').click();
  await phone.getByRole('button', { name: /Your phone number/ }).click();
  const sheet = phone.getByRole('dialog');
  const number = field(phone, 'Phone');
  const saved = await number.inputValue();
  async function tapAlertTo(job, words) {
    await agency.job(job);
    await sheet.getByRole('button', { name: words }).click();
    await expect(button(phone, 'Dismiss')).toHaveCount(0);
  }

  await number.fill('07700 9');
  await tapAlertTo({ slot: 'am' }, '08:30–12:00');
  await expect(number).toHaveValue('07700 9');
  await number.fill(saved);
  await tapAlertTo({ slot: 'pm', notes: 'Room 4' }, '12:30–15:30');
  await expect(text(phone, 'Room 4')).toBeVisible();
  await expect(sheet).toHaveCount(0);
});
