import { formatDate, instantOf } from '../rules/time.js';
import { claim, decide } from '../test/support/pay.js';
import { button, card, dismiss, expect, field, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, loseReply } from './support/signal.js';

const BREAK = 'Break (minutes)';
const notSent = (place) => text(place, 'Not sent', { exact: true }).first();
const stored = ({ coordinator }, job) => coordinator.get(`/coordinator/jobs/${job.id}/timesheet`);

async function openAt(signIn, person, path) {
  const page = await signIn(person);
  await addLatency(page);
  await page.goto(`${person.url}/app/${path}`);
  return page;
}

test('a second device shows the sent timesheet, and does not overwrite it unseen', async ({
  agency,
  worked,
  signIn,
}) => {
  const { teacher, job } = worked;
  const tablet = await openAt(signIn, teacher, `timesheet/${job.id}`);
  await field(tablet, BREAK).fill('30');

  // The phone's timesheet arrives just ahead of the tablet's.
  await tablet.route(`${agency.url}/timesheets`, async (call) => {
    await claim(teacher, job, { actual_end: '16:30', break_min: 60 });
    await call.fallback();
  });
  await button(tablet, 'Submit timesheet').click();
  await expect(text(tablet, 'Changed elsewhere while you were editing')).toBeVisible();
  await expect(field(tablet, 'End')).toHaveValue('16:30');
  await expect(field(tablet, BREAK)).toHaveValue('30');
  expect(await stored(agency, job)).toMatchObject({ break_min: 60, version: 1 });
  await lookAt(tablet, 'timesheet-overtaken');
  await button(tablet, 'Submit timesheet').click();
  await expect(card(tablet, job)).toContainText('Submitted · 7.5 hours');

  await button(tablet, 'Edit timesheet').click();
  await expect(field(tablet, 'End')).toHaveValue('16:30');
  await button(tablet, 'Back').click();
  const { id } = await stored(agency, job);
  await teacher.put(`/timesheets/${id}`, { actual_start: '09:00', actual_end: '15:00', break_min: 15 });
  await button(tablet, 'Edit timesheet').click();
  await expect(field(tablet, 'Start')).toHaveValue('09:00');
  await expect(notSent(tablet)).toBeHidden();
});

test('an abandoned or offline correction says that it is not sent', async ({ agency, worked, signIn }) => {
  const { teacher, job } = worked;
  const sheet = await claim(teacher, job);
  const phone = await openAt(signIn, teacher, 'my-jobs?segment=history');
  await button(phone, 'Edit timesheet').click();
  await field(phone, 'End').fill('14:00');
  await button(phone, 'Back').click();
  await button(phone, 'Edit timesheet').click();
  await expect(field(phone, 'End')).toHaveValue('14:00');
  await expect(notSent(phone)).toBeVisible();
  await button(phone, 'Discard draft').click();
  await expect(field(phone, 'End')).toHaveValue('15:30');

  await phone.context().setOffline(true);
  await field(phone, 'End').fill('17:00');
  await expect(button(phone, 'Submit timesheet')).toBeDisabled();
  await lookAt(phone, 'timesheet-offline');
  await button(phone, 'Back').click();
  await expect(card(phone, job)).toContainText('Submitted · 6.5 hours');
  await expect(notSent(card(phone, job))).toBeVisible();

  await decide(agency.coordinator, sheet, 'approved');
  await phone.context().setOffline(false);
  await button(phone, 'View timesheet').click();
  await expect(text(phone, 'approved without your correction: 08:30–17:00, 30 min break')).toBeVisible();
  await dismiss(phone);
  await lookAt(phone, 'timesheet-approved-with-draft');
  await button(phone, 'Discard draft').click();
  await expect(notSent(phone)).toBeHidden();
});

test('a timesheet cannot end in the future, and one whose reply is lost is called sent', async ({
  agency,
  worked,
  signIn,
}) => {
  const { teacher, job } = worked;
  const phone = await openAt(signIn, teacher, `timesheet/${job.id}`);
  await field(phone, BREAK).fill('30');
  await phone.clock.setSystemTime(instantOf(job.date, '15:45'));
  await field(phone, 'End').fill('17:00');
  await expect(text(phone, 'A timesheet cannot end in the future')).toBeVisible();
  await expect(button(phone, 'Submit timesheet')).toBeDisabled();
  await phone.clock.setSystemTime(Date.now());

  await field(phone, 'End').fill('3:30');
  await loseReply(phone, 'POST /timesheets', { times: 2 });
  await button(phone, 'Submit timesheet').click();
  await button(phone, 'Skip').click();
  await expect(card(phone, job)).toContainText('Submitted · 6.5 hours');
  await expect(notSent(phone)).toBeHidden();

  // This time the signal goes with the reply, so the server can only be asked later.
  await button(phone, 'Edit timesheet').click();
  await field(phone, BREAK).fill('60');
  await loseReply(phone, 'PUT /timesheets/:id', { then: () => phone.context().setOffline(true) });
  await button(phone, 'Submit timesheet').click();
  await expect(text(phone, 'may or may not have gone through')).toBeVisible();
  await button(phone, 'Back').click();
  await phone.context().setOffline(false);
  await expect(text(phone, 'Your timesheet did reach the server')).toBeVisible();
  await expect(card(phone, job)).toContainText('Submitted · 6 hours');
  await expect(notSent(phone)).toBeHidden();
  expect((await stored(agency, job)).version).toBe(2);
});

test('feedback is kept as typed, can follow approval, and stands out on the school’s page', async ({
  agency,
  worked,
  signIn,
}) => {
  const { teacher, job } = worked;
  await decide(agency.coordinator, await claim(teacher, job), 'approved');
  const phone = await openAt(signIn, teacher, 'my-jobs?segment=history');
  await button(phone, 'Leave feedback').click();
  await field(phone, 'Comment (optional)').fill('No work was set');
  await button(phone, 'Skip').click();
  await button(phone, 'Feedback: Not sent').click();
  await expect(field(phone, 'Comment (optional)')).toHaveValue('No work was set');
  await phone.getByRole('radio', { name: '1 of 5 stars' }).click();
  await lookAt(phone, 'feedback-later');
  await button(phone, 'Send feedback').click();
  await expect(text(phone, 'Feedback sent')).toBeVisible();
  await expect(card(phone, job)).toBeVisible();
  await expect(card(phone, job)).not.toContainText(/feedback/i);

  const desk = await openAt(signIn, agency.coordinator, `school/${job.school_id}`);
  await expect(text(desk, 'Low rating: 1 of 5')).toBeVisible();
  await text(desk, 'No work was set').scrollIntoViewIfNeeded();
  await lookAt(desk, 'school-feedback');
});

test('deleting an account lists the days at stake, and signs out though the reply is lost', async ({
  agency,
  worked,
  signIn,
}) => {
  const { teacher, job } = worked;
  const phone = await openAt(signIn, teacher, 'delete-account');
  await expect(text(phone, '1 worked day will lose your name')).toBeVisible();
  await expect(text(phone, `${formatDate(job.date)} · Uskside High School`)).toBeVisible();
  await expect(text(phone, 'Unclaimed', { exact: true })).toBeVisible();
  await lookAt(phone, 'delete-account-days');

  await loseReply(phone, 'DELETE /me');
  await button(phone, 'Delete my account').click();
  await button(phone, 'Delete for good').click();
  await expect(text(phone, 'Your account has been deleted')).toBeVisible();
  await expect(button(phone, 'Sign in')).toBeVisible();
  expect((await stored(agency, job)).teacher_name).toBeNull();
});
