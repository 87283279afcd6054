import { spawnServer } from '../test/support/processes.js';
import { button, dismiss, enterCredentials, expect, field, pick, tab, test, text } from './support/fixtures.js';
import { applyThroughScreens } from './support/journeys.js';
import { lookAt } from './support/look.js';

// A day for each kind of user, on the demo's data. Every screen is checked by axe and for anything cut off at its
// side, and its picture is left in test-results/screens.

const SIZES = {
  phone: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 640 } },
  'large-text': { viewport: { width: 390, height: 844 }, textSize: '200%' },
  desktop: { viewport: { width: 1280, height: 800 } },
};

for (const [size, { viewport, textSize }] of Object.entries(SIZES)) {
  test(`every screen, at ${size} size`, async ({ t, open }) => {
    test.slow();
    const demo = await spawnServer({}, { command: 'demo' });
    t.after(demo.stop);

    let count = 0;
    async function look(page, name, waitFor) {
      await expect(typeof waitFor === 'string' ? text(page, waitFor).first() : waitFor).toBeVisible();
      if (textSize) await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
      await lookAt(page, `${size}/${String(++count).padStart(2, '0')}-${name}`, { axe: size === 'phone' });
    }
    const back = async (page) => {
      await dismiss(page);
      await button(page, 'Back').click();
    };
    const close = (page) => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    const link = (page, name) => page.getByRole('link', { name }).first();
    async function as(sample, options) {
      const page = await open(demo.url, { viewport, ...options });
      await button(page, 'Sign in').click();
      await button(page, sample).click();
      return page;
    }

    const newcomer = await open(demo.url, { viewport });
    await look(newcomer, 'welcome', 'The right job, in one tap');
    await button(newcomer, 'Sign in').click();
    await look(newcomer, 'sign-in', 'Try a sample account');
    await link(newcomer, 'Apply to join').click();
    await enterCredentials(newcomer, 'not an address', 'Create account');
    await look(newcomer, 'sign-up-refused', 'Enter an email address');
    await enterCredentials(newcomer, 'new@sample.example', 'Create account');
    await look(newcomer, 'application-form', 'About you');
    await button(newcomer, 'Submit application').click();
    await look(newcomer, 'application-refused', 'Enter your legal name');
    await applyThroughScreens(newcomer);
    await look(newcomer, 'application-status', 'Your application is with us');

    const desk = await as('Sample Coordinator');
    await look(desk, 'desk-jobs', 'Uskside High School');
    await tab(desk, 'People').click();
    await look(desk, 'queue', 'Siân O’Sample');
    await text(desk, 'Siân O’Sample').click();
    await look(desk, 'review', 'certificate.pdf');
    await button(desk, 'Reset their password').click();
    await button(desk, 'Make link').click();
    await look(desk, 'password-link', 'It works once');
    await close(desk);
    await button(desk, 'Approve').click();
    await look(desk, 'decision', button(desk, 'Approve application'));
    await button(desk, 'Approve application').click();

    await look(newcomer, 'profile-setup', 'What you teach');
    await pick(newcomer, 'Year groups', 'Year 9');
    await look(newcomer, 'year-groups', button(newcomer, 'Done'));
    await button(newcomer, 'Done').click();
    await pick(newcomer, 'Home');
    await newcomer.getByRole('searchbox').fill('newport');
    await look(newcomer, 'places', 'Newport, Wales');
    await text(newcomer, 'Newport, Wales').click();
    await button(newcomer, 'Save and see jobs').click();
    await look(newcomer, 'jobs-empty', 'No matching jobs yet');

    const phone = await as('Sample Teacher A', { permissions: [] });
    await look(phone, 'jobs', 'Maths, Year 9');
    await link(phone, /Maths, Year 9/).click();
    await look(phone, 'job', 'Five lessons');
    await link(phone, 'Lesson plan').click();
    await look(phone, 'lesson-plan', phone.locator('canvas').first());
    await back(phone);
    await link(phone, /Uskside High School Secondary/).click();
    await look(phone, 'school', phone.getByRole('img', { name: 'photo 1' }));
    await text(phone, 'A straight line').scrollIntoViewIfNeeded();
    await look(phone, 'directions', 'A straight line');
    await back(phone);
    await button(phone, 'Reject').click();
    await look(phone, 'reject', 'Reason (optional)');
    await close(phone);
    await button(phone, 'Accept').click();
    await look(phone, 'job-is-yours', 'Contact coordinator');
    await back(phone);
    await tab(phone, 'Availability').click();
    await phone.getByRole('button', { name: /, booked$/ }).click();
    await look(phone, 'availability', 'You are still booked');
    await tab(phone, 'Preferences').click();
    await look(phone, 'preferences', 'What you teach');
    await tab(phone, 'My jobs').click();
    await look(phone, 'my-jobs', 'Upcoming');
    await phone.getByRole('radio', { name: 'Completed' }).click();
    await button(phone, 'Fill in timesheet').click();
    await field(phone, 'Break (minutes)').fill('0');
    await look(phone, 'timesheet', '7 hours');
    await button(phone, 'Submit timesheet').click();
    await look(phone, 'feedback', 'How did it go');
    await button(phone, 'Skip').click();
    await look(phone, 'history', 'Submitted · 7 hours');
    await dismiss(phone);
    await phone.getByRole('button', { name: /^Notifications/ }).click();
    await look(phone, 'notifications', 'You have this job');
    await back(phone);
    await tab(phone, 'Settings').click();
    await look(phone, 'settings', 'Send me a test alert');
    await button(phone, 'Delete account').click();
    await look(phone, 'delete-account', 'You have 1 upcoming job');
    await back(phone);
    await tab(phone, 'Jobs').click();
    await phone.context().setOffline(true);
    await look(phone, 'offline', 'Offline — showing saved data');
    await phone.close();

    await back(desk);
    await tab(desk, 'Timesheets').click();
    await look(desk, 'desk-timesheets', 'Sample Teacher A');
    expect((await desk.getByRole('radiogroup', { name: 'Status' }).boundingBox()).height).toBeLessThan(60);
    await tab(desk, 'Schools').click();
    await look(desk, 'schools', 'Legion Fields School');
    await desk.route('**/schools/*', () => {});
    await text(desk, 'Legion Fields School').click();
    await look(desk, 'loading', desk.getByRole('progressbar'));
    await back(desk);
    await desk.route('**/schools/*', (route) => route.fulfill({ status: 500 }));
    await text(desk, 'Reen Meadow School').click();
    await look(desk, 'error', 'That did not work');
    await desk.unrouteAll({ behavior: 'ignoreErrors' });
    await button(desk, 'Try again').click();
    await button(desk, 'Add a photo').scrollIntoViewIfNeeded();
    await look(desk, 'school-photos', desk.getByRole('img', { name: 'Photo 1', exact: true }));
    await button(desk, 'Edit school').click();
    await look(desk, 'school-form', 'Latitude');
    await back(desk);
    await back(desk);
    await tab(desk, 'Jobs').click();
    await desk.getByRole('radio', { name: 'Booked' }).click();
    await desk.getByRole('searchbox').fill('maths');
    await link(desk, /Maths, Year 9/).click();
    await look(desk, 'desk-job', 'Delivered');
    await button(desk, 'Duplicate').click();
    await look(desk, 'job-form', 'Year group');
    await button(desk, 'Create job').click();
    await desk.getByRole('button', { name: /^Not reached/ }).click();
    await look(desk, 'not-reached', desk.getByRole('dialog').getByText('Sample Teacher B'));
    await close(desk);
    await back(desk);
    await button(desk, 'Cancel job').click();
    await look(desk, 'confirm', 'will be told');
    await button(desk, 'Yes, cancel it').click();
    await back(desk);
    await desk.getByRole('button', { name: /needs? you/ }).click();
    await look(desk, 'unopened', 'has not seen a cancellation');
  });
}
