import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { claim, teacherFor } from './support/pay.js';
import { phoneOf } from './support/phone.js';

// A coordinator changes a job, and then changes it again.

/** An agency with a run from Tuesday to Friday, and a teacher who is free throughout. */
async function startRun(t) {
  const agency = await startAgency(t);
  const dates = [1, 2, 3, 4].map(agency.day);
  const teacher = await teacherFor(agency, [...dates, agency.day(7)]);
  const { days } = await agency.job({ dates });
  return {
    ...agency,
    teacher,
    days,
    change: async ({ id }, changes) => agency.edit(await agency.coordinator.get(`/jobs/${id}`), changes),
    booked: async () =>
      (await teacher.list('/jobs/mine?segment=upcoming')).map((job) => `${job.date.slice(8)} ${job.start_time}`),
  };
}

test('a reopened day rejoins its run only if it is like the days on offer', async (t) => {
  const { teacher, days, change, booked, ...agency } = await startRun(t);
  agency.setClock(days[0].date, '16:00');
  await agency.act(days[2], 'cancel');
  await change(days[1], { start_time: '10:00' });
  await agency.act(days[3], 'cancel');
  for (const day of days.slice(2)) await agency.act(day, 'reopen');

  await teacher.accept(days[1]);
  assert.deepEqual([await booked(), await teacher.matched()], [['13 10:00', '15 10:00'], [days[2].id]]);
});

test('an unfilled day that is moved ahead with other details is offered alone', async (t) => {
  const { teacher, days, change, booked, ...agency } = await startRun(t);
  agency.setClock(days[0].date, '16:00');
  await change(days[0], { date: agency.day(7), start_time: '07:00' });

  await teacher.accept(days[1]);
  assert.deepEqual([await booked(), await teacher.matched()], [['13 08:30', '14 08:30', '15 08:30'], [days[0].id]]);
});

test('two days of a run that are reopened on one date are not booked together', async (t) => {
  const { teacher, days, change, booked, ...agency } = await startRun(t);
  await agency.act(days[2], 'cancel');
  await change(days[3], { date: days[2].date });
  await agency.act(days[0], 'cancel', { following: true });
  await agency.act(days[0], 'reopen', { following: true });

  await teacher.accept(days[0]);
  assert.deepEqual(await booked(), ['12 08:30', '13 08:30', '14 08:30']);
});

test('someone who turned a run down is not rung when an earlier day comes back', async (t) => {
  const { teacher, days, coordinator, act } = await startRun(t);
  await act(days[0], 'cancel');
  await teacher.post(`/jobs/${days[1].id}/reject`);
  await act(days[0], 'reopen');
  const { to_ring, rejected } = await coordinator.get(`/coordinator/jobs/${days[0].id}/reach`);
  assert.deepEqual([to_ring, rejected], [0, 1]);
});

test('a change of year groups gives the following days the whole range', async (t) => {
  const { teacher, days, change } = await startRun(t);
  await teacher.accept(days[0]);
  await change(days[3], { year_group: 7, last_year_group: 8 });
  await change(days[2], { year_group: 11, following: true });
  const { year_group, last_year_group } = await teacher.get(`/jobs/${days[3].id}`);
  assert.deepEqual([year_group, last_year_group], [11, null]);
});

