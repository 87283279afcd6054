import assert from 'node:assert/strict';
import { readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { firstCoordinatorLink } from '../server/accounts/password-links.js';
import { readConfig } from '../server/config.js';
import { withContext } from '../server/context.js';
import { uploadsInUse } from '../server/files/copy.js';
import { serve } from '../server/serve.js';
import { startAgency } from './support/agency.js';
import { apiClient, multipart } from './support/client.js';
import { contentsOf } from './support/contents.js';
import { RELEASED, savedRows, storeAs } from './support/formats.js';
import { emptyTarget, newFolder, refusalOf, succeed } from './support/operator.js';
import { PASSWORD, PDF } from './support/people.js';
import { signInAs } from './support/sign-in.js';
import { CLUSTER_URL } from './support/storage.js';
import { playStory } from './support/story.js';

const POSTCODES = Number(process.env.BACKUP_POSTCODES ?? 12_000);
const SQLITE = null;

test('a backup restores every row and upload into either engine, and people carry on', async (t) => {
  const agency = await startAgency(t);
  const { teacher, held } = await playStory(agency);
  const run = await agency.job({
    subject: 'English',
    date: agency.day(2),
    dates: [agency.day(2), agency.day(3)],
    plan_from: held.id,
  });
  await agency.act(run, 'book', { user_id: (await agency.teacher({ days: {} })).id });
  await sql`
    with recursive counted (n) as (select 1 union all select n + 1 from counted where n < ${sql.lit(POSTCODES)})
    insert into postcodes (generation, postcode, lat, lng)
    select 1, 'P' || n, 50 + n / 7000003.0, -n / 3000001.0 from counted`.execute(agency.ctx.db);
  await agency.worker.catchUp();
  const original = await contentsOf(agency.ctx);
  const sessions = original.tables.sessions.map((row) => row.replace('"in_doubt":0', '"in_doubt":1'));
  const dir = await newFolder(t);
  assert.match(await succeed(['backup', dir], agency.env), /3 accounts, 6 jobs, 4 uploads/);
  assert.deepEqual(await readdir(dir), ['backup.sqlite', 'uploads']);

  for (const clusterUrl of CLUSTER_URL ? [CLUSTER_URL, SQLITE] : [SQLITE]) {
    const target = await emptyTarget(t, clusterUrl);
    // A server that was only started has written this, and it does not count as data.
    await target.read(firstCoordinatorLink);
    await succeed(['restore', dir], target.env);
    assert.deepEqual(await target.read(contentsOf), { ...original, tables: { ...original.tables, sessions } });

    const server = await serve(readConfig({ ...target.env, PORT: '0' }), { clock: () => Date.parse(agency.ctx.now()) });
    try {
      const back = await signInAs(server.url, { email: teacher.email, password: PASSWORD });
      assert.deepEqual(await back.get(`/jobs/${held.id}/lesson-plan`), PDF);
      assert.deepEqual(await apiClient(server.url, agency.coordinator.token).get(`/jobs/${run.id}/lesson-plan`), PDF);
      const [offered] = await back.list('/jobs/matched');
      assert.equal((await back.post(`/jobs/${offered.id}/accept`)).state, 'yours');
    } finally {
      await server.close();
    }
  }
});

test('a backup taken while jobs and files come and go is whole', async (t) => {
  const agency = await startAgency(t);
  await agency.teacher();
  let busy = true;
  async function churn() {
    const job = await agency.job();
    while (busy) {
      await agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(PDF));
      await agency.job();
    }
  }
  const churning = Promise.all([churn(), churn(), churn()]);
  const dirs = [await newFolder(t), await newFolder(t)];
  await Promise.all(dirs.map((dir) => succeed(['backup', dir], agency.env))).finally(() => (busy = false));
  await churning;

  for (const dir of dirs) {
    const target = await emptyTarget(t);
    await succeed(['restore', dir], target.env);
    const { tables, uploads } = await target.read(contentsOf);
    const named = (await target.read(uploadsInUse)).sort();
    assert.deepEqual([Object.keys(uploads), await readdir(path.join(dir, 'uploads'))], [named, named]);
    assert.deepEqual(Object.values(uploads), Array(4).fill(PDF.toString('latin1')));
    assert.equal(tables.notifications.filter((row) => row.includes('"match"')).length, tables.jobs.length);
  }
});

