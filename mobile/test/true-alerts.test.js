import { connected, setUpPhone, switchedOff, until } from './support/phone';

const world = setUpPhone();
const owed = () => world.agency.countOwed();
const allAcknowledged = () => until(async () => (await owed()) === 0);

async function bookedJob(details = {}) {
  const job = await world.agency.job(details);
  await world.agency.call(world.teacher, 'post', `/jobs/${job.id}/accept`);
  return job;
}

test('a job has one notice in the tray: the last, and none once it is read on another device', async () => {
  const { agency, phone, teacher } = world;
  const job = { ...(await bookedJob()), version: undefined };
  await connected(world);
  const bodies = () => [...phone.tray.values()].map(({ request }) => request.content.body);

  await agency.edit(job, { start_time: '09:00' });
  await until(() => bodies()[0]?.includes('09:00'));
  await agency.edit(job, { start_time: '09:15' });
  await until(() => bodies()[0]?.includes('09:15'));
  expect(phone.tray.size).toBe(1);

  await agency.act(job, 'cancel');
  await until(() => /cancelled/.test(phone.titles()));
  const [{ request }] = phone.tray.values();
  await agency.call(teacher, 'post', `/notifications/${request.content.data.ids[0]}/read`);
  await until(() => phone.tray.size === 0);
});

test('a background check withdraws a notice that was read elsewhere, and keeps one that was not', async () => {
  const { agency, phone, teacher } = world;
  const jobs = [await bookedJob({ slot: 'am' }), await bookedJob({ slot: 'pm' })];
  await switchedOff(world);
  for (const job of jobs) await agency.act(job, 'cancel');
  phone.startHeadless();
  await phone.runBackgroundTask();
  const [first, second] = phone.tray.values();

  await agency.call(teacher, 'post', `/notifications/${first.request.content.data.ids[0]}/read`);
  await phone.runBackgroundTask();
  expect([...phone.tray.values()]).toEqual([second]);
  expect(phone.sounded).toHaveLength(2);
});

test('a notice in the tray loses its days as they pass, in silence, and then goes', async () => {
  const { agency, phone, teacher } = world;
  await switchedOff(world);
  const dates = [await agency.day(1), await agency.day(5)];
  const first = await agency.job({ date: undefined, dates, book_user_id: teacher.id });
  phone.startHeadless();
  async function noticesAfter(days) {
    await agency.passMinutes(days * 24 * 60);
    await phone.runBackgroundTask();
    const showing = [...phone.tray.values()].map(({ request }) => request.content);
    return showing.filter(({ data }) => data.kind === 'booked').map(({ title, data }) => [title, data.job_id]);
  }

  expect(await noticesAfter(0)).toEqual([['2 days are booked for you', first.id]]);
  expect(await noticesAfter(3)).toEqual([['1 day is booked for you', first.run_days[1].id]]);
  expect(await noticesAfter(4)).toEqual([]);
  expect(phone.sounded.filter((title) => title.includes('booked'))).toHaveLength(1);
});

test('a slow poll does not put an older notice over the one that the socket has since brought', async () => {
  const { agency, phone } = world;
  const job = await bookedJob();
  phone.permission = 'denied';
  const { pushService } = await connected(world);
  await agency.edit(job, { start_time: '09:00' });

  phone.link = async (_request, { send }) => {
    phone.link = undefined;
    const reply = await send();
    expect(reply.data).toContain('09:00');
    phone.permission = 'granted';
    await agency.act(job, 'cancel');
    await until(() => /cancelled/.test(phone.titles()));
    return reply;
  };
  await pushService.check();
  expect(phone.sounded.at(-1)).toMatch(/cancelled/);
  expect(phone.titles()).toEqual([expect.stringMatching(/cancelled/)]);
});

test('a match that clashes with a booking is listed in silence, with no Accept', async () => {
  const { agency, phone } = world;
  await bookedJob();
  await connected(world);
  await agency.job({ slot: 'am' });
  await allAcknowledged();
  const [{ request }] = phone.tray.values();
  expect([request.content.categoryIdentifier, phone.sounded, phone.poppedUp]).toEqual([undefined, [], []]);
});

test('a run makes one alert, whose Accept takes every day', async () => {
  const { agency, phone, teacher } = world;
  const dates = [await agency.day(1), await agency.day(2)];
  await agency.call(teacher, 'put', '/me/availability', { days: dates.map((date) => ({ date, slot: 'full' })) });
  await connected(world);
  await agency.job({ date: undefined, dates });
  await allAcknowledged();
  expect([...phone.tray.values()].map(({ request }) => request.content.categoryIdentifier)).toEqual(['offer']);

  phone.kill();
  phone.tap('accept');
  await phone.open().see(/is yours|are yours/);
  expect((await agency.call(teacher, 'list', '/jobs/mine')).map((job) => job.date).sort()).toEqual(dates);
});

test('with permission denied, nothing counts as delivered until the app is in front', async () => {
  const { agency, phone } = world;
  phone.permission = 'denied';
  const app = phone.open();
  await app.see('Notifications are off');
  await until(() => agency.countOf('devices'));
  phone.goToBackground();
  const job = await agency.job();
  await phone.runBackgroundTask();
  await phone.runBackgroundTask();
  const reach = () => agency.call(agency.coordinator, 'get', `/coordinator/jobs/${job.id}/reach`);
  expect([await owed(), (await reach()).delivered]).toEqual([1, 0]);

  phone.comeToFront();
  await app.see(/^Maths, Year 9 · /);
  await until(async () => (await reach()).delivered === 1);
});

test('a sign-in that ends in the background says so in the tray, once, and again on Welcome', async () => {
  const { agency, phone, teacher } = world;
  await connected(world);
  await agency.job();
  await allAcknowledged();
  phone.kill();
  await agency.endSignIns(teacher);

  phone.startHeadless();
  await phone.runBackgroundTask();
  await phone.runBackgroundTask();
  expect(phone.titles()).toEqual(['Sign in again to keep getting jobs']);
  expect(phone.sounded.slice(1)).toEqual(phone.titles());

  await phone.open().see(/^Your sign-in has ended/);
  expect([phone.tray.size, phone.disk.size]).toEqual([0, 0]);
});

test('so does one that ends while the app is running behind another', async () => {
  const { agency, phone, teacher } = world;
  phone.disk.set('instant-alerts', 'true');
  await phone.open().see(/^No matching jobs/);
  await until(() => agency.countOf('devices'));
  phone.goToBackground();
  await agency.endSignIns(teacher);
  await until(() => phone.sounded.includes('Sign in again to keep getting jobs'));
  await until(() => !phone.foregroundService && !phone.scheduled.size);
});
