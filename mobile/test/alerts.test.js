import { connected, setUpPhone, switchedOff, until } from './support/phone';

const world = setUpPhone();
const SOUNDED_ONCE = [expect.stringMatching(/^Maths, Year 9 · .* 08:30–15:30$/)];

const allAcknowledged = () => until(async () => (await world.agency.countOwed()) === 0);

test('an alert has an Accept button, and leaves the tray when the job is taken', async () => {
  const { agency, phone } = world;
  const rival = await agency.teacher();
  await connected(world);
  const job = await agency.job();
  await until(() => phone.tray.size);

  const [{ request }] = phone.tray.values();
  expect(request.content.body).toBe('Uskside High School · about 8 min driving');
  expect(phone.categories.get(request.content.categoryIdentifier)).toMatchObject([
    { buttonTitle: 'Accept', options: { opensAppToForeground: true } },
  ]);
  await agency.call(rival, 'post', `/jobs/${job.id}/accept`);
  await until(() => phone.tray.size === 0);
  expect(phone.sounded).toEqual(SOUNDED_ONCE);
});

test('a background check alerts for the two of three jobs still open, and later tidies the tray in silence', async () => {
  const { agency, phone } = world;
  await switchedOff(world);
  const jobs = [await agency.job(), await agency.job({ slot: 'am' }), await agency.job({ slot: 'pm' })];
  await agency.act(jobs[0], 'cancel');
  phone.startHeadless();
  await phone.runBackgroundTask();
  expect(phone.titles()).toEqual([expect.stringContaining('08:30–12:00'), expect.stringContaining('12:30–15:30')]);

  await agency.act(jobs[1], 'cancel');
  await agency.edit(jobs[2], { end_time: '16:00' });
  await phone.runBackgroundTask();
  expect(phone.titles()).toEqual([expect.stringContaining('12:30–16:00')]);
  expect(phone.sounded).toHaveLength(2);
});

test('a lost acknowledgement and a restart make no second alert, and a dismissed alert stays dismissed', async () => {
  const { agency, phone } = world;
  await switchedOff(world);
  await agency.job();
  const { http } = phone.startHeadless();
  http.interceptors.request.use((request) =>
    request.url.endsWith('/ack') ? Promise.reject(new Error('No signal')) : request,
  );
  await phone.runBackgroundTask();
  expect([phone.sounded, await agency.countOwed()]).toEqual([SOUNDED_ONCE, 1]);

  phone.tray.clear();
  await connected(world);
  await allAcknowledged();
  await agency.job({ slot: 'am' });
  await until(() => phone.tray.size);
  expect(phone.titles()).toEqual([expect.stringContaining('08:30–12:00')]);
  expect(phone.sounded).toHaveLength(2);
});

test('the socket and background checks that fetch one notification together make one alert', async () => {
  const { agency, phone } = world;
  await switchedOff(world);
  await agency.job();
  const { pushService } = phone.startHeadless();
  await Promise.all([pushService.register(), phone.runBackgroundTask(), phone.runBackgroundTask()]);
  await allAcknowledged();
  expect(phone.sounded).toEqual(SOUNDED_ONCE);
});

test('many matches make one summary, which shrinks in silence as they go', async () => {
  const { agency, phone } = world;
  await switchedOff(world);
  const jobs = [];
  while (jobs.length < 5) jobs.push(await agency.job());
  await connected(world);
  await allAcknowledged();
  await agency.act(jobs[0], 'cancel');
  await until(() => phone.titles()[0] === '4 new jobs match you');
  expect([phone.sounded, phone.tray.size]).toEqual([['5 new jobs match you'], 1]);
});

