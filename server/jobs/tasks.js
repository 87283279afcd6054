import { notifyCoordinators } from '../push/notify.js';
import { rematch } from './rematch.js';
import { describe, idsOf, jobInRun } from './rows.js';

async function warnOfUnfilled(tx, id) {
  const job = await jobInRun(tx, id);
  if (job.status !== 'open' || job.ends_at <= tx.now() || job.offer[0].id !== id) return;
  const title = `Still open, for ${job.start_time} today`;
  await notifyCoordinators(tx, { kind: 'unfilled', job_id: id, title, body: describe(job), live_until: job.ends_at });
}

/** No list or accept depends on this having run. The rest of a run may suit teachers who were not free that day. */
async function withdrawEnded(tx, id) {
  const job = await jobInRun(tx, id);
  if (job.status !== 'open') return;
  tx.publish({ type: 'closed', job_id: id, offer_id: job.offer_id, series_id: job.series_id, reason: 'expired' });
  tx.publish({ type: 'desk' });
  if (job.run_id) await rematch(tx, { job_ids: idsOf(job.run) }, 'all', () => {});
}

export const jobTasks = { 'job-unfilled': warnOfUnfilled, 'job-ends': withdrawEnded };
