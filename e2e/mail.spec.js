import { smtpRefusal } from '../test/support/mail-server.js';
import { agencyWithMail } from '../test/support/mail.js';
import { PASSWORD } from '../test/support/people.js';
import { until } from '../test/support/phone.js';
import { visitSignIn } from '../test/support/sign-in.js';
import { button, expect, enterCredentials, test as base, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

const test = base.extend({
  agency: async ({ t }, use) =>
    use(await agencyWithMail(t, { startAt: Date.now(), env: { AGENCY_PHONE: '01632 960000' } })),
});

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Taps twice, with the second landing after the server has acted on the first and before the page hears of it. */
async function doubleTap(page, name) {
  const posts = [];
  await page.route('**/*', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch({ maxRedirects: 0 });
    if (posts.push(response) > 1) await route.fulfill({ response });
  });
  await button(page, name).click({ trial: true });
  const { x, y, width, height } = await button(page, name).boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await tap();
  await until(() => posts.length);
  await tap();
  await until(() => posts.length === 2);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

test('from an email to “Job is yours” and a timesheet, with no app open', async ({ agency, open }) => {
  const teacher = await agency.reader();
  const school = await agency.school({
    name: 'Gatehouse School',
    procedures: 'Ring at the blue gate, and sign in at reception.\nBring photo ID.',
    contacts: [{ role: 'Cover manager', phone: '01632 960000 ext 204', email: 'cover@school.example' }],
  });
  const job = await agency.job({ school_id: school.id, notes: 'Room M4.\nThe work is on the desk.' });
  const [{ links }] = await agency.mailAfter(10);

  const page = await open(links[0]);
  await lookAt(page, 'offer');
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'loaded').length)).toBe(3);
  await doubleTap(page, 'Accept');
  await expect(heading(page, 'Job is yours')).toBeVisible();
  await lookAt(page, 'offer-yours');
  const saving = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Add to calendar' }).click();
  expect((await saving).suggestedFilename()).toBe('booking.ics');
  expect((await agency.mailAfter(0))[0].subject).toMatch(/^You are booked/);
  expect((await teacher.get(`/jobs/${job.id}`)).state).toBe('yours');

  await agency.edit(job, { end_time: '15:00' });
  const [notice] = await agency.mailAfter(10);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(notice.links[0]);
  await lookAt(page, 'offer-changed-320');
  await button(page, 'I have seen this').click();
  await expect(heading(page, 'Job is yours')).toBeVisible();
  expect(await agency.coordinator.list('/coordinator/unopened')).toEqual([]);

  agency.setClock(job.date, '16:00');
  await page.reload();
  await page.getByLabel('Break (minutes)').fill('300');
  await button(page, 'Submit timesheet').click();
  await expect(page.getByLabel('Break (minutes)')).toHaveAccessibleDescription(/0 to 120/);
  await lookAt(page, 'offer-timesheet-320');
  await page.getByLabel('Break (minutes)').fill('30');
  await doubleTap(page, 'Submit timesheet');
  await expect(page.getByRole('status')).toContainText('Submitted, 6 hours');
});

test('an address is mended by its owner, or by a coordinator who sees that it was refused', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.reader();
  const page = await signIn(teacher);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Change your email address').click();
  await page.getByLabel('New email address').fill('mistyped@sample.example');
  await page.getByLabel('Your password').fill('not my password');
  await button(page, 'Save address').click();
  await expect(text(page, 'That is not your password').first()).toBeVisible();
  await lookAt(page, 'change-email');
  agency.mail.onRecipient = () => Promise.reject(smtpRefusal(550, '5.1.1 No such user'));
  await page.getByLabel('Your password').fill(PASSWORD);
  await button(page, 'Save address').click();
  await expect(text(page, 'Email is not reaching you')).toBeVisible();
  await expect(text(page, 'Check your email')).toBeHidden();
  await lookAt(page, 'email-refused');

  const desk = await signIn(agency.coordinator);
  await expect(desk.getByRole('tab', { name: 'Jobs' })).toBeVisible();
  await desk.goto(`${agency.url}/app/teacher/${teacher.id}`);
  await expect(text(desk, 'Ring them to check the address')).toBeVisible();
  await lookAt(desk, 'teacher-email-refused');
  await button(desk, 'Change their email address').click();
  await desk.getByLabel('New email address').fill('right@sample.example');
  await button(desk, 'Save address').click();
  await expect(text(desk, 'Ring them to check the address')).toBeHidden();
  await expect(text(page, 'Once right@sample.example is confirmed')).toBeVisible();
});

