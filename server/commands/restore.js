import path from 'node:path';
import { sql } from 'kysely';
import { countOf } from '../../rules/wording.js';
import { doubtSignIns } from '../accounts/sessions.js';
import { withContext } from '../context.js';
import { copyTables, emptyTables, tablesOf } from '../db/copy.js';
import { isDamaged } from '../db/faults.js';
import { sqliteFileIn } from '../db/index.js';
import { first } from '../db/queries.js';
import { OperatorError } from '../errors.js';
import { copyUploads, uploadsInUse } from '../files/copy.js';
import { removeUploads } from '../files/uploads.js';
import { writeBackup } from './backup.js';
import {
  databaseIn,
  inScratchFolder,
  makeEmptyFolder,
  moveData,
  report,
  uploadsIn,
  withCopyOf,
} from './backup-folder.js';
import { describeData, hasContent, refuseIfAnotherUser, withLock } from './data-folder.js';
import { keepSignIns, readSignIns } from './sign-ins.js';

/** All else hangs from these, or is what a server writes before anyone has an account. */
const DATA = ['users', 'schools', 'postcodes'];

async function refuseIfInUse(tx) {
  for (const table of DATA) {
    if (!(await first(tx, sql`select 1 from ${sql.table(table)} limit 1`))) continue;
    throw new OperatorError(
      `This database already holds data (${table}). To set it aside and go back to the backup, add --replace`,
    );
  }
}

/** Makes the database hold what the backup does, and `signIns` if there are any. */
async function load(tx, { backup, dir }, signIns) {
  const [tables, names] = [await tablesOf(backup), await uploadsInUse(backup)];
  await emptyTables(tables, tx);
  const counts = await copyTables(tables, backup, tx);
  await doubtSignIns(tx);
  const kept = signIns ? await keepSignIns(tx, signIns) : 0;
  return { counts, kept, files: names.length, missing: await copyUploads(names, uploadsIn(dir), tx.uploadsDir) };
}

async function fillEmpty(config, source) {
  // A refusal must not have migrated an older release's data.
  await withContext({ ...config, keepFormat: true }, refuseIfInUse);
  return withContext(config, (live) =>
    live.write(async (tx) => {
      await refuseIfInUse(tx);
      return load(tx, source);
    }),
  );
}

/** The old files are moved as they are, since they may be damaged or a newer release's, once the new ones are whole. */
const replaceSqlite = ({ dataDir }, source, aside) =>
  inScratchFolder(dataDir, async (scratch) => {
    const file = sqliteFileIn(dataDir);
    const signIns = await withCopyOf(file, dataDir, readSignIns).catch(() => undefined);
    const result = await withContext({ dataDir: scratch }, (fresh) => fresh.write((tx) => load(tx, source, signIns)));
    await makeEmptyFolder(aside);
    await moveData(dataDir, aside);
    await moveData(scratch, dataDir, file);
    return result;
  });

const replacePostgres = (config, source, aside) =>
  withContext(config, async (live) => {
    await writeBackup(live, aside);
    const [signIns, before] = [await readSignIns(live), await uploadsInUse(live)];
    const result = await live.write((tx) => load(tx, source, signIns));
    const inUse = new Set(await uploadsInUse(live));
    const unused = before.filter((name) => !inUse.has(name));
    await removeUploads(live, unused);
    return result;
  });

const ifDamaged = (message) => (error) => {
  throw isDamaged(error.cause ?? error) ? new OperatorError(message) : error;
};

function restore(config, dir, aside) {
  const replace = config.databaseUrl ? replacePostgres : replaceSqlite;
  const damaged = `${databaseIn(dir)} is damaged. Nothing was restored`;
  return withCopyOf(databaseIn(dir), config.dataDir, async (backup) => {
    if ((await first(backup, sql`pragma quick_check(1)`)).quick_check !== 'ok') throw new OperatorError(damaged);
    if (aside) return replace(config, { backup, dir }, aside);
    return fillEmpty(config, { backup, dir }).catch(
      ifDamaged(`The database in ${config.dataDir} is damaged. To set it aside, add --replace`),
    );
  }).catch(ifDamaged(damaged));
}

export async function restoreCommand(config, dir, { replace }) {
  if (!hasContent(databaseIn(dir))) throw new OperatorError(`${dir} is not a finished backup: it has no backup.sqlite`);
  refuseIfAnotherUser(config);
  const aside = replace && path.join(config.dataDir, `replaced-${new Date().toISOString().replaceAll(':', '-')}`);
  const result = await withLock(config, { advice: 'Stop it first. Nothing was restored' }, () =>
    restore(config, dir, aside),
  );

  report(`Restored ${dir}`, result);
  console.log(describeData(config));
  if (aside) console.log(`What was there before is in ${aside}`);
  if (result.kept) console.log(`Kept ${countOf(result.kept, 'sign-in')} from it`);
  console.log(
    `Anyone ${result.kept ? 'else ' : ''}who has used the app since the backup must sign in again, and gets no alerts in it until then. ` +
      'Coordinators can see who on each teacher’s page. Passwords are as they were at the backup',
  );
}
