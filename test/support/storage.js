import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Set while the suite runs on PostgreSQL: the address of a throwaway cluster. */
export const CLUSTER_URL = process.env.TEST_POSTGRES_URL;

async function onCluster(clusterUrl, statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty folder and database, as the settings that name them, with the function that removes them. */
export async function emptyStorage(clusterUrl = CLUSTER_URL) {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'supply-test-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (clusterUrl) {
    await onCluster(clusterUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  }
  async function remove() {
    await rm(env.DATA_DIR, { recursive: true, force: true });
    if (clusterUrl) await onCluster(clusterUrl, `drop database ${name} with (force)`);
  }
  return { env, remove };
}
