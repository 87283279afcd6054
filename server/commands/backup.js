import { chmod, copyFile, mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { countOf } from '../../rules/wording.js';
import { OperatorError, wrongSetting } from '../errors.js';
import { withContext } from '../context.js';
import { copyTables, inSnapshot, tablesOf } from '../db/copy.js';
import { sqliteFileIn } from '../db/index.js';
import { first } from '../db/queries.js';
import { copyUploads, uploadsInUse } from '../files/copy.js';
import { removeUploads } from '../files/uploads.js';

// From either engine, a backup is a folder with one SQLite file and the uploads that it refers to. The file gets its
// name last, so a backup that was cut short cannot be restored.

const DATABASE = 'backup.sqlite';
const UPLOADS = 'uploads';

/** What a server writes before anyone has an account. */
const DISPOSABLE = ['password_links', 'attempts'];

const sizeOf = (file) =>
  stat(file).then(
    ({ size }) => size,
    () => 0,
  );

async function inScratchFolder(parent, work) {
  const dataDir = await mkdtemp(path.join(parent, 'unfinished-'));
  return work(dataDir).finally(() => rm(dataDir, { recursive: true, force: true }));
}

function report(done, { counts, files, missing }) {
  const totals = [
    countOf(counts.users, 'account'),
    countOf(counts.jobs, 'job'),
    countOf(files - missing.length, 'upload'),
  ];
  console.log(`${done}: ${totals.join(', ')}`);
  if (missing.length) throw new OperatorError(`These uploads were missing, and are left out: ${missing.join(', ')}`);
}

/**
 * A file is written before its row and removed after it. So one that a snapshot names can be gone only if its row has
 * gone since, which a newer snapshot shows, or if it is lost, which shows as it going missing twice.
 */
async function copySnapshot(live, backup) {
  const tables = await tablesOf(backup);
  const [copied, missed] = [new Set(), new Set()];

  async function attempt(snapshot) {
    const names = new Set(await uploadsInUse(snapshot));
    const wanted = [...names].filter((name) => !copied.has(name));
    const missing = await copyUploads(wanted, live.uploadsDir, backup.uploadsDir);
    const settled = missing.every((name) => missed.has(name));
    for (const name of wanted) (missing.includes(name) ? missed : copied).add(name);
    if (!settled) return undefined;

    await removeUploads(
      backup,
      [...copied].filter((name) => !names.has(name)),
    );
    return { counts: await backup.write((tx) => copyTables(tables, snapshot, tx)), files: names.size, missing };
  }

  let result;
  while (!result) result = await inSnapshot(live.engine, attempt);
  return result;
}

export async function backupCommand(config, dir) {
  if (!config.databaseUrl && !(await sizeOf(sqliteFileIn(config.dataDir)))) {
    throw wrongSetting('DATA_DIR', `There is no database in ${config.dataDir}, and DATABASE_URL is not set`);
  }
  await mkdir(dir, { recursive: true });
  if ((await readdir(dir)).length) throw new OperatorError(`${dir} is not empty. Name a new folder for each backup`);

  const result = await inScratchFolder(dir, async (dataDir) => {
    const copied = await withContext(config, (live) =>
      withContext({ dataDir }, (backup) => copySnapshot(live, backup)),
    );
    await rename(path.join(dataDir, UPLOADS), path.join(dir, UPLOADS));
    await rename(sqliteFileIn(dataDir), path.join(dir, DATABASE));
    return copied;
  });
  report(`Backed up to ${dir}`, result);
}

async function makeRoom(tx, tables) {
  for (const { name } of tables) {
    if (DISPOSABLE.includes(name)) await tx.db.deleteFrom(name).execute();
    else if (await first(tx, sql`select 1 from ${sql.table(name)} limit 1`)) {
      throw new OperatorError(`This database already holds data (${name}). Restore only fills an empty one`);
    }
  }
}

async function load(backup, live, uploadsDir) {
  const [tables, names] = [await tablesOf(backup), await uploadsInUse(backup)];
  return live.write(async (tx) => {
    await makeRoom(tx, tables);
    const counts = await copyTables(tables, backup, tx);
    return { counts, files: names.length, missing: await copyUploads(names, uploadsDir, live.uploadsDir) };
  });
}

export async function restoreCommand(config, dir) {
  const file = path.join(dir, DATABASE);
  if (!(await sizeOf(file))) throw new OperatorError(`${dir} is not a finished backup: it has no ${DATABASE}`);

  // Opening a backup from an older release migrates it, so a copy is opened.
  const result = await withContext(config, (live) =>
    inScratchFolder(config.dataDir, async (dataDir) => {
      await copyFile(file, sqliteFileIn(dataDir));
      await chmod(sqliteFileIn(dataDir), 0o600);
      return withContext({ dataDir }, (backup) => load(backup, live, path.join(dir, UPLOADS))).catch((error) => {
        const damaged = /^SQLITE_(NOTADB|CORRUPT)/.test((error.cause ?? error).code);
        throw damaged ? new OperatorError(`${file} is damaged. Nothing was restored`) : error;
      });
    }),
  );
  report(`Restored ${dir}`, result);
}
