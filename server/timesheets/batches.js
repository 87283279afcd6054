import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { all } from '../db/queries.js';

const BATCH = 50;

/**
 * The rows of `select`, which have `ends_at` and `job_id`, in that order and `from` an instant. Other requests are
 * answered between batches, which SQLite's queries would not allow by themselves.
 */
export async function* batchesOf(ctx, select, from = '') {
  for (let last = { ends_at: from, job_id: '' }; last;) {
    const rows = await all(
      ctx,
      sql`select * from (${select}) as days where (ends_at, job_id) > (${last.ends_at}, ${last.job_id})
        order by ends_at, job_id limit ${sql.lit(BATCH)}`,
    );
    last = rows[BATCH - 1];
    yield rows;
    await setImmediate();
  }
}

/** The same for rows that are already in memory. */
export async function* inBatches(rows) {
  for (let start = 0; start < rows.length; start += BATCH) yield await setImmediate(rows.slice(start, start + BATCH));
}
