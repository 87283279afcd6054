import { londonDate, londonTime } from '../rules/time.js';
import { named, sheet, stored, test } from './support/desk.js';
import { button, card, expect, field, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { loseReply } from './support/signal.js';

const backToNow = (agency) => agency.setClock(londonDate(Date.now()), londonTime(Date.now()));

test('a job that nobody answers goes through the call list to a booking and its timesheet', async ({
  agency,
  atDesk,
  signIn,
}) => {
  const date = agency.day(-2);
  agency.setClock(date, '08:00');
  const days = { [date]: 'full' };
  const unwilling = await named(agency, 'Sample Unwilling', { days });
  const willing = await named(agency, 'Sample Willing', { days });
  const job = await agency.job({ date });

  const desk = await atDesk();
  await desk.getByRole('button', { name: /1 needs you: Starts soon/ }).click();
  await card(desk, job).getByRole('link').click();
  const row = desk.getByTestId(`ring-${willing.id}`);
  await expect(row).toContainText('Not reached');
  await expect(row.getByRole('link', { name: 'Call Sample Willing' })).toBeVisible();
  await expect(button(desk, 'Text Sample Willing')).toBeVisible();
  await lookAt(desk, 'desk/open-job');
  await button(desk, 'Matched: 2').scrollIntoViewIfNeeded();
  await lookAt(desk, 'desk/call-list');

  await button(desk, 'Sample Unwilling said no').click();
  await field(desk, 'Reason (optional)').fill('At the dentist');
  await button(desk, 'Take them off the list').click();
  await expect(desk.getByTestId(`ring-${unwilling.id}`)).toBeHidden();
  await button(desk, 'Rejected: 1').click();
  await expect(sheet(desk).getByRole('link', { name: /Sample Unwilling.*At the dentist/ })).toBeVisible();
  await button(desk, 'Close').click();

  await loseReply(desk, 'POST /coordinator/jobs/:id/book');
  await button(desk, 'Book Sample Willing').click();
  await button(desk, 'Yes, book them').click();
  await expect(text(desk, 'Sample Willing is booked')).toBeVisible();
  await expect(text(desk, `Booked by ${agency.coordinator.email}`)).toBeVisible();
  await expect(text(desk, 'Sample Willing has not seen a booking')).toBeVisible();

  backToNow(agency);
  const phone = await signIn(willing);
  await phone.goto(`${agency.url}/app/timesheet/${job.id}`);
  await field(phone, 'Break (minutes)').fill('30');
  await button(phone, 'Submit timesheet').click();
  await expect.poll(async () => (await stored(agency, job)).timesheet?.hours).toBe(6.5);
  await desk.reload();
  await expect(text(desk, 'Completed by Sample Willing')).toBeVisible();
  await expect(text(desk, /6\.5 hours/)).toBeVisible();
  await expect(button(desk, 'Cancel job')).toBeHidden();
});

test('a sick call becomes a replacement in four taps, also when the reply is lost', async ({ agency, atDesk }) => {
  const [sick, well] = [await named(agency, 'Sample Sick'), await named(agency, 'Sample Well')];
  const job = await agency.job();
  await sick.accept(job);
  const desk = await atDesk(job);
  await loseReply(desk, 'POST /coordinator/jobs/:id/replace');

  await button(desk, 'Replace').click();
  await desk.getByRole('switch', { name: 'Mark them off that day' }).click();
  await desk.getByRole('switch', { name: 'They already know' }).click();
  await lookAt(desk, 'desk/replace');
  await button(desk, 'Find a replacement').click();

  await expect(text(desk, 'Replacement posted')).toBeVisible();
  await expect(desk.getByTestId(`ring-${well.id}`)).toBeVisible();
  const [fresh, ...others] = await agency.coordinator.list('/coordinator/jobs?segment=open');
  expect(others).toEqual([]);
  expect((await well.alerts()).map((alert) => alert.job_id)).toContain(fresh.id);
  expect(await sick.matched()).toEqual([]);
  expect((await sick.get('/me/availability')).days).toContainEqual({ date: job.date, slot: 'none' });
  expect(await agency.coordinator.list('/coordinator/unopened')).toEqual([]);

  await desk.goto(`${agency.url}/app/job/${job.id}`);
  await expect(desk.getByRole('link', { name: /Sample Sick Accepted.*Replaced/ })).toBeVisible();
  await desk.getByRole('link', { name: 'Open its replacement' }).click();
  await expect(desk).toHaveURL(new RegExp(fresh.id));
});

test('a past job that was cancelled by mistake is given back, to a teacher who does not fit it', async ({
  agency,
  atDesk,
}) => {
  const date = agency.day(-2);
  agency.setClock(date, '06:45');
  const teacher = await named(agency, 'Sample Artist', { subjects: ['Art'], days: { [date]: 'full' } });
  const job = await agency.job({ date });
  await agency.act(job, 'cancel');
  backToNow(agency);

  const desk = await atDesk(job);
  await button(desk, 'Reopen').click();
  await button(desk, 'Yes, reopen it').click();
  await expect(text(desk, 'Nobody was booked for this job')).toBeVisible();
  await button(desk, 'Book a teacher').click();
  await sheet(desk).getByText('Sample Artist').click();
  await expect(sheet(desk)).toContainText(/does not fit this job• Does not teach this subject/);
  await lookAt(desk, 'desk/misfit');
  await button(desk, 'Book anyway').click();
  await expect(text(desk, 'Completed by Sample Artist')).toBeVisible();
  expect((await stored(agency, job)).teacher.user_id).toBe(teacher.id);
});
