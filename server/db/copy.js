import { sql } from 'kysely';
import { all } from './queries.js';

// Copies rows between engines. One side is always a backup, which is SQLite, and so can say what the tables are.

const BATCH_ROWS = 5000;

const BEGIN_SNAPSHOT = { sqlite: sql`begin deferred`, postgres: sql`begin isolation level repeatable read read only` };

/** Runs `work` on the data as it is at its first query. Writers carry on meanwhile. */
export const inSnapshot = (engine, work) =>
  engine.db.connection().execute(async (db) => {
    await BEGIN_SNAPSHOT[engine.name].execute(db);
    try {
      return await work({ db, engine });
    } finally {
      await sql`rollback`.execute(db);
    }
  });

/** Each table and its primary key, every one after those that it refers to. None may refer to itself. */
export async function tablesOf(sqlite) {
  const rows = await all(
    sqlite,
    sql`select t.name, (select group_concat(name order by pk) from pragma_table_info(t.name) where pk > 0) as key,
        (select json_group_array("table") from pragma_foreign_key_list(t.name)) as parents
      from sqlite_schema t where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'`,
  );
  const ordered = new Map();
  function add({ name, key, parents }) {
    for (const parent of JSON.parse(parents)) add(rows.find((row) => row.name === parent));
    ordered.set(name, { name, key: key.split(',') });
  }
  rows.forEach(add);
  return [...ordered.values()];
}

export async function emptyTables(tables, tx) {
  // Row by row, PostgreSQL would search the tables that it has just emptied for references to each.
  if (tx.engine.name === 'postgres')
    return sql`truncate ${sql.join(tables.map(({ name }) => sql.table(name)))}`.execute(tx.db);
  for (const { name } of tables.toReversed()) await tx.db.deleteFrom(name).execute();
}

async function* batchesOf(source, { name, key }) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  for (let after = sql``; ;) {
    const rows = await all(
      source,
      sql`select * from ${sql.table(name)} ${after} order by ${columns} limit ${sql.lit(BATCH_ROWS)}`,
    );
    if (!rows.length) return;
    yield rows;
    after = sql`where (${columns}) > (${sql.join(key.map((column) => rows.at(-1)[column]))})`;
  }
}

/** Holds one batch in memory at a time. Returns the number of rows in each table. */
export async function copyTables(tables, source, tx) {
  const counts = {};
  for (const table of tables) {
    counts[table.name] = 0;
    for await (const rows of batchesOf(source, table)) {
      await tx.insertMany(table.name, rows);
      counts[table.name] += rows.length;
    }
  }
  return counts;
}
