import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';

const TIMES = { actual_start: '08:30', actual_end: '15:30', break_min: 30 };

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

test('a query goes back to the teacher; approval is of the version seen, and is final', async (t) => {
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
