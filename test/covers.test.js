import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { laterDays } from '../rules/covers.js';
import { multipart, refused } from './support/client.js';
import { claim } from './support/pay.js';
import { PDF } from './support/people.js';
import { phoneOf } from './support/phone.js';
import { marks, startWeek } from './support/week.js';

const idsOf = (jobs) => jobs.map((job) => job.id);

/** Ann holds Monday 18 to Friday 22 January. With `replaced`, Bob has taken Thursday from her. */
async function startCover(t, { replaced } = {}) {
  const agency = await startWeek(t, [7, 8, 9, 10, 11]);
  const [ann, bob] = [await agency.named('Ann Sample'), await agency.named('Bob Sample')];
  const { days } = await agency.run();
  await ann.accept(days[0]);
  if (replaced) await bob.accept(await agency.act(days[3], 'replace'));
  for (const { id } of await ann.list('/notifications/live')) await ann.post(`/notifications/${id}/read`);
  return {
    ...agency,
    ann,
    bob,
    days,
    week: async () =>
      (await agency.read(days[0])).run_days.map((day) => day.teacher_name?.slice(0, 3) ?? day.status).join(' '),
    news: async (teacher) =>
      (await teacher.list('/notifications/live')).map(({ kind, body }) => `${kind}: ${body}`).join(),
  };
}

test('a replacement stays in its week, and cancelling the later days reaches whoever holds them', async (t) => {
  const { ann, bob, days, week, news, ...agency } = await startCover(t, { replaced: true });
  assert.equal(await week(), 'Ann Ann Ann Bob Ann');
  const wednesday = await agency.read(days[2]);
  const reached = laterDays('cancel', wednesday, wednesday.run_days, agency.ctx.now());
  assert.deepEqual(
    reached.map((day) => day.assigned_to),
    [bob.id, ann.id],
  );
  assert.deepEqual((await agency.read(reached[0])).run, { position: 4, count: 5 });

  await agency.act(wednesday, 'cancel', { following: true, cover_revision: wednesday.cover_revision });
  assert.equal(await week(), 'Ann Ann cancelled cancelled cancelled');
  assert.match(await news(bob), /^cancelled: Maths, Year 9 · Thu 21 Jan[^\n]*$/);
  assert.match(await news(ann), /^cancelled: Maths, Year 9 · 2 days, Wed 20 to Fri 22 Jan[^\n]*$/);
});

test('later days are never those that have started', async (t) => {
  const { ann, days, week, ...agency } = await startCover(t);
  agency.setClock(days[2].date, '19:00');
  await agency.edit(await agency.read(days[0]), { start_time: '09:00', following: true });
  assert.deepEqual(
    (await agency.read(days[0])).run_days.map((day) => day.start_time),
    ['09:00', '08:30', '08:30', '09:00', '09:00'],
  );

  await agency.act(days[0], 'cancel', { following: true });
  assert.equal(await week(), 'cancelled Ann Ann cancelled cancelled');
  assert.equal((await claim(ann, days[2])).status, 'submitted');
});

test('a sheet that did not show the present holder of a later day changes nothing', async (t) => {
  const { bob, days, week, ...agency } = await startCover(t);
  const thursday = await agency.act(days[3], 'replace');
  const { revision, cover_revision } = await agency.read(days[2]);
  await bob.accept(thursday);

  await refused(agency.attempt(days[2], 'cancel', { following: true, revision, cover_revision }), 409, 'changed');
  await refused(agency.attempt(days[3], 'cancel', { following: true }), 409, 'replaced');
  assert.equal(await week(), 'Ann Ann Ann Bob Ann');
});

