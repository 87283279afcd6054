import { button, card, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, stall } from './support/signal.js';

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
  await expect.poll(() => unreadOf(teacher)).toEqual(['You are booked']);
  await expect(text(phone, CANCELLED)).toHaveCount(1);
  await expect(text(phone, CHANGED)).toBeHidden();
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
  await expect.poll(() => unreadOf(teacher)).toEqual([]);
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
