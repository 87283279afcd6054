import { multipart } from '../test/support/client.js';
import { agencyWithMail, openPage } from '../test/support/mail.js';
import { PDF } from '../test/support/people.js';
import { button, expect, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

// Chromium, made to lack and to offer what an iPhone's Safari is documented to. webkit/ runs Safari's own engine.

/** Its share sheet gives each of `refusals` in turn, and then keeps what it is handed in `shared`. */
function asHomeScreenApp() {
  Object.assign(window, { shared: [], refusals: [] });
  Object.assign(localStorage, sessionStorage);
  Object.assign(navigator, {
    standalone: true,
    canShare: () => true,
    async share({ files: [file] }) {
      if (window.refusals.length) throw new DOMException('Refused', window.refusals.shift());
      window.shared.push([file.name, file.type, (await file.text()).slice(0, 5)]);
    },
  });
}

test('from the home screen, files go to the share sheet, with a second tap if one is needed', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  await agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF));
  await teacher.accept(job);
  const phone = await signIn(teacher);
  const downloads = [];
  phone.on('download', (download) => downloads.push(download));
  await phone.addInitScript(asHomeScreenApp);
  await phone.goto(`${agency.url}/app/job/${job.id}`);
  const refuse = (name) => phone.evaluate((each) => window.refusals.push(each), name);

  await refuse('NotAllowedError');
  await text(phone, 'Add to calendar').click();
  await expect(text(phone, 'Your file is ready')).toBeVisible();
  await lookAt(phone, 'file-ready');
  await button(phone, 'Save or share').click();

  await phone.getByRole('link', { name: /Lesson plan/ }).click();
  await refuse('AbortError');
  await button(phone, 'Save or share').click();
  await lookAt(phone, 'file-share-closed');
  await expect(text(phone, 'Refused')).toBeHidden({ timeout: 1 });
  await button(phone, 'Save or share').click();

  await expect
    .poll(() => phone.evaluate(() => window.shared))
    .toEqual([
      [expect.stringMatching(/\.ics$/), 'text/calendar', 'BEGIN'],
      ['Lesson plan.pdf', 'application/pdf', '%PDF-'],
    ]);
  expect(downloads).toEqual([]);
});

test('with no notifications, Jobs says what will reach a teacher, and leads them to email', async ({ t, signIn }) => {
  const agency = await agencyWithMail(t, { startAt: Date.now() });
  const teacher = await agency.teacher();
  await teacher.patch('/me', { mail_enabled: false });
  const phone = await signIn(teacher);
  await phone.addInitScript(() => delete window.Notification);
  await phone.reload();

  await button(phone, 'Turn on job emails').click();
  await expect(text(phone, `Confirm ${teacher.email} to get them by email`)).toBeVisible();
  await lookAt(phone, 'jobs-no-notifications');
  await button(phone, 'Confirm my email').click();
  await expect.poll(() => agency.mail.messages.length).toBe(1);
  await (await openPage(agency.mail.messages[0].links[0])).submit();
  await expect(text(phone, `you miss here are emailed to ${teacher.email}`)).toBeVisible();
  await lookAt(phone, 'jobs-by-email');
});