test('an edit to later days is checked against each holder, and tells each', async (t) => {
  const { bob, days, news, ...agency } = await startCover(t, { replaced: true });
  const evening = { date: days[3].date, slot: 'pm', start_time: '16:00', end_time: '17:00' };
  await bob.accept(await agency.job(evening));
  const later = { ...(await agency.read(days[2])), following: true, end_time: '16:30' };

  const [{ name, code, blocks }] = (await agency.act(later, 'check', later)).reasons;
  assert.deepEqual([name, code, blocks], ['Bob Sample', 'clash', true]);
  const { message } = await refused(
    agency.coordinator.send('PUT', `/coordinator/jobs/${later.id}`, later),
    409,
    'overlap',
  );
  assert.match(message, /^Bob Sample has another job at that time on Thu 21 Jan/);

  await agency.edit(later, { end_time: '16:00' });
  assert.match(await news(bob), /^changed: Now: .*Thu 21 Jan.* 08:30–16:00/);
});

test('replacing later days makes one offer of them, and only this day’s holder is marked off or taken as told', async (t) => {
  const { ann, bob, days, week, ...agency } = await startCover(t, { replaced: true });
  const other = await agency.free();
  const fresh = await agency.act(days[2], 'replace', { following: true, unavailable: true, told: true });

  assert.deepEqual([await week(), idsOf(fresh.made)], ['Ann Ann open open open', idsOf(fresh.days)]);
  assert.deepEqual([await ann.matched(), await bob.matched(), await other.matched()], [[], [], [fresh.id]]);
  const daysOff = async (teacher) => (await teacher.get('/me/availability')).days.filter((day) => day.slot === 'none');
  assert.deepEqual([(await daysOff(ann)).length, await daysOff(bob)], [2, []]);
  assert.deepEqual(
    (await agency.coordinator.list('/coordinator/unopened')).map((notice) => notice.user_id),
    [bob.id],
  );
});

test('a calendar that was open before a sick call cannot undo its mark unseen', async (t) => {
  const { ann, days, act } = await startCover(t);
  const calendar = await ann.get('/me/availability');
  await act(days[0], 'replace', { unavailable: true });
  await refused(ann.send('PUT', '/me/availability', calendar), 409, 'changed');
});

test('a teacher who leaves gives up their own days of a cover, and nobody else’s', async (t) => {
  const { ann, week } = await startCover(t, { replaced: true });
  await ann.delete('/me');
  assert.equal(await week(), 'open open open Bob open');
});

test('someone who is busy on one day of a run gets one alert when its days are offered separately', async (t) => {
  const agency = await startWeek(t);
  const busy = await agency.free();
  await busy.accept(await agency.job());
  const phone = await phoneOf(t, busy);
  const run = await agency.run();
  await phone.settle();
  await agency.act(run, 'split');
  await agency.act(run, 'split');

  await phone.settle();
  const sounded = phone.received.filter((record) => record.job?.state === 'available');
  assert.deepEqual(
    sounded.map((record) => record.job_id),
    [run.days[1].id],
  );
});

test('an alert to a day that is reopened after a split does not stand for the other days', async (t) => {
  const agency = await startWeek(t);
  const { days } = await agency.run();
  const teacher = await agency.free([days[1].date]);
  await agency.act(days[1], 'cancel');
  await agency.act(days[0], 'split');
  await agency.act(days[1], 'reopen');
  await teacher.mark(marks([days[3].date]));
  assert.deepEqual(
    (await teacher.alerts()).map((alert) => alert.job_id),
    [days[3].id, days[1].id],
  );
});

test('a run is silent when it is put back, and alerts afresh if it had been booked', async (t) => {
  const agency = await startWeek(t);
  const [holder, other] = [await agency.free(), await agency.free()];
  const run = await agency.run();
  async function cancelAndReopen() {
    for (const action of ['cancel', 'reopen']) await agency.act(run, action, { following: true });
    return [(await other.alerts()).length, (await other.get(`/jobs/${run.id}`)).days.length];
  }
  assert.deepEqual(await cancelAndReopen(), [1, 4]);
  await holder.accept(run);
  assert.deepEqual(await cancelAndReopen(), [2, 4]);
});

