import { sql } from 'kysely';
import { OperatorError } from '../errors.js';

// A server of an older release would go on writing rows of its own format into upgraded tables.

const inUse = () =>
  new OperatorError(
    'This database needs upgrading, but an older server or another program is still using it. Stop that first. Nothing was changed',
  );

const WAIT_MS = 1000;

/** In WAL mode, every open connection holds a shared lock on the file, so nobody else can take it exclusively. */
async function sqlite(db, upgrade) {
  const run = async (text) => (await sql.raw(text).execute(db)).rows[0];
  const { timeout } = await run('pragma busy_timeout');
  await run(`pragma busy_timeout = ${WAIT_MS}`);
  await run('pragma locking_mode = exclusive');
  try {
    return await upgrade();
  } catch (error) {
    throw error.code === 'SQLITE_BUSY' ? inUse() : error;
  } finally {
    await run(`pragma busy_timeout = ${timeout}`);
    await run('pragma locking_mode = normal');
    // The lock goes at the next read.
    await run('pragma schema_version');
  }
}

/**
 * Each release's server keeps one connection of this name open. That is asked inside the upgrade's transaction, since
 * before it the other server may be one of this release that has just finished upgrading. Writes begin by reading the
 * format, so the table's lock holds back those of a server that could not be seen.
 */
const postgres = (_db, upgrade) =>
  upgrade(async (trx) => {
    const { rows } = await sql`select 1 from pg_stat_activity
      where datname = current_database() and application_name = 'supply-teacher-jobs events'`.execute(trx);
    if (rows.length) throw inUse();
    await sql`lock table kysely_migration`.execute(trx);
  });

/** Runs `upgrade(confirmAlone)` unless a server has the database open. Any `confirmAlone` is for its transaction. */
export const whileAlone = ({ name, db }, upgrade) => ({ sqlite, postgres })[name](db, upgrade);
