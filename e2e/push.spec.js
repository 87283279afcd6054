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
  await expect(button(phone, 'Notifications, 1 unread')).toBeVisible();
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

test('a cancellation is flagged to coordinators until its holder opens it', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  const [phone, desk] = [await signIn(teacher), await signIn(agency.coordinator)];
  await agency.act(job, 'cancel');

  await expect(text(desk, /not seen a/).first()).toBeVisible();
  await phone.getByRole('button', { name: /Your job is cancelled/ }).click();
  await expect(text(phone, 'This job was cancelled')).toBeVisible();
  await expect(text(desk, /not seen a/)).toHaveCount(0);
});

test('with WebSockets blocked, a cancelled job loses its Accept and an edited one gets its new times', async ({
  agency,
  signIn,
}) => {
  const teacher = await agency.teacher();
  const [cancelled, edited] = [await agency.job({ slot: 'am' }), await agency.job({ slot: 'pm' })];
  const phone = await signIn(teacher);
  await phone.routeWebSocket(/socket.io/, (socket) => socket.close());
  await phone.clock.install();
  await phone.reload();
  await phone.waitForLoadState('networkidle');
  await expect(card(phone, cancelled)).toBeVisible();

  await agency.act(cancelled, 'cancel');
  await agency.edit(edited, { start_time: '13:10' });
  await phone.clock.fastForward(20_000);
  await expect(card(phone, edited)).toContainText('13:10–15:30', { timeout: 30_000 });
  await expect(card(phone, cancelled)).toBeHidden();
});
