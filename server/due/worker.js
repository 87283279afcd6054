import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { retryAt, SOON_MINUTES } from './schedule.js';

const EVERY_MS = 250;
const BATCH = 100;
const GRACE_MS = 1000;

const itself = ({ kind, key, run_at }) => sql`kind = ${kind} and key = ${key} and run_at = ${run_at}`;

async function runTask(ctx, task, row) {
  try {
    await ctx.write(async (tx) => {
      const claimed = await first(tx, sql`delete from due_work where ${itself(row)} returning details`);
      if (claimed) await task(tx, row.key, JSON.parse(claimed.details));
    });
  } catch (error) {
    ctx.log.error(error);
    const run_at = retryAt(ctx, row.attempts);
    const postpone = sql`update due_work set attempts = attempts + 1, run_at = ${run_at} where ${itself(row)}`;
    await ctx.write((tx) => postpone.execute(tx.db));
  }
}

/**
 * Runs due work. `tasks` maps each kind to `task(tx, key, details)`, which runs in the transaction that removes its
 * row, and so exactly once whichever process claims it. One that throws is tried again after a wait that doubles.
 *
 * Work outside the database, such as mail, keeps its own queue and has its own lane. Its kinds map to `{errand}`, and
 * `errand(ctx, thoseTasks)` gives `{step, interrupt, close}`, or nothing if it is switched off.
 */
export function startWorker(ctx, tasks) {
  let stopping = false;

  /** Repeats `step` until it finds nothing to do. SQLite never waits, so requests are let in between steps. */
  function laneOf(step) {
    async function drain() {
      while (!stopping && (await step())) await nextTurn();
    }
    const lane = {
      run: () =>
        (lane.running ??= drain()
          .catch((error) => ctx.log.error(error))
          .finally(() => (lane.running = undefined))),
    };
    return lane;
  }

  const tasksOf = (errand) => Object.fromEntries(Object.entries(tasks).filter(([, task]) => task.errand === errand));
  const kinds = Object.keys(tasksOf(undefined));

  const due = [];
  const inside = laneOf(async () => {
    if (!due.length) {
      const select = sql`select kind, key, run_at, attempts from due_work`;
      const rows = sql`${select} where run_at <= ${ctx.now()} and kind ${ctx.anyOf(kinds)} order by run_at limit ${sql.lit(BATCH)}`;
      const stranded = sql`${select} where kind ${ctx.anyOf(kinds.filter((kind) => tasks[kind].soon))}
        and run_at > ${minutesAfter(ctx.now(), SOON_MINUTES)}`;
      due.push(...(await all(ctx, rows)), ...(await all(ctx, stranded)));
    }
    const row = due.shift();
    if (row) await runTask(ctx, tasks[row.kind], row);
    return row;
  });

  const errands = [...new Set(Object.values(tasks).flatMap((task) => task.errand ?? []))].flatMap(
    (errand) => errand(ctx, tasksOf(errand)) ?? [],
  );
  const lanes = [inside, ...errands.map(({ step }) => laneOf(step))];

  // Tasks come first, since they may leave errands.
  const timer = setInterval(() => inside.run().then(() => lanes.slice(1).forEach((lane) => lane.run())), EVERY_MS);

  return {
    /** Resolves once all that is due now has been tried. */
    async catchUp() {
      for (const lane of lanes) {
        await lane.running;
        await lane.run();
      }
    },
    /** An errand that is under way gets a moment to finish. If it is cut short, it is tried again. */
    async stop() {
      stopping = true;
      clearInterval(timer);
      const interrupt = () => errands.forEach((errand) => errand.interrupt());
      const grace = setTimeout(interrupt, GRACE_MS);
      await Promise.all(lanes.map((lane) => lane.running));
      clearTimeout(grace);
      interrupt();
      for (const errand of errands) await errand.close();
    },
  };
}
