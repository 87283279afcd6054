import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { retryAt } from './schedule.js';

// An errand is due work that cannot share a transaction with its row, such as sending mail. Its rows are leased in
// batches, lowest `priority` first, and removed once done. So it runs at least once: after a crash, the lease runs out.
//
// `errand.open(ctx)` gives `{batch, run(rows), close()}`, or nothing to leave its rows alone. `run` resolves to:
// - `failures`: `{row, reason, maybeDone}` for each row that must be tried again;
// - `outage`: a reason, if the other rows would fail too;
// - `record(tx)`: whatever else is to be stored with the outcome.
//
// A row's `begun` counts the tries that may have had an effect.

const LEASE_MINUTES = 0.25;
const RENEW_MS = 5000;
const OUTAGE_RETRY_MINUTES = 2;

const leaseEnd = (ctx) => minutesAfter(ctx.now(), LEASE_MINUTES);

const dueOf = (ctx, kinds) => sql`run_at <= ${ctx.now()} and kind ${ctx.anyOf(kinds)}`;

/** Keys of errands are unique, whatever their kind. */
const these = (ctx, rows) =>
  sql`kind ${ctx.anyOf([...new Set(rows.map((row) => row.kind))])} and key ${ctx.anyOf(rows.map((row) => row.key))}`;

async function lease(ctx, kinds, batch) {
  if (!(await first(ctx, sql`select 1 from due_work where ${dueOf(ctx, kinds)} limit 1`))) return [];
  const rows = await ctx.write((tx) =>
    all(
      tx,
      sql`update due_work set run_at = ${leaseEnd(tx)}, begun = begun + 1 where run_at <= ${tx.now()} and (kind, key) in (
        select kind, key from due_work where ${dueOf(tx, kinds)} order by priority, run_at limit ${sql.lit(batch)}
      ) returning *`,
    ),
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) })).sort((a, b) => a.priority - b.priority);
}

async function whileLeased(ctx, rows, work) {
  const renew = () => sql`update due_work set run_at = ${leaseEnd(ctx)} where ${these(ctx, rows)}`.execute(ctx.db);
  let renewing;
  const timer = setInterval(() => (renewing = renew().catch((error) => ctx.log.error(error))), RENEW_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await renewing;
  }
}

const postpone = (tx, where, { run_at, reason, undone = 0 }) =>
  sql`update due_work set run_at = ${run_at}, attempts = attempts + 1, begun = begun - ${undone}, failure = ${reason},
    failing_since = coalesce(failing_since, ${tx.now()}) where ${where}`.execute(tx.db);

async function settle(tx, kinds, rows, { failures, outage, record }) {
  const done = rows.filter((row) => !failures.some((failure) => failure.row === row));
  await sql`delete from due_work where ${these(tx, done)}`.execute(tx.db);
  await record?.(tx);

  // In an outage all wait together, so that the other end is tried once for all of them, and soon after it is back.
  const together = outage && retryAt(tx, Math.min(...failures.map(({ row }) => row.attempts)), OUTAGE_RETRY_MINUTES);
  for (const { row, reason, maybeDone } of failures) {
    const run_at = together || retryAt(tx, row.attempts);
    await postpone(tx, these(tx, [row]), { run_at, reason, undone: Number(!maybeDone) });
  }
  if (outage) await postpone(tx, dueOf(tx, kinds), { run_at: together, reason: outage });
}

/** Runs one batch. False if nothing was due. */
export async function runErrands(ctx, kinds, runner) {
  const rows = await lease(ctx, kinds, runner.batch);
  if (!rows.length) return false;
  const outcome = await whileLeased(ctx, rows, () => runner.run(rows)).catch((error) => {
    ctx.log.error(error);
    return { failures: rows.map((row) => ({ row, reason: 'Something went wrong on the server', maybeDone: true })) };
  });
  await ctx.write((tx) => settle(tx, kinds, rows, outcome));
  return true;
}
