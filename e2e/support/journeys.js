import { PASSWORD, PDF } from '../../test/support/people.js';
import { attach, button, enterCredentials, expect, field, pick, text } from './fixtures.js';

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

/** From an invitation's page into the app. */
export async function joinByInvitation(page, email, phoneDigits) {
  await page.getByLabel('Last four digits').fill(phoneDigits);
  await page.getByLabel('Choose a password').fill(PASSWORD);
  await button(page, 'Set password').click();
  await page.getByRole('link', { name: 'Open the app' }).click();
  await button(page, 'Sign in').click();
  await enterCredentials(page, email, 'Sign in');
}
