import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { bookDay, claim, download, teacherFor, WEEK } from './support/pay.js';
import { TIMES } from './support/story.js';

async function workedJob(t) {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  await teacher.accept(job);
  agency.setClock(job.date, '16:00');
  const send = (changes) => teacher.send('POST', '/timesheets', { job_id: job.id, ...TIMES, ...changes });
  const segment = async () => (await teacher.list('/jobs/mine'))[0].segment;
  return { agency, teacher, job, send, segment };
}

for (const [date, endsAt] of [
  ['2027-03-26', '15:30'],
  ['2027-03-29', '14:30'],
]) {
  test(`a job on ${date} completes at 15:30 in London, which is ${endsAt} UTC`, async (t) => {
    const agency = await startAgency(t);
    const teacher = await agency.teacher({ days: { [date]: 'full' } });
    const job = await agency.job({ date });
    await teacher.accept(job);
    assert.equal(job.ends_at, `${date}T${endsAt}:00.000Z`);

    agency.setClock(date, '15:29');
    await refused(teacher.send('POST', '/timesheets', { job_id: job.id, ...TIMES }), 409, 'not_completed');
    assert.equal((await teacher.list('/jobs/mine?segment=upcoming'))[0].status, 'assigned');
    agency.setClock(date, '15:30');
    assert.equal((await teacher.list('/jobs/mine?segment=completed'))[0].status, 'completed');
  });
}

test('the server works out the hours, and keeps one timesheet and one feedback per job', async (t) => {
  const { agency, teacher, job, send } = await workedJob(t);
  const replies = await Promise.all([send({ hours: 99 }), send({ actual_start: '8.30' })]);
  assert.deepEqual(replies[0].body, replies[1].body);
  assert.deepEqual([replies[0].body.hours, replies[0].body.status], [6.5, 'submitted']);
  await refused(send({ break_min: 0 }), 409, 'exists');

  const rate = (rating) => teacher.send('POST', '/feedback', { job_id: job.id, rating, comment: 'Kind staff' });
  await refused(rate(6), 400, 'invalid');
  await Promise.all([rate(4), rate(4)]);
  await refused(rate(1), 409, 'exists');
  const listed = await agency.coordinator.list('/coordinator/timesheets');
  assert.deepEqual(
    listed.map((item) => item.feedback),
    [{ rating: 4, comment: 'Kind staff' }],
  );
});

test('wrong times, and other people’s jobs, are refused', async (t) => {
  const { agency, job, send } = await workedJob(t);
  for (const changes of [{ actual_end: '08:00' }, { break_min: 121 }, { break_min: -1 }, { actual_end: '09:00' }]) {
    await refused(send(changes), 400, 'invalid');
  }
  const other = await agency.teacher();
  await refused(other.send('POST', '/timesheets', { job_id: job.id, ...TIMES }), 404);
  await refused(other.send('PUT', `/timesheets/${(await send()).body.id}`, TIMES), 404);
});

test('a query goes back to the teacher; approval is of the version seen, and ends editing', async (t) => {
  const { agency, teacher, send, segment } = await workedJob(t);
  assert.equal(await segment(), 'completed');
  const { id, version } = (await send()).body;
  const decide = (body) => agency.coordinator.send('POST', `/coordinator/timesheets/${id}/decision`, body);
  assert.equal(await segment(), 'history');

  await refused(decide({ status: 'queried' }), 400, 'invalid');
  await decide({ status: 'queried', note: 'Lunch was an hour' });
  assert.match((await teacher.alerts('timesheet'))[0].body, /Lunch was an hour/);
  assert.equal(await segment(), 'completed');

  const edited = await teacher.put(`/timesheets/${id}`, { ...TIMES, break_min: 60 });
  assert.deepEqual([edited.status, edited.hours], ['submitted', 6]);
  await refused(decide({ status: 'approved', version }), 409, 'changed');
  assert.equal((await decide({ status: 'approved', version: edited.version })).body.status, 'approved');
  await refused(teacher.send('PUT', `/timesheets/${id}`, TIMES), 409, 'approved');
});

test('8:30 to 3:30 is a school day', async (t) => {
  const { send } = await workedJob(t);
  const { body } = await send({ actual_start: '8:30', actual_end: '3:30' });
  assert.deepEqual([body.actual_start, body.actual_end, body.hours], ['08:30', '15:30', 6.5]);
});

