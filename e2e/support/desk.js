import { addDays, formatDate, weekdayOf } from '../../rules/time.js';
import { BANK_HOLIDAYS } from '../../server/holidays/holidays.js';
import { button, expect, pick, test as base } from './fixtures.js';
import { addLatency } from './signal.js';

export const test = base.extend({
  /** Gives `atDesk(job?, options?)`, a coordinator's browser on a slow link, at that job's page or on the board. */
  atDesk: ({ agency, signIn }, use) =>
    use(async (job, { coordinator = agency.coordinator, ...options } = {}) => {
      const page = await signIn(coordinator, options);
      if (job) {
        await page.goto(`${agency.url}/app/job/${job.id}`);
        await expect(button(page, 'Duplicate')).toBeVisible();
      }
      await addLatency(page);
      return page;
    }),
});

export const named = (agency, legal_name, options) => agency.teacher({ application: { legal_name }, ...options });
export const marked = (dates) => Object.fromEntries(dates.map((date) => [date, 'full']));
export const sheet = (page) => page.getByRole('dialog');
export const stored = (agency, job) => agency.coordinator.get(`/jobs/${job.id}`);

/** Monday to Friday of next week or, since bank holidays are left out of runs, of the next fortnight with none. */
export function nextWeek(agency) {
  let monday = agency.day(7 - weekdayOf(agency.day(0)));
  while (Object.keys(BANK_HOLIDAYS).some((date) => date >= monday && date < addDays(monday, 14)))
    monday = addDays(monday, 7);
  return [0, 1, 2, 3, 4].map((offset) => addDays(monday, offset));
}

/** In an open calendar that shows the month of `from`. */
export async function pickDate(page, date, from) {
  const monthOf = (day) => day.slice(0, 4) * 12 + Number(day.slice(5, 7));
  for (let turns = Math.abs(monthOf(date) - monthOf(from)); turns > 0; turns--)
    await button(page, date > from ? 'Month after' : 'Month before').click();
  await sheet(page)
    .getByRole('button', { name: new RegExp(`^${formatDate(date, 'dddd D MMMM')}`) })
    .click();
}

/** Opens the job form, and fills in all but the date: Maths, Year 9. */
export async function startPosting(page) {
  await button(page, 'Post a job').click();
  await pick(page, 'School', 'Uskside High School');
  await pick(page, 'Subject', 'Maths');
  await pick(page, 'Year group', 'Year 9');
}
