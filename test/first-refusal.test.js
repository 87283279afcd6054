import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { instantOf } from '../rules/time.js';
import { readConfig } from '../server/config.js';
import { apiClient, multipart, refused } from './support/client.js';
import { serveByClock } from './support/clock.js';
import { PDF, populate } from './support/people.js';
import { phoneOf } from './support/phone.js';
import { CLUSTER_URL, migratedStorage } from './support/storage.js';
import { marks, startWeek } from './support/week.js';

async function startHolding(t) {
  const agency = await startWeek(t);
  const [usual, other] = [await agency.named('Ann Sample'), await agency.free()];
  return {
    ...agency,
    usual,
    other,
    hold: (details) => agency.job({ first_user_ids: [usual.id], first_minutes: 20, ...details }),
    alertsTo: async (teacher, job) => (await teacher.alerts()).filter((alert) => alert.job_id === job.id).length,
  };
}

test('a held job does not exist for anyone else, by any route or event, even once it is taken or cancelled', async (t) => {
  const { usual, other, hold, ...agency } = await startHolding(t);
  const [usualPhone, phone] = [await phoneOf(t, usual), await phoneOf(t, other)];
  const job = await hold(await agency.coordinator.post('/coordinator/lesson-plans', multipart(PDF)));
  assert.deepEqual(job.asked_first, [{ user_id: usual.id, name: 'Ann Sample', said_no: false }]);
  assert.match(job.first_until, /^2027-01-11T07:05/);
  await usualPhone.settle();
  assert.equal(usualPhone.received[0].job.first_until, job.first_until);

  const routes = ['GET ', 'GET /lesson-plan', 'GET /calendar.ics', 'POST /accept', 'POST /reject', 'POST /opened'];
  async function assertHidden() {
    for (const [method, path] of routes.map((route) => route.split(' '))) {
      const ask = (id) => refused(other.send(method, `/jobs/${id}${path}`), 404, 'not_found');
      assert.deepEqual(await ask(job.id), await ask(randomUUID()), path);
    }
    await phone.settle();
    assert.deepEqual([await other.matched(), await other.alerts(), phone.jobIds(), phone.closed], [[], [], [], []]);
  }
  await assertHidden();
  await refused(agency.attempt(job, 'offer-link', { user_id: other.id }), 409);
  await usual.accept(job);
  await assertHidden();
  await agency.act(job, 'said-no', { user_id: other.id });
  await agency.act(job, 'cancel');
  await assertHidden();
  assert.equal(phone.refetches, 0);
});

test('it opens on time, and nobody gets a second push', async (t) => {
  const { usual, other, hold, alertsTo, ...agency } = await startHolding(t);
  const run = await hold({ dates: agency.dates });
  agency.passMinutes(19);
  await agency.worker.catchUp();
  assert.deepEqual(await other.matched(), []);

  agency.passMinutes(1);
  assert.deepEqual(await other.matched(), [run.id]);
  await agency.worker.catchUp();
  assert.deepEqual([await alertsTo(usual, run), await alertsTo(other, run)], [1, 1]);
  assert.equal((await usual.get(`/jobs/${run.id}`)).first_until, null);
  assert.equal((await other.accept(run, { version: run.version })).status, 200);
});

test('it opens early once none of those asked can take it, or a coordinator says so', async (t) => {
  const { usual, other, hold, alertsTo, ...agency } = await startHolding(t);
  const endings = {
    'said no': (last, job) => last.post(`/jobs/${job.id}/reject`),
    'said no by phone': (last, job) => agency.act(job, 'said-no', { user_id: last.id }),
    'marked off': (last) => last.mark(marks(agency.dates, 'none')),
    'took another job': async (last) => last.accept(await agency.job()),
    'was paused': (last) => agency.pause(last),
    'was barred': (last) => agency.bar(last),
    left: (last) => last.delete('/me'),
    'is not free on its new date': (_last, job) => agency.edit(job, { date: agency.day(2) }),
    'was not waited for': (_last, job) => agency.act(job, 'open-to-all', { revision: job.revision }),
  };
  for (const [name, end] of Object.entries(endings)) {
    const last = await agency.teacher();
    const job = await hold({ first_user_ids: [usual.id, last.id] });
    await usual.post(`/jobs/${job.id}/reject`);
    assert.equal(await alertsTo(other, job), 0, name);
    await end(last, job);
    assert.deepEqual([await alertsTo(other, job), (await agency.read(job)).first_until], [1, null], name);
  }
});

test('two who say no at once open it', async (t) => {
  const { usual, other, hold, alertsTo, free } = await startHolding(t);
  const asked = [usual, await free()];
  for (let round = 0; round < 4; round++) {
    const job = await hold({ first_user_ids: asked.map(({ id }) => id) });
    await Promise.all(asked.map((teacher) => teacher.post(`/jobs/${job.id}/reject`)));
    assert.equal(await alertsTo(other, job), 1);
  }
});