test('a token that expires while connected is refreshed once, for the socket and requests together', async () => {
  const { agency, phone } = world;
  const { http, connects } = await connected(world);
  const tokens = await agency.countOf('tokens');
  await agency.passMinutes(16);

  const replies = await Promise.all([http.get('/me'), http.get('/jobs/matched'), until(() => connects.length === 2)]);
  expect(replies[0].data.role).toBe('teacher');
  await agency.passMinutes(16);
  await until(() => connects.length === 3);
  await agency.job();
  await until(() => phone.sounded.length);
  expect(await agency.countOf('tokens')).toBe(tokens + 2);
});

test('a token that expired in the background is refreshed there, on a locked phone too', async () => {
  const { agency, phone } = world;
  await switchedOff(world);
  for (const slot of ['am', 'pm']) {
    await agency.job({ slot });
    await agency.passMinutes(16);
    phone.lock = 'since last use';
    phone.startHeadless();
    await phone.runBackgroundTask();
  }
  expect(phone.sounded).toHaveLength(2);
});

test('a keychain that cannot be read is not a sign-out', async () => {
  const { agency, phone } = world;
  await switchedOff(world);
  await agency.job();
  phone.lock = 'since restart';
  phone.startHeadless();
  expect(await phone.runBackgroundTask()).toBe(require('expo-background-task').BackgroundTaskResult.Failed);

  const app = phone.open();
  await app.see('Your sign-in could not be read');
  phone.lock = undefined;
  phone.comeToFront();
  await app.see('Maths, Year 9');
  await until(() => phone.sounded.length);
});

test('a tap on a cold start opens the job once, and not again at the next launch', async () => {
  const { agency, phone } = world;
  await connected(world);
  await agency.job({ notes: 'Room 4' });
  await until(() => phone.tray.size);
  phone.kill();

  const response = phone.tap();
  await phone.open().see('Room 4');
  expect(phone.lastResponse).toBeNull();

  phone.lastResponse = response; // Android reports it again when the app is restarted from its recent apps.
  const again = phone.open();
  await again.findByRole('button', { name: 'Accept', disabled: false });
  expect(again.queryByText('Room 4')).toBeNull();
});

test('an alert that was shown just before a crash, and then tapped, is not shown again', async () => {
  const { agency, phone } = world;
  await switchedOff(world);
  await agency.job();
  phone.link = (request, { send, drop }) => (request.url.endsWith('/ack') ? drop() : send());
  await phone.startHeadless().pushService.wake();
  phone.disk.clear();

  const { pushService } = phone.startHeadless();
  pushService.onTap(() => {});
  phone.tap();
  await until(() => phone.tray.size === 0);
  await pushService.wake();
  expect(phone.sounded).toHaveLength(1);
});

test('the Accept button takes the version that was alerted, and shows the result', async () => {
  const { agency, phone } = world;
  for (const [slot, changes, result] of [
    ['am', { start_time: '07:30' }, /^This job has changed/],
    ['pm', {}, 'Job is yours'],
  ]) {
    await connected(world);
    const job = await agency.job({ slot });
    await until(() => phone.tray.size);
    phone.kill();
    await agency.edit(job, changes);
    phone.tap('accept');
    await phone.open().see(result);
    await until(() => phone.tray.size === 0);
  }
  expect(await agency.call(world.teacher, 'list', '/jobs/mine')).toMatchObject([{ slot: 'pm' }]);
});

test('a phone owed over 2,000 matches sounds once, acknowledges them all, and still checks its tray', async () => {
  const { agency, phone, teacher } = world;
  await switchedOff(world);
  const mark = async (slot) =>
    agency.call(teacher, 'put', '/me/availability', { days: [{ date: await agency.day(1), slot }] });
  await mark('none');
  await agency.copyJob(await agency.job(), 2100);
  await mark('full');
  const offered = () => [...phone.tray.values()].flatMap(({ request }) => request.content.data.offers).length;

  const { pushService } = phone.startHeadless();
  await pushService.check();
  expect([offered(), phone.sounded.length, await agency.countOwed()]).toEqual([2101, 1, 0]);
  await mark('none');
  await pushService.check();
  expect(offered()).toBe(0);
});
