import { sql } from 'kysely';
import { tellHolders } from '../push/notices.js';
import { rematch } from './rematch.js';
import { idsOf, onOfferNow, sameIn, SHARED } from './rows.js';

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
 * and takes them all, so it must be refused if any is not as it was seen. For the same reason, one of the days that are
 * `joining` the offer leaves the run if it differs from the others or repeats a date.
 */
export async function renewOffer(tx, { run, run_id }, joining = []) {
  if (!run_id) return;
  const version = Math.max(...run.map((day) => day.version)) + 1;
  await sql`update jobs set version = ${version}, revision = revision + 1 where run_id = ${run_id} and status = 'open'`.execute(
    tx.db,
  );

  const [offer, apart] = [run.filter((day) => onOfferNow(tx, day)), []];
  for (const day of joining.filter(({ ends_at }) => ends_at > tx.now())) {
    const belongs = offer.every((other) => sameIn(SHARED, day, other) && other.date !== day.date);
    (belongs ? offer : apart).push(day);
  }
  if (apart.length) await updateJobs(tx, apart, { run_id: null, offer_id: sql`id` });
}
