import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, first } from '../db/queries.js';

const EVERY_MS = 1000;
const BATCH = 100;

const itself = ({ kind, key, run_at }) => sql`kind = ${kind} and key = ${key} and run_at = ${run_at}`;

/**
 * Runs due work. `tasks` maps each kind to `task(tx, key)`, which runs in the transaction that removes its row, and so
 * exactly once whichever process claims it. One that throws is tried again after a wait that doubles.
 */
export function startWorker(ctx, tasks) {
  async function run(row) {
    try {
      await ctx.write(async (tx) => {
        if (await first(tx, sql`delete from due_work where ${itself(row)} returning key`))
          await tasks[row.kind](tx, row.key);
      });
    } catch (error) {
      ctx.log.error(error);
      const run_at = minutesAfter(ctx.now(), Math.min(2 ** row.attempts / 12, 30));
      await sql`update due_work set attempts = attempts + 1, run_at = ${run_at} where ${itself(row)}`.execute(ctx.db);
    }
  }

  async function runDue() {
    for (;;) {
      const due = await all(
        ctx,
        sql`select * from due_work where run_at <= ${ctx.now()} order by run_at limit ${sql.lit(BATCH)}`,
      );
      if (!due.length) return;
      for (const row of due) await run(row);
    }
  }

  let running;
  const tick = () =>
    (running ??= runDue()
      .catch((error) => ctx.log.error(error))
      .finally(() => (running = undefined)));
  const timer = setInterval(tick, EVERY_MS);

  return {
    /** Resolves once all that is due now has been tried. */
    async catchUp() {
      await running;
      await tick();
    },
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
