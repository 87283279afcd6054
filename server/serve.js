import { buildApp } from './app.js';
import { publicUrlOf } from './config.js';
import { openContext } from './context.js';
import { startHousekeeping } from './housekeeping.js';

/** Opens the data and listens. `close()` lets requests under way finish first. */
export async function serve(config, { clock, onRoute } = {}) {
  const ctx = await openContext({ ...config }, { clock });
  await ctx.engine.refreshStatistics();
  const app = await buildApp(ctx, { onRoute });
  const stopHousekeeping = startHousekeeping(ctx);

  async function close() {
    stopHousekeeping();
    await app.close();
    await ctx.close();
  }

  try {
    await app.listen({ port: config.port, host: config.host });
  } catch (error) {
    await close();
    throw error;
  }
  ctx.config.port = app.server.address().port;
  return { ctx, app, url: publicUrlOf(ctx.config), close };
}
