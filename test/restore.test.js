import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../server/config.js';
import { withContext } from '../server/context.js';
import { sqliteFileIn } from '../server/db/index.js';
import { channelsOf } from '../server/push/channels.js';
import { apiClient, multipart } from './support/client.js';
import { contentsOf } from './support/contents.js';
import { deploy } from './support/deployment.js';
import { emptyTarget, newFolder, refusalOf, succeed } from './support/operator.js';
import { PDF } from './support/people.js';
import { spawnServer } from './support/processes.js';
import { refresh } from './support/sign-in.js';
import { CLUSTER_URL } from './support/storage.js';

const SQLITE_ONLY = { skip: CLUSTER_URL && 'this is about SQLite’s file' };

const asideIn = (output) => /What was there before is in (.+)/.exec(output)[1];
const jobIds = async ({ coordinator }) => (await coordinator.list('/coordinator/jobs')).map((job) => job.id).sort();

async function backedUp(t, agency) {
  const dir = await newFolder(t);
  await succeed(['backup', dir], agency.env);
  return dir;
}

const crash = ({ servers }) => servers[0].stop('SIGKILL');

/** Renews a person's tokens and uses them, as an open app does, which spends the old ones. */
async function renew(url, { tokens }) {
  const { body } = await refresh(url, tokens);
  await apiClient(url, body.access_token).get('/me');
  return body;
}

test('--replace waits for the server to stop, goes back to the backup, and can itself be undone', async (t) => {
  const agency = await deploy(t);
  const early = await agency.job();
  const dir = await backedUp(t, agency);
  const late = await agency.job();
  await agency.coordinator.post(`/coordinator/jobs/${late.id}/lesson-plan`, multipart(PDF));

  const before = await contentsOf(agency.ctx);
  assert.match(await refusalOf(['restore', '--replace', dir], agency.env), /already running.*Nothing was restored/);
  await crash(agency);
  assert.match(await refusalOf(['restore', dir], agency.env), /already holds data.*--replace/);
  assert.deepEqual(await contentsOf(agency.ctx), before);

  const aside = asideIn(await succeed(['restore', '--replace', dir], agency.env));
  await agency.restart();
  assert.deepEqual([await jobIds(agency), await readdir(agency.ctx.uploadsDir)], [[early.id], []]);

  await crash(agency);
  await succeed(['restore', '--replace', aside], agency.env);
  await agency.restart();
  assert.deepEqual(await jobIds(agency), [early.id, late.id]);
  assert.deepEqual(await agency.coordinator.get(`/jobs/${late.id}/lesson-plan`), PDF);
});

test('--replace keeps the sign-ins renewed or begun since the backup, and not those ended', async (t) => {
  const agency = await deploy(t);
  const [teacher, leaver] = [await agency.teacher(), await agency.account()];
  const dir = await backedUp(t, agency);
  const [renewed, begun, newcomer] = [
    await renew(agency.url, teacher),
    await agency.signInAgain(teacher),
    await agency.account(),
  ];
  await begun.post('/me/push', { device_id: 'new-phone', platform: 'android' });
  await agency.ctx.db.deleteFrom('sessions').where('user_id', '=', leaver.id).execute();

  await crash(agency);
  assert.match(await succeed(['restore', '--replace', dir], agency.env), /Kept 3 sign-ins/);
  await agency.restart();
  const channels = await withContext(readConfig(agency.env), (ctx) => channelsOf(ctx, [teacher.id]));
  assert.deepEqual(channels.get(teacher.id).platforms, ['android']);

  const statuses = [];
  for (const tokens of [teacher.tokens, leaver.tokens, newcomer.tokens, renewed, begun.tokens]) {
    statuses.push((await refresh(agency.url, tokens)).status);
  }
  assert.deepEqual(statuses, [400, 400, 400, 200, 200]);
});

test('from a backup alone, restore says who must sign in again, and their phones no longer count', async (t) => {
  const agency = await deploy(t);
  const [busy, idle] = [await agency.teacher(), await agency.teacher()];
  for (const person of [busy, idle]) await person.post('/me/push', { device_id: person.id, platform: 'ios' });
  const dir = await backedUp(t, agency);
  const renewed = await renew(agency.url, busy);

  const target = await emptyTarget(t);
  assert.match(await succeed(['restore', dir], target.env), /used the app since the backup must sign in again/);
  const server = await spawnServer(target.env);
  try {
    const replies = [await refresh(server.url, renewed), await refresh(server.url, idle.tokens)];
    assert.deepEqual([replies[0].status, replies[1].status], [400, 200]);
  } finally {
    await server.stop();
  }
  const channels = await target.read((ctx) => channelsOf(ctx, [busy.id, idle.id]));
  assert.deepEqual([channels.get(busy.id).platforms, channels.get(idle.id).platforms], [[], ['ios']]);
});

test('a damaged backup replaces nothing', async (t) => {
  const agency = await deploy(t);
  const dir = await backedUp(t, agency);
  const job = await agency.job();
  await crash(agency);
  const file = path.join(dir, 'backup.sqlite');
  await writeFile(file, (await readFile(file)).fill(7, 40_960, 81_920));

  assert.match(await refusalOf(['restore', '--replace', dir], agency.env), /backup.sqlite is damaged/);
  await agency.restart();
  assert.deepEqual(await jobIds(agency), [job.id]);
});

test('a damaged database is set aside as it is', SQLITE_ONLY, async (t) => {
  const dir = await backedUp(t, await deploy(t));
  const target = await emptyTarget(t);
  const wreck = 'Not a database. '.repeat(500);
  await writeFile(sqliteFileIn(target.env.DATA_DIR), wreck);

  assert.match(await refusalOf(['restore', dir], target.env), /The database in .* is damaged.*--replace/);
  const aside = asideIn(await succeed(['restore', '--replace', dir], target.env));
  assert.equal(await readFile(path.join(aside, 'backup.sqlite'), 'utf8'), wreck);
  assert.equal((await target.read(contentsOf)).tables.users.length, 1);
});

for (const [loss, lose] of Object.entries({
  file: (dataDir) => Promise.all(['', '-wal', '-shm'].map((end) => rm(sqliteFileIn(dataDir) + end))),
  folder: (dataDir) => rm(dataDir, { recursive: true }),
})) {
  test(
    `a server whose ${loss} has gone acknowledges no write, even once a backup is in its place`,
    SQLITE_ONLY,
    async (t) => {
      const agency = await deploy(t);
      const [teacher, job] = [await agency.teacher(), await agency.job()];
      const dir = await backedUp(t, agency);
      async function statuses() {
        const replies = [
          await agency.stranger.send('GET', '/health'),
          await agency.coordinator.send('POST', '/coordinator/jobs', agency.jobForm()),
          await teacher.accept(job),
        ];
        return replies.map((reply) => reply.status);
      }
      await lose(agency.env.DATA_DIR);
      assert.deepEqual(await statuses(), [503, 503, 503]);

      // The lock goes with the folder.
      if (loss === 'folder') await succeed(['restore', dir], agency.env);
      else assert.match(await refusalOf(['restore', dir], agency.env), /already running/);
      assert.deepEqual(await statuses(), [503, 503, 503]);

      await agency.servers[0].stop();
      if (loss === 'file') await succeed(['restore', dir], agency.env);
      await agency.restart();
      assert.deepEqual(await statuses(), [200, 201, 200]);
    },
  );
}
