import { sql } from 'kysely';
import { buildApp } from './app.js';
import { publicUrlOf } from './config.js';
import { wrongSetting } from './errors.js';
import { openContext } from './context.js';
import { startWorker } from './due/worker.js';
import { startHousekeeping } from './housekeeping/index.js';
import { watchConnections } from './http/connections.js';
import { startFiling } from './push/filing.js';
import { TASKS } from './tasks.js';

// After a restart, every phone reconnects at once.
const BACKLOG = 4096;

function explainListening({ host, port }, error) {
  if (error.code === 'EADDRINUSE')
    return wrongSetting('PORT', `${port} is in use. Stop what is using it, or choose another`);
  if (error.code === 'EACCES') return wrongSetting('PORT', `This user may not listen on ${port}`);
  return error.syscall ? wrongSetting('HOST', `${host} is not an address of this machine`) : error;
}

/** A database that can only be read opens well enough, and would then fail every accept. */
const refuseIfReadOnly = (ctx) => ctx.write((tx) => sql`delete from upkeep where 1 = 0`.execute(tx.db));

/** Opens the data and listens. `close()` lets requests under way finish first. */
export async function serve(config, { clock, onRoute, onMigration } = {}) {
  const ctx = await openContext({ ...config }, { clock, onMigration });
  let drain, stopFiling, stopHousekeeping, worker;

  async function close() {
    await stopFiling?.();
    await stopHousekeeping?.();
    await worker?.stop();
    await drain?.();
    await ctx.close();
  }

  try {
    await refuseIfReadOnly(ctx);
    await ctx.engine.refreshStatistics();
    const app = await buildApp(ctx, { onRoute });
    drain = watchConnections(app);
    await app.ready();
    await app.listen({ port: config.port, host: config.host, backlog: BACKLOG }).catch((error) => {
      throw explainListening(config, error);
    });
    ctx.config.port = app.server.address().port;
    stopFiling = startFiling(ctx, app.takeTurn);
    stopHousekeeping = startHousekeeping(ctx);
    worker = startWorker(ctx, TASKS);
    return { ctx, app, worker, url: publicUrlOf(ctx.config), close };
  } catch (error) {
    await close();
    throw error;
  }
}
