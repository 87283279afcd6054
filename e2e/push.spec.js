import { button, card, dismiss, expect, tab, test, text } from './support/fixtures.js';

/** Records what becomes of the browser's real notifications. */
async function watchTray(page) {
  await page.evaluate(() => {
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.raised.push(this);
        for (const name of ['show', 'close', 'error']) this.addEventListener(name, () => (this.state = name));
      }
    };
  });
  return () => page.evaluate(() => window.raised.map(({ title, body, state }) => ({ title, body, state })));
}

test('a real notification is raised, and withdrawn with its card when someone else takes the job', async ({
  agency,
  signIn,
}) => {
  const rival = await agency.teacher();
  const phone = await signIn(await agency.teacher());
  const tray = await watchTray(phone);
  const job = await agency.job();
  const alert = {
    title: expect.stringContaining('Maths, Year 9 · '),
    body: 'Uskside High School · about 8 min driving',
  };
  await expect.poll(tray).toEqual([{ ...alert, state: 'show' }]);

  const fetched = [];
  await expect(button(phone, 'Notifications, 2 unread')).toBeVisible();
  phone.on('request', (request) => fetched.push(request.url()));
  await rival.accept(job);
  await expect(card(phone, job)).toContainText('Taken by another teacher');
  await expect(card(phone, job)).toBeHidden();
  await expect.poll(tray).toEqual([{ ...alert, state: 'close' }]);
  expect(fetched.filter((url) => url.includes('/jobs'))).toEqual([]);

  await agency.act(job, 'reopen');
  await expect(button(phone, 'Accept')).toBeEnabled();
  expect(await tray()).toHaveLength(1);
});

test('a click on a notification opens its job, which says so when it is taken', async ({ agency, signIn }) => {
  const rival = await agency.teacher();
  const phone = await signIn(await agency.teacher());
  const tray = await watchTray(phone);
  const job = await agency.job({ notes: 'Room 4' });
  await expect.poll(tray).toHaveLength(1);
  await phone.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(text(phone, 'Room 4')).toBeVisible();

  await rival.accept(job);
  await expect(text(phone, 'Taken by another teacher')).toBeVisible();
  await expect(text(phone, 'Room 4')).toBeHidden();
  await expect(button(phone, 'Accept')).toBeHidden();
});

test('many matches at once make one alert, and the list has each', async ({ agency, signIn }) => {
  const teacher = await agency.teacher({ days: {} });
  const dates = [1, 2, 3, 4, 5].map(agency.day);
  for (const date of dates) await agency.job({ date });
  const phone = await signIn(teacher);
  const tray = await watchTray(phone);
  await teacher.mark(Object.fromEntries(dates.map((date) => [date, 'full'])));

  await expect(phone.getByRole('alert')).toContainText('5 new jobs match you');
  expect((await tray()).map(({ title }) => title)).toEqual(['5 new jobs match you']);
  await dismiss(phone);
  await phone.getByRole('button', { name: /^Notifications/ }).click();
  await expect(phone.getByRole('button', { name: /Maths, Year 9.*New/ })).toHaveCount(5);
});

test('with permission denied or alerts off, jobs still arrive in the list', async ({ agency, signIn }) => {
  const phone = await signIn(await agency.teacher(), { permissions: [] });
  await expect(text(phone, 'Notifications are off')).toBeVisible();
  await expect(card(phone, await agency.job())).toBeVisible();

  await dismiss(phone);
  await tab(phone, 'Settings').click();
  await phone.getByRole('switch', { name: /^Notifications/ }).click();
  await expect(phone.getByRole('switch', { name: /^Notifications/ })).not.toBeChecked();
  await tab(phone, 'Jobs').click();
  await expect(card(phone, await agency.job({ slot: 'am' }))).toBeVisible();
  await expect(phone.getByRole('alert')).toBeHidden();
});

test('a card that slides under a finger ignores the press', async ({ agency, signIn }) => {
  const teacher = await agency.teacher({ days: { [agency.day(1)]: 'full', [agency.day(2)]: 'full' } });
  await agency.job({ date: agency.day(2) });
  const phone = await signIn(teacher);
  await expect(button(phone, 'Accept')).toBeEnabled();
  const { x, y } = await button(phone, 'Accept').boundingBox();

  // Time stands still, so the press lands within the moment however slow this machine is.
  await phone.clock.install();
  await phone.clock.pauseAt(Date.now() + 5000);
  const sooner = await agency.job();
  await expect(card(phone, sooner)).toBeVisible();
  await phone.mouse.click(x + 100, y + 20);
  await phone.clock.resume();

  await expect(card(phone, sooner).getByRole('button', { name: 'Accept' })).toBeEnabled();
  expect(await teacher.list('/jobs/mine')).toEqual([]);
  await phone.mouse.click(x + 100, y + 20);
  await expect(text(phone, 'Job is yours')).toBeVisible();
});

test('a cancellation is flagged to coordinators until its holder opens it', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  const [phone, desk] = [await signIn(teacher), await signIn(agency.coordinator)];
  await agency.act(job, 'cancel');

  await expect(desk.getByRole('link', { name: 'Call 07700 900123' })).toBeVisible();
  await text(phone, 'Your job is cancelled').click();
  await expect(text(phone, 'This job was cancelled')).toBeVisible();
  await expect(text(desk, 'has not seen a cancellation')).toBeHidden();
});
