import { buildApp } from './app.js';
import { publicUrlOf, wrongSetting } from './config.js';
import { openContext } from './context.js';
import { startHousekeeping } from './housekeeping.js';
import { watchConnections } from './http/connections.js';

// After a restart, every phone reconnects at once.
const BACKLOG = 4096;

function explainListening({ host, port }, error) {
  if (error.code === 'EADDRINUSE')
    return wrongSetting('PORT', `${port} is in use. Stop what is using it, or choose another`);
  if (error.code === 'EACCES') return wrongSetting('PORT', `This user may not listen on ${port}`);
  return error.syscall ? wrongSetting('HOST', `${host} is not an address of this machine`) : error;
}

/** Opens the data and listens. `close()` lets requests under way finish first. */
export async function serve(config, { clock, onRoute } = {}) {
  const ctx = await openContext({ ...config }, { clock });
  let drain, stopHousekeeping;

  async function close() {
    stopHousekeeping?.();
    await drain?.();
    await ctx.close();
  }

  try {
    await ctx.engine.refreshStatistics();
    const app = await buildApp(ctx, { onRoute });
    drain = watchConnections(app);
    await app.ready();
    await app.listen({ port: config.port, host: config.host, backlog: BACKLOG }).catch((error) => {
      throw explainListening(config, error);
    });
    ctx.config.port = app.server.address().port;
    stopHousekeeping = startHousekeeping(ctx);
    return { ctx, app, url: publicUrlOf(ctx.config), close };
  } catch (error) {
    await close();
    throw error;
  }
}