test('neither command overwrites anything, and a backup that is not whole says so', async (t) => {
  const agency = await startAgency(t);
  await agency.applicant();
  const [dir, other, target] = [await newFolder(t), await newFolder(t), await emptyTarget(t)];
  await succeed(['backup', dir], agency.env);
  await agency.job();
  const before = await contentsOf(agency.ctx);

  const refusals = await Promise.all([
    refusalOf(['backup', dir], agency.env),
    refusalOf(['restore', dir], agency.env),
    refusalOf(['restore', other], target.env),
    refusalOf(['backup', other], { DATA_DIR: other }),
  ]);
  [/is not empty/, /already holds data/, /not a finished backup/, /^DATA_DIR: There is no database/].forEach(
    (expected, index) => assert.match(refusals[index], expected),
  );
  assert.deepEqual(await contentsOf(agency.ctx), before);

  const [lost] = Object.keys(before.uploads);
  await rm(path.join(agency.ctx.uploadsDir, lost));
  assert.match(await refusalOf(['backup', other], agency.env), new RegExp(`missing.*${lost}`));

  const file = path.join(dir, 'backup.sqlite');
  const bytes = await readFile(file);
  await truncate(file, bytes.length / 2);
  assert.match(await refusalOf(['restore', dir], target.env), /is damaged/);

  await writeFile(file, bytes);
  new Database(file).exec(`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00.000Z')`).close();
  assert.match(await refusalOf(['restore', dir], target.env), /newer release/);
  assert.deepEqual((await target.read(contentsOf)).tables.users, []);
});

test('no command migrates an older release’s database, and its backup is one that the older release can restore', async (t) => {
  const [{ env }, dir] = [await emptyTarget(t), await newFolder(t)];
  await storeAs(env);
  const asItIs = (work) => withContext({ ...readConfig(env), keepFormat: true }, work);
  await asItIs(async (ctx) => {
    for (const name of await uploadsInUse(ctx)) await writeFile(path.join(ctx.uploadsDir, name), PDF);
  });

  await succeed(['backup', dir], env);
  assert.match(await refusalOf(['add-coordinator', 'new@sample.example'], env), /from an older release/);
  assert.match(await refusalOf(['restore', dir], env), /already holds data/);
  assert.equal(await asItIs(({ engine }) => engine.format), '0001-tables');

  const backup = new Database(path.join(dir, 'backup.sqlite'), { readonly: true });
  t.after(() => backup.close());
  assert.deepEqual(backup.prepare('select name from kysely_migration').pluck().all(), ['0001-tables']);
  for (const table of new Set(savedRows().map(([name]) => name))) {
    const saved = savedRows().filter(([name]) => name === table);
    assert.equal(backup.prepare(`select count(*) from ${table}`).pluck().get(), saved.length, table);
  }
  await succeed(['restore', dir], (await emptyTarget(t)).env);
});

test('the saved sample of the last release, which has a row in every table, survives a backup and a restore', async (t) => {
  const [source, target, dir] = [await emptyTarget(t), await emptyTarget(t), await newFolder(t)];
  await storeAs(source.env, RELEASED.at(-1));
  const { sessions, ...original } = (await source.read(contentsOf)).tables;
  for (const name of await source.read(uploadsInUse))
    await writeFile(path.join(source.env.DATA_DIR, 'uploads', name), PDF);
  await succeed(['backup', dir], source.env);
  await succeed(['restore', dir], target.env);
  const { sessions: doubted, ...restored } = (await target.read(contentsOf)).tables;
  assert.equal(doubted.length, sessions.length);
  assert.deepEqual(restored, original);
});

test('a backup keeps a pause by a newer colleague, and a lesson plan that no job has yet', async (t) => {
  const agency = await startAgency(t);
  const [teacher, colleague] = [await agency.teacher(), await agency.account('coordinator')];
  await colleague.put(`/coordinator/teachers/${teacher.id}/paused`);
  await colleague.post('/coordinator/lesson-plans', multipart(PDF));
  const [dir, target] = [await newFolder(t), await emptyTarget(t)];
  await succeed(['backup', dir], agency.env);
  await succeed(['restore', dir], target.env);
  const [original, restored] = [await contentsOf(agency.ctx), await target.read(contentsOf)];
  assert.deepEqual([restored.tables.users, restored.uploads], [original.tables.users, original.uploads]);
});
