import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { all } from '../../server/db/queries.js';
import { multipart } from '../support/client.js';
import { deploy, via } from '../support/deployment.js';
import { PDF } from '../support/people.js';
import { phoneOf, until } from '../support/phone.js';
import { raceCrowd, raceRunAgainstSingle } from '../support/races.js';

const outcomes = (replies) => replies.map((reply) => reply.body.code ?? reply.status).sort();

test('three processes on one database', async (t) => {
  const agency = await deploy(t, { processes: 3 });
  const { servers, coordinator, ctx, day } = agency;
  const on = (index, person) => via(servers[index % servers.length], person);
  const accept = (index, teacher, job) => on(index, teacher).send('POST', `/jobs/${job.id}/accept`);

  // Each part has days of its own, so that its teachers match only its jobs.
  let days = 0;
  const newDay = () => day(++days);
  const teacherFor = (date) => agency.teacher({ days: { [date]: 'full' } });

  await t.test('started together, migrate once and log no fault', async () => {
    const applied = (await all(ctx, sql`select name from kysely_migration`)).map((row) => row.name);
    assert.ok(applied.includes('0001-tables'));
    for (const [index, server] of servers.entries()) {
      assert.equal((await on(index, coordinator).get('/me')).role, 'coordinator');
      assert.doesNotMatch(server.output(), /"level"/);
    }
  });

  await t.test('alert 200 teachers on all of them, and let one of the 200 win', async (part) => {
    const date = newDay();
    const teachers = await Promise.all(Array.from({ length: 200 }, () => teacherFor(date)));
    const phones = await Promise.all(teachers.map((teacher, index) => phoneOf(part, on(index, teacher))));
    const job = await agency.job({ date });
    await until(() => phones.every((phone) => phone.received.length));

    const replies = await Promise.all(teachers.map((teacher, index) => accept(index, teacher, job)));
    assert.deepEqual(outcomes(replies), [200, ...Array(199).fill('taken')]);
    const winner = teachers[replies.findIndex((reply) => reply.status === 200)];
    assert.equal((await coordinator.get(`/jobs/${job.id}`)).assigned_to, winner.id);
    await until(() => phones.every((phone) => phone.closed.length));
    for (const phone of phones) assert.deepEqual(phone.jobIds(), [job.id]);
  });

  await t.test('give all of a run, or a job that is being booked, to one of 200', () =>
    raceCrowd(agency, [newDay(), newDay(), newDay(), newDay()], on),
  );

  await t.test('never leave part of a run taken', () =>
    raceRunAgainstSingle(agency, [newDay(), newDay(), newDay()], on),
  );

  await t.test('never book one teacher twice', async () => {
    for (let round = 0; round < 10; round++) {
      const date = newDay();
      const teacher = await teacherFor(date);
      const jobs = await Promise.all(servers.map(() => agency.job({ date })));
      const replies = await Promise.all(jobs.map((job, index) => accept(index, teacher, job)));
      assert.deepEqual(outcomes(replies), [200, 'overlap', 'overlap']);
    }
  });

  await t.test('make one push of a job and its availability saved at the same moment', async (part) => {
    const teacher = await agency.teacher({ days: {} });
    const phone = await phoneOf(part, on(2, teacher));
    const ids = [];
    for (let round = 0; round < 20; round++) {
      const date = newDay();
      const [job] = await Promise.all([
        agency.job({ date }),
        on(1, teacher).put('/me/availability', { days: [{ date, slot: 'full' }] }),
      ]);
      ids.push(job.id);
    }
    await until(() => phone.jobIds().length >= ids.length);
    await phone.settle();
    assert.deepEqual(phone.jobIds().sort(), ids.sort());
  });

  await t.test('answer crossing edits, accepts, reopenings and deletions with no server error', async () => {
    const date = newDay();
    for (let round = 0; round < 6; round++) {
      const teachers = await Promise.all([1, 2, 3].map(() => teacherFor(date)));
      const jobs = await Promise.all(['am', 'pm', 'am', 'pm'].map((slot) => agency.job({ date, slot })));
      await accept(0, teachers[0], jobs[0]);
      const replies = await Promise.all([
        ...jobs.flatMap((job, index) => [
          ...teachers.map((teacher, offset) => accept(index + offset, teacher, job)),
          on(index, coordinator).send('PUT', `/coordinator/jobs/${job.id}`, {
            ...job,
            revision: null,
            end_time: job.slot === 'am' ? '13:00' : '16:00',
          }),
          on(index + 1, coordinator).send('POST', `/coordinator/jobs/${job.id}/${index % 2 ? 'cancel' : 'reopen'}`),
        ]),
        on(round, teachers[round % 3]).send('DELETE', '/me'),
      ]);
      assert.deepEqual(outcomes(replies.filter((reply) => reply.status >= 500)), []);
    }
    const doubleBooked = sql`select a.id from jobs a join jobs b on a.assigned_to = b.assigned_to and a.id < b.id
      where a.status = 'assigned' and b.status = 'assigned' and a.starts_at < b.ends_at and b.starts_at < a.ends_at`;
    assert.deepEqual(await all(ctx, doubleBooked), []);
  });

  await t.test('share uploads and sign-outs', async (part) => {
    const person = await agency.account();
    const { file_path } = await on(1, person).post('/documents', multipart(PDF, { kind: 'id' }));
    assert.deepEqual(await on(2, person).get(file_path), PDF);
    const phone = await phoneOf(part, on(1, person));
    await on(2, person).post('/auth/sign-out');
    await until(() => phone.socket.disconnected);
  });

  await t.test('catch a phone up on what was posted while they could not hear each other', async (part) => {
    const date = newDay();
    const phone = await phoneOf(part, on(1, await teacherFor(date)));
    const cut = await all(
      ctx,
      sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and application_name = 'supply-teacher-jobs events'`,
    );
    assert.equal(cut.length, 3);
    const missed = await agency.job({ date });

    await until(() => phone.socket.disconnected);
    await phone.switchOn();
    const heard = await agency.job({ date });
    await until(() => phone.jobIds().includes(heard.id));
    assert.deepEqual([...new Set(phone.jobIds())], [missed.id, heard.id]);
  });
});
