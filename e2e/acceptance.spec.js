import { LIMITS } from '../rules/limits.js';
import { PDF } from '../test/support/people.js';
import { attach, button, card, enterCredentials, expect, field, tab, test, text } from './support/fixtures.js';
import { applyThroughScreens, postThroughScreens } from './support/journeys.js';

// The spec's acceptance checks, under its numbers.

const EMPTY = 'No matching jobs yet — check your availability';

test('1. New applicant submits', async ({ agency, open }) => {
  const page = await open(agency.url);
  await button(page, 'Apply to join').click();
  await enterCredentials(page, 'new@sample.example', 'Create account');
  await applyThroughScreens(page);
  await expect(text(page, 'Submitted', { exact: true })).toBeVisible();
  const [application] = await agency.coordinator.list('/coordinator/applications');
  expect(application).toMatchObject({ legal_name: 'Siân O’Sample', phone: '+447700900123', postcode: 'NP20 4UR' });
});

test('2. Coordinator approves', async ({ agency, signIn }) => {
  const applicant = await agency.applicant();
  const [theirs, desk] = [await signIn(applicant), await signIn(agency.coordinator)];
  await tab(desk, 'People').click();
  await text(desk, 'Sample Teacher').click();
  await button(desk, 'Approve').click();
  await button(desk, 'Approve application').click();

  await expect(theirs.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await theirs.reload();
  await expect(button(theirs, 'Remove Maths')).toBeVisible();
  expect((await applicant.get('/me')).role).toBe('teacher');
});

test('3. Matching job appears', async ({ agency, signIn }) => {
  const [phone, desk] = [await signIn(await agency.teacher()), await signIn(agency.coordinator)];
  await expect(text(phone, EMPTY)).toBeVisible();
  await expect(button(phone, 'Notifications, 1 unread')).toBeVisible();
  await postThroughScreens(desk, agency.day(1));

  await expect(phone.getByRole('alert')).toContainText(/Maths, Year 9 · .* 08:30–15:30/);
  await expect(phone.getByRole('link', { name: /Maths, Year 9.*Uskside High School.*about 8 min/ })).toBeVisible();
  await expect(button(phone, 'Notifications, 2 unread')).toBeVisible();
  await expect(button(desk, 'Delivered: 1')).toBeVisible();
});

test('4. Unavailable teacher', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const phone = await signIn(teacher);
  await tab(phone, 'Availability').click();
  for (const mark of ['Full day', 'AM', 'PM'])
    await phone.getByRole('button', { name: new RegExp(`: ${mark}$`) }).click();
  await button(phone, 'Save 1 day').click();
  await expect(text(phone, 'Availability saved')).toBeVisible();

  await agency.job();
  await teacher.post('/me/push/test');
  await expect(text(phone, 'Test alert')).toBeVisible();
  expect(await teacher.alerts()).toEqual([]);
  await phone.goto(`${agency.url}/app/jobs`);
  await expect(text(phone, EMPTY)).toBeVisible();
});

test('5. Accept job', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher);
  await button(phone, 'Accept').click();
  await expect(text(phone, 'Job is yours')).toBeVisible();
  await expect(text(phone, EMPTY)).toBeVisible();

  await tab(phone, 'My jobs').click();
  await expect(phone.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
  await card(phone, job).getByRole('link').click();
  await phone.getByRole('link', { name: 'Contact coordinator' }).click();
  await expect(text(phone, '01632 960000')).toBeVisible();
});

test('6. Job already taken', async ({ agency, signIn }) => {
  const teachers = [await agency.teacher(), await agency.teacher()];
  const job = await agency.job();
  const phones = [await signIn(teachers[0]), await signIn(teachers[1])];

  // Both taps are held until both are made, since the first would otherwise take the other's button away.
  const held = [];
  for (const phone of phones) {
    await card(phone, job).getByRole('link').click();
    await phone.route('**/accept', (route) => held.push(route));
    await button(phone, 'Accept').click();
  }
  await expect.poll(() => held.length).toBe(2);
  await expect(text(phones[0], 'Job is yours')).toBeHidden();
  await Promise.all(held.map((route) => route.continue()));

  const results = await Promise.all(phones.map((phone) => text(phone, /^Job (is yours|already taken)$/).textContent()));
  expect(results.sort()).toEqual(['Job already taken', 'Job is yours']);
});

