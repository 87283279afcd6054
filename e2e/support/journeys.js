import { PDF } from '../../test/support/people.js';
import { attach, button, expect, field, pick, text } from './fixtures.js';

export const PDF_FILE = { name: 'certificate.pdf', mimeType: 'application/pdf', buffer: PDF };

export async function applyThroughScreens(page) {
  await field(page, 'Legal name').fill('Siân O’Sample');
  await field(page, 'Phone').fill('07700 900123');
  await field(page, 'Home postcode or address').fill('np204ur');
  await pick(page, 'Subjects', 'Maths', 'Done');
  await page.getByRole('radio', { name: 'Qualified (QTS)' }).click();
  await attach(page, 'Choose a file', PDF_FILE);
  await expect(text(page, 'certificate.pdf')).toBeVisible();
  await button(page, 'Submit application').click();
}

/** Maths, Year 9, all day. `beforeCreating` can fill in more. */
export async function postThroughScreens(page, date, beforeCreating) {
  await button(page, 'Post a job').click();
  await pick(page, 'School', 'Uskside High School');
  await pick(page, 'Subject', 'Maths');
  await pick(page, 'Year group', 'Year 9');
  await field(page, 'Date').fill(date);
  await beforeCreating?.();
  await button(page, 'Create job').dblclick();
  await expect(page.getByRole('heading', { name: 'Reach' })).toBeVisible();
}
