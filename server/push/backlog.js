import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

const FIRST_WAIT_MS = 100;
const LONGEST_WAIT_MS = 3000;

/**
 * Gives `handle` all the events that have come since it last ran, so that it can never fall behind them. It may return
 * events for its next run. If it throws, it is given the same ones again after a wait. Each run awaits `nextTurn()`.
 */
export function createBacklog(handle, onError, nextTurn = setImmediate) {
  const stop = new AbortController();
  let events = [];
  let running;

  async function run() {
    for (let wait = FIRST_WAIT_MS; events.length;) {
      await nextTurn();
      const batch = events;
      events = [];
      try {
        const later = await handle(batch);
        events = [...later, ...events];
        wait = FIRST_WAIT_MS;
      } catch (error) {
        onError(error);
        if (stop.signal.aborted) break;
        events = [...batch, ...events];
        await sleep(wait, undefined, stop).catch(() => {});
        wait = Math.min(wait * 2, LONGEST_WAIT_MS);
      }
    }
    running = undefined;
  }

  return {
    add(event) {
      events.push(event);
      running ??= run();
    },
    /** Resolves once what is waiting has had one more try. */
    async close() {
      stop.abort();
      await running;
    },
  };
}
