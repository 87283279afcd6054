import { readdirSync, readFileSync } from 'node:fs';
import { readConfig } from '../../server/config.js';
import { withContext } from '../../server/context.js';
import { serveByClock } from './clock.js';
import { emptyStorage } from './storage.js';

// The files in formats/ stand for agencies' data, so they never change. scripts/save-format.js writes a new one.

export const RELEASED = readdirSync(new URL('../formats', import.meta.url))
  .map((file) => file.replace('.jsonl', ''))
  .sort();

export const SAVED_AT = '2027-01-12T18:30:00Z';

/** The saved agency of a format, as `[table, row]` pairs. */
export const savedRows = (format = '0001-tables') =>
  readFileSync(new URL(`../formats/${format}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** Stores `rows` as the release of that format did. */
export const storeAs = (env, format = '0001-tables', rows = savedRows(format)) =>
  withContext({ ...readConfig(env), format }, (ctx) =>
    ctx.write(async (tx) => {
      for (const [table, row] of rows) await tx.insertMany(table, [row]);
    }),
  );

/** Starts today's server on such rows, with its clock stopped `at`. */
export async function serveUpgraded(t, { format, rows, at = SAVED_AT } = {}) {
  const { env, remove } = await emptyStorage();
  const config = readConfig({ ...env, PORT: '0', LOG_LEVEL: 'error' });
  await storeAs(env, format, rows);
  const server = await serveByClock(config, () => Date.parse(at));
  t.after(() => server.close().then(remove));
  return server;
}
