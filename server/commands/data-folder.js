import { existsSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { withContext } from '../context.js';
import { sqliteFileIn } from '../db/index.js';
import { FORMATS } from '../db/migrate.js';
import { OperatorError, wrongSetting } from '../errors.js';

// A mistyped DATA_DIR, the wrong user and a second server all look like success, unless a command checks for them.

const statOf = (file) => (existsSync(file) ? statSync(file) : undefined);

export const hasContent = (file) => statOf(file)?.size > 0;
const hasSqliteFile = ({ dataDir }) => hasContent(sqliteFileIn(dataDir));

export function refuseIfNoDatabase(config) {
  if (config.databaseUrl || hasSqliteFile(config)) return;
  throw wrongSetting('DATA_DIR', `There is no database in ${config.dataDir}, and DATABASE_URL is not set`);
}

/** Where the data is. Ask before opening it, since that creates it. */
export function describeData(config) {
  const { dataDir, databaseUrl } = config;
  const [isNew, created] = databaseUrl ? [!existsSync(dataDir), 'folder'] : [!hasSqliteFile(config), 'database'];
  const place = `Data is in ${dataDir}${databaseUrl ? ' and in PostgreSQL' : ''}`;
  return isNew ? `${place}. Created a new ${created} there: if the agency already has one, check DATA_DIR` : place;
}

/**
 * Runs `work(ctx)`, having said which data it is for. That goes to standard error, to leave the result alone. An older
 * release may still be serving the database, so it is not migrated.
 */
export function withDataAsItIs(config, work) {
  const description = describeData(config);
  return withContext({ ...config, keepFormat: true }, (ctx) => {
    console.error(description);
    return work(ctx);
  });
}

/** The same, for work that needs this release's tables. */
export const withData = (config, work) =>
  withDataAsItIs(config, (ctx) => {
    if (ctx.engine.format === FORMATS.at(-1)) return work(ctx);
    throw new OperatorError(
      'This database is from an older release. Take a backup and start this release’s server, which upgrades it. Then run this again',
    );
  });

/** Files are written for their owner alone, so the server could not read another user's. It made `uploads` itself. */
export function refuseIfAnotherUser({ dataDir }) {
  const owner = statOf(path.join(dataDir, 'uploads'))?.uid;
  if (owner === undefined || !process.geteuid || owner === process.geteuid()) return;
  throw wrongSetting(
    'DATA_DIR',
    `${dataDir} belongs to user ${owner}, who could not read what this writes. Run this as that user`,
  );
}

/**
 * Runs `work` while holding the data folder, alone unless `shared`. The lock is SQLite's own, on an empty file, so the
 * system frees it however this process ends. `advice` is for an operator who finds it taken.
 */
export async function withLock(config, { shared, advice }, work) {
  let lock;
  try {
    mkdirSync(config.dataDir, { recursive: true });
    lock = new Database(path.join(config.dataDir, 'server.lock'), { timeout: 0 });
    lock.pragma('journal_mode = memory');
    lock.exec(shared ? 'begin; select * from sqlite_schema' : 'begin exclusive');
  } catch (error) {
    lock?.close();
    const reason =
      error.code === 'SQLITE_BUSY'
        ? `A server or a restore is already running on ${config.dataDir}. ${advice}`
        : `Must be a folder that this user can write to (${error.message})`;
    throw wrongSetting('DATA_DIR', reason, error);
  }
  return work().finally(() => lock.close());
}
