import { startAgency } from '../test/support/agency.js';
import { pickDate, sheet, startPosting, test as atDesk } from './support/desk.js';
import { button, dismiss, expect, field, pick, tab, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

const MONDAY_BEFORE_EASTER = Date.parse('2027-03-22T06:45Z');
const TRAINING = { from: '2027-03-30', to: '2027-03-31', label: 'Training days' };

const test = atDesk.extend({
  agency: async ({ t }, use) => use(await startAgency(t, { startAt: MONDAY_BEFORE_EASTER })),
  open: ({ open }, use) =>
    use(async (...address) => {
      const page = await open(...address);
      await page.clock.setSystemTime(MONDAY_BEFORE_EASTER);
      return page;
    }),
});

test('a run and Duplicate leave out Easter and the agency’s own holidays', async ({ agency, atDesk }) => {
  const desk = await atDesk();
  await startPosting(desk);
  await field(desk, 'Date').fill('25/03/2027');
  await pick(desk, 'Until…');
  await expect(sheet(desk)).toContainText(/Good Friday: Fri 26 Mar\s+Easter Monday: Mon 29 Mar/);
  await lookAt(desk, 'desk/holidays-calendar');
  await pickDate(desk, '2027-03-31', '2027-03-25');
  await expect(desk.getByRole('checkbox', { name: 'Fri 26 Mar, Good Friday' })).not.toBeChecked();
  await desk.getByRole('checkbox', { name: 'Mon 29 Mar, Easter Monday', checked: false }).click();
  await lookAt(desk, 'desk/holidays-run');
  await button(desk, 'Create job').click();
  await expect(text(desk, 'Day 1 of 4')).toBeVisible();
  const posted = await agency.coordinator.list('/coordinator/jobs');
  expect(posted.map(({ date }) => date.slice(8)).sort()).toEqual(['25', '29', '30', '31']);

  await desk.goto(`${agency.url}/app/settings`);
  await desk.getByRole('button', { name: /^Holidays/ }).click();
  await button(desk, 'Add a holiday').click();
  await field(desk, 'Name').fill('Training days');
  await field(desk, 'First day').fill('30/3/27');
  await field(desk, 'Last day').fill('31 March 2027');
  await agency.coordinator.put('/holidays', { items: [{ from: '2027-04-01', to: '2027-04-01', label: 'A slip' }] });
  await expect(text(desk, 'A slip')).toBeVisible();
  await lookAt(desk, 'desk/holidays-add');
  await button(desk, 'Save holiday').click();
  await expect(text(desk, 'Tue 30 Mar to Wed 31 Mar')).toBeVisible();
  await dismiss(desk);
  await lookAt(desk, 'desk/holidays');
  await button(desk, 'Remove A slip').click();
  await expect(text(desk, 'A slip is removed')).toBeVisible();

  const thursday = await agency.job({ date: '2027-03-25' });
  await desk.goto(`${agency.url}/app/job/${thursday.id}`);
  await button(desk, 'Duplicate').click();
  await expect(field(desk, 'Date')).toHaveValue('01/04/2027');
  await field(desk, 'Date').fill('26/03/2027');
  await expect(text(desk, 'Holiday: Good Friday')).toBeVisible();
});

test('Repeat this week and Fill weekdays skip holidays, and a tap still marks one', async ({ agency, signIn }) => {
  await agency.coordinator.put('/holidays', { items: [TRAINING] });
  const teacher = await agency.teacher({ days: { '2027-03-22': 'am', '2027-03-23': 'am' } });
  const phone = await signIn(teacher, { viewport: { width: 320, height: 640 } });
  const day = (name) => phone.getByRole('button', { name: `${name}:` });
  await tab(phone, 'Availability').click();
  await button(phone, 'Repeat this week of March').click();
  await button(phone, 'Fill weekdays in March').click();
  await expect(day('Monday 29 March')).toHaveAccessibleName(/Not set, Easter Monday$/);
  await day('Wednesday 31 March').click();
  await lookAt(phone, 'calendar-holidays');
  await phone.getByRole('button', { name: /^Save \d+ days/ }).click();
  await expect(text(phone, 'Availability saved')).toBeVisible();

  const { days } = await teacher.get('/me/availability');
  const firstMarks = days.slice(0, 7).map(({ date, slot }) => `${date.slice(5)} ${slot}`);
  expect(firstMarks.join()).toBe('03-22 am,03-23 am,03-24 full,03-25 full,03-31 full,04-05 am,04-06 am');
});
