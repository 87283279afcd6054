import { CompiledQuery, PostgresDriver, SqliteDriver } from 'kysely';

// Loaded into a server with --import, it kills that server as a pay run is committed: DIE says 'before' or 'after'.
for (const { prototype } of [PostgresDriver, SqliteDriver]) {
  const { commitTransaction } = prototype;
  prototype.commitTransaction = async function (connection) {
    const [closing] = (await connection.executeQuery(CompiledQuery.raw('select 1 from pay_runs'))).rows;
    if (!closing || process.env.DIE === 'after') await commitTransaction.call(this, connection);
    if (closing) process.kill(process.pid, 'SIGKILL');
  };
}
