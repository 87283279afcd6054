import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '../../rules/limits.js';
import { minutesAfter } from '../../rules/time.js';
import { removeAbandonedUploads } from '../files/uploads.js';
import { DAY_MINUTES, takeSweepTime } from './clock.js';
import { emptyDrafts } from './drafts.js';
import { pruneRows } from './rows.js';

const EVERY_MS = 3_600_000;
const PAUSE_MS = 10;

async function* stepsOfSweep(ctx) {
  const now = await ctx.writeInTurn(takeSweepTime);
  await removeAbandonedUploads(ctx);
  yield* emptyDrafts(ctx, minutesAfter(now, -LIMITS.draftDays * DAY_MINUTES));
  yield* pruneRows(ctx, now);
  await ctx.engine.refreshStatistics();
}

/** One sweep. Each step is a short transaction, and requests are answered in between. */
export async function dropExpired(ctx, signal) {
  for await (const _step of stepsOfSweep(ctx)) {
    if (signal?.aborted) return;
    await sleep(PAUSE_MS);
  }
}

/** Returns the function that stops it, and waits for the step under way. */
export function startHousekeeping(ctx) {
  const stop = new AbortController();
  let running;
  const timer = setInterval(() => {
    running ??= dropExpired(ctx, stop.signal)
      .catch((error) => ctx.log.error(error))
      .finally(() => (running = undefined));
  }, EVERY_MS);

  return async () => {
    clearInterval(timer);
    stop.abort();
    await running;
  };
}
