import { button, expect, field, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, loseRequest } from './support/signal.js';

const SMALL = { viewport: { width: 320, height: 568 } };

test('a colleague’s save is merged and shown, however long, and theirs can be kept', async ({ agency, signIn }) => {
  const job = await agency.job();
  const desk = await signIn(agency.coordinator, SMALL);
  await addLatency(desk);
  await desk.goto(`${agency.url}/app/job-form?edit=${job.id}`);
  await field(desk, 'Notes (optional)').fill('Room 4');
  await field(desk, 'End').fill('3:15');
  await expect(text(desk, 'Read as 15:15')).toBeVisible();

  const notes = `${'Sign in at the office. '.repeat(40)}Ask for the key.`;
  await agency.edit(job, { notes, subject: 'English' });
  await expect(text(desk, /Ask for the key/)).toBeVisible();
  await expect(field(desk, 'Notes (optional)')).toHaveValue('Room 4');
  await expect(button(desk, 'Save changes')).toBeInViewport({ ratio: 1 });
  await lookAt(desk, 'their-long-change');

  await button(desk, 'Use theirs').click();
  await button(desk, 'Save changes').click();
  await expect(text(desk, 'Job saved')).toBeVisible();
  expect(await agency.coordinator.get(`/jobs/${job.id}`)).toMatchObject({
    notes,
    subject: 'English',
    end_time: '15:15',
  });
});

test('a write that was lost as the signal went is called unsure, until the server can be asked', async ({
  agency,
  worked,
  signIn,
}) => {
  const phone = await signIn(worked.teacher);
  await phone.goto(`${agency.url}/app/timesheet/${worked.job.id}`);
  await field(phone, 'Break (minutes)').fill('30');
  await field(phone, 'End').fill('3.45');
  await expect(text(phone, 'Not sent')).toBeVisible();
  await lookAt(phone, 'not-sent');

  let mend;
  const cut = async () => (mend = await loseRequest(phone, '* /*', { times: Infinity }));
  const sending = await loseRequest(phone, 'POST /timesheets', { then: cut });
  await button(phone, 'Submit timesheet').click();
  await expect(text(phone, 'may or may not have gone through')).toBeVisible();
  await sending();
  await mend();

  await expect(text(phone, 'Your timesheet did not reach the server')).toBeVisible();
  await expect(text(phone, 'may or may not')).toBeHidden();
  await expect(button(phone, 'Discard draft')).toBeVisible();
  await expect(field(phone, 'End')).toHaveValue('3.45');
});

test('a draft saved by release 0.1.0 opens as not sent, and can be discarded', async ({ agency, worked, signIn }) => {
  const { teacher, job } = worked;
  const phone = await signIn(teacher);
  const draft = { actual_start: '08:15', actual_end: '15:30', break_min: '45', note: 'Bus duty' };
  await phone.goto(`${agency.url}/health`);
  await phone.evaluate(
    (entry) => sessionStorage.setItem(...entry),
    [`drafts-${teacher.id}`, JSON.stringify({ [`timesheet-${job.id}`]: draft })],
  );
  await phone.goto(`${agency.url}/app/timesheet/${job.id}`);
  await expect(field(phone, 'Note (optional)')).toHaveValue('Bus duty');
  await expect(field(phone, 'Start')).toHaveValue('08:15');
  await button(phone, 'Discard draft').click();
  await expect(field(phone, 'Start')).toHaveValue('08:30');
  await expect(text(phone, 'Not sent')).toBeHidden();
});