test('a no to a run holds for the same days, and leaves a part of them on the list with no push', async (t) => {
  const agency = await startWeek(t);
  const [reluctant, first, second] = [await agency.free(), await agency.free(), await agency.free()];
  const run = await agency.run();
  await reluctant.post(`/jobs/${run.id}/reject`);
  await first.accept(run);
  const again = await agency.act(run, 'replace', { following: true });
  assert.deepEqual(await reluctant.matched(), []);

  await agency.act(again, 'split');
  await second.accept(again);
  const tuesday = await agency.act(again, 'replace');
  await reluctant.mark(marks(agency.dates, 'none'));
  await reluctant.mark(marks(agency.dates));
  assert.deepEqual([await reluctant.matched(), (await reluctant.alerts()).length], [idsOf(tuesday.run_days), 1]);
  const toRing = await agency.coordinator.list(`/coordinator/jobs/${tuesday.id}/reach/teachers?group=to_ring`);
  assert.deepEqual(
    toRing.map((teacher) => teacher.user_id),
    [reluctant.id],
  );
  assert.equal((await reluctant.post(`/jobs/${tuesday.id}/reject`)).state, 'rejected');
});

test('Extend books the same teacher or offers the new days, once, with the last day’s details', async (t) => {
  const { ann, bob, days, week, coordinator, day, ...agency } = await startCover(t);
  await bob.mark(marks([day(16), day(17)]));
  await agency.edit(await agency.read(days[4]), { notes: 'Room 4' });
  const extend = (body, key) =>
    coordinator.send('POST', `/coordinator/jobs/${days[0].id}/extend`, body, { 'idempotency-key': key });

  const booking = { dates: [day(15), day(14)], book_user_id: ann.id, told: true };
  const { cover_revision } = await agency.read(days[0]);
  const [{ status, body }, repeat] = await Promise.all([0, 1].map(() => extend({ ...booking, cover_revision }, 'a')));
  assert.deepEqual(
    [status, body.date, body.notes, body.needs, body.made.length, repeat.body.id],
    [201, day(14), 'Room 4', null, 2, body.id],
  );
  await refused(extend({ dates: [day(16)] }, 'a'), 409, 'already_posted');

  const { body: offered } = await extend({ dates: [day(16), day(17)] }, 'b');
  assert.deepEqual([await week(), await bob.matched()], ['Ann Ann Ann Ann Ann Ann Ann open open', [offered.id]]);
  assert.equal((await bob.alerts()).length, 2);
});

test('an Extend that cannot be made names its cause, and adds nothing', async (t) => {
  const { ann, days, week, day, ...agency } = await startCover(t);
  await agency.job({ date: day(15), book_user_id: ann.id });
  const extend = (body) => agency.attempt(days[0], 'extend', body);

  for (const dates of [undefined, [], [day(-1)], [day(14), days[2].date], [day(100)]])
    assert.deepEqual(Object.keys((await refused(extend({ dates }), 400, 'invalid')).fields), ['dates']);
  await refused(extend({ dates: [day(14), day(15)], book_user_id: ann.id }), 409, 'overlap');
  await refused(extend({ dates: [day(14)], revision: 1 }), 409, 'changed');
  assert.equal(await week(), 'Ann Ann Ann Ann Ann');
});

test('Extend takes the place of a cancelled day, and the whole of one that was cut short', async (t) => {
  const { bob, days, week, ...agency } = await startCover(t);
  await agency.act(days[3], 'cancel', { following: true });
  agency.setClock(days[2].date, '12:10');
  await bob.accept(await agency.act(days[2], 'replace'));

  const { slot, start_time, end_time } = await agency.act(days[0], 'extend', { dates: [days[3].date] });
  assert.deepEqual([slot, start_time, end_time], ['full', '08:30', '15:30']);
  assert.equal(await week(), 'Ann Ann Ann Bob open cancelled');
  await refused(agency.attempt(days[3], 'reopen'), 409, 'replaced');
});

