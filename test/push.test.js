import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { connected, openSocket, phoneOf, until } from './support/phone.js';

const poll = (person, phone, showing) => person.post('/me/push/poll', { device_id: phone.device_id, showing });

test('an alert is enough to decide on, and reaches only those who match', async (t) => {
  const agency = await startAgency(t);
  const phone = await phoneOf(t, await agency.teacher());
  const unavailable = await phoneOf(t, await agency.teacher({ days: { [agency.day(1)]: 'none' } }));
  const job = await agency.job();

  const [alert] = await until(() => phone.received.length && phone.received);
  assert.equal(alert.title, 'Maths, Year 9 · Tue 12 Jan 08:30–15:30');
  assert.equal(alert.body, 'Uskside High School · about 8 min driving');
  assert.deepEqual([alert.kind, alert.job_id, alert.job.version, alert.job.state], ['match', job.id, 1, 'available']);
  await unavailable.settle();
  assert.deepEqual(unavailable.jobIds(), []);
});

test('a phone that was off while three jobs matched and one was taken alerts for two, as they are now', async (t) => {
  const agency = await startAgency(t);
  const [teacher, rival] = [await agency.teacher(), await agency.teacher()];
  const phone = await phoneOf(t, teacher, { on: false });
  const jobs = [await agency.job(), await agency.job(), await agency.job()];
  await rival.accept(jobs[1]);
  await agency.edit(jobs[2], { start_time: '09:15' });

  await phone.switchOn();
  await until(() => phone.received.length === 2);
  await phone.settle();
  assert.deepEqual(phone.jobIds(), [jobs[0].id, jobs[2].id]);
  assert.deepEqual(
    phone.received.map((record) => record.more),
    [1, 0, 0],
  );
  assert.match(phone.received[1].title, /09:15–15:30/);
});

test('what is not acknowledged is sent again, by socket or poll, until it is', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const phone = await phoneOf(t, teacher);
  phone.acknowledges = false;
  const job = await agency.job();
  await until(() => phone.received.length);

  phone.switchOff();
  await phone.switchOn();
  await until(() => phone.received.length === 2);
  const { owed } = await poll(teacher, phone);
  assert.deepEqual(
    [...phone.received, ...owed].map((record) => record.id),
    Array(3).fill(owed[0].id),
  );
  assert.equal((await agency.coordinator.get(`/coordinator/jobs/${job.id}/reach`)).delivered, 0);

  await teacher.post('/me/push/ack', { device_id: phone.device_id, ids: [owed[0].id] });
  assert.deepEqual((await poll(teacher, phone)).owed, []);
  assert.equal((await agency.coordinator.get(`/coordinator/jobs/${job.id}/reach`)).delivered, 1);
});

test('two devices each alert once, and a new device replays nothing', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const phone = await phoneOf(t, teacher);
  const tablet = await phoneOf(t, await agency.signInAgain(teacher), { on: false });
  const job = await agency.job();
  await phone.settle();
  await tablet.switchOn();
  const late = await phoneOf(t, await agency.signInAgain(teacher));

  phone.switchOff();
  await phone.switchOn();
  for (const device of [phone, tablet, late]) await device.settle();
  assert.deepEqual([phone.jobIds(), tablet.jobIds(), late.jobIds()], [[job.id], [job.id], []]);
});

for (const leaving of ['sign-out', 'switch of account']) {
  test(`after a ${leaving} the server closes the socket, and the device gets nothing of the old user’s`, async (t) => {
    const agency = await startAgency(t);
    const [before, after] = [await agency.teacher(), await agency.teacher({ subjects: ['Art'] })];
    const phone = await phoneOf(t, before);
    phone.acknowledges = false;
    await agency.job();
    const reason = new Promise((resolve) => phone.socket.once('disconnect', resolve));

    if (leaving === 'sign-out') await before.post('/auth/sign-out');
    const samePhone = await phoneOf(t, after, { device_id: phone.device_id });
    assert.equal(await reason, 'io server disconnect');
    await agency.job();
    await samePhone.settle();
    assert.deepEqual(samePhone.jobIds(), []);
    await refused(
      before.send('POST', '/me/push/poll', { device_id: phone.device_id }),
      leaving === 'sign-out' ? 401 : 409,
    );
  });
}

