import { sql } from 'kysely';
import { all } from '../db/queries.js';
import { lockJob, reopen } from './lifecycle.js';
import { describe } from './rows.js';

/** Reopens a teacher's jobs whose `edge`, starts_at or ends_at, is still to come. Returns their descriptions. */
export async function replaceJobsOf(tx, userId, reason) {
  const edge = reason === 'left' ? 'ends_at' : 'starts_at';
  const held = await all(
    tx,
    sql`select id from jobs where assigned_to = ${userId} and status = 'assigned' and ${sql.ref(edge)} > ${tx.now()}
      order by starts_at`,
  );
  const released = [];
  for (const { id } of held) {
    const job = await lockJob(tx, id);
    await reopen(tx, job);
    released.push(describe(job));
  }
  return released;
}