test('a booking that was agreed on the phone is told and not chased, but a later change to it is', async (t) => {
  const agency = await startWeek(t);
  const teacher = await agency.free();
  const booked = await agency.act(await agency.job(), 'book', { user_id: teacher.id, told: true });
  const posted = await agency.job({ date: agency.day(2), book_user_id: teacher.id, told: true });
  assert.deepEqual([booked.needs, posted.needs, (await teacher.alerts('booked')).length], [null, null, 2]);
  assert.equal((await agency.coordinator.get('/coordinator/waiting')).jobs, 0);
  assert.equal((await agency.edit(booked, { start_time: '09:00' })).needs, 'unseen');
});

test('someone who did not turn up keeps no part of the day, and is not asked for a timesheet', async (t) => {
  const { ann, days, ...agency } = await startCover(t);
  for (const [day, time, unfilled] of [
    [days[0], '09:10', false],
    [days[1], '17:00', true],
  ]) {
    agency.setClock(day.date, time);
    await agency.worker.catchUp();
    const fresh = await agency.act(day, 'replace', { no_show: true });
    assert.deepEqual([fresh.start_time, fresh.end_time, fresh.unfilled], ['08:30', '15:30', unfilled]);
    const { status, bookings } = await agency.read(day);
    assert.deepEqual([status, bookings[0].end_reason], ['cancelled', 'no_show']);
  }
  await agency.worker.catchUp();
  assert.deepEqual([await ann.list('/jobs/mine?segment=completed'), await ann.alerts('timesheet')], [[], []]);
});

test('a plan is judged before its job goes out, and one that no job takes is removed', async (t) => {
  const { coordinator, ...agency } = await startWeek(t);
  const teacher = await agency.free();
  const phone = await phoneOf(t, teacher);
  const documents = await readdir(agency.ctx.uploadsDir);
  const upload = (bytes) => coordinator.send('POST', '/coordinator/lesson-plans', multipart(bytes));
  assert.deepEqual(Object.keys((await refused(upload('Not a PDF'), 400, 'invalid')).fields), ['file']);

  const [{ body: used }, { body: unused }] = [await upload(PDF), await upload(PDF)];
  const job = await agency.job({ ...used, date: agency.day(3) });
  await phone.settle();
  agency.passMinutes(25 * 60);
  await agency.worker.catchUp();
  assert.deepEqual(await teacher.get(phone.received[0].job.lesson_plan_path), PDF);
  for (const plan_id of [unused.plan_id, 'other.pdf'])
    await refused(coordinator.send('POST', '/coordinator/jobs', agency.jobForm({ plan_id })), 400, 'invalid');

  assert.equal((await agency.edit(job, { notes: 'Room 4' })).lesson_plan_path, job.lesson_plan_path);
  assert.equal((await agency.edit(job, { plan_id: null })).lesson_plan_path, null);
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), documents);
});

test('a day that has moved to another school is still one of the cover’s later days', async (t) => {
  const agency = await startCover(t);
  const { days, week, read } = agency;
  await agency.edit(await read(days[3]), { school_id: (await agency.school({ name: 'Other Sample' })).id });
  assert.equal((await read(days[0])).run_days[3].school_name, 'Other Sample');
  await agency.act(days[2], 'cancel', { following: true });
  assert.equal(await week(), 'Ann Ann cancelled cancelled cancelled');
});

test('a day added after one that was ended early has the times that were planned', async (t) => {
  const agency = await startCover(t);
  const friday = agency.days[4];
  agency.setClock(friday.date, '10:07');
  await agency.act(friday, 'end');
  const added = await agency.act(friday, 'extend', { dates: [agency.day(14)] });
  assert.deepEqual([added.slot, added.start_time, added.end_time], ['full', '08:30', '15:30']);
});
