import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';

test('200 teachers accept one job at once: one has it, and 199 are told it is taken', async (t) => {
  const agency = await startAgency(t);
  const teachers = await agency.crowd(200);
  const job = await agency.job();

  const replies = await Promise.all(teachers.map((teacher) => teacher.send('POST', `/jobs/${job.id}/accept`)));

  const losers = replies.filter((reply) => reply.status !== 200).map((reply) => [reply.status, reply.body]);
  assert.deepEqual(losers, Array(199).fill([409, { code: 'taken', message: 'Job already taken' }]));
  const winner = teachers[replies.findIndex((reply) => reply.status === 200)];
  assert.equal((await agency.coordinator.get(`/jobs/${job.id}`)).assigned_to, winner.id);
});

test('one teacher accepting clashing jobs at once gets one', async (t) => {
  const agency = await startAgency(t);
  for (let round = 0; round < 10; round++) {
    const teacher = await agency.teacher();
    const jobs = [await agency.job(), await agency.job({ slot: 'am' }), await agency.job({ start_time: '11:59' })];
    const replies = await Promise.all(jobs.map((job) => teacher.accept(job)));
    assert.deepEqual(replies.map((reply) => reply.body.code ?? reply.status).sort(), [200, 'overlap', 'overlap']);
    assert.equal((await teacher.list('/jobs/mine?segment=upcoming')).length, 1);
  }
});

test('times that only touch do not clash; a real clash is still listed, and marked', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  await teacher.accept(await agency.job({ slot: 'am' }));
  const touching = await agency.job({ slot: 'pm', start_time: '12:00' });
  const clashing = await agency.job({ slot: 'pm', start_time: '11:59' });

  const listed = await teacher.list('/jobs/matched');
  assert.deepEqual(
    listed.map((job) => [job.id, job.clash]),
    [
      [clashing.id, true],
      [touching.id, false],
    ],
  );
  assert.match((await teacher.alerts())[0].body, /Clashes with a job you have/);
  assert.equal((await teacher.accept(touching)).status, 200);
});

test('the holder’s repeated accept succeeds, also when both are sent at once', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  const replies = [...(await Promise.all([teacher.accept(job), teacher.accept(job)])), await teacher.accept(job)];
  assert.deepEqual(
    replies.map((reply) => [reply.status, reply.body.state]),
    Array(3).fill([200, 'yours']),
  );
});

test('each other refusal names its reason', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();

  const moved = await agency.job();
  await agency.edit(moved, { start_time: '09:00' });
  await refused(teacher.accept(moved, { version: moved.version }), 409, 'changed');

  const cancelled = await agency.job();
  await agency.act(cancelled, 'cancel');
  await refused(teacher.accept(cancelled), 409, 'cancelled');

  await refused(teacher.accept(await agency.job({ subject: 'Art' })), 409, 'not_matched');

  const rejected = await agency.job();
  await teacher.post(`/jobs/${rejected.id}/reject`, { reason: 'Too far' });
  await refused(teacher.accept(rejected), 409, 'not_matched');

  agency.setClock(agency.day(1), '15:30');
  await refused(teacher.accept(moved), 409, 'expired');
  assert.deepEqual(await teacher.list('/jobs/mine'), []);
});

test('a change of notes alone does not spoil an accept', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const job = await agency.job();
  await agency.edit(job, { notes: 'Room 4' });
  assert.equal((await teacher.accept(job, { version: job.version })).body.notes, 'Room 4');
});

test('a teacher cannot give a job back, nor learn its holder or notes once it is taken', async (t) => {
  const agency = await startAgency(t);
  const [holder, other] = [await agency.teacher(), await agency.teacher()];
  const job = await agency.job({ notes: 'Door code 1234' });
  await holder.accept(job);

  await refused(holder.send('POST', `/jobs/${job.id}/reject`), 409, 'held');
  const seen = await other.get(`/jobs/${job.id}`);
  assert.deepEqual([seen.state, seen.assigned_to, seen.notes], ['taken', null, null]);
  assert.deepEqual(await other.matched(), []);
});

test('an edit and an accept at once never double-book', async (t) => {
  const agency = await startAgency(t);
  for (let round = 0; round < 10; round++) {
    const teacher = await agency.teacher();
    const [morning, afternoon] = [await agency.job({ slot: 'am' }), await agency.job({ slot: 'pm' })];
    await teacher.accept(morning);
    const replies = await Promise.all([
      agency.coordinator.send(
        'PUT',
        `/coordinator/jobs/${morning.id}`,
        agency.jobForm({ slot: 'am', end_time: '13:00' }),
      ),
      teacher.accept(afternoon),
    ]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
  }
});
