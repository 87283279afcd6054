import { longDate } from '../rules/checks.js';
import { formatDate } from '../rules/time.js';
import { PASSWORD } from '../test/support/people.js';
import { addedTeacher, pathOf } from '../test/support/roster.js';
import { button, dismiss, expect, field, pick, tab, test, text } from './support/fixtures.js';
import { joinByInvitation } from './support/journeys.js';
import { lookAt } from './support/look.js';

const row = (page, name) => page.getByRole('link', { name: new RegExp(name) });
const day = (page, date) => page.getByRole('button', { name: new RegExp(`^${formatDate(date, 'dddd D MMMM')}`) });

async function filterBy(desk, name, choice) {
  await desk.getByRole('checkbox', { name }).click();
  await desk.getByRole('radio', { name: choice }).click();
}

test('a teacher is added, set up by a coordinator and invited by text', async ({ agency, signIn, open }) => {
  const date = agency.day(1);
  await addedTeacher(agency, { name: 'Sample Bare' });
  const desk = await signIn(agency.coordinator, { viewport: { width: 320, height: 640 } });
  await desk.goto(`${agency.url}/app/queue?list=teachers`);
  await expect(row(desk, 'Sample Bare')).toContainText('Cannot match: no subjects, year groups, home or free days');
  await expect(button(desk, 'Invite 1 teacher')).toBeVisible();
  await lookAt(desk, 'roster-list-320');

  await button(desk, 'Add a teacher').click();
  await field(desk, 'Legal name').fill('Kim Sample');
  await field(desk, 'Email address').fill('kim@sample.example');
  await field(desk, 'Phone').fill('07700 900105');
  await button(desk, 'Add teacher').click();
  await expect(text(desk, 'No job can match yet')).toBeVisible();
  await lookAt(desk, 'roster-added-320');

  await button(desk, 'Edit their profile').click();
  await pick(desk, 'Subjects', 'Maths', 'Done');
  await desk.getByRole('checkbox', { name: 'KS3' }).click();
  await pick(desk, 'Home');
  await desk.getByLabel('Postcode or town').fill('Cwmbr');
  await desk.getByRole('dialog').getByRole('button', { name: /Cwmbr/ }).first().click();
  await lookAt(desk, 'roster-profile-320');
  await button(desk, 'Save profile').click();
  await expect(text(desk, 'They have no free days.')).toBeVisible();

  await button(desk, 'Mark their days').click();
  await day(desk, date).click();
  await button(desk, 'Save 1 day').click();
  await expect(text(desk, 'Availability saved')).toBeVisible();
  await dismiss(desk);
  await button(desk, 'Back').click();
  await expect(text(desk, 'No job can match yet')).toBeHidden();
  await button(desk, 'Get a link to text').click();
  const link = await text(desk, /auth\/invitation/).textContent();
  await lookAt(desk, 'roster-link-320');
  await button(desk, 'Close').click();
  await button(desk, 'Back').click();
  await filterBy(desk, 'Subject', 'Maths');
  await expect(row(desk, 'Sample Bare')).toBeHidden();
  await expect(row(desk, 'Kim Sample')).toContainText('Invited, not signed in');

  await agency.job();
  const page = await open(link);
  await page.getByLabel('Last four digits').fill('0106');
  await page.getByLabel('Choose a password').fill(PASSWORD);
  await button(page, 'Set password').click();
  await expect(text(page, 'You have 4 tries left')).toBeVisible();
  await lookAt(page, 'roster-invitation');
  await joinByInvitation(page, 'kim@sample.example', '0105');
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('checks are recorded, a teacher is paused, and a colleague comes and goes', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  await teacher.accept(await agency.job());
  const desk = await signIn(agency.coordinator);
  await desk.goto(`${agency.url}/app/teacher/${teacher.id}`);
  const cleared = `Cleared until ${longDate(agency.day(20))}`;

  await button(desk, 'Record checks').click();
  await field(desk, 'Cleared until').fill('31/02/2030');
  await field(desk, 'Enhanced DBS').fill('3.4.25');
  await expect(text(desk, '“31/02/2030” is not a real date')).toBeVisible();
  await lookAt(desk, 'roster-checks');
  await agency.coordinator.put(pathOf(teacher, '/checks'), { dates: { identity: '2025-01-02' } });
  await expect(field(desk, 'Identity')).toHaveValue('02/01/2025');
  await field(desk, 'Cleared until').fill(formatDate(agency.day(20), 'D MMM YYYY'));
  await button(desk, 'Save checks').click();
  await expect(text(desk, /Identity: 2 Jan 2025\s+Enhanced DBS: 3 Apr 2025/)).toBeVisible();
  await text(desk, 'Sample Teacher’s clearance ends').click();
  await expect(desk.getByRole('checkbox', { name: 'Clearance running out' })).toBeChecked();
  await row(desk, cleared).click();

  await desk.getByRole('button', { name: /^Pause/ }).click();
  await button(desk, 'Pause them').click();
  await expect(desk.getByRole('button', { name: /^Replace/ })).toBeVisible();
  await lookAt(desk, 'roster-teacher-foot');
  await button(desk, 'End the pause').scrollIntoViewIfNeeded();
  await dismiss(desk);
  await lookAt(desk, 'roster-paused');
  await button(desk, 'End the pause').click();
  await expect(desk.getByRole('button', { name: /^Replace/ })).toBeHidden();

  await desk.goto(`${agency.url}/app/settings`);
  await button(desk, 'Add a coordinator').click();
  await field(desk, 'Their name (optional)').fill('Col Sample');
  await field(desk, 'Their email address').fill('col@sample.example');
  await button(desk, 'Add coordinator').click();
  await expect(text(desk, /auth\/password/)).toBeVisible();
  await button(desk, 'Close').click();
  await expect(text(desk, 'Col Sample has no password yet')).toBeVisible();
  await lookAt(desk, 'roster-office');
  await button(desk, 'Remove Col Sample').click();
  await button(desk, 'Remove coordinator').click();
  await expect(button(desk, 'Remove Col Sample')).toBeHidden();
});

test('a teacher sees their clearance, and a day that a coordinator marked under them', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const date = agency.day(2);
  await agency.coordinator.put(pathOf(teacher, '/checks'), { cleared_until: agency.day(200) });
  const page = await signIn(teacher);
  await tab(page, 'Settings').click();
  await expect(text(page, `Cleared until ${longDate(agency.day(200))}`)).toBeVisible();

  await tab(page, 'Availability').click();
  await day(page, date).click();
  await expect(button(page, 'Save 1 day')).toBeVisible();
  await agency.coordinator.put(pathOf(teacher, '/availability'), { days: [{ date, slot: 'none' }] });
  await expect(text(page, 'Your coordinator changed your availability')).toBeVisible();
  await expect(text(page, 'Changed elsewhere while you were editing')).toBeVisible();
  await lookAt(page, 'roster-clash');
  await button(page, 'Keep mine').click();
  await button(page, 'Save 1 day').click();
  await expect.poll(async () => (await teacher.get('/me/availability')).days.at(-1)).toEqual({ date, slot: 'full' });
});
