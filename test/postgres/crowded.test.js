import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { first } from '../../server/db/queries.js';
import { startAgency } from '../support/agency.js';
import { deploy, via } from '../support/deployment.js';
import { phoneOf, until } from '../support/phone.js';

/** Runs `statement` in a transaction that stays open until the function that this returns is called. */
async function holdOpen(t, { env }, statement, values) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.on('error', () => {}).connect();
  t.after(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('rollback');
}

const WAITERS = sql`from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
const untilWaiting = ({ ctx }, count) =>
  until(async () => (await first(ctx.urgent, sql`select count(*) as waiting ${WAITERS}`)).waiting >= count);

test('a job accepted while a save that newly matches it is committing is not left on offer', async (t) => {
  const agency = await startAgency(t);
  const [rival, saver] = [await agency.teacher(), await agency.teacher({ days: {} })];
  const [witness, phone] = [await phoneOf(t, await agency.teacher()), await phoneOf(t, saver)];
  const job = await agency.job();

  // The save finds the job open, and then waits to store its alert.
  const release = await holdOpen(
    t,
    agency,
    `insert into notifications (id, user_id, job_id, offer_id, kind, sent_at) values ('01', $1, $2, $2, 'match', '')`,
    [saver.id, job.id],
  );
  const saving = saver.mark({ [job.date]: 'full' });
  await untilWaiting(agency, 1);
  assert.equal((await rival.accept(job)).status, 200);
  await until(() => witness.closed.length);
  await release();
  await saving;

  await phone.settle();
  assert.deepEqual([(await saver.alerts()).length, phone.jobIds()], [1, []]);
});

test('an accept is answered while 400 saves wait for the matching lock, and then they all succeed', async (t) => {
  const agency = await startAgency(t);
  const [teacher, ...savers] = await Promise.all(Array.from({ length: 11 }, () => agency.teacher()));
  const job = await agency.job();
  const release = await holdOpen(t, agency, 'select pg_advisory_xact_lock(645)');
  const saves = Array.from({ length: 400 }, (_, index) =>
    savers[index % savers.length].mark({ [agency.day(2)]: 'full' }),
  );
  await untilWaiting(agency, 2);

  assert.equal((await teacher.accept(job)).status, 200);
  assert.equal((await teacher.list('/jobs/mine')).length, 1);
  await release();
  await Promise.all(saves);
});

test('teachers’ saves do not exclude each other', async (t) => {
  const agency = await startAgency(t);
  const [stuck, other] = [await agency.teacher(), await agency.teacher()];
  const release = await holdOpen(t, agency, 'select 1 from availability where user_id = $1 for update', [stuck.id]);
  const saving = stuck.mark({ [agency.day(1)]: 'am' });
  await untilWaiting(agency, 1);
  assert.equal((await other.mark({ [agency.day(1)]: 'am' })).days[0].slot, 'am');
  await release();
  await saving;
});

test('a process whose queries fail while a job is posted through another alerts its phones afterwards', async (t) => {
  const agency = await deploy(t, { processes: 2 });
  const [, other] = agency.servers;
  const phone = await phoneOf(t, via(other, await agency.teacher()));
  await phone.settle();

  // Only reading what a device is owed needs this table, and posting does not.
  const release = await holdOpen(t, agency, 'lock table receipts');
  const job = await agency.job();
  await until(async () => {
    await sql`select pg_terminate_backend(pid) ${WAITERS} and query like '%owed_after%'`.execute(agency.ctx.db);
    return other.output().includes('57P01');
  });
  assert.deepEqual(phone.jobIds(), []);
  await release();

  await until(() => phone.jobIds().length);
  assert.deepEqual(phone.jobIds(), [job.id]);
});

test('no connection compiles its queries', async (t) => {
  const { ctx } = await startAgency(t);
  for (const pool of [ctx, ctx.urgent]) assert.deepEqual(await first(pool, sql`show jit`), { jit: 'off' });
});
