import { hash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openEngine, sqliteFileIn } from '../../server/db/index.js';
import { FORMATS } from '../../server/db/migrate.js';

/** Set while the suite runs on PostgreSQL: the address of a throwaway cluster. */
export const CLUSTER_URL = process.env.TEST_POSTGRES_URL;

const urlOf = (clusterUrl, name) => Object.assign(new URL(clusterUrl), { pathname: name }).href;

async function onCluster(clusterUrl, work) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await work(client).finally(() => client.end());
}

/** An empty folder and database, as the settings that name them, with the function that removes them. */
export async function emptyStorage(clusterUrl = CLUSTER_URL, template = 'template1') {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'supply-test-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (clusterUrl) {
    await onCluster(clusterUrl, (client) => client.query(`create database ${name} template ${template}`));
    env.DATABASE_URL = urlOf(clusterUrl, name);
  }
  async function remove() {
    await rm(env.DATA_DIR, { recursive: true, force: true });
    if (clusterUrl) await onCluster(clusterUrl, (client) => client.query(`drop database ${name} with (force)`));
  }
  return { env, remove };
}

// The migrations run once, into a template that is named after their text, and each test gets a copy of that.

const sourceOf = (format) => readFileSync(new URL(`../../server/db/migrations/${format}.js`, import.meta.url));
const TEMPLATE = `migrated_${hash('sha1', FORMATS.map(sourceOf).join())}`;
const CACHE = fileURLToPath(new URL('../../node_modules/.cache/databases', import.meta.url));
const TEMPLATE_FILE = path.join(CACHE, TEMPLATE);

const migrate = async (config) => (await openEngine(config)).close();

async function makeSqliteTemplate() {
  if (existsSync(TEMPLATE_FILE)) return;
  await mkdir(CACHE, { recursive: true });
  const dataDir = await mkdtemp(TEMPLATE_FILE);
  await migrate({ dataDir });
  await rename(sqliteFileIn(dataDir), TEMPLATE_FILE);
  await rm(dataDir, { recursive: true });
}

const makePostgresTemplate = () =>
  onCluster(CLUSTER_URL, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE]);
    if ((await client.query('select 1 from pg_database where datname = $1', [TEMPLATE])).rowCount) return;
    const unfinished = `${TEMPLATE}_new`;
    await client.query(`drop database if exists ${unfinished}`);
    await client.query(`create database ${unfinished}`);
    await migrate({ databaseUrl: urlOf(CLUSTER_URL, unfinished) });
    await client.query(`alter database ${unfinished} rename to ${TEMPLATE}`);
  });

let template;

/** The same, with today's tables already there. */
export async function migratedStorage() {
  await (template ??= CLUSTER_URL ? makePostgresTemplate() : makeSqliteTemplate());
  const storage = await emptyStorage(CLUSTER_URL, TEMPLATE);
  if (!CLUSTER_URL) await copyFile(TEMPLATE_FILE, sqliteFileIn(storage.env.DATA_DIR));
  return storage;
}