test('a timesheet cannot end in the future', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await bookDay(agency, teacher);
  agency.setClock(job.date, '08:43');
  await agency.act(job, 'end');
  agency.passMinutes(1);
  const early = { ...TIMES, actual_end: '08:43', break_min: 0 };
  const refusal = await refused(teacher.send('POST', '/timesheets', { job_id: job.id, ...TIMES }), 400, 'invalid');
  assert.deepEqual(refusal.fields, { actual_end: 'A timesheet cannot end in the future' });
  const { id } = await claim(teacher, job, early);
  await refused(teacher.send('PUT', `/timesheets/${id}`, TIMES), 400, 'invalid');
});

test('an edit from a stale copy is refused', async (t) => {
  const { agency, teacher, send } = await workedJob(t);
  const { id, version } = (await send()).body;
  const edit = (changes) => teacher.send('PUT', `/timesheets/${id}`, { ...TIMES, ...changes });
  const edited = (await edit({ break_min: 60, version })).body;
  await refused(edit({ note: 'From the tablet', version }), 409, 'changed');
  await agency.coordinator.post(`/coordinator/timesheets/${id}/decision`, { status: 'queried', note: 'Why?' });
  await refused(edit({ break_min: 60, version: edited.version }), 409, 'changed');
});

test('a teacher is reminded once after a job, unless its timesheet is in or it was cancelled', async (t) => {
  const agency = await startAgency(t);
  const teacher = await teacherFor(agency, [1, 2].map(agency.day));
  const job = await bookDay(agency, teacher);
  await agency.act(await bookDay(agency, teacher, { date: agency.day(2), slot: 'am' }), 'cancel');
  const claimed = await bookDay(agency, teacher, { date: agency.day(2), slot: 'pm' });
  async function remindedAt(date, time) {
    agency.setClock(date, time);
    await agency.worker.catchUp();
    return (await teacher.alerts('timesheet')).map((alert) => alert.job_id);
  }
  assert.deepEqual(await remindedAt(job.date, '15:25'), []);
  assert.deepEqual(await remindedAt(job.date, '15:30'), [job.id]);
  await agency.coordinator.put(`/coordinator/jobs/${job.id}`, agency.jobForm({ end_time: '16:00' }));
  assert.deepEqual(await remindedAt(job.date, '16:00'), [job.id]);

  // As when the server was down at the job's end, and the timesheet arrived before the reminder was taken up.
  await agency.ctx.db.updateTable('due_work').set({ run_at: '2027-01-14' }).where('key', '=', claimed.id).execute();
  agency.setClock(claimed.date, '16:00');
  await claim(teacher, claimed, { actual_start: '12:30', break_min: 0 });
  assert.deepEqual(await remindedAt(agency.day(4), '09:00'), [job.id]);
});

test('feedback can follow approval, and a school’s page has it', async (t) => {
  const { agency, teacher, job, send } = await workedJob(t);
  const feedbackOn = (school) => agency.coordinator.get(`/coordinator/schools/${school.id}/feedback`);
  await agency.coordinator.post(`/coordinator/timesheets/${(await send()).body.id}/decision`, { status: 'approved' });
  await teacher.post('/feedback', { job_id: job.id, rating: 2, comment: 'No work was set' });

  const { items, ...summary } = await feedbackOn(agency.usualSchool);
  assert.deepEqual(summary, { next: null, count: 1, low: 1, average: 2 });
  assert.deepEqual(
    items.map((each) => [each.teacher_name, each.date, each.rating, each.comment]),
    [['Sample Teacher', job.date, 2, 'No work was set']],
  );
  assert.deepEqual(await feedbackOn(await agency.school()), { items: [], next: null, count: 0, low: 0, average: null });
});

test('a former teacher keeps their name on timesheets when they start a new application', async (t) => {
  const { agency, teacher, send } = await workedJob(t);
  await send();
  await agency.coordinator.post(`/coordinator/applications/${teacher.application.id}/decision`, { status: 'rejected' });
  agency.setClock(agency.day(100), '09:00');
  await teacher.put('/applications/me', {});

  const names = [
    (await agency.coordinator.list('/coordinator/timesheets'))[0].teacher_name,
    (await agency.coordinator.list(`/coordinator/hours?${WEEK}`))[0].name,
    (await download(agency))[0].Teacher,
  ];
  assert.deepEqual(names, Array(3).fill('Sample Teacher'));
});
