import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { sqliteFileIn } from '../server/db/index.js';
import { deploy } from './support/deployment.js';
import { imported, scratchFile } from './support/geography.js';
import { emptyTarget, newFolder, refusalOf, succeed } from './support/operator.js';
import { runCommand, spawnServer } from './support/processes.js';
import { CLUSTER_URL } from './support/storage.js';

const POSTCODES = 'postcode,lat,lng\nZZ1 1AA,52.5,-1.5\n';

test('one server runs on a SQLite folder, beside backups and imports, and kill -9 frees it', async (t) => {
  const agency = await deploy(t, { clusterUrl: null });
  const refusal = await refusalOf(['serve'], { ...agency.env, PORT: '0' });
  assert.match(refusal, /^DATA_DIR: A server .* is already running on .* need PostgreSQL\n$/);

  await succeed(['backup', await newFolder(t)], agency.env);
  await imported(agency, 'postcodes', await scratchFile(agency, 'a.csv', POSTCODES));
  await agency.job();

  await agency.servers[0].stop('SIGKILL');
  await agency.restart();
  assert.equal((await agency.coordinator.list('/coordinator/jobs')).length, 1);
});

test('a command says which folder it used, and whether it had to create it', async (t) => {
  const file = await scratchFile(await emptyTarget(t), 'a.csv', POSTCODES);
  for (const args of [
    ['add-coordinator', 'desk@agency.example'],
    ['import-postcodes', file],
  ]) {
    const DATA_DIR = await newFolder(t);
    const { stderr } = await runCommand(args, { DATA_DIR });
    assert.ok(stderr.startsWith(`Data is in ${DATA_DIR}. Created a new database there`), stderr);
    assert.equal((await runCommand(['import-postcodes', file], { DATA_DIR })).stderr, `Data is in ${DATA_DIR}\n`);
  }

  const DATA_DIR = await newFolder(t);
  assert.match(await refusalOf(['reset-password', 'desk@agency.example'], { DATA_DIR }), /There is no database in/);
  assert.equal(existsSync(DATA_DIR), false);
});

test('a read-only database is named as that, by the server and by commands', async (t) => {
  const { env, read } = await emptyTarget(t);
  await succeed(['add-coordinator', 'first@agency.example'], env);
  if (CLUSTER_URL) {
    const name = sql.id(new URL(env.DATABASE_URL).pathname.slice(1));
    await read(({ db }) => sql`alter database ${name} set default_transaction_read_only = on`.execute(db));
  } else {
    // Permissions do not bind root. A header that asks for a later SQLite to write the file binds everyone.
    const file = sqliteFileIn(env.DATA_DIR);
    await writeFile(file, (await readFile(file)).fill(3, 18, 19));
  }
  for (const args of [['serve'], ['add-coordinator', 'second@agency.example']]) {
    assert.match(await refusalOf(args, { ...env, PORT: '0' }), /read-?only/);
  }
});

test('start-up says that signing in needs HTTPS, when the address is plain HTTP on another machine', async (t) => {
  const { env } = await emptyTarget(t);
  for (const [PUBLIC_URL, warned] of [
    ['http://192.0.2.7:3000', true],
    ['https://supply.example.org', false],
    ['', false],
  ]) {
    const server = await spawnServer({ ...env, PUBLIC_URL });
    await server.stop();
    assert.equal(server.output().includes('needs HTTPS'), warned, PUBLIC_URL);
  }
});
