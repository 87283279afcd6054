import { sql } from 'kysely';
import { tellHolders } from '../push/notices.js';
import { rematch } from './rematch.js';
import { idsOf } from './rows.js';

/** Makes a `change` to some days of a locked job's run, and tells everyone whom it concerns. */
export const changeDays = (tx, job, days, change, { alert = 'all', reason, told } = {}) =>
  rematch(tx, { job_ids: idsOf(job.run) }, alert, () => tellHolders(tx, idsOf(days), change, { told }), reason);

export const updateJobs = (tx, jobs, columns) =>
  tx.db
    .updateTable('jobs')
    .set({ ...columns, revision: sql`revision + 1` })
    .where(sql`id ${tx.anyOf(idsOf(jobs))}`)
    .execute();

/**
 * Gives the open days of a run one new version, when their terms or their number have changed. An accept names one day
 * and takes them all, so it must be refused if any is not as it was seen.
 */
export async function renewOffer(tx, { run, run_id }) {
  if (!run_id) return;
  const version = Math.max(...run.map((day) => day.version)) + 1;
  await sql`update jobs set version = ${version}, revision = revision + 1 where run_id = ${run_id} and status = 'open'`.execute(
    tx.db,
  );
}
