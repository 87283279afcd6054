import { readConfig } from '../../server/config.js';
import { openContext } from '../../server/context.js';
import { apiClient } from './client.js';
import { populate } from './people.js';
import { freePort, spawnServer } from './processes.js';
import { emptyStorage } from './storage.js';

/** The same person, talking to another process. */
export const via = (server, person) => ({ ...person, ...apiClient(server.url, person.token) });

/**
 * Server processes, started together on one empty database, with the makers of people and jobs pointed at the first.
 * `restart()` starts the first again on its port. `ctx` is this process's own view of their data.
 */
export async function deploy(t, { processes = 1, clusterUrl, env: settings, nodeArgs } = {}) {
  const storage = await emptyStorage(clusterUrl);
  const env = { ...storage.env, ...settings };
  const PORT = String(await freePort());
  const start = (index, options) => spawnServer(index ? env : { ...env, PORT }, { nodeArgs, ...options });

  const starts = await Promise.allSettled(Array.from({ length: processes }, (_, index) => start(index)));
  const servers = starts.flatMap(({ value }) => value ?? []);
  const ctx = await openContext(readConfig(env));
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await ctx.close();
    await storage.remove();
  });
  for (const { reason } of starts) if (reason) throw reason;

  const { url } = servers[0];
  const restart = async (options) => (servers[0] = await start(0, options));
  return { env, ctx, url, servers, restart, stranger: apiClient(url), ...(await populate(ctx, url)) };
}