test('naming another user’s device on a socket gets none of their alerts', async (t) => {
  const agency = await startAgency(t);
  const [teacher, other] = [await agency.teacher(), await agency.account()];
  const { device_id } = await phoneOf(t, teacher, { on: false });
  await agency.job();
  const heard = [];
  const socket = openSocket(agency.url, { token: other.token, device_id }).onAny((name) => heard.push(name));
  t.after(() => socket.close());
  await connected(socket);
  await other.post('/me/push/test');
  await until(() => heard.length);
  assert.deepEqual(heard, ['jobs:changed']);
});

test('a socket is closed when its token expires, and is not let back in with it', async (t) => {
  const agency = await startAgency(t);
  const phone = await phoneOf(t, await agency.signInAgain(await agency.teacher(), { expiring: true }));
  agency.passMinutes(15);
  await until(() => phone.socket.disconnected);
  await assert.rejects(phone.switchOn(), /unauthorized/);
});

test('availability on, off and on, and a job edited, cancelled and reopened, make one push', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: {} });
  const phone = await phoneOf(t, teacher);
  const job = await agency.job();
  for (const slot of ['full', 'none', 'full']) await teacher.mark({ [job.date]: slot });
  await agency.edit(job, { start_time: '09:00' });
  await agency.act(job, 'cancel');
  await agency.act(job, 'reopen');

  await phone.settle();
  assert.deepEqual([phone.jobIds(), (await teacher.alerts()).length, await teacher.matched()], [[job.id], 1, [job.id]]);
  assert.deepEqual(
    phone.closed.map((event) => event.reason),
    ['not_matched', 'cancelled'],
  );
});

test('reopening alerts only those never alerted, and returns the card to all who match', async (t) => {
  const agency = await startAgency(t);
  const people = { holder: {}, alerted: {}, off: {}, rejecter: {}, late: { days: {} } };
  const phones = {};
  for (const name of Object.keys(people)) {
    people[name] = await agency.teacher(people[name]);
    phones[name] = await phoneOf(t, people[name], { on: name !== 'off' });
  }
  const job = await agency.job();
  await people.rejecter.post(`/jobs/${job.id}/reject`);
  await people.holder.accept(job);
  await people.late.mark({ [job.date]: 'full' });
  await phones.off.switchOn();
  for (const phone of Object.values(phones)) await phone.settle();
  assert.deepEqual([phones.off.jobIds(), phones.late.jobIds()], [[], []]);

  const refetches = phones.alerted.refetches;
  await agency.act(job, 'reopen');

  for (const [name, phone] of Object.entries(phones)) {
    await phone.settle();
    assert.deepEqual(phone.jobIds(), [job.id], name);
    assert.deepEqual(await people[name].matched(), ['holder', 'rejecter'].includes(name) ? [] : [job.id], name);
  }
  assert.equal(phones.alerted.refetches, refetches + 1);
  assert.deepEqual(phones.holder.jobIds('released'), [job.id]);
});

test('a job created as its availability is saved makes one push, not none', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: {} });
  const jobs = [];
  for (let offset = 1; offset <= 25; offset++) {
    const date = agency.day(offset);
    const both = [() => agency.job({ date }).then((job) => jobs.push(job.id)), () => teacher.mark({ [date]: 'full' })];
    await Promise.all((offset % 2 ? both : both.reverse()).map((start) => start()));
  }
  assert.deepEqual((await teacher.alerts()).map((alert) => alert.job_id).sort(), jobs.sort());
});

test('a month of availability saved at once arrives as one burst', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher({ days: {} });
  const phone = await phoneOf(t, teacher);
  const dates = [1, 2, 3, 4].map(agency.day);
  for (const date of dates) await agency.job({ date });
  await teacher.mark(Object.fromEntries(dates.map((date) => [date, 'full'])));
  await until(() => phone.received.length === 4);
  assert.deepEqual(
    phone.received.map((record) => record.more),
    [3, 2, 1, 0],
  );
});

