import { formatDate } from '../rules/time.js';
import { marked, named, nextWeek, pickDate, startPosting, test } from './support/desk.js';
import { attach, button, card, expect, field, pick, text } from './support/fixtures.js';
import { PDF_FILE } from './support/journeys.js';
import { lookAt } from './support/look.js';

const everyJob = async (agency) =>
  (await agency.coordinator.list('/coordinator/jobs')).sort(
    (a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id),
  );

async function chooseWeek(desk, week) {
  await field(desk, 'Date').fill(week[0]);
  await pick(desk, 'Until…');
  await pickDate(desk, week[4], week[0]);
}

test('a week is posted, accepted in one tap, and replaced for one day', async ({ agency, atDesk, signIn }) => {
  const week = nextWeek(agency);
  const teacher = await named(agency, 'Sample Holder', { year_groups: [9, 10, 11], days: marked(week) });
  const spare = await named(agency, 'Sample Spare', { year_groups: [9, 10, 11], days: marked([week[2]]) });
  await named(agency, 'Sample Junior', { days: marked(week) });
  const [desk, phone] = [await atDesk(), await signIn(teacher)];

  await startPosting(desk);
  await pick(desk, 'Up to', 'Year 11');
  await lookAt(desk, 'desk/form-top');
  await chooseWeek(desk, week);
  await expect(text(desk, '1 teacher matches, and 1 is free on all 5 days.')).toBeVisible();
  await expect(desk.getByRole('checkbox', { name: `${formatDate(week[2])}, 2 free` })).toBeChecked();
  await desk.getByRole('group', { name: 'Days' }).scrollIntoViewIfNeeded();
  await lookAt(desk, 'desk/form-run');
  await attach(desk, 'Attach a lesson plan', PDF_FILE);
  await button(desk, 'Create job').click();
  await expect(text(desk, 'Day 1 of 5')).toBeVisible();

  await expect(text(phone, 'Maths, Years 9–11', { exact: true })).toHaveCount(1);
  await phone.getByRole('button', { name: /^Accept/ }).click();
  await expect(text(desk, 'Booked: Sample Holder')).toBeVisible();
  expect(await teacher.alerts()).toHaveLength(1);

  await desk.getByRole('link', { name: `${formatDate(week[2])} Sample Holder` }).click();
  await expect(text(desk, 'Day 3 of 5')).toBeVisible();
  await button(desk, 'Replace').click();
  await expect(desk.getByRole('radio', { name: `Only ${formatDate(week[2])}` })).toBeChecked();
  await lookAt(desk, 'desk/replace-day');
  await button(desk, 'Find a replacement').click();
  await expect(desk.getByTestId(`ring-${spare.id}`)).toBeVisible();

  const jobs = await everyJob(agency);
  expect(jobs.map((job) => job.status)).toEqual(['assigned', 'assigned', 'cancelled', 'open', 'assigned', 'assigned']);
  expect(jobs.filter((job) => !job.lesson_plan_path)).toEqual([]);
  expect(await spare.matched()).toEqual([jobs[3].id]);
  await button(desk, 'Back').click();
  await expect(card(desk, jobs[1])).toContainText('Day 2 of 5');
});

test('with nobody free throughout, the ticked days can be offered separately', async ({ agency, atDesk }) => {
  const week = nextWeek(agency);
  const teacher = await agency.teacher({ days: marked(week.slice(0, 2)) });
  const desk = await atDesk();
  await startPosting(desk);
  await chooseWeek(desk, week);

  const day = (date) => desk.getByRole('checkbox', { name: formatDate(date) });
  for (const date of week) await day(date).click();
  await button(desk, 'Create job').click();
  await expect(text(desk, 'Choose at least one day').first()).toBeVisible();
  for (const date of [week[0], week[1], week[4]]) await day(date).click();
  await expect(text(desk, 'Nobody is free on all 3 days')).toBeVisible();
  await button(desk, 'Create job').click();

  await expect(text(desk, 'Nobody is free for all 3 days')).toBeVisible();
  await lookAt(desk, 'desk/stuck-run');
  await button(desk, 'Offer the days separately').click();
  await button(desk, 'Yes, offer them separately').click();
  await expect(text(desk, 'Days offered separately')).toBeVisible();
  expect((await everyJob(agency)).map((job) => job.date)).toEqual([week[0], week[1], week[4]]);
  expect(await teacher.matched()).toHaveLength(2);
});

