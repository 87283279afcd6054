import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { PDF } from './support/people.js';

test('a double tap on Create makes one job and one alert', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const create = (details) =>
    agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm(details), { 'idempotency-key': 'one' });

  const replies = await Promise.all([create(), create(), create()]);
  assert.equal(new Set(replies.map((reply) => reply.body.id)).size, 1);
  await refused(create({ year_group: 8 }), 409, 'already_posted');
  assert.deepEqual(
    [(await agency.coordinator.list('/coordinator/jobs')).length, (await teacher.alerts()).length],
    [1, 1],
  );
});

test('bad input gets a message at its field, and writes nothing', async (t) => {
  const agency = await startAgency(t);
  const faults = [
    ['date', '2027-02-30'],
    ['date', agency.day(-1)],
    ['date', agency.day(401)],
    ['end_time', '08:30'],
    ['start_time', '05:30'],
    ['end_time', '22:30'],
    ['last_year_group', 8],
    ['subject', 'Juggling'],
    ['year_group', 14],
    ['school_id', agency.coordinator.id],
  ];
  for (const [name, value] of faults) {
    const sending = agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm({ [name]: value }));
    assert.deepEqual(Object.keys((await refused(sending, 400, 'invalid')).fields), [name]);
  }
  assert.deepEqual(await agency.coordinator.list('/coordinator/jobs'), []);

  const job = await agency.job({ subject: ' maths', date: '12/1/2027', start_time: '8.30', end_time: '3:30pm' });
  assert.deepEqual([job.subject, job.date, job.start_time, job.end_time], ['Maths', '2027-01-12', '08:30', '15:30']);
});

test('times are read as meant, and must fit their slot unless they were stored that way', async (t) => {
  const agency = await startAgency(t);
  const job = await agency.job({ slot: 'pm', start_time: '1:15', end_time: '3:30', date: '13/01/27' });
  assert.deepEqual([job.date, job.start_time, job.end_time], ['2027-01-13', '13:15', '15:30']);

  const misfit = agency.jobForm({ slot: 'am', start_time: '13:00', end_time: '15:30' });
  for (const request of [
    ['POST', '/coordinator/jobs'],
    ['PUT', `/coordinator/jobs/${job.id}`],
  ]) {
    assert.deepEqual(Object.keys((await refused(agency.coordinator.send(...request, misfit), 400, 'invalid')).fields), [
      'slot',
    ]);
  }
  await agency.ctx.db.updateTable('jobs').set({ slot: 'am' }).execute();
  assert.equal((await agency.edit(job, { slot: 'am', notes: 'Room 4' })).notes, 'Room 4');
});

test('a job with a timesheet cannot be changed in any way, even when the clock has gone back', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job({ book_user_id: teacher.id });
  agency.setClock(job.date, '16:00');
  await teacher.post('/timesheets', { job_id: job.id, actual_start: '08:30', actual_end: '15:30', break_min: 30 });
  agency.setClock(job.date, '10:00');
  for (const action of ['reopen', 'cancel', 'end', 'replace'])
    await refused(agency.attempt(job, action), 409, 'has_timesheet');
  await refused(agency.attempt(job, 'lesson-plan', multipart(PDF)), 409, 'has_timesheet');
});

test('editing an open job rematches it', async (t) => {
  const agency = await startAgency(t);
  const [maths, art] = [await agency.teacher(), await agency.teacher({ subjects: ['Art'] })];
  const job = await agency.job();
  await agency.edit(job, { subject: 'Art' });
  assert.deepEqual([await maths.matched(), await art.matched(), (await art.alerts()).length], [[], [job.id], 1]);
  await refused(agency.coordinator.send('PUT', `/coordinator/jobs/${job.id}`, job), 409, 'changed');
});

test('an edit that would double-book the holder is refused whole', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const [morning, afternoon] = [await agency.job({ slot: 'am' }), await agency.job({ slot: 'pm' })];
  for (const job of [morning, afternoon]) await teacher.accept(job);
  const sending = agency.coordinator.send(
    'PUT',
    `/coordinator/jobs/${morning.id}`,
    agency.jobForm({ slot: 'am', end_time: '13:00' }),
  );
  await refused(sending, 409, 'overlap');
  assert.deepEqual(
    [(await teacher.get(`/jobs/${morning.id}`)).end_time, await teacher.alerts('changed')],
    ['12:00', []],
  );
});

test('a job under way can be ended now, and its timesheet can follow', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  await refused(agency.coordinator.send('POST', `/coordinator/jobs/${job.id}/end`), 409, 'not_under_way');

  agency.setClock(job.date, '11:10');
  const ended = await agency.act(job, 'end');
  assert.deepEqual([ended.status, ended.end_time], ['completed', '11:10']);
  await teacher.post('/timesheets', { job_id: job.id, actual_start: '08:30', actual_end: '11:10', break_min: 0 });
  await refused(agency.coordinator.send('POST', `/coordinator/jobs/${job.id}/cancel`), 409, 'has_timesheet');
});

test('the lesson plan is for those who match or hold the job, and a new one replaces the old', async (t) => {
  const agency = await startAgency(t);
  const [holder, other, uninvolved] = [
    await agency.teacher(),
    await agency.teacher(),
    await agency.teacher({ days: {} }),
  ];
  const job = await agency.job();
  const attach = () => agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF));
  await attach();
  const files = (await readdir(agency.ctx.uploadsDir)).length;
  const { lesson_plan_path } = await attach();
  assert.equal((await readdir(agency.ctx.uploadsDir)).length, files);

  assert.deepEqual(await other.get(lesson_plan_path), PDF);
  await refused(uninvolved.send('GET', lesson_plan_path), 404);
  await holder.accept(job);
  assert.deepEqual(await holder.get(lesson_plan_path), PDF);
  await refused(other.send('GET', lesson_plan_path), 404);
});

test('availability outside the calendar is refused, and changes no other day', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  for (const offset of [-1, 91, 2]) {
    const days = [
      { date: agency.day(2), slot: 'am' },
      { date: agency.day(offset), slot: 'pm' },
    ];
    await refused(teacher.send('PUT', '/me/availability', { days }), 400, 'invalid');
  }
  assert.deepEqual((await teacher.get('/me/availability')).days, [{ date: agency.day(1), slot: 'full' }]);
});

test('with no agency contact set, teachers and applicants are given a coordinator’s address', async (t) => {
  const agency = await startAgency(t);
  const contactOf = async (person) => (await person.get('/me')).agency.email;
  assert.deepEqual(
    [await contactOf(await agency.teacher()), await contactOf(await agency.account())],
    [agency.coordinator.email, agency.coordinator.email],
  );
});
