import { named, sheet, stored, test } from './support/desk.js';
import { button, expect, field, pick, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { loseReply, loseRequest, stall } from './support/signal.js';

/** Presses `name`, and lets its request reach the server only after `meanwhile`. */
async function overtaken(page, name, route, meanwhile) {
  const release = await stall(page, route);
  const sent = page.waitForRequest((request) => request.method() === route.split(' ')[0]);
  await button(page, name).click();
  await sent;
  await meanwhile();
  release();
}

test('when two coordinators edit one job, the second is shown the first’s change and both survive', async ({
  agency,
  atDesk,
}) => {
  const job = await agency.job();
  const [first, second] = [await atDesk(job), await atDesk(job, { coordinator: await agency.account('coordinator') })];
  for (const desk of [first, second]) await button(desk, 'Edit').click();
  await field(first, 'Notes (optional)').fill('Use the side gate');
  await field(second, 'End').fill('4pm');

  await overtaken(second, 'Save changes', 'PUT /coordinator/jobs/:id', async () => {
    await button(first, 'Save changes').click();
    await expect(text(first, 'Job saved')).toBeVisible();
  });
  await expect(text(second, 'Notes: Use the side gate')).toBeVisible();
  await expect(field(second, 'End')).toHaveValue('4pm');
  await lookAt(second, 'desk/edit-conflict');
  await button(second, 'Save changes').click();
  await expect(text(second, 'Job saved')).toBeVisible();
  expect(await stored(agency, job)).toMatchObject({ notes: 'Use the side gate', end_time: '16:00' });
});

test('a job taken while its form is open is moved only after a warning, as is one moved into the past', async ({
  agency,
  atDesk,
}) => {
  const teacher = await named(agency, 'Sample Holder');
  const job = await agency.job();
  const desk = await atDesk(job);
  await button(desk, 'Edit').click();
  await field(desk, 'Date').fill(agency.day(3));
  await pick(desk, 'Subject', 'Art');

  await overtaken(desk, 'Save changes', 'PUT /coordinator/jobs/:id', () => teacher.accept(job));
  await expect(text(desk, 'Booked: Sample Holder')).toBeVisible();
  await button(desk, 'Save changes').click();
  await expect(sheet(desk)).toContainText(/no longer suit Sample Holder.*this subject.*this time as free/s);
  await lookAt(desk, 'desk/move-holder');
  await button(desk, 'Keep editing').click();
  expect(await stored(agency, job)).toMatchObject({ subject: 'Maths', date: job.date });

  await pick(desk, 'Subject', 'Maths');
  await field(desk, 'Date').fill(agency.day(-3));
  await button(desk, 'Save changes').click();
  await expect(sheet(desk)).toContainText('This puts the job in the past');
  await loseReply(desk, 'PUT /coordinator/jobs/:id');
  await button(desk, 'Save anyway').click();
  await expect(text(desk, 'Job saved')).toBeVisible();
  await expect(text(desk, 'Completed by Sample Holder')).toBeVisible();
});

test('a cancel says what became of it, and a second Reopen leaves the new holder alone', async ({ agency, atDesk }) => {
  const teacher = await named(agency, 'Sample Holder');
  const job = await agency.job();
  const desk = await atDesk(job);

  await loseReply(desk, 'POST /coordinator/jobs/:id/cancel');
  await loseRequest(desk, 'POST /coordinator/jobs/:id/cancel');
  await button(desk, 'Cancel job').click();
  await expect(sheet(desk)).toContainText(/Maths, Year 9 · .*, at Uskside High School/);
  await button(desk, 'Go back').click();
  await button(desk, 'Cancel job').click();
  await button(desk, 'Yes, cancel it').click();
  await expect(sheet(desk)).toContainText('That did not get through');
  await button(desk, 'Yes, cancel it').click();
  await expect(text(desk, 'Job cancelled', { exact: true })).toBeVisible();

  await button(desk, 'Reopen').click();
  await agency.act(job, 'reopen');
  await teacher.accept(job);
  await button(desk, 'Yes, reopen it').click();
  await expect(desk.getByRole('alert').filter({ hasText: /changed|booked/ })).toBeVisible();
  await expect(text(desk, 'Booked: Sample Holder')).toBeVisible();
  expect((await stored(agency, job)).teacher.user_id).toBe(teacher.id);
});
