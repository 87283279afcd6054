import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { countOf } from '../../rules/wording.js';
import { withContext } from '../context.js';
import { sqliteFileIn } from '../db/index.js';
import { OperatorError } from '../errors.js';

// From either engine, a backup is a folder with one SQLite file and the uploads that it refers to. The file gets its
// name last, so a backup that was cut short cannot be restored. Data that a restore sets aside has the same form.

export const databaseIn = (dir) => path.join(dir, 'backup.sqlite');
export const uploadsIn = (dir) => path.join(dir, 'uploads');

/** After a crash, SQLite's last commits are only in the log beside its file. */
async function carryDatabase(carry, from, to) {
  for (const suffix of ['-wal', '']) if (existsSync(from + suffix)) await carry(from + suffix, to + suffix);
}

export async function inScratchFolder(parent, work) {
  const dataDir = await mkdtemp(path.join(parent, 'unfinished-'));
  return work(dataDir).finally(() => rm(dataDir, { recursive: true, force: true }));
}

export async function makeEmptyFolder(dir) {
  await mkdir(dir, { recursive: true });
  if ((await readdir(dir)).length) throw new OperatorError(`${dir} is not empty. Name a new folder for each backup`);
}

/** Moves the uploads and the closed database of `dataDir` into `dir`. The database takes the name `file`. */
export async function moveData(dataDir, dir, file = databaseIn(dir)) {
  if (existsSync(uploadsIn(dataDir))) await rename(uploadsIn(dataDir), uploadsIn(dir));
  await carryDatabase(rename, sqliteFileIn(dataDir), file);
  await rm(`${sqliteFileIn(dataDir)}-shm`, { force: true });
}

async function copyPrivately(from, to) {
  await copyFile(from, to);
  await chmod(to, 0o600);
}

/** Opening a database from an older release migrates it, so `work` is given a copy, made under `parent`. */
export const withCopyOf = (file, parent, work) =>
  inScratchFolder(parent, async (dataDir) => {
    await carryDatabase(copyPrivately, file, sqliteFileIn(dataDir));
    return withContext({ dataDir }, work);
  });

export function report(done, { counts, files, missing }) {
  const totals = [
    countOf(counts.users, 'account'),
    countOf(counts.jobs, 'job'),
    countOf(files - missing.length, 'upload'),
  ];
  console.log(`${done}: ${totals.join(', ')}`);
  if (!missing.length) return;
  console.error(`These uploads were missing, and are left out: ${missing.join(', ')}`);
  process.exitCode = 1;
}
