import { readFileSync } from 'node:fs';
import { formatDate, instantOf } from '../rules/time.js';
import { heldUntil, spanOf } from '../rules/wording.js';
import { button, card, expect, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { loseRequest } from './support/signal.js';

test('a card gives the first line of the notes, a late start, and a journey that will not fit', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher({ max_travel_min: 120 });
  const far = await agency.school({ name: 'Far Sample School', lat: 51.8, lng: -2.7 });
  const morning = await agency.job({ slot: 'am', notes: 'Go to the other site\nBring a whistle' });
  await teacher.accept(await agency.job({ slot: 'pm', start_time: '12:00', school_id: far.id }));
  const phone = await signIn(teacher, { viewport: { width: 320, height: 800 } });
  await expect(card(phone, morning)).toContainText('Go to the other site');
  await expect(card(phone, morning)).toContainText(/The journey .* needs \d+ min more/);
  await expect(card(phone, morning)).not.toContainText(/whistle|Started/);

  agency.setClock(morning.date, '09:00');
  await phone.clock.setFixedTime(instantOf(morning.date, '09:00'));
  await phone.reload();
  await expect(card(phone, morning)).toContainText('Started at 08:30');
  await lookAt(phone, 'card-cautions');
});

test('a run is one card, names the day that clashes, and is taken whole in one tap', async ({ agency, signIn }) => {
  const dates = [1, 2, 3].map(agency.day);
  const days = Object.fromEntries(dates.map((date) => [date, 'full']));
  const teacher = await agency.teacher({ days, year_groups: [7, 8, 9] });
  const held = await agency.job({ date: dates[1] });
  await teacher.accept(held);
  const run = await agency.job({ date: undefined, dates, year_group: 7, last_year_group: 9 });
  const phone = await signIn(teacher);
  await expect(card(phone, run)).toContainText('Maths, Years 7–9');
  await expect(card(phone, run)).toContainText(spanOf(dates));
  await expect(card(phone, run)).toContainText(`a job you already have on ${formatDate(dates[1])}`);
  await lookAt(phone, 'run-card');
  await card(phone, run).getByRole('link').click();
  await expect(phone.getByRole('listitem')).toHaveText(dates.map((date) => new RegExp(formatDate(date))));
  await lookAt(phone, 'run-detail');

  await agency.act(held, 'cancel');
  await button(phone, 'Accept all 3 days').click();
  await expect(phone.getByRole('alert')).toContainText(`Job is yoursMaths, Years 7–9 · ${spanOf(dates)}`);
  await phone.goto(`${agency.url}/app/my-jobs`);
  await expect(phone.getByRole('link', { name: /Maths, Years 7–9/ })).toHaveCount(3);
  await tab(phone, 'Availability').click();
  await expect(phone.getByRole('button', { name: /, booked$/ })).toHaveCount(3);
});

test('My jobs opens on a timesheet that is due when nothing is booked, and otherwise counts it', async ({
  agency,
  worked,
  signIn,
}) => {
  const phone = await signIn(worked.teacher);
  await tab(phone, 'My jobs').click();
  await expect(card(phone, worked.job)).toContainText('Fill in timesheet');

  const next = await agency.job();
  await worked.teacher.accept(next);
  await phone.reload();
  await expect(card(phone, next)).toBeVisible();
  await expect(text(phone, '1 timesheet due')).toBeVisible();
  await lookAt(phone, 'my-jobs-due');
  await button(phone, 'Show it').click();
  await expect(card(phone, worked.job)).toBeVisible();
});

test('on a working day, Jobs leads with the school, the way there and whom to ring, also offline', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  const contacts = [{ role: 'Office', phone: '01632 960001', email: 'office@sample.example' }];
  const job = await agency.job({ slot: 'am', school_id: (await agency.school({ name: 'Gate School', contacts })).id });
  await teacher.accept(job);
  const offer = await agency.job({ slot: 'pm' });
  const phone = await signIn(teacher, { viewport: { width: 320, height: 640 } });
  const today = phone.getByTestId('today');
  await expect(card(phone, offer)).toBeVisible();
  await expect(today).toBeHidden();
  await expect.poll(() => phone.evaluate(() => sessionStorage.getItem('saved-data'))).toContain('1632960001');

  const reconnect = await loseRequest(phone, '* /*', { times: Infinity });
  await phone.clock.install({ time: instantOf(job.date, '06:45') });
  await phone.reload();
  await expect(today).toContainText(/Today at Gate School08:30–12:00.*1 Sample Road.*min.*01632 960001.*01632 960000/s);
  await lookAt(phone, 'jobs-today');
  await reconnect();

  await today.getByRole('link', { name: /^Today/ }).click();
  const [file] = await Promise.all([phone.waitForEvent('download'), button(phone, 'Add to calendar').click()]);
  expect(file.suggestedFilename()).toMatch(/Gate.School\.ics$/);
  expect(readFileSync(await file.path(), 'utf8')).toContain(`DTSTART:${job.starts_at.replace(/[-:]|\.000/g, '')}`);
  await lookAt(phone, 'job-calendar');

  await button(phone, 'Back').click();
  await phone.clock.fastForward('05:20:00');
  await expect(card(phone, offer)).toBeVisible();
  await expect(today).toBeHidden();
});

test('a teacher who is asked first sees until when, and loses the offer on being paused', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  const phone = await signIn(teacher, { viewport: { width: 320, height: 568 } });
  await lookAt(phone, 'jobs-empty');
  const job = await agency.job({ first_user_ids: [teacher.id], first_minutes: 20 });
  await expect(card(phone, job)).toContainText(`Held for you until ${heldUntil(job, Date.now())}`);
  await lookAt(phone, 'card-held');
  await agency.act(job, 'open-to-all');
  await expect(card(phone, job)).not.toContainText('Held for you');

  await agency.coordinator.put(`/coordinator/teachers/${teacher.id}/paused`);
  await expect(card(phone, job)).toBeHidden();
});

test('a run that was rejected comes back as its separate days, and one can be taken', async ({ agency, signIn }) => {
  const dates = [1, 2].map(agency.day);
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  const run = await agency.job({ date: undefined, dates });
  const phone = await signIn(teacher);
  await card(phone, run).getByRole('link').click();
  await button(phone, 'Reject').click();
  await button(phone, 'Reject job').click();
  await expect(text(phone, 'No matching jobs yet')).toBeVisible();

  await agency.act(run, 'split');
  await expect(button(phone, 'Accept')).toHaveCount(2);
  await card(phone, run).getByRole('link').click();
  await button(phone, 'Accept').click();
  await expect(text(phone, 'Job is yours')).toBeVisible();
});
