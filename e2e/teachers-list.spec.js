import { formatDate } from '../rules/time.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

const row = (page, name) => page.getByRole('link', { name: new RegExp(name) });

async function openTeachers(desk) {
  await tab(desk, 'People').click();
  await desk.getByRole('radio', { name: 'Teachers' }).click();
}

test('a coordinator finds who is free on a day, reads their page and changes their name', async ({
  agency,
  signIn,
}) => {
  const date = agency.day(1);
  const named = (legal_name, slot) =>
    agency.teacher({ application: { legal_name }, year_groups: [0, 1, 2, 7, 9, 10], days: { [date]: slot } });
  const teacher = await named('Sample Afternoon', 'full');
  await teacher.accept(await agency.job({ slot: 'am' }));
  await named('Sample Away', 'none');
  const desk = await signIn(agency.coordinator, { viewport: { width: 320, height: 640 } });

  await openTeachers(desk);
  await expect(row(desk, 'Sample Away')).toContainText('Signed out');
  await desk.getByRole('checkbox', { name: 'Free on a date' }).click();
  if (date.endsWith('-01')) await button(desk, 'Month after').click();
  await button(desk, formatDate(date, 'dddd D MMMM')).click();
  await expect(row(desk, 'Sample Afternoon')).toContainText('Free PM');
  await expect(row(desk, 'Sample Away')).toBeHidden();
  await lookAt(desk, 'teachers-320');

  await row(desk, 'Sample Afternoon').click();
  await expect(text(desk, 'No alert can reach them')).toBeVisible();
  await expect(text(desk, 'Reception to Year 2, Year 7, Year 9 to Year 10')).toBeVisible();
  await expect(row(desk, 'Uskside High School')).toBeVisible();
  await expect(text(desk, `${formatDate(date, 'ddd')} (booked)`)).toBeVisible();
  await lookAt(desk, 'teacher-320');
  await button(desk, 'Change their name or phone').click();
  await field(desk, 'Legal name').fill('Sample Married');
  await button(desk, 'Save details').click();
  await expect(desk.getByRole('heading', { name: 'Sample Married' })).toBeVisible();
  await lookAt(desk, 'teacher-320-foot');
});

test('at a desk, people and schools are a line each, and a new application is announced', async ({
  agency,
  signIn,
}) => {
  for (let count = 10; count < 25; count++) await agency.teacher({ application: { legal_name: `Sample ${count}` } });
  const desk = await signIn(agency.coordinator, { viewport: { width: 1440, height: 900 } });
  await openTeachers(desk);
  await expect(row(desk, 'Sample 24')).toBeInViewport({ ratio: 1 });
  await lookAt(desk, 'teachers-1440');

  await agency.applicant({ legal_name: 'Sample Newcomer' });
  await text(desk, 'New application').click();
  await expect(row(desk, 'Sample Newcomer')).toBeVisible();
  await lookAt(desk, 'applications-1440');
  await tab(desk, 'Schools').click();
  expect((await row(desk, 'Uskside High School').boundingBox()).height).toBeLessThan(50);
  await lookAt(desk, 'schools-1440');
});
