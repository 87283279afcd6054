import { formatDate } from '../rules/time.js';
import { button, card, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, answer500, loseReply, loseRequest } from './support/signal.js';

test('a teacher changes their phone number, through a stray tap, a second device and a lost reply', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  const phone = await signIn(teacher, { viewport: { width: 320, height: 568 } });
  await addLatency(phone);
  await tab(phone, 'Settings').click();
  await phone.getByRole('button', { name: /Your phone number/ }).click();
  await field(phone, 'Phone').fill('07700 900');
  await button(phone, 'Save number').click();
  await expect(text(phone, 'Enter a phone number such as').first()).toBeVisible();

  await field(phone, 'Phone').fill('\u202d07700 900456\u202c');
  await phone.mouse.click(160, 10);
  await button(phone, 'Close').click();
  await expect(text(phone, 'Discard what you typed?')).toBeVisible();
  await lookAt(phone, 'sheet-discard');
  await button(phone, 'Keep editing').click();

  await teacher.patch('/me', { phone: '07700 900789' });
  await phone.context().setOffline(true);
  await expect(button(phone, 'Save number')).toBeDisabled();
  await phone.context().setOffline(false);
  await expect(text(phone, /Phone: 07700 900789/)).toBeVisible();
  await expect(field(phone, 'Phone')).toHaveValue(/900456/);
  await lookAt(phone, 'changed-elsewhere');

  await loseReply(phone, 'PATCH /me');
  await button(phone, 'Save number').click();
  await expect(text(phone, 'Phone number saved')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Your phone number 07700 900456' })).toBeVisible();
  expect((await teacher.get('/me')).phone).toBe('+447700900456');
});

test('a screen says that it shows saved data just when it does', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher);

  const mend = await answer500(phone, 'GET /jobs/matched');
  await button(phone, 'Refresh').click();
  await expect(text(phone, 'Could not refresh — showing saved data')).toBeVisible();
  await expect(card(phone, job)).toBeVisible();
  await lookAt(phone, 'could-not-refresh');
  await mend();
  await expect(text(phone, 'Could not refresh')).toBeHidden();

  await loseRequest(phone, '* /*', { times: Infinity });
  await button(phone, 'Refresh').click();
  await expect(text(phone, 'Offline — showing saved data')).toBeVisible();
  await phone.getByRole('button', { name: /^Notifications/ }).click();
  await phone.reload();
  await expect(text(phone, 'Offline', { exact: true })).toBeVisible();
  await expect(text(phone, 'showing saved data')).toBeHidden();
});

test('a new match waits behind a cancellation', async ({ agency, signIn }) => {
  const dates = [1, 2, 3].map(agency.day);
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  const job = await agency.job();
  const phone = await signIn(teacher);
  const banner = phone.getByRole('alert').filter({ has: button(phone, 'Dismiss') });

  await button(phone, 'Accept').click();
  await expect(banner).toContainText('Job is yours');
  await agency.act(job, 'cancel');
  await expect(banner).toContainText(/cancelled/);
  const next = await agency.job({ date: dates[1] });
  await expect(card(phone, next)).toBeVisible();
  expect(await banner.textContent()).toMatch(/cancelled/);
  await button(phone, 'Dismiss').click();
  await expect(banner).toContainText(formatDate(next.date));
});

test('at a desk the tabs are at the side, stay there, and say what is waiting', async ({ agency, signIn }) => {
  const jobs = [];
  for (let count = 0; count < 20; count++) jobs.push(await agency.job({ date: agency.day(1 + (count % 2)) }));
  const desk = await signIn(agency.coordinator, { viewport: { width: 1440, height: 900 } });
  await expect(tab(desk, 'Jobs')).toHaveAccessibleDescription('20 waiting');
  await agency.applicant();
  await expect(tab(desk, 'People')).toHaveAccessibleDescription('1 waiting');
  await lookAt(desk, 'desk-jobs');
  const inView = (rows) => rows.filter((row) => row.getBoundingClientRect().bottom <= window.innerHeight).length;
  expect(await desk.getByTestId(/^job-/).evaluateAll(inView)).toBeGreaterThanOrEqual(15);

  await button(desk, 'Post a job').click();
  await field(desk, 'Notes (optional)').fill('Room 4');
  await lookAt(desk, 'desk-form');
  await tab(desk, 'Schools').click();
  await button(desk, 'Discard').click();
  await expect(desk.getByRole('heading', { level: 1 })).toHaveText('Schools');
  await expect(tab(desk, 'Schools')).toHaveAttribute('aria-selected', 'true');
  await desk.goto(`${agency.url}/app/hours`);
  await expect(tab(desk, 'Timesheets')).toHaveAttribute('aria-selected', 'true');
  await tab(desk, 'Schools').click();

  await desk.setViewportSize({ width: 320, height: 568 });
  await expect(desk.getByRole('navigation')).toBeHidden();
  await expect(tab(desk, 'People')).toHaveAccessibleDescription('1 waiting');
  await lookAt(desk, 'tab-counts');
});

test('a teacher’s tab counts the timesheets that are due', async ({ worked, signIn }) => {
  const phone = await signIn(worked.teacher);
  await expect(tab(phone, 'My jobs')).toHaveAccessibleDescription('1 waiting');
});

test('someone approved while on another screen lands on Profile setup', async ({ agency, signIn }) => {
  const applicant = await agency.applicant();
  const phone = await signIn(applicant);
  await phone.getByRole('button', { name: /^Notifications/ }).click();
  await expect(phone.getByRole('heading', { level: 1 })).toHaveText('Notifications');
  await agency.coordinator.post(`/coordinator/applications/${applicant.application.id}/decision`, {
    status: 'approved',
  });
  await expect(phone.getByRole('heading', { level: 1 })).toHaveText('Profile setup');
});
