import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { createChannel } from './postgres-channel.js';

const MATCHING_LOCK = 645;
const CONNECTIONS = { usual: 8, urgent: 4 };

// Deadlock, and a row that another transaction added or removed after this one looked.
const RACES = ['40P01', '23505', '23503'];

const MOST_PREPARED = 500;
const statementNames = new Map();

/** Prepares each query that has values once per connection. Kysely alone would have it parsed and planned each time. */
class PreparingClient extends pg.Client {
  query(text, values, ...rest) {
    if (typeof text !== 'string' || !values?.length) return super.query(text, values, ...rest);
    if (!statementNames.has(text) && statementNames.size < MOST_PREPARED) {
      statementNames.set(text, `s${statementNames.size}`);
    }
    return super.query({ name: statementNames.get(text), text }, values, ...rest);
  }
}

// PostgreSQL overrates the matching rule's many small look-ups, and would spend seconds compiling them to machine code.
const turnOffJit = (connection) => connection.executeQuery(CompiledQuery.raw('set jit = off'));

function openPool(settings) {
  // Idle connections are kept, and their plans with them.
  const pool = new pg.Pool({ ...settings, Client: PreparingClient, idleTimeoutMillis: 0 });
  // A dropped connection fails the query that is using it, and the pool opens another. Unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool, onCreateConnection: turnOffJit }) });
}

export function openPostgres(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const connection = {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };

  const [db, urgentDb] = [CONNECTIONS.usual, CONNECTIONS.urgent].map((max) => openPool({ ...connection, max }));
  const channel = createChannel(connection);

  return {
    name: 'postgres',
    db,
    urgentDb,
    confirmStored() {},
    anyOf: (values) => (values.length === 1 ? sql`= ${values[0]}` : sql`= any(${values}::text[])`),
    keyedTable: '',
    within: (trx) => ({
      lockRow: (table, id) => trx.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute(),
      lockRows: (table, where) =>
        sql`select id from ${sql.table(table)} where ${where} order by id for no key update`.execute(trx),
      lockMatching: ({ shared } = {}) =>
        sql`select ${sql.raw(shared ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock')}(${MATCHING_LOCK})`.execute(
          trx,
        ),
      async insertMany(table, rows, onConflict = '') {
        if (!rows.length) return;
        const columns = sql.raw(Object.keys(rows[0]).join());
        await sql`
          insert into ${sql.table(table)} (${columns})
          select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
          ${sql.raw(onConflict)}`.execute(trx);
      },
    }),
    broadcast: channel.broadcast,
    listen: channel.listen,
    lostRace: (error) => RACES.includes(error.code),
    // Autovacuum does it.
    async refreshStatistics() {},
    noteBulkLoad: (table) => sql`analyze ${sql.table(table)}`.execute(db),
    async close() {
      await channel.close();
      await Promise.all([db.destroy(), urgentDb.destroy()]);
    },
  };
}
