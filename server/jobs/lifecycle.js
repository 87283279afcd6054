import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { conflict } from '../errors.js';
import { forgetReach } from '../push/alerts.js';
import { setHolder } from './bookings.js';
import { changeDays, renewOffer, updateJobs } from './changes.js';
import { followOffersAgain } from './follow-ups.js';
import { daysFrom, lockJob, refuseIfTimesheet } from './rows.js';

export async function cancelJob(tx, id, { revision, following }) {
  const job = await lockJob(tx, id, revision);
  if (job.status === 'cancelled') return;
  const days = daysFrom(job, following);
  await refuseIfTimesheet(tx, days);
  async function cancel() {
    await setHolder(tx, days, { status: 'cancelled', reason: 'cancelled' });
    if (job.status === 'open') await renewOffer(tx, job);
  }
  await changeDays(tx, job, days, cancel, { reason: 'cancelled' });
}

/** Offers a booked or cancelled job again. A cancelled one that is over becomes unfilled, and can then be booked. */
export async function reopenJob(tx, id, { revision, following }) {
  const job = await lockJob(tx, id, revision);
  if (job.replaced_by) throw conflict('replaced', 'This job has been replaced by another. Use that one');
  if (job.status !== 'cancelled' && job.ends_at <= tx.now()) throw conflict('expired', REFUSALS.expired);
  if (job.status === 'open') return;
  const days = daysFrom(job, following).filter((day) => !day.replaced_by);
  await refuseIfTimesheet(tx, days);
  await changeDays(tx, job, days, async () => {
    await setHolder(tx, days, { status: 'open', reason: 'released' });
    await renewOffer(tx, job, days);
    await forgetReach(tx, days);
  });
  await followOffersAgain(tx, days);
}

/** Offers each day of a run as a job of its own. Those who had the run's alert get no other. */
export async function splitRun(tx, id, { revision }) {
  const job = await lockJob(tx, id, revision);
  if (!job.run_id && job.series_id) return;
  const open = job.run.filter((day) => day.status === 'open');
  if (!job.run_id || !open.length)
    throw conflict('not_a_run', 'Only a run that is still open can be offered as separate days');
  await changeDays(tx, job, open, async () => {
    await renewOffer(tx, job);
    await updateJobs(tx, open, { run_id: null, offer_id: sql`id` });
  });
  tx.publish({ type: 'desk' });
}
