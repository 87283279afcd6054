import { formatDate } from '../rules/time.js';
import { marked, named, nextWeek, pickDate, test } from './support/desk.js';
import { button, card, expect, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

const rows = (page) => page.getByTestId(/^job-/).filter({ visible: true });

test('a desk shows 15 jobs at once under their days, and finds one by teacher or by date', async ({
  agency,
  atDesk,
}) => {
  const week = nextWeek(agency);
  const teacher = await named(agency, 'Siân O’Sample', { days: marked(week) });
  const school = await agency.school({ name: 'Ysgol Gyfun Gymraeg Sampl Cwm Rhymni a’r Cylch' });
  const jobs = [];
  for (const date of week)
    for (const school_id of [school.id, ...Array(4).fill(agency.usualSchool.id)])
      jobs.push(await agency.job({ date, school_id }));
  await agency.job({ subject: 'Welsh' });
  await teacher.accept(jobs.at(-1));

  const desk = await atDesk(undefined, { viewport: { width: 1440, height: 900 } });
  await expect(desk.getByRole('button', { name: /needs? you/ })).toBeVisible();
  await expect(rows(desk).nth(14)).toBeInViewport({ ratio: 1 });
  await expect(text(desk, '5 open · 0 booked').first()).toBeVisible();
  await lookAt(desk, 'desk/board-1440');
  await desk.setViewportSize({ width: 900, height: 700 });
  await lookAt(desk, 'desk/board-900', { axe: false });

  await desk.getByRole('searchbox').fill('sian');
  await expect(rows(desk)).toHaveCount(1);
  await expect(card(desk, jobs.at(-1))).toContainText(/^Uskside High SchoolSiân O’Sample/);
  await desk.getByRole('searchbox').fill('nobody at all');
  await expect(text(desk, 'No jobs found')).toBeVisible();
  await desk.getByRole('searchbox').fill('');

  await desk.setViewportSize({ width: 320, height: 640 });
  await button(desk, 'Go to a date').click();
  await lookAt(desk, 'desk/date-320');
  await pickDate(desk, week[4], agency.day(0));
  await expect(desk.getByRole('heading', { level: 2 })).toHaveText(formatDate(week[4]));
  await expect(text(desk, '4 open · 1 booked')).toBeVisible();
  await lookAt(desk, 'desk/board-320');
});

test('what needs someone takes one line, and its list of holders to ring stays current', async ({ agency, atDesk }) => {
  const held = [];
  for (const letter of 'ABCD') {
    const teacher = await named(agency, `Sample ${letter}`);
    const job = await agency.job();
    await teacher.accept(job);
    held.push({ teacher, job: await agency.edit(job, { end_time: '16:00' }) });
  }
  const unmatched = await agency.job({ subject: 'Welsh' });

  const desk = await atDesk();
  const line = desk.getByRole('button', { name: '5 need you: 4 teachers to ring · Matches nobody' });
  expect((await line.boundingBox()).height).toBeLessThan(50);
  await lookAt(desk, 'desk/board-390');
  await line.click();
  await expect(text(desk, 'Sample A has not seen a change')).toBeVisible();
  await lookAt(desk, 'desk/needs');

  await agency.edit(held[0].job, { end_time: '16:45' });
  await agency.edit(held[1].job, { end_time: '15:30' });
  await agency.act(held[2].job, 'cancel');
  await expect(text(desk, '08:30–16:45')).toBeVisible();
  await expect(text(desk, 'Sample B has not seen')).toBeHidden();
  await expect(text(desk, 'Sample C has not seen a cancellation')).toBeVisible();

  await desk
    .getByRole('alert')
    .filter({ hasText: 'Sample D' })
    .getByRole('button', { name: 'I have told them' })
    .click();
  await expect(text(desk, 'Sample D has not seen')).toBeHidden();
  await card(desk, unmatched).scrollIntoViewIfNeeded();
  await expect(card(desk, unmatched)).toContainText('Matches nobody');
  await expect(button(desk, 'Post a job')).toBeInViewport({ ratio: 1 });
});
