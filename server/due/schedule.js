import { minutesAfter } from '../../rules/time.js';

// Work that is due later is a row, written in the transaction that causes it. `kind` names its task, and `key` what it
// is about. There is one row for each pair, so scheduling it again moves it.

const MOVE = 'on conflict (kind, key) do update set run_at = excluded.run_at, attempts = 0';

/** Takes any number of `{kind, key, run_at}`. They may also have `details`, as JSON, and a `user_id` to go with. */
export const schedule = (tx, rows) => tx.insertMany('due_work', rows, MOVE);

/** When to try again after this many earlier failures: in 5 seconds, doubling up to `mostMinutes`. */
export const retryAt = (ctx, attempts, mostMinutes = 30) =>
  minutesAfter(ctx.now(), Math.min(2 ** attempts / 12, mostMinutes));

export const SOON_MINUTES = 5;

/** Marks a task that is always scheduled within SOON_MINUTES. Found further off, as after a wrong clock, it runs at once. */
export const soon = (task) => Object.assign(task, { soon: true });