test('it is never held within 45 minutes of its start', async (t) => {
  const { usual, other, hold, alertsTo, day, ...agency } = await startHolding(t);
  await usual.mark(marks([day(0)]));
  const urgent = await hold({ date: day(0), start_time: '07:20' });
  assert.equal(urgent.first_until, null);

  const job = await hold({ first_minutes: 24 * 60, start_time: '07:15' });
  assert.equal(job.first_until, instantOf(day(1), '06:30'));
  assert.equal((await agency.edit(job, { start_time: '07:00' })).first_until, instantOf(day(1), '06:15'));
  agency.setClock(day(1), '06:15');
  await agency.worker.catchUp();
  assert.equal(await alertsTo(other, job), 1);
});

test('the days of a held run stay held when it is split, and open one by one', async (t) => {
  const { usual, other, hold, ...agency } = await startHolding(t);
  const { days } = await hold({ dates: agency.dates });
  await agency.act(days[0], 'split');
  await usual.post(`/jobs/${days[2].id}/reject`);
  assert.deepEqual([(await usual.matched()).length, await other.matched()], [3, [days[2].id]]);
});

test('accepts that race with its opening have one winner', async (t) => {
  const { hold, free, ...agency } = await startHolding(t);
  for (let round = 0; round < 6; round++) {
    const [asked, outsider] = [await free(), await free()];
    const job = await hold({ first_user_ids: [asked.id], first_minutes: 5 });
    const [, early, late] = await Promise.all([
      round % 2 ? agency.attempt(job, 'open-to-all') : agency.read(job).then(() => agency.passMinutes(5)),
      outsider.accept(job),
      round < 2
        ? asked.accept(job)
        : agency.worker
            .catchUp()
            .then(() => agency.read(job))
            .then(asked.accept),
    ]);
    const [winner, lost] = early.status === 200 ? [outsider, late] : [asked, early];
    const { bookings } = await agency.read(job);
    assert.deepEqual(
      bookings.map((booking) => booking.user_id),
      [winner.id],
    );
    assert.match(lost.body.code, winner === asked ? /^(taken|not_found)$/ : /^taken$/);
  }
});

test('it opens after a restart, once, however many processes there are', async (t) => {
  const { env, remove } = await migratedStorage();
  const serveAt = (time) =>
    serveByClock(readConfig({ ...env, PORT: '0', LOG_LEVEL: 'error' }), () => Date.parse(`2027-01-11T${time}Z`));
  const before = await serveAt('06:45');
  const agency = await populate(before.ctx, before.url);
  const [usual, other] = [await agency.teacher(), await agency.teacher()];
  const job = await agency.job({ first_user_ids: [usual.id] });
  await before.close();

  const servers = await Promise.all(Array.from({ length: CLUSTER_URL ? 2 : 1 }, () => serveAt('07:15')));
  t.after(() => Promise.all(servers.map((server) => server.close())).then(remove));
  await Promise.all(servers.map((server) => server.worker.catchUp()));
  const notifications = await apiClient(servers[0].url, other.token).list('/notifications');
  assert.equal(notifications.filter((item) => item.job_id === job.id).length, 1);
});

test('a choice that cannot be met is refused at its field, and posts nothing', async (t) => {
  const { usual, other, coordinator, jobForm } = await startHolding(t);
  for (const [details, field, message] of [
    [{ subject: 'Art' }, 'first_user_ids', /^Ann Sample cannot be asked first. Does not teach this subject/],
    [{ first_user_ids: [coordinator.id] }, 'first_user_ids', /approved teachers/],
    [{ first_user_ids: Array.from({ length: 6 }, () => randomUUID()) }, 'first_user_ids', /at most 5/],
    [{ book_user_id: other.id }, 'first_user_ids', /booked/],
    [{ first_minutes: 4 }, 'first_minutes', /5 minutes and 24 hours/],
    [{ first_minutes: 1441 }, 'first_minutes', /5 minutes and 24 hours/],
  ]) {
    const posting = coordinator.send('POST', '/coordinator/jobs', jobForm({ first_user_ids: [usual.id], ...details }));
    assert.match((await refused(posting, 400, 'invalid')).fields[field], message);
  }
  assert.deepEqual(await coordinator.list('/coordinator/jobs'), []);
});

test('a school’s usual teachers are those who have worked there, the latest first', async (t) => {
  const { usual, other, coordinator, day, ...agency } = await startHolding(t);
  const elsewhere = await agency.free();
  await agency.job({ dates: [day(-5), day(-4)], book_user_id: usual.id });
  await agency.job({ date: day(-3), book_user_id: other.id });
  await agency.job({ date: day(-3), book_user_id: elsewhere.id, school_id: (await agency.school()).id });
  await agency.job({ date: day(2), book_user_id: elsewhere.id });
  await agency.pause(other);

  const { items } = await coordinator.post('/coordinator/jobs/usual-teachers', agency.jobForm());
  assert.deepEqual(
    items.map((item) => [item.user_id, item.days_worked, item.last_worked, item.reasons.map(({ words }) => words)]),
    [
      [other.id, 1, day(-3), ['Paused']],
      [usual.id, 2, day(-4), []],
    ],
  );
});
