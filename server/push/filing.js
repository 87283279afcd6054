import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { createBacklog } from './backlog.js';

// In an index by user, a thousand new alerts land on a thousand pages, and SQLite's commit waits for each to reach the
// disk. So there the index starts with `filed`. New rows have 0, which keeps them on a few pages, and are moved among
// the rest here once they have gone out. No query names it: from its statistics, the planner looks under both values.

const ROWS_PER_STEP = 125;
const WAIT_MS = 150;

async function fileSome(tx) {
  const { numAffectedRows } = await sql`update notifications set filed = 1
    where id in (select id from notifications where filed = 0 limit ${ROWS_PER_STEP})`.execute(tx.db);
  return numAffectedRows === BigInt(ROWS_PER_STEP);
}

/** Returns the function that stops it. What is left unfiled is still found, and is filed after the next alert. */
export function startFiling(ctx, takeTurn) {
  if (ctx.engine.name !== 'sqlite') return undefined;
  const stop = new AbortController();

  async function fileAll() {
    await sleep(WAIT_MS, undefined, stop).catch(() => {});
    while (!stop.signal.aborted && (await ctx.write(fileSome))) await takeTurn();
    // Whichever commit fills the log waits while it is copied into the database. That must not be the next post's.
    await takeTurn();
    await sql`pragma wal_checkpoint(passive)`.execute(ctx.db);
    return [];
  }

  const backlog = createBacklog(fileAll, (error) => ctx.log.error(error));
  ctx.events.on('event', ({ type }) => type === 'notified' && !stop.signal.aborted && backlog.add(type));
  return () => {
    stop.abort();
    return backlog.close();
  };
}