test('a teacher in a browser is asked to confirm their address, and Settings says what mail does', async ({
  agency,
  signIn,
  open,
}) => {
  const teacher = await agency.teacher();
  const page = await signIn(teacher);
  await expect(text(page, 'A browser cannot alert you once this page is closed')).toBeVisible();
  await lookAt(page, 'confirm-email');
  await button(page, 'Confirm my email').click();
  await expect(text(page, 'Check your email')).toBeVisible();

  const [{ links }] = await agency.mailAfter(0);
  const inbox = await open(links[0], { javaScriptEnabled: false });
  await button(inbox, 'Confirm my address').click();
  await expect(heading(inbox, 'Address confirmed')).toBeVisible();
  await expect(text(page, 'Check your email')).toBeHidden();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(text(page, `go to ${teacher.email}`)).toBeVisible();
  await lookAt(page, 'settings-mail');
  await page.getByRole('switch', { name: 'Job emails' }).click();
  await expect(text(page, 'Off: nothing is emailed')).toBeVisible();
  expect((await teacher.get('/me')).mail).toEqual({ available: true, confirmed: true, enabled: false });
});

test('with the mail server down, a coordinator is told, and texts or copies a teacher’s link', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.reader();
  await agency.mail.stop();
  const job = await agency.job();
  for (const seconds of [10, 70]) await agency.mailAfter(seconds);

  const page = await signIn(agency.coordinator, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(text(page, '1 email could not be sent')).toBeVisible();
  await lookAt(page, 'mail-trouble');
  await button(page, 'Whom to ring').click();
  await expect(page.getByRole('link', { name: /Sample Teacher.*07700 900123/ })).toBeVisible();
  await lookAt(page, 'whom-to-ring');
  await page.goto(`${agency.url}/app/job/${job.id}`);
  await page.evaluate(() => (window.open = (address) => (window.opened = address)));
  await button(page, 'Text Sample Teacher').click();
  const texted = await (await page.waitForFunction(() => window.opened)).jsonValue();
  expect(decodeURIComponent(texted)).toMatch(/^sms:\+447700900123[?&]body=.*Maths, Year 9.*\/offer\/[\w-]{43}$/);
  await lookAt(page, 'share-offer');

  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });
  await button(page, 'Copy the offer for Sample Teacher').click();
  await expect(text(page, 'Not copied')).toBeVisible();
  await lookAt(page, 'share-offer-refused');
  await page.evaluate(() => delete navigator.clipboard.writeText);
  await button(page, 'Copy the offer for Sample Teacher').click();
  const words = await until(() => page.evaluate(() => navigator.clipboard.readText()));
  expect(words).toMatch(/Maths, Year 9 · .* 08:30–15:30, Uskside High School/);
  await page.goto(/http\S+/.exec(words)[0]);
  await button(page, 'Accept').click();
  await expect(heading(page, 'Job is yours')).toBeVisible();
  expect((await teacher.get(`/jobs/${job.id}`)).state).toBe('yours');
});

test('a forgotten password is reset by email, and a double tap on Set password is no failure', async ({
  agency,
  open,
}) => {
  const { email } = await agency.confirm(await agency.account());
  const page = await open(visitSignIn(agency.url).address);
  await lookAt(page, 'sign-in-with-mail');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await page.getByLabel('Email address').fill(email);
  await lookAt(page, 'forgot-password');
  await button(page, 'Email me a link').click();
  await expect(heading(page, 'Check your email')).toBeVisible();

  const [{ links }] = await agency.mailAfter(0);
  await page.goto(links[0]);
  await page.getByLabel('Choose a password').fill(PASSWORD);
  await doubleTap(page, 'Set password');
  await expect(heading(page, 'All set')).toBeVisible();
  await page.getByRole('link', { name: 'Open the app' }).click();
  await button(page, 'Sign in').click();
  await enterCredentials(page, email, 'Sign in');
  await expect(text(page, 'Legal name')).toBeVisible();
});

test('a double tap on Create account leads to the application form', async ({ agency, open }) => {
  const page = await open(agency.url);
  await page.getByRole('button', { name: /^Apply/ }).click();
  await page.getByLabel('Email address').fill('new@sample.example');
  await page.getByLabel('Choose a password').fill(PASSWORD);
  await doubleTap(page, 'Create account');
  await expect(text(page, 'Legal name')).toBeVisible();
});
