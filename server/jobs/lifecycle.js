import { REFUSALS } from '../../rules/catalogue.js';
import { conflict } from '../errors.js';
import { releaseDays } from './bookings.js';
import { changeDays } from './changes.js';
import { openToAll } from './first-refusal.js';
import { followOffersAgain } from './follow-ups.js';
import { offerSeparately } from './offers.js';
import { rematch } from './rematch.js';
import { daysReached, idsOf, lockJob, refuseIfTimesheet, stillOffered } from './rows.js';

const replaced = () => conflict('replaced', 'This job has been replaced by another. Use that one');
const isPresent = (job) => idsOf(job.cover).includes(job.id);

export async function cancelJob(tx, id, { following, ...seen }) {
  const job = await lockJob(tx, id, seen);
  if (following && !isPresent(job)) throw replaced();
  const days = daysReached(tx, 'cancel', job, following).filter((day) => day.status !== 'cancelled');
  if (!days.length) return;
  await refuseIfTimesheet(tx, days);
  const cancel = () => releaseDays(tx, days, { status: 'cancelled', reason: 'cancelled' });
  await changeDays(tx, job, days, cancel, { reason: 'cancelled', sameMatches: !stillOffered(tx, days).length });
}

/** Offers a booked or cancelled job again. A cancelled one that is over becomes unfilled, and can then be booked. */
export async function reopenJob(tx, id, { following, ...seen }) {
  const job = await lockJob(tx, id, seen);
  if (job.replaced_by || !isPresent(job)) throw replaced();
  if (job.status !== 'cancelled' && job.ends_at <= tx.now()) throw conflict('expired', REFUSALS.expired);
  if (job.status === 'open') return;
  const days = daysReached(tx, 'reopen', job, following);
  await refuseIfTimesheet(tx, days);
  await changeDays(tx, job, days, () => releaseDays(tx, days, { status: 'open', reason: 'released' }));
  await followOffersAgain(tx, days);
}

/** Offers each day of a run as a job of its own, with any that is reopened later. */
export async function splitRun(tx, id, seen) {
  const job = await lockJob(tx, id, seen);
  const alone = job.offer_id === job.id;
  if (alone && job.cover.length > 1) return;
  const days = job.history.filter((day) => day.offer_id === job.offer_id && day.status !== 'assigned');
  if (alone || !stillOffered(tx, days).length)
    throw conflict('not_a_run', 'Only a run that is still open can be offered as separate days');
  await rematch(tx, { job_ids: idsOf(days) }, 'all', () => offerSeparately(tx, days));
  tx.publish({ type: 'desk' });
}

export async function endFirstRefusal(tx, id, seen) {
  const job = await lockJob(tx, id, seen);
  if (job.status === 'assigned') throw conflict('taken', REFUSALS.taken);
  if (job.status === 'cancelled') throw conflict('cancelled', REFUSALS.cancelled);
  const held = job.history.filter((day) => day.first_until && day.status !== 'assigned');
  if (job.first_until) await openToAll(tx, held);
}
