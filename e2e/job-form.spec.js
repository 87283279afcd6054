import { multipart } from '../test/support/client.js';
import { PDF } from '../test/support/people.js';
import { zipOf } from '../test/support/zip.js';
import { named, sheet, startPosting, test } from './support/desk.js';
import { doubleTap } from './support/fingers.js';
import { attach, button, expect, field, pick, text } from './support/fixtures.js';
import { PDF_FILE } from './support/journeys.js';
import { lookAt } from './support/look.js';
import { loseReply } from './support/signal.js';

const WORD = zipOf({
  '[Content_Types].xml':
    '<Types><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
});

const jobsOf = (agency) => agency.coordinator.list('/coordinator/jobs');
const slot = (page, name) => page.getByRole('radio', { name, exact: true });

test('the slot follows typed times and never overwrites them, and a lost reply posts one job', async ({
  agency,
  atDesk,
}) => {
  const desk = await atDesk();
  await startPosting(desk);
  await field(desk, 'Date').fill(agency.day(1));
  await slot(desk, 'AM').click();
  await expect(field(desk, 'End')).toHaveValue('12:00');

  await field(desk, 'Start').fill('1:15');
  await field(desk, 'End').fill('3:30');
  await expect(text(desk, 'Read as 13:15')).toBeVisible();
  await expect(slot(desk, 'PM')).toBeChecked();
  await slot(desk, 'AM').click();
  await expect(text(desk, 'An AM job starts before 12:00')).toBeVisible();
  await lookAt(desk, 'desk/form-times');
  await slot(desk, 'PM').click();
  await expect(field(desk, 'Start')).toHaveValue('1:15');

  await loseReply(desk, 'POST /coordinator/jobs');
  await button(desk, 'Create job').click();
  await expect(text(desk, 'Job posted, but it matches nobody')).toBeVisible();
  expect(await jobsOf(agency)).toMatchObject([{ slot: 'pm', start_time: '13:15', end_time: '15:30' }]);
});

test('a Word plan is taken, and another type or a damaged one is refused before anything is posted', async ({
  agency,
  atDesk,
}) => {
  const desk = await atDesk();
  await startPosting(desk);
  await attach(desk, 'Attach a lesson plan', { name: 'marks.csv', mimeType: 'text/csv', buffer: Buffer.from('a,b') });
  await expect(text(desk, 'Choose a PDF, a picture, or a Word')).toBeVisible();
  await lookAt(desk, 'desk/form-plan');

  await attach(desk, 'Attach a lesson plan', { ...PDF_FILE, buffer: Buffer.from('Not a PDF at all') });
  await button(desk, 'Create job').click();
  await expect(text(desk, `${PDF_FILE.name} cannot be used. Choose a PDF`).first()).toBeVisible();
  await lookAt(desk, 'desk/form-bad-plan', { axe: false });
  expect(await jobsOf(agency)).toEqual([]);

  await button(desk, 'Remove the lesson plan').click();
  await attach(desk, 'Attach a lesson plan', {
    name: 'Fractions.docx',
    mimeType: 'application/octet-stream',
    buffer: WORD,
  });
  await button(desk, 'Create job').click();
  await expect(desk.getByRole('link', { name: 'Lesson plan' })).toBeVisible();
  expect((await jobsOf(agency))[0].lesson_plan_path).toMatch(/\.docx$/);
});

test('a double tap on Duplicate opens one form, which keeps the plan and guards a change to it', async ({
  agency,
  atDesk,
}) => {
  const job = await agency.job();
  await agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF));
  const desk = await atDesk(job);

  for (const gap of [120, 450]) {
    await doubleTap(button(desk, 'Duplicate'), gap);
    await expect(field(desk, 'Date')).toBeVisible();
    await expect(desk.getByText('Create job')).toHaveCount(1);
    await button(desk, 'Back').click();
  }

  await button(desk, 'Edit').click();
  await button(desk, 'Remove the lesson plan').click();
  await attach(desk, 'Attach a lesson plan', PDF_FILE);
  await expect(text(desk, PDF_FILE.name)).toBeVisible();
  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await expect(text(desk, PDF_FILE.name)).toBeVisible();
  await button(desk, 'Save changes').click();
  await expect(text(desk, 'Job saved')).toBeVisible();

  await button(desk, 'Duplicate').click();
  await button(desk, 'Create job').click();
  await expect(text(desk, 'Job posted')).toBeVisible();
  const plans = (await jobsOf(agency)).map((each) => each.lesson_plan_path?.split('/').at(-1));
  expect(plans).toEqual([expect.stringMatching(/\.pdf$/), plans[0]]);
});

test('a teacher asked for by name is booked from the form, and nobody else is alerted', async ({ agency, atDesk }) => {
  const [asked, other] = [await named(agency, 'Sample Asked'), await named(agency, 'Sample Other')];
  const desk = await atDesk();
  await startPosting(desk);
  await field(desk, 'Date').fill(agency.day(1));
  await pick(desk, 'Book a teacher', 'Sample Asked');
  await pick(desk, 'Subject', 'Welsh');
  await button(desk, 'Create job').click();
  await expect(sheet(desk)).toContainText('Does not teach this subject');
  await button(desk, 'Go back').click();
  expect(await jobsOf(agency)).toEqual([]);

  await pick(desk, 'Subject', 'Maths');
  await button(desk, 'Create job').click();
  await expect(text(desk, 'Booked: Sample Asked')).toBeVisible();
  expect(await asked.alerts('booked')).toHaveLength(1);
  expect(await other.alerts()).toEqual([]);
});