test('a change, a cancellation and a release reach a holder who was offline, and are chased until opened', async (t) => {
  const agency = await startAgency(t);
  const dates = [1, 2, 3].map(agency.day);
  const teacher = await agency.teacher({ days: Object.fromEntries(dates.map((date) => [date, 'full'])) });
  const phone = await phoneOf(t, teacher, { on: false });
  const jobs = await Promise.all(dates.map((date) => agency.job({ date })));
  for (const job of jobs) await teacher.accept(job);
  await agency.edit(jobs[0], { start_time: '09:00' });
  await agency.act(jobs[1], 'cancel');
  await agency.act(jobs[2], 'reopen');

  await phone.switchOn();
  await until(() => phone.received.length === 3);
  assert.deepEqual(
    phone.received.map((record) => record.kind),
    ['changed', 'cancelled', 'released'],
  );
  assert.match(phone.received[0].body, /^Now: .*09:00–15:30.*\nWas: .*08:30–15:30/);

  const chased = async () =>
    (await agency.coordinator.list('/coordinator/unopened')).map((item) => [item.kind, item.phone]);
  await teacher.post('/notifications/read');
  assert.equal((await chased()).length, 3, 'clearing the bell is not opening');
  await teacher.post(`/notifications/${phone.received[0].id}/read`);
  await agency.coordinator.post(`/coordinator/unopened/${phone.received[2].id}/told`);
  assert.deepEqual(await chased(), [['cancelled', '+447700900123']]);
  await teacher.post(`/jobs/${jobs[1].id}/opened`);
  assert.deepEqual(await chased(), []);
});

test('with alerts off, records are written and lists change, but no device is owed them later', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const phone = await phoneOf(t, teacher);
  await teacher.patch('/me', { push_enabled: false });
  await agency.job();
  await until(() => phone.refetches);

  await teacher.patch('/me', { push_enabled: true });
  assert.deepEqual([(await poll(teacher, phone)).owed, phone.jobIds(), (await teacher.alerts()).length], [[], [], 1]);
});

test('a job that is taken or over is withdrawn from those it suited, without sending them to refetch', async (t) => {
  const agency = await startAgency(t);
  const [teacher, rival] = [await agency.teacher(), await agency.teacher()];
  const phone = await phoneOf(t, teacher);
  const uninvolved = await phoneOf(t, await agency.teacher({ subjects: ['Art'] }));
  const jobs = [await agency.job(), await agency.job({ slot: 'am' }), await agency.job({ slot: 'pm' })];
  await rival.accept(jobs[0]);
  agency.setClock(agency.day(1), '12:00');
  await agency.worker.catchUp();

  await phone.settle();
  await uninvolved.settle();
  assert.deepEqual(phone.closed, [
    { job_id: jobs[0].id, reason: 'taken' },
    { job_id: jobs[1].id, reason: 'expired' },
  ]);
  assert.deepEqual([phone.refetches, uninvolved.closed], [0, []]);
  const { standing } = await poll(
    teacher,
    phone,
    jobs.map((job) => job.id),
  );
  assert.deepEqual(
    standing.map((record) => record.job_id),
    [jobs[2].id],
  );
});

test('reach counts who matched, got it, opened it and rejected it, and lists whom to ring', async (t) => {
  const agency = await startAgency(t);
  const named = (legal_name) => agency.teacher({ application: { legal_name } });
  const [online, rejecter, booked] = [await named('Online'), await named('Rejecter'), await named('Booked')];
  await named('Asleep');
  await booked.accept(await agency.job());
  const phone = await phoneOf(t, online);
  const desk = await phoneOf(t, agency.coordinator);
  const updates = [];
  desk.socket.on('reach:changed', (event) => updates.push(event.job_id));

  const job = await agency.job();
  await until(() => phone.received.length && updates.includes(job.id));
  await rejecter.post(`/jobs/${job.id}/reject`, { reason: 'Too far' });

  const reach = `/coordinator/jobs/${job.id}/reach`;
  assert.deepEqual(await agency.coordinator.get(reach), {
    matched: 4,
    delivered: 1,
    opened: 1,
    emailed: 0,
    not_reached: 1,
    to_ring: 2,
    rejected: 1,
    booked: 1,
  });
  const group = async (name) =>
    (await agency.coordinator.list(`${reach}/teachers?group=${name}`)).map((item) => [
      item.name,
      item.phone,
      item.reason,
    ]);
  assert.deepEqual(await group('not_reached'), [['Asleep', '+447700900123', null]]);
  assert.deepEqual(await group('rejected'), [['Rejecter', '+447700900123', 'Too far']]);
  assert.deepEqual([job.alerted_anyone, (await agency.job({ subject: 'Art' })).alerted_anyone], [true, false]);
});