test('whoever may have heard of a change is told when it is undone, however many steps that takes', async (t) => {
  const agency = await startAgency(t);
  const moveTo = (start_time) => (job) => agency.edit(job, { version: null, start_time });
  const act = (action) => (job, teacher) => agency.act(job, action, { user_id: teacher.id });
  const cases = [
    ['booked', act('cancel'), act('reopen'), act('book')],
    ['changed', moveTo('09:00'), moveTo('10:00'), moveTo('08:30')],
    ['changed', moveTo('09:00'), moveTo('08:30'), moveTo('09:00')],
  ];
  for (const [kind, heard, ...unheard] of cases) {
    const [teacher, job] = [await agency.teacher(), await agency.job()];
    await teacher.accept(job);
    const { device_id } = await phoneOf(t, teacher, { on: false });
    const owed = async () => (await teacher.post('/me/push/poll', { device_id })).owed;
    await heard(job, teacher);
    await teacher.post('/me/push/ack', { device_id, ids: [(await owed())[0].id] });
    for (const step of unheard) await step(job, teacher);

    const chased = (await agency.coordinator.list('/coordinator/unopened')).filter((item) => item.job_id === job.id);
    assert.deepEqual(
      [...(await owed()), ...chased].map((notice) => notice.kind),
      [kind, kind],
    );
  }
});

test('moving a job books no day ahead for someone who is barred, withdrawn or gone', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  const cases = [
    ['barred', (teacher) => coordinator.put(`/coordinator/schools/${agency.usualSchool.id}/barred/${teacher.id}`)],
    [
      'not_a_teacher',
      ({ application }) =>
        coordinator.post(`/coordinator/applications/${application.id}/decision`, { status: 'rejected' }),
    ],
    ['not_a_teacher', (teacher) => teacher.delete('/me')],
  ];
  for (const [code, leave] of cases) {
    const teacher = await agency.teacher();
    const job = await agency.job({ book_user_id: teacher.id, date: agency.day(-3) });
    await leave(teacher);
    await refused(coordinator.send('PUT', `/coordinator/jobs/${job.id}`, { ...job, date: agency.day(1) }), 409, code);
    assert.equal((await agency.edit(job, { date: agency.day(-4) })).date, agency.day(-4), 'the past can be put right');
  }
});

test('a warning that a job is still open goes when the job moves', async (t) => {
  const agency = await startAgency(t);
  const job = await agency.job();
  async function warningsAt(time) {
    agency.setClock(job.date, time);
    await agency.worker.catchUp();
    const unread = (await agency.coordinator.list('/notifications')).filter((item) => !item.read);
    return unread.map((item) => item.title);
  }

  await warningsAt('07:50');
  await agency.edit(job, { start_time: '09:00' });
  assert.deepEqual(await warningsAt('08:20'), ['Still open, for 09:00 today']);
  await agency.edit(job, { version: null, date: agency.day(2) });
  assert.deepEqual(await warningsAt('08:30'), []);
});

test('a day that is given to the teacher who really worked it takes their feedback, and nobody else’s', async (t) => {
  const agency = await startAgency(t);
  const [wrong, right] = [await agency.teacher(), await agency.teacher()];
  const job = await agency.job({ book_user_id: wrong.id, date: agency.day(-3) });
  await wrong.post('/feedback', { job_id: job.id, rating: 1, comment: 'I was never there' });
  for (const action of ['cancel', 'reopen', 'book']) await agency.act(job, action, { user_id: right.id });

  await claim(right, job);
  assert.equal((await right.get(`/jobs/${job.id}`)).has_feedback, false);
  assert.equal((await right.post('/feedback', { job_id: job.id, rating: 5 })).rating, 5);
});

test('a reminder goes when its day is cancelled or moved ahead, and comes again once it has been worked', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const [cancelled, moved] = [
    await agency.job({ book_user_id: teacher.id, date: agency.day(-4) }),
    await agency.job({ book_user_id: teacher.id, date: agency.day(-3) }),
  ];
  async function reminded() {
    await agency.worker.catchUp();
    return (await teacher.alerts('timesheet')).filter((item) => !item.read).map((item) => item.body);
  }
  assert.equal((await reminded()).length, 2);

  await agency.act(cancelled, 'cancel');
  await agency.edit(moved, { date: agency.day(1) });
  assert.deepEqual(await reminded(), []);
  agency.setClock(agency.day(1), '16:00');
  assert.match((await reminded()).join(), /^[^\n]*Tue 12 Jan[^·]*$/);
});
