import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { fixStatistics } from './sqlite-statistics.js';
import { createUpkeep } from './sqlite-upkeep.js';

const BATCH_ROWS = 50;

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
  // Upkeep checkpoints well before this, unless commits come without a lull.
  'wal_autocheckpoint = 4000',
];

// A transaction that reads and then writes fails at once if another process wrote in between, unless it takes the
// write lock as it begins. That one lock also stands in for PostgreSQL's row and advisory locks.
class ImmediateDriver extends SqliteDriver {
  constructor(database, afterCommit) {
    super({ database });
    this.afterCommit = afterCommit;
  }

  async commitTransaction(connection) {
    await super.commitTransaction(connection);
    this.afterCommit();
  }

  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function openSqlite(file) {
  const handle = new Database(file, { timeout: 10_000 });
  for (const pragma of PRAGMAS) handle.pragma(pragma);

  const statements = new LRUCache({ max: 500, memoMethod: (text) => handle.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => handle.close() };
  const dialect = Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver(database, () => upkeep.schedule()),
    createAdapter: () => new TransactionalAdapter(),
  });
  const db = new Kysely({ dialect });
  const upkeep = createUpkeep(db);

  const transaction = {
    async lockRow() {},
    async lockMatching() {},
    async insertMany(table, rows, onConflict = '') {
      if (!rows.length) return;
      const columns = Object.keys(rows[0]);
      const blanks = `(${columns.map(() => '?')})`;
      const prepareFor = (size) =>
        database.prepare(`insert into ${table} (${columns}) values ${Array(size).fill(blanks)} ${onConflict}`);
      const inserts = {};

      // Many rows to a statement is quicker. Those left over go singly, so that only two statements are prepared.
      for (let done = 0; done < rows.length;) {
        const size = rows.length - done < BATCH_ROWS ? 1 : BATCH_ROWS;
        const values = [];
        for (const row of rows.slice(done, (done += size))) for (const column of columns) values.push(row[column]);
        (inserts[size] ??= prepareFor(size)).run(...values);
      }
    },
  };

  return {
    name: 'sqlite',
    db,
    anyOf: (values) => sql`in (select value from json_each(${JSON.stringify(values)}))`,
    keyedTable: 'without rowid',
    within: () => transaction,
    async broadcast() {},
    async listen() {},
    lostRace: () => false,
    refreshStatistics: () => fixStatistics(db),
    async noteBulkLoad() {},
    async close() {
      await upkeep.stop();
      await db.destroy();
    },
  };
}
