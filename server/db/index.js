import path from 'node:path';
import { OperatorError, wrongSetting } from '../errors.js';
import { isDiskFull } from './faults.js';
import { migrate } from './migrate.js';

export const sqliteFileIn = (dataDir) => path.join(dataDir, 'database.sqlite');

/**
 * An engine is a Kysely instance, `db`, with the few things that SQLite and PostgreSQL do differently:
 *
 * - `urgentDb`: the same database, over connections of its own where there can be any.
 * - `confirmStored()`: throws if what is written would not outlast this process.
 * - `anyOf(values)`: SQL to put after a text column, true if it is one of any number of values.
 * - `keyedTable`: SQL that ends the definition of a table which is only ever read by key.
 * - `within(trx)`: what a transaction can do besides queries.
 *   - `lockRow(table, id)`, `lockRows(table, where)` and `lockMatching({shared})` hold until it ends.
 *   - `insertMany(table, rows, onConflict?)` takes rows that all have the same keys.
 * - `broadcast(trx, events)` and `listen({onEvent, onGap, onError})`: events between server processes.
 * - `lostRace(error)`: whether running the transaction again may succeed.
 * - `refreshStatistics()` and `noteBulkLoad(table)`, for the planner; and `close()`.
 *
 * Opening migrates to the newest format, or to an older `format`, unless `keepFormat`. The engine's `format` is the result.
 * `onMigration(format)` is called as each step of an upgrade begins.
 */
export async function openEngine({ databaseUrl, dataDir, inMemory, format, keepFormat }, onMigration) {
  let engine;
  try {
    engine = databaseUrl
      ? (await import('./postgres.js')).openPostgres(databaseUrl)
      : (await import('./sqlite.js')).openSqlite(inMemory ? ':memory:' : sqliteFileIn(dataDir));
    return { ...engine, format: await migrate(engine, { format, keepFormat, onMigration }) };
  } catch (error) {
    await engine?.close();
    if (error instanceof OperatorError || isDiskFull(error)) throw error;
    // A refusal from a host with several addresses has a code but no message.
    const reason = `The database could not be opened (${error.message || error.code})`;
    throw wrongSetting(databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', reason, error);
  }
}