test('7. Reject job', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher);
  await card(phone, job).getByRole('link').click();
  await button(phone, 'Reject').click();
  await field(phone, 'Reason (optional)').fill('Too far');
  await button(phone, 'Reject job').click();
  await expect(text(phone, EMPTY)).toBeVisible();

  await agency.act(job, 'cancel');
  await agency.act(job, 'reopen');
  expect([await teacher.matched(), (await teacher.alerts()).length]).toEqual([[], 1]);
  const rejections = await agency.coordinator.list(`/coordinator/jobs/${job.id}/reach/teachers?group=rejected`);
  expect(rejections[0].reason).toBe('Too far');
});

async function openTimesheet(phone) {
  await tab(phone, 'My jobs').click();
  await phone.getByRole('radio', { name: 'Completed' }).click();
  await button(phone, 'Fill in timesheet').click();
}

test('8. Valid timesheet', async ({ agency, worked, signIn }) => {
  const phone = await signIn(worked.teacher);
  await openTimesheet(phone);
  await expect(field(phone, 'End')).toHaveValue('15:30');
  await field(phone, 'Start').fill('8.30');
  await field(phone, 'Break (minutes)').fill('30');
  await expect(text(phone, '6.5 hours')).toBeVisible();
  await button(phone, 'Submit timesheet').click();

  await phone.getByRole('radio', { name: '4 of 5 stars' }).click();
  await button(phone, 'Send feedback').click();
  await expect(text(phone, 'Submitted · 6.5 hours')).toBeVisible();
  const [sheet] = await agency.coordinator.list('/coordinator/timesheets');
  expect(sheet).toMatchObject({ hours: 6.5, status: 'submitted', feedback: { rating: 4 } });
});

test('9. Invalid times', async ({ worked, signIn }) => {
  const phone = await signIn(worked.teacher);
  await openTimesheet(phone);
  await field(phone, 'Break (minutes)').fill('30');
  await expect(button(phone, 'Submit timesheet')).toBeEnabled();
  await field(phone, 'End').fill('08:00');
  await expect(text(phone, 'The end must be later than the start')).toBeVisible();
  await expect(button(phone, 'Submit timesheet')).toBeDisabled();
});

test('10. School directions', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher, {
    geolocation: { latitude: 51.6112, longitude: -2.9605 },
    permissions: ['geolocation'],
  });
  await card(phone, job).getByRole('link').click();
  await phone.getByRole('link', { name: /Uskside High School Secondary/ }).click();

  await expect(phone.getByRole('img', { name: /Route to the school. A straight line from your home/ })).toBeVisible();
  for (const name of [
    'Driving, about 8 min',
    'Transit, about 25 min',
    'Cycling, about 8 min',
    'Walking, about 25 min',
  ]) {
    await expect(phone.getByRole('radio', { name })).toBeVisible();
  }
  await button(phone, 'From here').click();
  await expect(phone.getByRole('radio', { name: 'Walking, about 41 min' })).toBeVisible();

  await phone.context().setOffline(true);
  await expect(text(phone, 'Travel time unavailable')).toBeVisible();
  await expect(text(phone, '1 Sample Road, Newport', { exact: true })).toBeVisible();
});

test('11. Offline', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  const phone = await signIn(teacher);
  await expect(button(phone, 'Accept')).toBeEnabled();
  await tab(phone, 'Settings').click();

  await phone.context().setOffline(true);
  await tab(phone, 'Jobs').click();
  await expect(text(phone, 'Offline — showing saved data')).toBeVisible();
  await expect(card(phone, job)).toBeVisible();
  await card(phone, job).getByRole('link').click();
  for (const name of ['Accept', 'Reject']) await expect(button(phone, name)).toBeDisabled();

  await phone.context().setOffline(false);
  await expect(button(phone, 'Accept')).toBeEnabled();
  await expect(text(phone, 'Offline — showing saved data')).toHaveCount(0);
});

test('12. Upload limit', async ({ agency, signIn }) => {
  const page = await signIn(await agency.account());
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/documents') && uploads.push(request));
  await attach(page, 'Choose a file', {
    name: 'big.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.concat([PDF], LIMITS.fileBytes * 1.2),
  });
  await expect(text(page, 'File must be under 10 MB')).toBeVisible();
  expect(uploads).toEqual([]);
});
