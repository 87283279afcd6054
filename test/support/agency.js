import { instantOf } from '../../rules/time.js';
import { readConfig } from '../../server/config.js';
import { apiClient } from './client.js';
import { serveByClock } from './clock.js';
import { populate } from './people.js';
import { migratedStorage } from './storage.js';

const MONDAY_MORNING = Date.parse('2027-01-11T06:45:00Z');

/**
 * The real server in this process, on an empty database, with a clock that tests can move. `t.after` is given the
 * function that ends it.
 */
export async function startAgency(t, { env, startAt = MONDAY_MORNING, onRoute, inMemory } = {}) {
  const storage = await migratedStorage();
  let offset = startAt - Date.now();
  const config = readConfig({ PORT: '0', LOG_LEVEL: 'error', ...storage.env, ...env });
  const server = await serveByClock({ ...config, inMemory }, () => Date.now() + offset, { onRoute });
  t.after(async () => {
    await server.close();
    await storage.remove();
  });

  return {
    ...server,
    ...(await populate(server.ctx, server.url)),
    env: storage.env,
    stranger: apiClient(server.url),
    setClock: (date, time) => (offset = Date.parse(instantOf(date, time)) - Date.now()),
    passMinutes: (minutes) => (offset += minutes * 60_000),
  };
}
