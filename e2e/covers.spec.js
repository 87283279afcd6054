import { addDays, formatDate, instantOf } from '../rules/time.js';
import { spanOf } from '../rules/wording.js';
import { marked, named, nextWeek, pickDate, sheet, stored, test } from './support/desk.js';
import { button, card, dismiss, expect, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { loseReply } from './support/signal.js';

const cover = (desk) => desk.getByRole('group', { name: 'Cover' });
const listed = (dates) => dates.map((date) => formatDate(date)).join(', ');

async function openDay(desk, date) {
  await cover(desk)
    .getByRole('link', { name: formatDate(date) })
    .click();
  await expect(text(desk, `${formatDate(date)} (this day)`)).toBeVisible();
}

/** What a teacher has been told of their bookings since this last looked. */
async function newsOf(teacher) {
  const notices = (await teacher.list('/notifications')).filter(
    ({ kind, read, job_id }) => job_id && !read && kind !== 'match',
  );
  for (const { id } of notices) await teacher.post(`/notifications/${id}/read`);
  return notices.map(({ kind, body }) => [kind, body]);
}

test('a week is replaced for a day, extended and cut short, and each teacher is told their part', async ({
  agency,
  atDesk,
}) => {
  const week = nextWeek(agency);
  const more = week.map((date) => addDays(date, 7));
  const [, , wednesday, thursday, friday] = week;
  const amy = await named(agency, 'Amy Sample', { days: marked([...week, ...more]) });
  const ben = await named(agency, 'Ben Sample', { days: marked([thursday]) });
  const job = await agency.job({ date: undefined, dates: week });
  await amy.accept(job);
  const about = (when) => `Maths, Year 9 · ${when} 08:30–15:30 at Uskside High School`;

  const desk = await atDesk(job);
  await openDay(desk, thursday);
  await button(desk, 'Replace').click();
  await button(desk, 'Find a replacement').click();
  await expect(button(desk, `Replacement posted ${formatDate(thursday)}`)).toBeVisible();
  await ben.accept({ id: (await ben.matched())[0] });
  await expect(cover(desk)).toContainText(/(Amy SampleBooked.*){3}Ben SampleBooked.*Amy SampleBooked/);
  expect(await newsOf(amy)).toEqual([['released', about(formatDate(thursday))]]);

  await loseReply(desk, 'POST /coordinator/jobs/:id/extend');
  await button(desk, 'Extend').click();
  await pickDate(desk, more[4], more[0]);
  await expect(desk.getByRole('radio', { name: 'Amy Sample' })).toBeChecked();
  await desk.getByRole('radio', { name: 'Ben Sample' }).click();
  await expect(sheet(desk)).toContainText(/Ben Sample does not fit.*Book anyway/s);
  await desk.getByRole('radio', { name: 'Amy Sample' }).click();
  await expect(button(desk, 'Book 5 more days')).toBeEnabled();
  await lookAt(desk, 'desk/extend');
  await button(desk, 'Book 5 more days').click();
  await expect(button(desk, `Amy Sample is booked for 5 more days ${listed(more)}`)).toBeVisible();
  await expect(text(desk, 'Day 6 of 10')).toBeVisible();
  // It is days away, so it is not yet an alert.
  await expect(desk.getByRole('status').filter({ hasText: 'Amy Sample has not seen' })).toBeVisible();
  expect(await newsOf(amy)).toEqual([['booked', about(`${spanOf(more)},`)]]);
  expect(await newsOf(ben)).toEqual([]);
  await cover(desk).scrollIntoViewIfNeeded();
  await lookAt(desk, 'desk/cover-days');

  const amysPart = [wednesday, friday, ...more];
  await openDay(desk, wednesday);
  await button(desk, 'Cancel job').click();
  await desk.getByRole('radio', { name: 'This and 7 later days' }).click();
  await expect(sheet(desk)).toContainText(`Amy Sample${spanOf(amysPart)}`);
  await expect(sheet(desk)).toContainText(`Ben Sample${formatDate(thursday)}`);
  await lookAt(desk, 'desk/cancel-the-rest');
  await button(desk, 'Yes, cancel them').click();
  await expect(text(desk, 'Days cancelled')).toBeVisible();

  expect(await newsOf(amy)).toEqual([['cancelled', about(`${spanOf(amysPart)},`)]]);
  expect(await newsOf(ben)).toEqual([['cancelled', about(formatDate(thursday))]]);
  const { run_days } = await stored(agency, job);
  expect(run_days.map((day) => day.assigned_to ?? day.status)).toEqual([amy.id, amy.id, ...Array(8).fill('cancelled')]);
});

test('days agreed on the phone are not chased, and more can be offered to everyone', async ({ agency, atDesk }) => {
  const week = nextWeek(agency);
  await named(agency, 'Amy Sample', { days: marked(week) });
  const ben = await named(agency, 'Ben Sample', { days: marked(week.slice(1)) });
  const desk = await atDesk(await agency.job({ date: week[0] }), { viewport: { width: 320, height: 640 } });
  const agreed = desk.getByRole('switch', { name: 'They agreed on the phone' });

  await button(desk, 'Book Amy Sample').click();
  await agreed.click();
  await lookAt(desk, 'desk/book-320');
  await button(desk, 'Yes, book them').click();
  await expect(text(desk, 'Booked: Amy Sample')).toBeVisible();

  await button(desk, 'Extend').click();
  await pickDate(desk, week[1], week[1]);
  await agreed.click();
  await dismiss(desk);
  await lookAt(desk, 'desk/extend-320', { axe: false });
  await button(desk, 'Book 1 more day').click();
  await expect(text(desk, 'Day 2 of 2')).toBeVisible();
  expect(await agency.coordinator.list('/coordinator/unopened')).toEqual([]);
  expect(await ben.alerts()).toEqual([]);

  await button(desk, 'Extend').click();
  await pickDate(desk, week[4], week[2]);
  await desk.getByRole('checkbox', { name: formatDate(week[3]) }).click();
  await desk.getByRole('radio', { name: 'Offer to everyone' }).click();
  await button(desk, 'Offer 2 more days').click();
  await expect(button(desk, `2 more days on offer ${listed([week[2], week[4]])}`)).toBeVisible();
  expect(await ben.alerts()).toHaveLength(1);
});

test('an unsound booking shows its reason and Replace wherever it is listed, in red only if it is near', async ({
  agency,
  atDesk,
}) => {
  const [near, far] = [agency.day(1), agency.day(20)];
  const amy = await named(agency, 'Amy Sample', { days: marked([near, far]) });
  const jobs = [await agency.job({ date: near }), await agency.job({ date: far })];
  for (const job of jobs) await amy.accept(job);
  await amy.mark({ [far]: 'none' });

  const desk = await atDesk(jobs[1]);
  await expect(desk.getByRole('status').filter({ hasText: 'Amy Sample needs replacing' })).toContainText(/marked/i);
  await lookAt(desk, 'desk/unsound-job');
  await agency.coordinator.put(`/coordinator/schools/${agency.usualSchool.id}/barred/${amy.id}`);
  await desk.goto(`${agency.url}/app/job/${jobs[0].id}`);
  await expect(desk.getByRole('alert').filter({ hasText: 'Amy Sample needs replacing' })).toContainText('Do not send');

  await desk.goto(`${agency.url}/app/teacher/${amy.id}`);
  await button(desk, `Replace on ${formatDate(far)}`).scrollIntoViewIfNeeded();
  await lookAt(desk, 'desk/unsound-teacher', { axe: false });
  await desk.goto(`${agency.url}/app/jobs`);
  await expect(card(desk, jobs[0])).toContainText(/Do not send.*Replace/);
  await lookAt(desk, 'desk/unsound-board');
  await desk.setViewportSize({ width: 1100, height: 700 });
  await desk.getByRole('button', { name: '2 need you: To replace (2)' }).click();
  await lookAt(desk, 'desk/unsound-needs', { axe: false });
  await button(desk, `Replace on ${formatDate(near)}`).click();
  await button(desk, 'Find a replacement').click();
  await expect(text(desk, 'This job matches nobody')).toBeVisible();
  await button(desk, 'Back').click();
  await expect(card(desk, jobs[1])).toContainText('Do not send');
  await expect(card(desk, jobs[0])).toBeHidden();
});

test('a teacher who did not turn up keeps no part of the day, whether it is under way or over', async ({
  agency,
  atDesk,
}) => {
  const [first, second] = nextWeek(agency);
  const amy = await named(agency, 'Amy Sample', { days: marked([first, second]) });
  const ben = await named(agency, 'Ben Sample', { days: marked([second]) });
  const job = await agency.job({ date: undefined, dates: [first, second] });
  await amy.accept(job);
  agency.setClock(second, '09:15');
  const desk = await atDesk();
  await desk.clock.setSystemTime(instantOf(second, '09:15'));
  await desk.goto(`${agency.url}/app/job/${job.id}`);

  await button(desk, 'Did not turn up').click();
  await button(desk, 'Take them off it').click();
  await expect(text(desk, 'Amy Sample is off this job')).toBeVisible();
  await expect(desk.getByRole('link', { name: /Amy Sample Accepted.*Did not turn up/ })).toBeVisible();

  await openDay(desk, second);
  await button(desk, 'Replace').click();
  await desk.getByRole('switch', { name: 'Did not turn up' }).click();
  await lookAt(desk, 'desk/no-show');
  await button(desk, 'Find a replacement').click();
  await expect(desk.getByTestId(`ring-${ben.id}`)).toBeVisible();
  agency.setClock(second, '18:00');
  expect(await amy.list('/jobs/mine?segment=completed')).toEqual([]);
});
