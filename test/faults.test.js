import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { all } from '../server/db/queries.js';
import { uploadPath } from '../server/files/uploads.js';
import { dropExpired } from '../server/housekeeping/index.js';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';
import { deploy } from './support/deployment.js';
import { PDF } from './support/people.js';
import { phoneOf, until } from './support/phone.js';
import { CLUSTER_URL } from './support/storage.js';
import { headOf, openWire } from './support/wire.js';

const KILLS = Number(process.env.KILLS ?? 4);

test(`kill -9, ${KILLS} times under mixed writes, loses nothing acknowledged and leaves no job unannounced`, async (t) => {
  const agency = await deploy(t);
  const { coordinator, ctx } = agency;
  const watchers = [await agency.teacher(), await agency.teacher()];
  const workers = [await agency.teacher(), await agency.teacher(), await agency.teacher()];
  const applicant = await agency.account();
  // Each acknowledged write leaves the function that checks it.
  const checks = [];
  const jobNow = (job) => coordinator.get(`/jobs/${job.id}`);

  let minute = 6 * 60;
  const nextTime = () => new Date(minute++ * 60_000).toISOString().slice(11, 16);
  async function book(teacher) {
    const job = await agency.job({ start_time: nextTime(), end_time: nextTime() });
    checks.push(() => jobNow(job));
    await teacher.post(`/jobs/${job.id}/accept`);
    checks.push(async () => assert.equal((await jobNow(job)).bookings[0].user_id, teacher.id));
    await coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF));
    checks.push(async () => assert.deepEqual(await coordinator.get(`/jobs/${job.id}/lesson-plan`), PDF));
    await agency.act(job, 'cancel');
    checks.push(async () => assert.equal((await jobNow(job)).status, 'cancelled'));
  }
  let [drafts, savedDraft] = [0, 0];
  async function draft() {
    await applicant.put('/applications/me', { legal_name: String(++drafts) });
    savedDraft = drafts;
  }

  for (let kill = 0; kill < KILLS; kill++) {
    const writers = [draft, ...workers.map((teacher) => () => book(teacher))].map(async (write) => {
      for (;;) await write();
    });
    const ended = Promise.allSettled(writers);
    const enough = checks.length + 10 + ((kill * 7) % 13);
    await Promise.race([until(() => checks.length >= enough), ...writers]);
    await agency.servers[0].stop('SIGKILL');
    for (const { reason } of await ended) assert.equal(reason.name, 'TypeError', reason);
    await agency.restart();
    assert.ok(Number((await applicant.get('/applications/me')).legal_name) >= savedDraft);
  }

  for (const check of checks) await check();
  const told = (kind, who) =>
    sql`exists (select 1 from notifications where job_id = j.id and kind = ${kind} and user_id = ${who})`;
  const halfDone = sql`select id from jobs j where
    not ${told('match', watchers[0].id)} or not ${told('match', watchers[1].id)}
    or (status = 'cancelled' and not ${told('cancelled', sql`(select user_id from bookings where job_id = j.id)`)})
    or (assigned_to is not null) <> exists (select 1 from bookings where job_id = j.id and ended_at is null)`;
  assert.deepEqual(await all(ctx, halfDone), []);
});

test('what a crash left of an upload is removed later, and nothing else', async (t) => {
  const { ctx } = await startAgency(t);
  for (const name of ['arriving.part', 'old.part', 'old.pdf']) await writeFile(uploadPath(ctx, name), PDF);
  for (const name of ['old.part', 'old.pdf']) await utimes(uploadPath(ctx, name), 0, 0);
  await dropExpired(ctx);
  assert.deepEqual(await readdir(ctx.uploadsDir), ['arriving.part', 'old.pdf']);
});

const NO_PRLIMIT = process.platform !== 'linux' && 'prlimit is for Linux';

test('a full disk refuses writes clearly, and service resumes when there is room', { skip: NO_PRLIMIT }, async (t) => {
  const agency = await deploy(t);
  const [teacher, applicant] = [await agency.teacher(), await agency.account()];
  const job = await agency.job();
  const upload = () => applicant.send('POST', '/documents', multipart(PDF, { kind: 'id' }));
  const files = await readdir(agency.ctx.uploadsDir);

  // The server may write no more than a few bytes into any file. PostgreSQL is made to say what it says of its own disk.
  const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${agency.servers[0].pid}`, `--fsize=${bytes}:`]);
  const onPostgres = (text) => CLUSTER_URL && sql.raw(text).execute(agency.ctx.db);
  limitFiles(100);
  await onPostgres(`
    create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before insert or update on jobs execute function no_room()`);

  assert.match((await refused(upload(), 507, 'disk_full')).message, /disk is full/);
  await refused(teacher.accept(job), 507, 'disk_full');
  await refused(agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm()), 507, 'disk_full');
  assert.deepEqual(await teacher.matched(), [job.id]);
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), files);

  limitFiles('unlimited');
  await onPostgres('drop trigger no_room on jobs');
  assert.deepEqual([(await upload()).status, (await teacher.accept(job)).status], [201, 200]);
  assert.equal((await teacher.alerts()).length, 1);
});

test('SIGTERM finishes the request under way, waits for no idle connection, and sends phones elsewhere', async (t) => {
  const agency = await deploy(t);
  const teacher = await agency.teacher();
  const phone = await phoneOf(t, teacher);
  const dropped = new Promise((resolve) => phone.socket.once('disconnect', resolve));
  const [silent, busy] = [await openWire(agency.url), await openWire(agency.url)];
  const body = JSON.stringify(agency.jobForm());
  const headers = { authorization: `Bearer ${agency.coordinator.token}`, 'content-type': 'application/json' };
  busy.write(headOf('POST /coordinator/jobs', { ...headers, 'content-length': body.length, expect: '100-continue' }));
  await until(() => busy.received().includes('100 Continue'));

  const stopping = agency.servers[0].stop('SIGTERM');
  // socket.io's client reconnects after this reason, and not after being disconnected.
  assert.equal(await dropped, 'transport close');
  await silent.closed;
  await assert.rejects(fetch(`${agency.url}/health`));
  busy.write(body);
  assert.match(await busy.closed, /HTTP\/1.1 201/);
  assert.equal(await stopping, 0);

  await agency.restart();
  await phone.switchOn();
  await until(() => phone.jobIds().length === 1);
});
