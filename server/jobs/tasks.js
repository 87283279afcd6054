import { soon } from '../due/schedule.js';
import { notifyCoordinators } from '../push/notify.js';
import { reviewFirstRefusal } from './first-refusal.js';
import { takeStep } from './match-changes.js';
import { removePlanIfUnused } from './plans.js';
import { rematch } from './rematch.js';
import { describe, idsOf, jobInCover, stillOffered } from './rows.js';

async function warnOfUnfilled(tx, id) {
  const job = await jobInCover(tx, id);
  if (job.status !== 'open' || job.ends_at <= tx.now() || job.offer[0].id !== id) return;
  const title = `Still open, for ${job.start_time} today`;
  await notifyCoordinators(tx, { kind: 'unfilled', job_id: id, title, body: describe(job), live_until: job.ends_at });
}

/** No list or accept depends on this having run. The rest of a run may suit teachers who were not free that day. */
async function withdrawEnded(tx, id) {
  const job = await jobInCover(tx, id);
  if (job.status !== 'open') return;
  tx.publish({ type: 'closed', job_id: id, reason: 'expired' });
  tx.publish({ type: 'desk' });
  const rest = stillOffered(tx, job.history).filter((day) => day.offer_id === job.offer_id);
  if (rest.length) await rematch(tx, { job_ids: idsOf(rest) }, 'all', () => {});
}

export const jobTasks = {
  'job-unfilled': warnOfUnfilled,
  'job-ends': withdrawEnded,
  'first-refusal': reviewFirstRefusal,
  'unused-plan': removePlanIfUnused,
  rematch: soon(takeStep),
};
