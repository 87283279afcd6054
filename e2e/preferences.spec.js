import { PROFILE } from '../test/support/people.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, loseReply, stall } from './support/signal.js';

const JOURNEY = 'Longest journey (minutes)';

test('favouriting a school keeps unsaved preferences, and saving them keeps every favourite', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  const other = await agency.school({ name: 'Other Sample School' });
  await agency.job();
  const phone = await signIn(teacher);
  await addLatency(phone);
  await tab(phone, 'Preferences').click();
  await field(phone, JOURNEY).fill('55');
  await phone.getByRole('checkbox', { name: 'KS4' }).click();

  await tab(phone, 'Jobs').click();
  await phone.getByRole('link', { name: /Maths, Year 9/ }).click();
  await phone.getByRole('link', { name: /Uskside High School Secondary/ }).click();
  await phone.getByRole('switch', { name: /^Favourite/ }).click();
  await expect(phone.getByRole('switch', { name: /^Favourite/ })).toBeChecked();
  await phone.goBack();
  await phone.goBack();
  await tab(phone, 'Preferences').click();
  await expect(button(phone, 'Remove Uskside High School')).toBeVisible();
  await expect(field(phone, JOURNEY)).toHaveValue('55');
  await lookAt(phone, 'preferences-edited');

  await teacher.put(`/me/favourites/${other.id}`);
  await loseReply(phone, 'PUT /me/profile');
  await button(phone, 'Save preferences').click();
  await expect(text(phone, 'Preferences saved')).toBeVisible();
  expect(await teacher.get('/me/profile')).toMatchObject({
    max_travel_min: 55,
    year_groups: [9, 10, 11],
    favourite_school_ids: [other.id, agency.usualSchool.id],
  });
});

test('a save from a stale screen shows the other device’s change, and then keeps both', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const phone = await signIn(teacher);
  await addLatency(phone);
  await tab(phone, 'Preferences').click();
  await field(phone, JOURNEY).fill('55');
  const letSave = await stall(phone, 'PUT /me/profile');
  await button(phone, 'Save preferences').click();
  await teacher.put('/me/profile', { ...PROFILE, transport_mode: 'bike' });
  letSave();
  await expect(text(phone, 'Travel: Cycling')).toBeVisible();
  await lookAt(phone, 'preferences-changed-elsewhere');
  await button(phone, 'Save preferences').click();
  await expect(text(phone, 'Preferences saved')).toBeVisible();
  expect(await teacher.get('/me/profile')).toMatchObject({ max_travel_min: 55, transport_mode: 'bike' });
  await tab(phone, 'Preferences').click();
  await expect(field(phone, JOURNEY)).toHaveValue('55');
  await expect(text(phone, 'Not sent')).toBeHidden();
});

test('a refused save goes to the field at fault', async ({ agency, signIn }) => {
  const phone = await signIn(await agency.teacher(), { viewport: { width: 320, height: 640 } });
  await tab(phone, 'Preferences').click();
  await field(phone, JOURNEY).fill('500');
  await text(phone, 'What you teach').scrollIntoViewIfNeeded();
  await expect(field(phone, JOURNEY)).not.toBeInViewport();
  await button(phone, 'Save preferences').click();
  await expect(field(phone, JOURNEY)).toBeFocused();
  await expect(field(phone, JOURNEY)).toBeInViewport();
  await lookAt(phone, 'preferences-refused');
});
