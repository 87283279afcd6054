import { statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const BATCH_ROWS = 50;

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
];

// A transaction that reads and then writes fails at once if another process wrote in between, unless it takes the
// write lock as it begins. That one lock also stands in for PostgreSQL's row and advisory locks.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Returns a function that throws once the database or its log is no longer the file that was opened. */
function watchFiles(file) {
  const identity = () => [file, `${file}-wal`].map((name) => statSync(name, { throwIfNoEntry: false })?.ino).join();
  const opened = identity();
  return () => {
    if (identity() === opened) return;
    throw Object.assign(new Error(`${file} was removed or replaced while in use`), { code: 'DATABASE_GONE' });
  };
}

export function openSqlite(file) {
  const handle = new Database(file, { timeout: 10_000 });
  for (const pragma of PRAGMAS) handle.pragma(pragma);
  // The first read makes the log.
  handle.pragma('schema_version');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => handle.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => handle.close() };
  const dialect = Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
  const db = new Kysely({ dialect });

  const transaction = {
    async lockRow() {},
    async lockRows() {},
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
    urgentDb: db,
    confirmStored: watchFiles(file),
    anyOf: (values) => sql`in (select value from json_each(${JSON.stringify(values)}))`,
    keyedTable: 'without rowid',
    within: () => transaction,
    async broadcast() {},
    async listen() {},
    lostRace: () => false,
    // It measures the tables that never were, or have grown or shrunk tenfold, from a sample of each index.
    refreshStatistics: () => sql`pragma optimize = 0x10012`.execute(db),
    async noteBulkLoad() {},
    close: () => db.destroy(),
  };
}
