import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { addDays, minutesAfter } from '../rules/time.js';
import { readConfig } from '../server/config.js';
import { withContext } from '../server/context.js';
import { all } from '../server/db/queries.js';
import { dropExpired } from '../server/housekeeping/index.js';
import { startAgency } from './support/agency.js';
import { apiClient, multipart } from './support/client.js';
import { contentsOf } from './support/contents.js';
import { emptyTarget } from './support/operator.js';
import { APPLICATION, PDF } from './support/people.js';
import { refresh } from './support/sign-in.js';
import { playStory } from './support/story.js';
import { sweepOnTime } from './support/sweeps.js';

const DAY = 24 * 60;

const rowsIn = async (ctx, table) => (await all(ctx, sql`select 1 from ${sql.table(table)}`)).length;

/** Lets days go by for people who go on using the app. */
async function passDays({ ctx, passMinutes }, days) {
  passMinutes(days * DAY);
  await sql`update sessions set expires_at = '9999'`.execute(ctx.db);
  await sweepOnTime(ctx);
}

async function drafter(agency) {
  const person = await agency.account();
  await person.put('/applications/me', APPLICATION);
  await person.post('/documents', multipart(PDF, { kind: 'id' }));
  return person;
}

test('a draft untouched for 90 days loses its documents, and keeps its answers', async (t) => {
  const agency = await startAgency(t);
  const people = [await drafter(agency), await drafter(agency), await agency.applicant()];
  const held = () => Promise.all(people.map(async (one) => (await one.get('/applications/me')).documents.length));

  await passDays(agency, 89);
  assert.deepEqual(await held(), [1, 1, 1]);
  await people[1].put('/applications/me', { ...APPLICATION, legal_name: 'Sample Returner' });
  await passDays(agency, 2);
  assert.deepEqual(await held(), [0, 1, 1]);
  assert.equal((await readdir(agency.ctx.uploadsDir)).length, 2);
  assert.equal((await people[0].get('/applications/me')).legal_name, APPLICATION.legal_name);
});

test('a draft from before the upgrade has its 90 days from the upgrade', async (t) => {
  const config = readConfig((await emptyTarget(t)).env);
  const at = '2020-01-01T00:00:00.000Z';
  await withContext({ ...config, format: '0001-tables' }, (ctx) =>
    ctx.write(async (tx) => {
      const rows = {
        users: {
          id: 'u',
          auth_id: 'u',
          role: 'applicant',
          email: 'a@sample.example',
          password_hash: '',
          created_at: at,
        },
        applications: { id: 'a', user_id: 'u', subjects: '[]', status: 'draft', version: 1, updated_at: at },
        documents: {
          id: 'd',
          application_id: 'a',
          kind: 'id',
          name: 'd',
          file_path: 'd.pdf',
          size_bytes: 1,
          uploaded_at: at,
        },
      };
      for (const [table, row] of Object.entries(rows)) await tx.insertMany(table, [row]);
    }),
  );
  const heldAfter = (days) =>
    withContext(config, (ctx) => sweepOnTime(ctx).then(() => rowsIn(ctx, 'documents')), {
      clock: () => Date.now() + days * DAY * 60_000,
    });
  assert.deepEqual([await heldAfter(0), await heldAfter(89), await heldAfter(91)], [1, 1, 0]);
});

test('notifications and availability go after a year, and jobs and timesheets stay', async (t) => {
  const agency = await startAgency(t);
  const { ctx } = agency;
  const { teacher } = await playStory(agency);
  const farOff = await agency.job({ date: agency.day(390) });
  const kept = { id: '0-far-off', user_id: teacher.id, job_id: farOff.id, kind: 'match', sent_at: ctx.now() };
  await ctx.write((tx) => tx.insertMany('notifications', [kept]));
  const counts = async () => {
    const tables = ['notifications', 'availability', 'jobs', 'timesheets'];
    return Promise.all(tables.map((table) => rowsIn(ctx, table)));
  };
  const before = await counts();

  await passDays(agency, 360);
  assert.ok((await counts()).every((count, index) => count >= before[index]));
  await teacher.mark({ [agency.day(362)]: 'full' });
  await passDays(agency, 10);
  const old = await all(ctx, sql`select id from notifications where sent_at < ${minutesAfter(kept.sent_at, DAY)}`);
  assert.deepEqual([old.map((row) => row.id), (await counts()).slice(1)], [[kept.id], [1, ...before.slice(2)]]);
});

test('a backlog goes in many short transactions, and an accept is answered among them', async (t) => {
  const agency = await startAgency(t);
  const { ctx } = agency;
  const [teacher, job] = [await agency.teacher(), await agency.job()];
  const dates = Array.from({ length: 950 }, (_, index) => addDays('2020-01-01', index));
  const rows = dates.map((date) => ({ date, user_id: teacher.id, slot: 'full' }));
  await ctx.write((tx) => tx.insertMany('availability', rows));

  const [{ writeInTurn }, left] = [ctx, []];
  t.mock.method(ctx, 'writeInTurn', async (work) => {
    const result = await writeInTurn(work);
    if (left.push(await rowsIn(ctx, 'availability')) === 3) assert.equal((await teacher.accept(job)).status, 200);
    return result;
  });
  await sweepOnTime(ctx);
  assert.deepEqual(left, [951, 851, 751, 651, 551, 451, 351, 251, 151, 51, 1]);
});

test('spent tokens go, and the last pair of a sign-in stays, whether or not it has been used', async (t) => {
  const agency = await startAgency(t);
  const { url, ctx } = agency;
  await sql`delete from sessions`.execute(ctx.db);
  const person = await agency.signInAgain(agency.coordinator, { expiring: true });
  const { body: used } = await refresh(url, person.tokens);
  await apiClient(url, used.access_token).get('/me');
  let last;
  for (let lost = 0; lost < 5; lost++) {
    agency.passMinutes(1);
    last = (await refresh(url, used)).body;
  }

  agency.passMinutes(2 * DAY);
  await sweepOnTime(ctx);
  assert.equal(await rowsIn(ctx, 'tokens'), 2);
  assert.deepEqual([(await refresh(url, used)).status, (await refresh(url, last)).status], [200, 200]);

  agency.passMinutes(91 * DAY);
  await sweepOnTime(ctx);
  assert.deepEqual([await rowsIn(ctx, 'sessions'), await rowsIn(ctx, 'tokens')], [0, 0]);
});

test('sweeps under a wrong clock remove nothing, and sweeping catches up after a long shutdown', async (t) => {
  const agency = await startAgency(t);
  await playStory(agency);
  await drafter(agency);
  await agency.worker.stop();
  const { ctx } = agency;
  async function stored() {
    const { tables, uploads } = await contentsOf(ctx);
    return [
      uploads,
      ...['sessions', 'tokens', 'notifications', 'availability', 'documents'].map((name) => tables[name]),
    ];
  }
  const before = await stored();

  for (const years of [10, -50, 10]) {
    agency.passMinutes(years * 365 * DAY);
    await dropExpired(ctx);
    agency.passMinutes(-years * 365 * DAY);
    await dropExpired(ctx);
    assert.deepEqual(await stored(), before);
  }

  agency.passMinutes(100 * DAY);
  for (let hour = 0; hour < 93; hour++) await dropExpired(ctx);
  assert.deepEqual([await rowsIn(ctx, 'sessions'), await rowsIn(ctx, 'documents')], [0, 1]);
});