test('a booked day is edited or cancelled with all the days after it', async ({ agency, atDesk }) => {
  const week = nextWeek(agency);
  const teacher = await agency.teacher({ days: marked(week) });
  await teacher.accept(await agency.job({ date: undefined, dates: week }));
  const desk = await atDesk((await everyJob(agency))[2]);
  const later = desk.getByRole('radio', { name: 'This and 2 later days' });

  await button(desk, 'Edit').click();
  await later.click();
  await field(desk, 'End').fill('4');
  await button(desk, 'Save changes').click();
  await expect(text(desk, 'Job saved')).toBeVisible();
  expect((await everyJob(agency)).map((job) => job.end_time)).toEqual(['15:30', '15:30', '16:00', '16:00', '16:00']);

  // A sheet that no longer names the right people cancels nothing.
  await button(desk, 'Cancel job').click();
  await later.click();
  await agency.act((await everyJob(agency))[4], 'replace');
  await button(desk, 'Yes, cancel them').click();
  await expect(desk.getByRole('alert').filter({ has: button(desk, 'Dismiss') })).toContainText('changed');
  await expect(desk.getByRole('link', { name: `${formatDate(week[4])} 08:30–16:00 Open` })).toBeVisible();

  await button(desk, 'Cancel job').click();
  await later.click();
  await expect(desk.getByRole('dialog')).toContainText(`No teacher${formatDate(week[4])}`);
  await button(desk, 'Yes, cancel them').click();
  await expect(text(desk, 'Days cancelled')).toBeVisible();
  expect((await everyJob(agency)).filter((job) => job.status === 'assigned').map((job) => job.date)).toEqual(
    week.slice(0, 2),
  );
});

test('an edit to later days asks before it replaces a colleague’s, and refuses to copy nothing', async ({
  agency,
  atDesk,
}) => {
  const week = nextWeek(agency);
  await (await agency.teacher({ days: marked(week) })).accept(await agency.job({ date: undefined, dates: week }));
  const days = await everyJob(agency);
  const desk = await atDesk(days[0]);
  await button(desk, 'Edit').click();
  await desk.getByRole('radio', { name: 'This and 4 later days' }).click();
  await button(desk, 'Save changes').click();
  await expect(text(desk, 'Only what you change here is copied')).toBeVisible();
  await lookAt(desk, 'desk/nothing-to-copy');

  const { cover_revision } = await agency.edit(days[2], { notes: 'Go to the other site' });
  await desk.waitForResponse(
    async (reply) => reply.url().endsWith(days[0].id) && (await reply.json()).cover_revision === cover_revision,
  );
  await field(desk, 'Notes (optional)').fill('Room 4');
  await button(desk, 'Save changes').click();
  await expect(text(desk, `It replaces what was set separately for ${formatDate(week[2])}.`)).toBeVisible();
  await lookAt(desk, 'desk/replaces-own');
  await button(desk, 'Save anyway').click();
  await expect(text(desk, 'Job saved')).toBeVisible();
  expect((await everyJob(agency)).map((job) => job.notes)).toEqual(Array(5).fill('Room 4'));
});

test('cancelling a run on offer takes all of it, or says what stays', async ({ agency, atDesk }) => {
  const week = nextWeek(agency);
  const desk = await atDesk(await agency.job({ date: undefined, dates: week }));
  await button(desk, 'Cancel job').click();
  await expect(desk.getByRole('radio', { name: 'This and 4 later days' })).toBeChecked();
  await desk.getByRole('radio', { name: `Only ${formatDate(week[0])}` }).click();
  await expect(text(desk, '4 other days will stay on offer.')).toBeVisible();
  await lookAt(desk, 'desk/cancel-one-day');
  await desk.getByRole('radio', { name: 'This and 4 later days' }).click();
  await button(desk, 'Yes, cancel them').click();
  await expect(text(desk, 'Days cancelled')).toBeVisible();
  expect((await everyJob(agency)).map((job) => job.status)).toEqual(Array(5).fill('cancelled'));
});
